import { EventEmitter, once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

import { signIn, type User } from '../../testing/api-client';
import { picture } from '../../testing/clips';
import { CUED, halfUpload, uploadNewEpisode, watch, watchingOf } from '../../testing/full-account';
import { untilWaitingForLocks, withDeletionHeld } from '../../testing/held-deletion';
import { publishSeries, uploadPicture } from '../../testing/publishing';
import { startTestBackend, type TestBackend } from '../../testing/test-backend';
import { filesIn, mediaFolderOf, tablesHolding } from '../../testing/traces';
import { until } from '../../testing/until';

type Step = 'put' | 'remove' | 'encode';

let backend: TestBackend;
let neighbour: Awaited<ReturnType<typeof publishSeries>>;
let before: Partial<Record<Step, (detail: never) => unknown>> = {};

beforeAll(async () => {
  backend = await startTestBackend({
    storage: (real) => ({
      ...real,
      put: async (key, bytes) => (await before.put?.(key), real.put(key, bytes)),
      remove: async (key) => (await before.remove?.(key), real.remove(key)),
    }),
    async encoder({ outputDir, signal }) {
      await before.encode?.(signal);
      await writeFile(join(outputDir, 'master.m3u8'), '#EXTM3U');
      return { durationMs: 60_000, width: 360, height: 640 };
    },
  });
  neighbour = await publishSeries(backend, CUED);
});
afterEach(() => (before = {}));
afterAll(() => backend.stop());

/** Holds the next such step until `release`. */
function pause(step: Step, matching = '') {
  const events = new EventEmitter();
  before[step] = async (detail) => {
    if (!String(detail).includes(matching)) return;
    delete before[step];
    events.emit('reached', detail);
    await once(events, 'release');
  };
  return { reached: once(events, 'reached'), release: () => events.emit('release') };
}

async function newCreator() {
  const user = await signIn(backend);
  await uploadPicture(user);
  const folder = await mediaFolderOf(backend.services.db, user.userId);
  const files = () => filesIn(join(backend.mediaDir, folder));
  const purged = () => until('the files are gone', async () => (await files()).length === 0);
  return { user, folder, files, purged };
}

const expectOnlyTombstone = async ({ userId }: User) =>
  expect(await tablesHolding(backend.services.db, [userId])).toEqual(['public.users']);

const everyWrite = (user: User) => [
  user.send('refreshTokens', { body: { refreshToken: user.refreshToken } }),
  user.send('saveProfile', { body: { name: 'Late' } }),
  user.send('createSeries', { body: { name: 'Late' } }),
  ...Object.entries(watchingOf(neighbour.series)).map(([name, body]) => user.send(name, { body })),
];

test('a chunk that lands after the purge is refused and taken back', async () => {
  const { user, files, purged } = await newCreator();
  const upload = await halfUpload(user);
  const put = pause('put');
  const chunk = upload.sendRest();
  await put.reached;
  await user.call('deleteAccount');
  await purged();
  put.release();
  expect([401, 404]).toContain((await chunk).status);
  expect(await files()).toEqual([]);
  await expectOnlyTombstone(user);
});

test('an image that lands after the purge is refused and taken back', async () => {
  const { user, files, purged } = await newCreator();
  const put = pause('put');
  const image = user.refusal('uploadImage', {
    file: { bytes: await picture(), type: 'image/jpeg' },
  });
  await put.reached;
  await user.call('deleteAccount');
  await purged();
  put.release();
  expect((await image).code).toBe('account_deleted');
  expect(await files()).toEqual([]);
  await expectOnlyTombstone(user);
});

test('a running transcode is told to stop, and leaves no file', async () => {
  const { user, purged } = await newCreator();
  const encode = pause('encode');
  await uploadNewEpisode(user);
  const [signal] = await encode.reached;
  expect(await filesIn(backend.services.scratchDir)).not.toEqual([]);
  await user.call('deleteAccount');
  await until('the encoder is stopped', () => signal.aborted);
  encode.release();
  await purged();
  await until('scratch is clear', async () => !(await filesIn(backend.services.scratchDir))[0]);
  await expectOnlyTombstone(user);
});

test('renditions that land after the purge are purged again', async () => {
  const { user, folder, files, purged } = await newCreator();
  const put = pause('put', `${folder}/videos/`);
  await uploadNewEpisode(user);
  await put.reached;
  await user.call('deleteAccount');
  await purged();
  const remove = pause('remove', `${folder}/videos/`);
  put.release();
  await remove.reached;
  expect(await files()).toHaveLength(1);
  remove.release();
  await purged();
  await expectOnlyTombstone(user);
});

test('a purge outlasts a storage outage, and its files are not served meanwhile', async () => {
  const { user, folder, files, purged } = await newCreator();
  const url = await uploadPicture(user);
  let refused = 0;
  before.remove = (key) => {
    if (key !== folder) return;
    refused += 1;
    throw new Error(`Storage is down for ${user.phone}`);
  };
  await user.call('deleteAccount');
  await until('the purge has failed twice', () => refused >= 2);
  expect(await files()).toHaveLength(2);
  expect((await fetch(url)).status).toBe(404);
  expect(await tablesHolding(backend.services.db, [user.phone])).toEqual([]);
  expect(backend.logLines.join()).toContain('Storage is down for [removed]');
  before = {};
  await purged();
});

test('writes and a refresh that meet a deletion wait for it and are refused; others go on', async () => {
  const { db } = backend.services;
  const [user, viewer] = [await signIn(backend), await signIn(backend)];
  const { series } = await publishSeries(backend, { ...CUED, creator: user });
  await watch(user, neighbour.series);
  await watch(viewer, series);

  const { deletion, result } = await withDeletionHeld(
    db,
    user.userId,
    () => user.send('deleteAccount'),
    async () => {
      const own = everyWrite(user);
      const onDeleted = watch(viewer, series);
      await untilWaitingForLocks(db, 4);
      await watch(viewer, neighbour.series);
      await viewer.call('getCatalog');
      return { own, onDeleted };
    },
  );
  expect((await deletion).status).toBe(204);
  const codes = (await Promise.all(result.own)).map(({ body }) => body?.error?.code);
  expect(codes).toEqual(Array(6).fill('account_deleted'));
  await result.onDeleted;
  expect((await viewer.call('listFavorites')).items).toMatchObject([{ id: neighbour.series.id }]);
  await expectOnlyTombstone(user);
});

test('in a free race, each write either precedes the deletion or is refused', async () => {
  for (let round = 0; round < 15; round++) {
    const user = await signIn(backend);
    await user.call('sendCode', { body: { phone: user.phone } });
    const body = { phone: user.phone, code: backend.codeFor(user.phone) };
    const replies = await Promise.all([
      ...(round % 3 ? everyWrite(user) : []),
      user.send('deleteAccount'),
      user.send('verifyCode', { body }),
      ...everyWrite(user),
    ]);
    const refusals = replies.flatMap((reply) => reply.body?.error?.code ?? []);
    expect(['account_deleted', 'code_expired']).toEqual(expect.arrayContaining(refusals));
    await expectOnlyTombstone(user);
  }
});

test('two creators who watch each other can delete at the same moment', async () => {
  const pair = [await publishSeries(backend, CUED), await publishSeries(backend, CUED)];
  await watch(pair[0].creator, pair[1].series);
  await watch(pair[1].creator, pair[0].series);
  await Promise.all(pair.map(({ creator }) => creator.call('deleteAccount')));
  for (const { creator } of pair) await expectOnlyTombstone(creator);
});
