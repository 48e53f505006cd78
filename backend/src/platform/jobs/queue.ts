import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';

import type { Database } from '../database/database';
import type { JobHandler, Jobs } from './job';

// How soon a dead worker's job is noticed, after its heartbeat has run out.
const SUPERVISE_EVERY_SEC = 3;
// A new job wakes a worker at once; only retries and delayed jobs wait for a poll.
const POLL_EVERY_SEC = 1;
const STOP_WAIT_MS = 5000;

export interface Queue extends Jobs {
  /** Makes these kinds of job known, so that they can be enqueued. */
  start(handlers: JobHandler[]): Promise<void>;
  work(handlers: JobHandler[]): Promise<void>;
  /** Interrupts the running jobs, which are then retried by whichever worker is next. */
  stop(): Promise<void>;
}

export function createQueue(database: Database, log: Logger): Queue {
  const boss = new PgBoss({
    ...database.queueConnection,
    useListenNotify: true,
    superviseIntervalSeconds: SUPERVISE_EVERY_SEC,
    monitorIntervalSeconds: SUPERVISE_EVERY_SEC,
  });
  boss.on('error', ({ message }) => log.warn({ err: message }, 'The job queue failed'));
  const stopping = new AbortController();

  return {
    async start(handlers) {
      await boss.start();
      for (const { job, cron } of handlers) {
        await boss.createQueue(job.name, { ...job.options, notify: true });
        if (cron) await boss.schedule(job.name, cron);
      }
    },

    async enqueue(tx, job, payload, { startAfterSec } = {}) {
      await boss.send(job.name, payload, {
        ...job.options,
        ...(startAfterSec && { startAfter: startAfterSec }),
        db: fromDrizzle(tx, sql),
      });
    },

    async work(handlers) {
      const polling = {
        pollingIntervalSeconds: POLL_EVERY_SEC,
        notifyPollingIntervalSeconds: POLL_EVERY_SEC,
      };
      for (const handler of handlers) {
        const { name } = handler.job;
        const workerId: string = await boss.work<object>(name, polling, async (batch) => {
          for (const { data, signal, retryCount } of batch) {
            const either = AbortSignal.any([signal, stopping.signal]);
            await handler.run(data, { signal: either, retryCount }).catch((err: unknown) => {
              if (!stopping.signal.aborted) log.error({ err, job: name }, 'A job failed');
              // pg-boss stores what is thrown, and the real error may quote a user's data.
              throw new Error('See the log');
            });
          }
          // More may be waiting: look now, not at the next poll.
          boss.notifyWorker(workerId);
        });
      }
    },

    async stop() {
      stopping.abort();
      await boss.stop({ timeout: STOP_WAIT_MS });
    },
  };
}
