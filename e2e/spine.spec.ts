import { clip, generated } from '../backend/testing/clips';
import { publishSeries } from '../backend/testing/publishing';
import { expect, test } from './support/fixtures';
import { button, signInOnPage } from './support/sign-in';
import { finger } from './support/touch';

/** As a phone held upright records: landscape pixels, red on the left, and a rotation tag. */
async function rotatedRecording() {
  const landscape = await generated([
    ...['-f', 'lavfi', '-i', 'color=blue:size=640x360:rate=30:duration=30'],
    ...['-vf', 'drawbox=w=iw/2:color=red:t=fill', '-pix_fmt', 'yuv420p'],
  ]);
  return generated(['-i', landscape, '-c', 'copy', '-metadata:s:v', 'rotate=270'], 'mov');
}

/** What the one video that is playing shows. */
const playing = (page) =>
  page.evaluate(() => {
    const video = [...document.querySelectorAll('video')].find(
      (candidate) => !candidate.paused && candidate.played.length > 0,
    );
    if (!video) return null;
    const canvas = new OffscreenCanvas(1, 4).getContext('2d');
    canvas.drawImage(video, 0, 0, 1, 4);
    const colourAt = (y) => {
      const [red, , blue] = canvas.getImageData(0, y, 1, 1).data;
      return red > blue ? 'red' : 'blue';
    };
    const { x, y, width, height } = video.getBoundingClientRect();
    return {
      startedAt: video.played.start(0),
      positionSec: video.currentTime,
      durationSec: Math.round(video.duration),
      portrait: video.videoHeight > video.videoWidth,
      colours: [colourAt(0), colourAt(3)],
      box: { x, y, width, height },
    };
  });

test('a published series plays upright, swipes, opens a store, and resumes after a restart', async ({
  page,
  ownServer: server,
}) => {
  const { creator } = await publishSeries(server, {
    name: 'Monsoon Letters',
    episodes: [
      { file: await rotatedRecording() },
      { file: await clip({ seconds: 60 }), cues: [{ startSec: 12, durationSec: 5 }] },
    ],
  });
  const position = async () => (await playing(page))?.positionSec ?? 0;
  await signInOnPage(page, server);

  await button(page, /^Monsoon Letters/).tap();
  await page.getByTestId('play-series').tap();
  await expect
    .poll(() => playing(page))
    .toMatchObject({
      portrait: true,
      colours: ['red', 'blue'],
      box: { x: 0, y: 0, ...page.viewportSize() },
    });

  await expect(button(page, 'Close player')).toBeVisible();
  await (await finger(page)).swipe('up');
  await expect.poll(() => playing(page)).toMatchObject({ durationSec: 60 });

  await page.getByTestId('cue-chip').tap();
  await expect(page.getByText('Sold by external merchant')).toBeVisible();
  expect(await playing(page)).toBeNull();
  const opening = page.context().waitForEvent('page');
  await button(page, 'Open store').tap();
  const store = await opening;
  await expect(store).toHaveURL('https://shop.example.com/dupatta');
  await store.close();
  await expect
    .poll(async () => (await creator.call('getDashboard')).items[0])
    .toMatchObject({ views: 1, cueClicks: 1 });

  await button(page, 'Close').tap();
  await expect.poll(position, { timeout: 90_000, intervals: [100] }).toBeGreaterThan(40);
  await button(page, 'Close player').tap();
  await expect.poll(() => playing(page)).toBeNull();
  const leftAt = await page.evaluate(() =>
    Math.max(...[...document.querySelectorAll('video')].map((video) => video.currentTime)),
  );
  expect(leftAt).toBeGreaterThan(40);

  await server.restart();
  await page.goto(`${server.url}/app/`);
  await button(page, /^Continue watching/).tap();
  await expect.poll(position).toBeGreaterThan(0);
  expect(Math.abs((await playing(page)).startedAt - leftAt)).toBeLessThan(0.5);
});
