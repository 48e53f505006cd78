import type { SeriesDetail } from '@microdrama/contract';
import type { Page, Route } from '@playwright/test';

import { publishSeries } from '../backend/testing/publishing';
import { expect, test } from './support/fixtures';
import {
  expectPlaying,
  picture,
  playSeries,
  playsPast,
  positionSec,
  savedSec,
  saveOnServer,
  videoLog,
  viewerOn,
} from './support/player';
import { button } from './support/sign-in';

const SEGMENT = /\.m4s$/;
/** From about the third second on. */
const LATER_SEGMENT = /-([3-9]|\d\d+)\.m4s$/;

let series: SeriesDetail;

/** Keeps requests waiting until the returned function is called, and then answers them so. */
async function hold(page: Page, url: RegExp, answer = (route: Route) => route.continue()) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => answer(route)));
  return release;
}

test.beforeAll(async ({ server }) => {
  ({ series } = await publishSeries(server, { episodes: [{ seconds: 60 }] }));
});

test('a slow resume shows a spinner and no first frame; leaving in mid-load is silent', async ({
  page,
  server,
}) => {
  const viewer = await viewerOn(page, server);
  const id = series.episodes[0]?.id ?? '';
  await saveOnServer(viewer, id, 40);
  const release = await hold(page, SEGMENT);
  await page.goto(`${server.url}/app/series/${series.id}`);
  await button(page, 'Resume EP 1').tap();
  await expect(page.getByLabel('Loading video')).toBeVisible();
  const pictures = page.getByTestId('stage').locator('img');
  await expect(pictures).toHaveAttribute('src', series.thumbnailUrl ?? '');

  await button(page, 'Close player').tap();
  release();
  await page.waitForFunction(() =>
    [...document.querySelectorAll('video')].some((video) => video.readyState > 2),
  );
  expect(await videoLog(page)).toMatchObject({ frames: [], mostSounding: 0 });
  expect(await savedSec(viewer, id)).toBe(40);
});

test('offline says so when the buffer runs out, and recovers at the same position', async ({
  page,
  context,
  server,
}) => {
  await viewerOn(page, server);
  const release = await hold(page, LATER_SEGMENT, (route) => route.abort('internetdisconnected'));
  await playSeries(page, server, series.id);
  await context.setOffline(true);
  release();
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await button(page, 'Retry').tap();
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  const stoppedAt = (await videoLog(page)).frames.at(-1)?.sec ?? 0;
  expect(stoppedAt).toBeGreaterThan(2);

  await page.unroute(LATER_SEGMENT);
  await page.evaluate('videoLog.frames = []');
  await context.setOffline(false);
  await playsPast(page, stoppedAt + 1);
  const seen = (await videoLog(page)).frames.map(({ sec }) => sec);
  expect(Math.min(...seen)).toBeGreaterThan(stoppedAt - 0.3);
});

test('a failed segment is fetched again', async ({ page, server }) => {
  await viewerOn(page, server);
  let failures = 0;
  await page.route(LATER_SEGMENT, (route) =>
    ++failures <= 2 ? route.fulfill({ status: 503 }) : route.continue(),
  );
  await playSeries(page, server, series.id);
  await playsPast(page, 7);
  expect(failures).toBeGreaterThan(2);
  expect(new Set((await videoLog(page)).frames.map(({ source }) => source)).size).toBe(1);
});

test('an expired address is replaced, and playback goes on from where it was', async ({
  page,
  server,
}) => {
  await viewerOn(page, server);
  let refused = false;
  let renewed = false;
  const release = await hold(page, LATER_SEGMENT, (route) => {
    refused = true;
    return renewed ? route.continue() : route.fulfill({ status: 403 });
  });
  await playSeries(page, server, series.id);
  page.on('request', (request) => (renewed ||= refused && /\/episodes\//.test(request.url())));
  release();
  await playsPast(page, 7);

  const seen = (await videoLog(page)).frames.map(({ sec }) => sec);
  expect(renewed).toBe(true);
  expect(seen.filter((sec, at) => sec < (seen[at - 1] ?? 0) - 0.3)).toEqual([]);
});

test('a video that keeps failing ends in Retry', async ({ page, server }) => {
  await viewerOn(page, server);
  await page.route(/\.m3u8$/, (route) => route.fulfill({ status: 404 }));
  await page.goto(`${server.url}/app/series/${series.id}`);
  await page.getByTestId('play-series').tap();
  await expect(page.getByText('This episode could not be played')).toBeVisible();
  await page.unroute(/\.m3u8$/);
  await button(page, 'Retry').tap();
  await expectPlaying(page);
});

test('a series deleted while it plays is no longer available', async ({ page, server }) => {
  const { series: doomed, creator } = await publishSeries(server, { episodes: [{ seconds: 60 }] });
  await viewerOn(page, server);
  const release = await hold(page, LATER_SEGMENT);
  await playSeries(page, server, doomed.id);
  await creator.call('deleteSeries', { params: { id: doomed.id } });
  release();

  await expect(page.getByRole('heading', { name: 'No longer available' })).toBeVisible();
  expect((await picture(page)).paused).not.toBe(false);
  expect(await positionSec(page)).toBeLessThan(10);
});
