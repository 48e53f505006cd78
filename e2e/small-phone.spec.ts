import { readdirSync } from 'node:fs';

import type { Locator, Page } from '@playwright/test';

import { newPhone, REVIEWER_PHONE, reviewerOf } from '../backend/testing/api-client';
import { draftSeries, publishSeries } from '../backend/testing/publishing';
import { seriesCard, shownText } from './support/browsing';
import { expect, test } from './support/fixtures';
import { enlargeText, layoutFaults } from './support/layout-audit';
import { button, signInOnPage, tab } from './support/sign-in';

const SMALL = { width: 320, height: 568 };
const ABOVE_KEYBOARD = { width: 320, height: 300 };
/** Text in bars stops growing here. */
const LARGE_TEXT = 1.3;

const LONG_NAME = 'The Billionaire’s Secret Bride Returns to Thiruvananthapuram';
const LONG_TITLE = 'रात के अंधेरे में एक अनजान मुसाफ़िर की आख़िरी चिट्ठी';
const product = {
  title: 'Handwoven Kanjeevaram silk saree with a gold zari border set',
  priceText: '₹1,24,999 with free delivery',
  linkUrl: 'https://a-very-long-merchant-name.shop.example.com/sarees/kanjeevaram?colour=maroon',
};

test.use({ viewport: SMALL, reducedMotion: 'reduce' });

/** Each route file, with a pattern for its addresses. */
const routes = readdirSync(new URL('../mobile/src/app', import.meta.url), { recursive: true })
  .map(String)
  .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file))
  .map((file) => {
    const path = `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '').replace(/\[\w+\]/, '[^/]+');
    return { file, pattern: new RegExp(`^/app${path}/?$`) };
  });

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

test('every screen fits a 320-wide phone, with labelled controls that a thumb can hit', async ({
  page,
  ownServer: server,
}) => {
  test.slow();
  const visited: string[] = [];

  /** Checks the screen once `ready` shows, at both text sizes, and with a keyboard's room gone. */
  async function audit(screen: string, ready: Locator) {
    await expect(ready.first()).toBeVisible();
    visited.push(new URL(page.url()).pathname);
    expect.soft(await layoutFaults(page), screen).toEqual([]);
    const restore = await enlargeText(page, LARGE_TEXT);
    expect.soft(await layoutFaults(page), `${screen}, with large text`).toEqual([]);

    await page.setViewportSize(ABOVE_KEYBOARD);
    for (const input of await page.getByRole('textbox').all()) {
      await input.scrollIntoViewIfNeeded();
      await expect.soft(input, `${screen}, with the keyboard`).toBeInViewport({ ratio: 0.9 });
    }
    await page.setViewportSize(SMALL);
    await restore();
  }

  async function visit(path: string, ready: Locator) {
    await page.goto(`${server.url}/app/${path}`);
    await audit(`/${path}`, ready);
  }

  // One person is creator, reviewer and viewer, so that every screen has something to show.
  const creator = await reviewerOf(server);
  const email = 'a.rather.long.address.for.a.small.phone@mail.example.com';
  const profile = { name: LONG_NAME, username: 'w'.repeat(20), bio: LONG_TITLE, email };
  await creator.call('saveProfile', { body: profile });
  const cues = [{ startSec: 0, durationSec: 8, product }];
  const plan = { name: LONG_NAME, episodes: [{ title: LONG_TITLE, seconds: 8, cues }] };
  const { series } = await publishSeries(server, { ...plan, creator });
  const waiting = await draftSeries(creator, plan);
  await creator.call('submitSeries', { params: { id: waiting.id } });
  const [episode] = series.episodes;
  const updatedAt = new Date().toISOString();
  await creator.call('saveProgress', {
    body: { items: [{ episodeId: episode.id, positionSec: 1, updatedAt }] },
  });
  await creator.call('saveFavorites', {
    body: { items: [{ seriesId: series.id, favorite: true, updatedAt }] },
  });

  await visit('delete-account', field(page, 'Mobile number'));
  await visit('', field(page, 'Mobile number'));
  const phone = newPhone();
  await field(page, 'Mobile number').fill(phone);
  await button(page, 'Send').tap();
  await audit('OTP Entry', field(page, 'One-time code'));
  await field(page, 'One-time code').fill(await server.codeFor(phone));
  await expect(page).toHaveURL(/profile-setup/);
  await audit('Profile Setup', button(page, 'Skip'));
  await button(page, 'Skip').tap();
  await tab(page, 'Favorites').tap();
  await audit('Favorites, empty', button(page, 'Browse series'));
  await tab(page, 'Profile').tap();
  await button(page, 'Log out').tap();
  await expect(field(page, 'Mobile number')).toBeVisible();

  await signInOnPage(page, server, REVIEWER_PHONE);
  await audit('Home', button(page, /^Continue watching/));
  await visit('genre/Drama', seriesCard(page, LONG_NAME));
  await visit('favorites', seriesCard(page, LONG_NAME));
  await visit('notifications', button(page, /^Unread/));
  await visit('profile', shownText(page, LONG_NAME));
  await visit('edit-profile', field(page, 'Username'));
  await visit('delete-account', field(page, 'Type DELETE to confirm'));
  await visit('no/such/page', button(page, 'Go back'));

  await visit(`series/${series.id}`, page.getByTestId('play-series'));
  await page.getByTestId('play-series').tap();
  await button(page, 'Close player').waitFor();
  await page.getByTestId('cue-chip').waitFor();
  await page.keyboard.press('Space');
  await expect(page.getByTestId('cue-chip')).toBeInViewport({ ratio: 1 });
  await audit('Player', button(page, 'Play'));
  for (const [opener, content] of [
    [button(page, 'Episodes'), /^Episode 1,/],
    [button(page, 'Products'), /Kanjeevaram/],
    [page.getByTestId('cue-chip'), /Open store/],
  ] as const) {
    await opener.tap();
    await audit(
      `Sheet with ${content}`,
      page.getByRole('dialog').getByRole('button', { name: content }),
    );
    await button(page, 'Close').tap();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  const inEpisode = `seriesId=${series.id}&episodeId=${episode.id}`;
  await visit('studio', shownText(page, 'Approved'));
  await visit('studio/series', field(page, 'Name'));
  await visit(`studio/series?id=${series.id}`, button(page, 'Add episode'));
  await button(page, 'Delete series').tap();
  await audit('A confirmation', button(page, 'Cancel'));
  await visit(`studio/episode?seriesId=${series.id}`, field(page, 'Title'));
  await visit(`studio/episode?seriesId=${series.id}&id=${episode.id}`, button(page, 'Add cue'));
  await visit(`studio/cue?${inEpisode}&id=${episode.cues[0].id}`, button(page, 'Save cue'));
  await visit('studio/products', shownText(page, product.title));
  await visit(`studio/product?id=${episode.cues[0].productId}`, field(page, 'Store link'));
  await visit('studio/dashboard', shownText(page, LONG_NAME));
  await visit('review', shownText(page, LONG_NAME));
  await visit('review/announcement', field(page, 'Message'));
  await visit(`review/${waiting.id}`, button(page, 'Approve'));
  await button(page, 'Reject').tap();
  await audit('Rejecting', field(page, 'Note for the creator'));

  const missed = routes.filter(({ pattern }) => !visited.some((path) => pattern.test(path)));
  expect(missed.map(({ file }) => file)).toEqual([]);
});

test('the audit finds small, unlabelled and overflowing things', async ({ page }) => {
  await page.setContent(`<meta name="viewport" content="width=device-width, minimum-scale=1">
    <button style="width: 30px; height: 50px">Go</button><p style="width: 400px">Wide</p>`);
  expect(await layoutFaults(page)).toEqual([
    '"Go" has no label',
    '"Go" is only 30 × 50',
    '"Wide" runs off the side',
    'The page scrolls sideways',
  ]);
});
