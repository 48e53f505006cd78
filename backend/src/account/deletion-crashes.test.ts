import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { signIn } from '../../testing/api-client';
import { halfUpload } from '../../testing/full-account';
import { withDeletionHeld } from '../../testing/held-deletion';
import { addProduct } from '../../testing/publishing';
import { runCli, type ServerProcess, startServer } from '../../testing/server-process';
import { filesIn, mediaFolderOf, tablesHolding } from '../../testing/traces';
import { sharedDatabase } from '../../testing/shared-database';
import { until } from '../../testing/until';

// A real worker, whose storage dies with it after removing only the images.
const DIES_IN_MID_PURGE = `
  const { startTestBackend } = await import('./backend/testing/test-backend.ts');
  await startTestBackend({
    env: process.env,
    storage: (real) => ({
      ...real,
      async remove(key) {
        await real.remove(key + '/images');
        process.kill(process.pid, 'SIGKILL');
      },
    }),
  });`;

const { scratch, DATABASE_URL, open } = await sharedDatabase();
const database = await open();
let server: ServerProcess;

beforeAll(async () => {
  server = await startServer({ args: ['serve', '--no-worker'], env: { DATABASE_URL } });
});
afterAll(() => server.close());

async function creatorWithFiles() {
  const user = await signIn(server);
  await user.call('saveProfile', { body: { name: 'Kavya' } });
  const { imageUrl } = await addProduct(user);
  await halfUpload(user);
  const folder = join(server.dataDir, 'media', await mediaFolderOf(database.db, user.userId));
  const kinds = async () => (await filesIn(folder)).map((file) => file.split('/')[0]);
  return { user, imageUrl, kinds };
}

test('killed before the commit, the server keeps the whole account and purges nothing', async () => {
  const { user, imageUrl } = await creatorWithFiles();
  const { db } = database;
  const folder = await mediaFolderOf(db, user.userId);
  const holding = await tablesHolding(db, [user.userId, folder]);

  const { deletion } = await withDeletionHeld(
    db,
    user.userId,
    () => user.send('deleteAccount').catch(() => 'no reply'),
    () => server.halt('SIGKILL'),
  );
  expect(await deletion).toBe('no reply');
  await server.resume();

  expect(await tablesHolding(db, [user.userId, folder])).toEqual(holding);
  expect((await user.call('getProfile')).name).toBe('Kavya');
  expect((await fetch(imageUrl)).status).toBe(200);
  await user.call('saveProfile', { body: { name: 'Still here' } });
});

test('killed after the commit and again in mid-purge, the deletion finishes by itself', async () => {
  const { user, imageUrl, kinds } = await creatorWithFiles();
  await user.call('deleteAccount');
  await server.restart('SIGKILL');

  expect(await kinds()).toEqual(['images', 'uploads']);
  expect((await fetch(imageUrl)).status).toBe(404);
  expect((await user.refusal('getProfile')).code).toBe('account_deleted');
  expect((await user.send('deleteAccount')).status).toBe(204);

  const script = [process.execPath, '--import', 'tsx', '--input-type=module', '-e'];
  const dying = runCli([DIES_IN_MID_PURGE], { ...server.settings, TMPDIR: scratch }, script);
  await dying.exited;
  expect(dying.child.signalCode).toBe('SIGKILL');
  expect(await kinds()).toEqual(['uploads']);

  const worker = runCli(['worker'], server.settings);
  try {
    await worker.ready;
    await until('the purge ends', async () => (await kinds()).length === 0);
  } finally {
    worker.child.kill();
  }
  expect(await worker.exited).toBe(0);
  expect(await tablesHolding(database.db, [user.userId, user.phone])).toEqual(['public.users']);
});
