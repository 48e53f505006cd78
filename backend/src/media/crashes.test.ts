import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, expect, it } from 'vitest';

import { signIn } from '../../testing/api-client';
import { clip } from '../../testing/clips';
import {
  filesUnder,
  holdableFfmpeg,
  ladderUrls,
  newEpisode,
  offsetOf,
  openChunk,
  openUpload,
  statusOf,
} from '../../testing/media';
import { sendChunk, settledEpisode } from '../../testing/publishing';
import { scratchDir } from '../../testing/scratch';
import { startServer } from '../../testing/server-process';
import { until } from '../../testing/until';

const tools = scratchDir();
const ffmpeg = await holdableFfmpeg(tools);
const server = await startServer({ env: { PATH: ffmpeg.PATH } });
afterAll(async () => {
  await rm(tools, { recursive: true });
  await server.close();
});

it('publishes a video once, through a kill -9 in mid-upload and another in mid-transcode', async () => {
  const creator = await signIn(server);
  const { id, seriesId } = await newEpisode(creator);
  const series = () => creator.call('getSeries', { params: { id: seriesId } });
  const { revision } = await series();
  const file = await readFile(await clip({ seconds: 3 }));
  const half = file.length >> 1;
  const uploadUrl = await openUpload(creator, id, file.length);

  expect((await sendChunk(creator, uploadUrl, 0, file.subarray(0, half))).status).toBe(204);
  const inFlight = openChunk(creator, uploadUrl, half, file.length - half);
  await new Promise((sent) => inFlight.body.write(file.subarray(half, half + 1000), sent));
  await server.restart('SIGKILL');
  expect(await inFlight.status).toBe(0);
  expect(await offsetOf(creator, uploadUrl)).toBe(half);

  await ffmpeg.hold();
  expect((await sendChunk(creator, uploadUrl, half, file.subarray(half))).status).toBe(204);
  await until('the transcode runs', ffmpeg.isHolding);
  await server.halt('SIGKILL');
  await ffmpeg.release();
  const temporary = () => filesUnder(join(server.dataDir, 'scratch'));
  expect(await temporary()).not.toEqual([]);
  await server.resume();

  const episode = await settledEpisode(creator, id);
  expect(episode).toMatchObject({ uploadState: 'ready', durationSec: 3 });
  expect((await series()).revision).toBe(revision + 1);
  for (const url of await ladderUrls(episode.playbackUrl)) expect(await statusOf(url)).toBe(200);
  await until('only the video is left', async () => {
    const files = [...(await filesUnder(join(server.dataDir, 'media'))), ...(await temporary())];
    return files.every((name) => name.includes(`/videos/${episode.videoAssetId}/`));
  });
});
