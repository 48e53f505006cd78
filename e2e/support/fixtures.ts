import { type BrowserContext, test as base, type Page } from '@playwright/test';

import { type ServerProcess, startServer } from '../../backend/testing/server-process';
import { phone } from './chromium';

export { expect } from '@playwright/test';

interface Fixtures {
  /** A backend with nothing in it, for a test that restarts it or needs an empty catalog. */
  ownServer: ServerProcess;
  /** Opens a page on another phone, or on this one after a reinstall. */
  newPhonePage: () => Promise<Page>;
  /** Uncaught errors of every page. The test fails unless this ends empty. */
  pageErrors: string[];
}

async function serve(run: (server: ServerProcess) => Promise<void>) {
  const server = await startServer();
  await run(server);
  await server.close();
}

/** Stands in for the merchants' sites, so that "Open store" has somewhere to land. */
async function prepare(context: BrowserContext, pageErrors: string[]) {
  context.on('weberror', (failure) => pageErrors.push(failure.error().stack ?? 'Uncaught error'));
  await context.route(/^https:\/\/[^/]*example\.(com|org|net)\//, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Merchant</h1>' }),
  );
}

// Playwright reads a fixture's needs from its destructured first parameter, so each names one.
export const test = base.extend<Fixtures, { server: ServerProcess }>({
  /** The real backend on PostgreSQL and ffmpeg, shared by a worker's tests. */
  server: [({ playwright: _ }, run) => serve(run), { scope: 'worker', timeout: 180_000 }],

  ownServer: ({ playwright: _ }, run) => serve(run),

  pageErrors: async ({ playwright: _ }, run) => {
    const errors: string[] = [];
    await run(errors);
    base.expect(errors).toEqual([]);
  },

  context: async ({ context, pageErrors }, run) => {
    await prepare(context, pageErrors);
    await run(context);
  },

  newPhonePage: async ({ browser, pageErrors }, run) => {
    const contexts: BrowserContext[] = [];
    await run(async () => {
      const context = await browser.newContext(phone);
      contexts.push(context);
      await prepare(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
