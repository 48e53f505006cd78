import type { Locator, Page } from '@playwright/test';

/** A series' card on Home, a genre page or Favorites. */
export const seriesCard = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name: new RegExp(`^${name},`) });

/** Text on the screen in front. Screens under it stay in the page, hidden. */
export const shownText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** Serves the app's own files whatever the network does, as a phone has them installed. */
export const installApp = (page: Page) =>
  page.route('**/app/**', async (route) => route.fulfill({ response: await route.fetch() }));

/** Resolves once the saved query cache holds this text, and so would survive a restart. */
export const cacheHolds = (page: Page, text: string) =>
  page.waitForFunction(
    (wanted) =>
      Object.entries(localStorage).some(
        ([key, value]) => key.endsWith('/queries') && String(value).includes(wanted),
      ),
    text,
  );

/** Holds back every request but those for the app's own files, until `release` is called. */
export async function holdReplies(page: Page) {
  const { promise: released, release } = gate();
  const held: string[] = [];
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    async (route) => {
      held.push(new URL(route.request().url()).pathname);
      await released;
      await route.fallback();
    },
  );
  return { held, release };
}

function gate() {
  let release = () => {};
  const promise = new Promise<void>((resolve) => (release = resolve));
  return { promise, release };
}
