import { once } from 'node:events';

import { expect, test } from 'vitest';

import { sharedDatabase } from '../../../testing/shared-database';
import { until } from '../../../testing/until';
import { createLog } from '../log';
import { defineJob, handleJob, type JobHandler } from './job';
import { createQueue } from './queue';

const log = createLog('silent');
const database = await (await sharedDatabase()).open();

async function startWorker(handler: JobHandler) {
  const queue = createQueue(database, log);
  await queue.start([handler]);
  await queue.work([handler]);
  return queue;
}

test('a job runs only if the transaction that enqueued it commits', async () => {
  const job = defineJob<{ label: string }>('labelled');
  const ran: string[] = [];
  const queue = await startWorker(handleJob(job, async ({ label }) => ran.push(label)));
  const undone = database.db.transaction(async (tx) => {
    await queue.enqueue(tx, job, { label: 'undone' });
    tx.rollback();
  });
  await expect(undone).rejects.toThrow('Rollback');
  await database.db.transaction((tx) => queue.enqueue(tx, job, { label: 'committed' }));
  await until('a job has run', () => ran.length > 0);
  await queue.stop();
  expect(ran).toEqual(['committed']);
});

test('a worker that stops interrupts its job, and the next worker gets it', async () => {
  const job = defineJob('long', { retryLimit: 1 });
  const signals: AbortSignal[] = [];
  const first = await startWorker(
    handleJob(job, async (_payload, { signal }) => {
      signals.push(signal);
      await once(signal, 'abort');
      signal.throwIfAborted();
    }),
  );
  await first.enqueue(database.db, job, {});
  await until('the job has begun', () => signals.length > 0);
  await first.stop();
  expect(signals[0].aborted).toBe(true);

  const retries: number[] = [];
  const second = await startWorker(
    handleJob(job, async (_payload, { retryCount }) => retries.push(retryCount)),
  );
  await until('it is taken over', () => retries.length > 0);
  await second.stop();
  expect(retries).toEqual([1]);
});
