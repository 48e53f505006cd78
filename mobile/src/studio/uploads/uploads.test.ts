import { limits } from '@microdrama/contract';

import { api, fetchFromApi, refuse } from '../../../testing/api';
import { launch } from '../../../testing/launch';
import { phone, setOnline } from '../../../testing/phone';
import { anEpisode } from '../../../testing/replies';
import {
  chunksSent,
  connectUploads,
  failNextChunk,
  putVideoInGallery,
  received,
  tus,
} from '../../../testing/uploads';

const episode = anEpisode();
const pass = (ms = 500) => jest.advanceTimersByTimeAsync(ms);
let app;

/** Starts the uploader as a launch of the app does. `disk` restores the files that a kill leaves. */
async function start(disk = () => {}) {
  const base = await launch();
  connectUploads();
  require('@/api/device-events').followDeviceEvents();
  if (base.session().status !== 'signedIn') await base.signIn();
  disk();
  app = {
    ...base,
    ...require('./pick-video'),
    ...require('./upload-jobs'),
    ...require('./video-files'),
    ...require('./use-uploads'),
  };
  // Loading Expo afresh puts its own fetch back.
  globalThis.fetch = fetchFromApi;
  app.stop = app.startUploads();
}

async function upload(asset = {}, to = episode) {
  const bytes = putVideoInGallery(asset);
  app.queueUpload(to, await app.pickVideo());
  await pass();
  return bytes;
}

const jobs = () => app.uploadJobs.get().jobs;

const onDisk = (key, bytes) => () => {
  const { File, Paths } = require('expo-file-system');
  const file = new File(Paths.cache, 'uploads', key);
  file.create({ intermediates: true });
  file.write(new Uint8Array(bytes));
};

beforeEach(async () => {
  jest.useFakeTimers();
  await start();
});

afterEach(() => app.stop());

test('a video is read and sent a chunk at a time, arrives whole, and leaves no file', async () => {
  const { CHUNK_BYTES } = app;
  const bytes = await upload({ size: 2 * CHUNK_BYTES + 7 });

  expect(chunksSent()).toEqual([
    [0, CHUNK_BYTES],
    [CHUNK_BYTES, CHUNK_BYTES],
    [2 * CHUNK_BYTES, 7],
  ]);
  expect(received().equals(bytes)).toBe(true);
  expect(api.calls('startUpload').map(({ body }) => body)).toEqual([
    { fileName: 'scene.mp4', size: bytes.length, durationSec: 30 },
  ]);
  expect([jobs(), app.heldKeys()]).toEqual([[], []]);
});

test('it pauses for as long as the phone is offline, then goes on from the same byte', async () => {
  failNextChunk('hang');
  const bytes = await upload();
  setOnline(false);
  await pass(3_600_000);
  expect(tus.aborted).toBe(1);
  expect(jobs()).toMatchObject([{ failure: null }]);

  setOnline(true);
  await pass();
  expect(chunksSent()).toEqual([
    [0, 1000],
    [500, 500],
  ]);
  expect(received()).toEqual(bytes);
});

test.each([
  ['a dropped connection', 'drop'],
  ['a connection that goes silent', 'hang'],
  ['a conflict of offsets', { status: 409 }],
  ['a proxy’s error page', { status: 502 }],
])('it recovers from %s by itself', async (_name, fault) => {
  failNextChunk(fault);
  const bytes = await upload();
  await pass(61_000);
  expect(received()).toEqual(bytes);
  expect(jobs()).toEqual([]);
});

test('it keeps going through any number of drops while each attempt gets somewhere', async () => {
  tus.fault = ({ bytes }) => (bytes.length > 4 ? 'drop' : undefined);
  const bytes = await upload();
  expect(chunksSent().length).toBeGreaterThan(8);
  expect(received()).toEqual(bytes);
});

test('an expired token is refreshed once', async () => {
  api.on('refreshTokens', { accessToken: 'a1', refreshToken: 'r1' });
  tus.fault = ({ headers }) =>
    headers.authorization === 'Bearer a1' ? undefined : { status: 401 };
  const bytes = await upload();
  expect(received()).toEqual(bytes);
  expect(api.calls('refreshTokens')).toHaveLength(1);
});

test('a fault that lasts ends in a failure with its cause, and Retry uses the same upload', async () => {
  const full = { status: 507, body: { error: { code: 'storage_full' } } };
  tus.fault = ({ method }) => (method === 'PATCH' ? full : undefined);
  const bytes = await upload();
  await pass(60_000);
  expect(jobs()).toMatchObject([{ failure: 'storage_full' }]);

  tus.fault = () => undefined;
  app.retryUpload(jobs()[0]);
  await pass();
  expect(received()).toEqual(bytes);
  expect(api.calls('startUpload')).toHaveLength(1);
});

test('an upload that the server dropped starts again only on Retry', async () => {
  api.on('getEpisode', episode);
  failNextChunk({ status: 404 });
  const bytes = await upload();
  expect(jobs()).toMatchObject([{ failure: 'not_found' }]);
  expect(api.calls('startUpload')).toHaveLength(1);

  app.retryUpload(jobs()[0]);
  await pass();
  expect(api.calls('startUpload')).toHaveLength(2);
  expect(received()).toEqual(bytes);
});

test('the upload of an episode that was deleted elsewhere is forgotten', async () => {
  api.on('getEpisode', refuse('not_found'));
  failNextChunk({ status: 404 });
  await upload();
  expect([jobs(), app.heldKeys()]).toEqual([[], []]);
});

test('videos go one at a time, and cancelling one lets the next go', async () => {
  failNextChunk('hang');
  await upload();
  const second = await upload({ size: 600 }, anEpisode());
  expect(api.calls('startUpload')).toHaveLength(1);

  app.dropUploads((job) => job.episodeId === episode.id);
  await pass();
  expect(received()).toEqual(second);
  expect(app.heldKeys()).toEqual([]);
});

test('another video for the same episode starts afresh, even with the same name and size', async () => {
  failNextChunk('hang');
  await upload();
  const other = await upload({ duration: 31_000 });
  expect(tus.uploads.size).toBe(2);
  expect(received()).toEqual(other);
});

describe('after a kill in mid-upload', () => {
  let bytes;
  let key;
  beforeEach(async () => {
    failNextChunk('hang');
    bytes = await upload();
    key = jobs()[0].video.key;
    jest.clearAllTimers();
  });

  test('it goes on by itself, and files that no upload needs are removed', async () => {
    await start(() => [onDisk(key, bytes)(), onDisk('forgotten.mp4', bytes)()]);
    await pass();
    expect(chunksSent().at(-1)).toEqual([500, 500]);
    expect(received()).toEqual(bytes);
    expect(app.heldKeys()).toEqual([]);
  });

  test('if the system removed the file, picking it again goes on from the same byte', async () => {
    await start();
    await pass();
    expect(jobs()).toMatchObject([{ failure: 'file_gone' }]);

    await upload({ bytes });
    expect(chunksSent().at(-1)).toEqual([500, 500]);
    expect(received()).toEqual(bytes);
  });
});

test('deleting the account stops the upload, and leaves no record or file of it', async () => {
  failNextChunk('hang');
  await upload();
  expect([...phone.storage.values()].join()).toContain('scene.mp4');

  await app.endSession('deleted');
  await pass(120_000);
  expect(tus.aborted).toBe(1);
  expect(chunksSent()).toHaveLength(1);
  expect([...phone.storage.values()].join()).not.toContain('scene.mp4');
  expect([jobs(), app.heldKeys()]).toEqual([[], []]);
});

test.each([
  ['video_type', { fileName: 'scene.webm' }],
  ['video_too_long', { duration: limits.videoSec * 1000 + 1 }],
])('a pick is refused as %s, and its copy is removed', async (code, asset) => {
  putVideoInGallery(asset);
  await expect(app.pickVideo()).rejects.toMatchObject({ code });
  expect(app.heldKeys()).toEqual([]);
});

test.each([
  ['IMG_0042.MOV', 'IMG_0042.MOV'],
  ['1000012345', '1000012345.mp4'],
])('the gallery’s "%s" is accepted as "%s"', async (fileName, accepted) => {
  putVideoInGallery({ fileName, duration: limits.videoSec * 1000 });
  expect(await app.pickVideo()).toMatchObject({ fileName: accepted });
});
