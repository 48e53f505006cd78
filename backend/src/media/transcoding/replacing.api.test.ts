import { randomBytes } from 'node:crypto';

import { afterAll, afterEach, expect, it } from 'vitest';

import { signIn } from '../../../testing/api-client';
import {
  digest,
  filesUnder,
  newEpisode,
  scriptedEncoder,
  statusOf,
  textOf,
  uploadAndSettle,
  uploadBytes,
} from '../../../testing/media';
import {
  addProduct,
  settledEpisode,
  submitAndApprove,
  uploadPicture,
} from '../../../testing/publishing';
import { startTestBackend } from '../../../testing/test-backend';
import { until } from '../../../testing/until';
import { UnusableVideo } from '../encoding/unusable-video';

const encoder = scriptedEncoder();
const backend = await startTestBackend({ encoder: encoder.encode });
afterAll(() => backend.stop());
afterEach(() => Object.assign(encoder, { held: false, failWith: undefined }));

const video = (seconds) => randomBytes(seconds * 1000);
const read = (user, { id }) => user.call('getEpisode', { params: { id } });
const seriesOf = (user, { seriesId }) => user.call('getSeries', { params: { id: seriesId } });

/** An approved 20-second episode with three cues, which a viewer has half watched. */
async function watchedEpisode() {
  const [creator, viewer] = [await signIn(backend), await signIn(backend)];
  const { id, seriesId } = await newEpisode(creator);
  await uploadAndSettle(creator, id, video(20));
  const productId = (await addProduct(creator)).id;
  for (const startSec of [0, 5, 10]) {
    await creator.call('createCue', {
      params: { id },
      body: { productId, startSec, durationSec: 5 },
    });
  }
  const body = { genre: 'Drama', thumbnailUrl: await uploadPicture(creator) };
  await creator.call('changeSeries', { params: { id: seriesId }, body });
  await submitAndApprove(backend, creator, seriesId);
  const items = [{ episodeId: id, positionSec: 9, updatedAt: new Date().toISOString() }];
  await viewer.call('saveProgress', { body: { items } });
  return { creator, viewer, before: await read(viewer, { id }) };
}

async function heldTranscode(creator, episodeId) {
  encoder.held = true;
  await uploadBytes(creator, episodeId, video(10));
  await until('the transcode runs', () => encoder.running === 1);
}

it('keeps the old video until the new one is ready, then swaps in one step', async () => {
  const { creator, viewer, before } = await watchedEpisode();
  const { revision } = await seriesOf(creator, before);
  await heldTranscode(creator, before.id);
  expect(await read(viewer, before)).toEqual(before);
  expect(await read(creator, before)).toMatchObject({
    uploadState: 'ready',
    replacement: { uploadState: 'processing' },
  });
  expect(await statusOf(before.playbackUrl)).toBe(200);

  encoder.held = false;
  const after = await settledEpisode(creator, before.id);
  expect(after).toMatchObject({ uploadState: 'ready', replacement: null, durationMs: 10_000 });
  expect(after.videoAssetId).not.toBe(before.videoAssetId);
  expect(after.cues.map((cue) => cue.startSec)).toEqual([0, 5]);
  expect(await seriesOf(creator, before)).toMatchObject({
    status: 'draft',
    revision: revision + 1,
  });

  await submitAndApprove(backend, creator, before.seriesId);
  expect(await statusOf(before.playbackUrl)).toBe(404);
  expect(before.progress.positionSec).toBe(9);
  expect((await read(viewer, before)).progress).toBeNull();
  await until('the old video is removed', async () =>
    (await filesUnder(backend.mediaDir)).every((file) => !file.includes(before.videoAssetId)),
  );
});

it('leaves the episode as it was when a replacement fails', async () => {
  const { creator, viewer, before } = await watchedEpisode();
  const approved = await seriesOf(viewer, before);
  encoder.failWith = new UnusableVideo('no_video');
  expect(await uploadAndSettle(creator, before.id, video(10))).toMatchObject({
    uploadState: 'ready',
    failureCode: null,
    replacement: { uploadState: 'failed', failureCode: 'no_video' },
  });
  expect(await seriesOf(viewer, before)).toEqual(approved);
  expect(await statusOf(before.playbackUrl)).toBe(200);
});

it('stops a transcode whose video is replaced, and keeps only the newer video', async () => {
  const creator = await signIn(backend);
  const { id } = await newEpisode(creator);
  const { mediaFolder } = await backend.services.auth.authenticate({
    headers: creator.authorization,
  });
  await heldTranscode(creator, id);
  const { runs } = encoder;
  const newer = video(3);
  await uploadBytes(creator, id, newer);
  await until('the held transcode gives way', () => encoder.runs === runs + 1);
  encoder.held = false;

  const { playbackUrl, videoAssetId } = await settledEpisode(creator, id);
  expect(await textOf(playbackUrl)).toBe(digest(newer));
  const files = () => filesUnder(`${backend.mediaDir}/${mediaFolder}`);
  await until('both originals are removed', async () => (await files()).length === 1);
  expect(await files()).toEqual([`videos/${videoAssetId}/master.m3u8`]);
});

it('stops a transcode whose episode is deleted, and leaves no temporary file', async () => {
  const creator = await signIn(backend);
  const { id } = await newEpisode(creator);
  await heldTranscode(creator, id);
  const scratch = () => filesUnder(backend.services.scratchDir);
  expect(await scratch()).not.toEqual([]);
  await creator.call('deleteEpisode', { params: { id } });
  await until('it stops', async () => encoder.running === 0 && (await scratch()).length === 0);
  expect(await creator.refusal('getEpisode', { params: { id } })).toMatchObject({ status: 404 });
});
