import { expect, test } from 'vitest';

import { runCli } from '../backend/testing/server-process';

// Only as far as Expo's help: a dev server would look for the local network and listen on it.
test('npm run phone loads what it needs and hands its arguments to Expo', async () => {
  const env = { EXPO_PUBLIC_API_URL: 'http://127.0.0.1:4000' };
  const run = runCli(['--help'], env, [process.execPath, 'scripts/phone.js']);
  expect(await run.exited).toBe(0);
  expect(run.output()).toContain('Start a local dev server');
});
