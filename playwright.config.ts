import { defineConfig } from '@playwright/test';

import { launchOptions, phone } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  projects: [
    { name: 'app', testIgnore: 'installed-package.spec.ts' },
    { name: 'package', testMatch: 'installed-package.spec.ts', timeout: 1_200_000 },
  ],
  forbidOnly: true,
  workers: '50%',
  reporter: 'list',
  // These only end a hang. Real transcodes on a busy machine are slow.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: { ...phone, launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
