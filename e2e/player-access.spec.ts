import type { SeriesDetail } from '@microdrama/contract';
import type { Page } from '@playwright/test';

import { publishSeries } from '../backend/testing/publishing';
import { expect, test } from './support/fixtures';
import { expectPlaying, pause, playSeries, seekTo, viewerOn } from './support/player';
import { button } from './support/sign-in';

let series: SeriesDetail;

test.beforeAll(async ({ server }) => {
  const episodes = [{ seconds: 60, cues: [{ startSec: 12, durationSec: 30 }] }, { seconds: 60 }];
  ({ series } = await publishSeries(server, { episodes }));
});

test('controls, the chip and sheets stay clear of a notch and a home bar', async ({
  page,
  server,
}) => {
  const insets = { top: 59, bottom: 34 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await viewerOn(page, server);
  await playSeries(page, server, series.id);
  await pause(page);
  await seekTo(page, 13);
  const chip = page.getByTestId('cue-chip');
  await expect(chip).toBeVisible();

  const stage = page.getByTestId('stage');
  const controls = stage.locator('[role=button], [role=slider]');
  const span = () =>
    controls.evaluateAll((elements) => {
      // The picture itself is a control too, and fills the screen.
      const boxes = elements
        .map((element) => element.getBoundingClientRect())
        .filter(({ height }) => height < innerHeight / 2);
      const [tops, bottoms] = [boxes.map((box) => box.top), boxes.map((box) => box.bottom)];
      return { top: Math.min(...tops), bottom: innerHeight - Math.max(...bottoms) };
    });
  expect(await controls.count()).toBeGreaterThan(5);
  expect((await span()).top).toBeGreaterThanOrEqual(insets.top);
  expect((await span()).bottom).toBeGreaterThanOrEqual(insets.bottom);

  await chip.tap();
  await button(page, 'Open store').tap({ trial: true });
  expect((await span()).bottom).toBeGreaterThanOrEqual(insets.bottom);
});

/** Each place, as a share of the screen's height, at which the playing video is drawn in a turn. */
async function placesDuringTurn(page: Page) {
  await page.evaluate(() => {
    const video = [...document.querySelectorAll('video')].find((each) => !each.paused);
    const places = new Set<number>();
    Object.assign(window, { places });
    requestAnimationFrame(function look() {
      places.add(Math.abs(video?.getBoundingClientRect().top ?? NaN) / innerHeight);
      requestAnimationFrame(look);
    });
  });
  await page.keyboard.press('ArrowDown');
  await expectPlaying(page, 'EP 2 / 2');
  return page.evaluate<number[]>('[...places]');
}

for (const [reducedMotion, slides] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`a page ${slides ? 'slides' : 'cuts'} to the next with reduced motion at ${reducedMotion}`, async ({
    page,
    server,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await viewerOn(page, server);
    await playSeries(page, server, series.id);
    const places = await placesDuringTurn(page);
    expect(places.some((share) => share > 0 && share < 1)).toBe(slides);
  });
}
