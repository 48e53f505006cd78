import { copyFile, stat, truncate, writeFile } from 'node:fs/promises';

import { limits } from '@microdrama/contract';
import type { Page } from '@playwright/test';

import type { Backend } from '../backend/testing/api-client';
import { clip, generated } from '../backend/testing/clips';
import { shownText } from './support/browsing';
import { expect, test } from './support/fixtures';
import { button } from './support/sign-in';
import { addEpisode, alerts, chooseFile, creatorOn } from './support/studio';

const CHUNK = 8 * 1024 * 1024;
const READY = { timeout: 120_000 };

async function openDraft(page: Page, server: Backend) {
  const creator = await creatorOn(page, server);
  const { id } = await creator.call('createSeries', { body: { name: 'Uploads' } });
  await page.goto(`${server.url}/app/studio/series?id=${id}`);
}

/** A short clip that is quick to encode, padded with a `free` box to a chunk and a half. */
async function twoChunkClip() {
  const path = test.info().outputPath('scene.mp4');
  await copyFile(await clip(), path);
  const box = Buffer.alloc(1.5 * CHUNK - (await stat(path)).size);
  box.writeUInt32BE(box.length);
  box.write('free', 4);
  await writeFile(path, box, { flag: 'a' });
  return path;
}

/** Lets the first chunk through, and holds or cuts the second until `mend` is called. */
async function breakSecondChunk(page: Page, how: 'hold' | 'cut') {
  const delivered: number[] = [];
  let broken = true;
  // The bar shows bytes sent; only the next request shows that the server has them all.
  const secondChunk = page.waitForRequest(
    (request) => Number(request.headers()['upload-offset']) > 0,
    READY,
  );
  await page.route('**/uploads/*', (route) => {
    const offset = route.request().headers()['upload-offset'];
    if (broken && Number(offset) > 0) return how === 'cut' ? route.abort() : undefined;
    if (offset) delivered.push(Number(offset));
    return route.continue();
  });
  return { delivered, secondChunk, mend: () => (broken = false) };
}

test('an upload pauses offline, and goes on from the same byte on another screen', async ({
  page,
  context,
  server,
}) => {
  await openDraft(page, server);
  const { delivered, secondChunk, mend } = await breakSecondChunk(page, 'hold');
  await addEpisode(page, 'Pilot', await twoChunkClip());
  await secondChunk;
  await expect(shownText(page, 'Uploading 66%')).toBeVisible();
  await context.setOffline(true);
  await expect(shownText(page, /^Paused at 66%/)).toBeVisible();

  await button(page, 'Back').tap();
  mend();
  await context.setOffline(false);
  await expect(button(page, '1. Pilot, Ready')).toBeVisible(READY);
  expect(delivered).toEqual([0, CHUNK]);
});

test('an upload that fails shows Retry, which sends only the rest', async ({ page, server }) => {
  await openDraft(page, server);
  const { delivered, mend } = await breakSecondChunk(page, 'cut');
  await addEpisode(page, 'Pilot', await twoChunkClip());
  await expect(alerts(page)).toContainText('The connection was lost', READY);

  mend();
  await button(page, 'Retry').tap();
  await expect(button(page, 'Add cue')).toBeVisible(READY);
  expect(delivered).toEqual([0, CHUNK]);
});

test('after a reload, Retry asks for the file and sends only the rest', async ({
  page,
  server,
}) => {
  await openDraft(page, server);
  const { delivered, secondChunk, mend } = await breakSecondChunk(page, 'hold');
  const path = await twoChunkClip();
  await addEpisode(page, 'Pilot', path);
  await secondChunk;
  await expect(shownText(page, 'Uploading 66%')).toBeVisible();

  await page.reload();
  mend();
  await expect(alerts(page)).toContainText('Choose scene.mp4 again');
  await chooseFile(page, 'Retry', path);
  await expect(button(page, 'Add cue')).toBeVisible(READY);
  expect(delivered).toEqual([0, CHUNK]);
});

test('a wrong type, over 500 MB and over 15 minutes are refused at the pick', async ({
  page,
  server,
}) => {
  const huge = test.info().outputPath('huge.mp4');
  await copyFile(await clip(), huge);
  await truncate(huge, limits.videoBytes + 1);
  const long = ['-f', 'lavfi', '-i', `color=size=16x16:rate=1:duration=${limits.videoSec + 1}`];
  const named = (name: string, mimeType: string) => ({ name, mimeType, buffer: Buffer.from('x') });

  await openDraft(page, server);
  await button(page, 'Add episode').tap();
  for (const [file, message] of [
    [named('scene.webm', 'video/webm'), /^Choose an MP4 or MOV video$/],
    [huge, 'Videos can be at most 500 MB'],
    [await generated(long), 'Videos can be at most 15 minutes long'],
    [named('script.pdf', 'application/pdf'), /^This file could not be read as a video/],
  ] as const) {
    await chooseFile(page, 'Choose video', file);
    await expect(alerts(page)).toHaveText(message);
  }
  await expect(button(page, 'Save and upload')).toHaveCount(0);
});

test('a file that the server cannot use gives its reason, and Retry takes another', async ({
  page,
  server,
}) => {
  await openDraft(page, server);
  await addEpisode(page, 'Pilot', await generated(['-f', 'lavfi', '-i', 'sine=duration=1']));
  await expect(alerts(page)).toContainText('The file has no video', READY);

  await chooseFile(page, 'Retry', await clip());
  await expect(button(page, 'Add cue')).toBeVisible(READY);
});
