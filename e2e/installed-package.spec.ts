import { execFile } from 'node:child_process';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { signIn } from '../backend/testing/api-client';
import { publishSeries } from '../backend/testing/publishing';
import { scratchDir } from '../backend/testing/scratch';
import { envWithoutSettings, runCli, startServer } from '../backend/testing/server-process';
import { root } from '../scripts/setup/shell.js';
import { expect, test } from './support/fixtures';
import { button, signInOnPage } from './support/sign-in';

// npm tells a script about its own project, which must not steer an install elsewhere.
const env = Object.fromEntries(
  Object.entries(envWithoutSettings()).filter(
    ([name]) => !/^(npm_(package_|lifecycle_|config_local_prefix)|WEB_DIR)/.test(name),
  ),
);

const npm = async (cwd, ...args) =>
  (await promisify(execFile)('npm', args, { cwd, env, maxBuffer: 1e8 })).stdout.trim();

const origins = {
  tarball: async (dir) =>
    join(dir, (await npm(root, 'pack', '--pack-destination', dir)).split('\n').at(-1)),
  'git URL': async () => `git+${pathToFileURL(root).href.replace(/\/$/, '')}`,
};

async function playsAnEpisode(page, server, seriesName) {
  await signInOnPage(page, server);
  await button(page, new RegExp(`^${seriesName}`)).tap();
  await page.getByTestId('play-series').tap();
  await page.waitForFunction(() =>
    [...document.querySelectorAll('video')].some((video) => video.currentTime > 1),
  );
}

for (const [name, origin] of Object.entries(origins)) {
  test(`installed from a ${name}, both commands play an episode`, async ({ newPhonePage }) => {
    const dir = scratchDir();
    const cwd = join(dir, 'empty');
    await mkdir(cwd);
    await writeFile(join(cwd, 'package.json'), '{}');
    await npm(cwd, 'install', await origin(dir));
    const command = [join(cwd, 'node_modules/.bin/microdrama')];
    const installed = { command, cwd, env: { WEB_DIR: undefined } };

    const help = runCli(['--help'], {}, command, cwd);
    expect(await help.exited).toBe(0);
    expect(help.output()).toMatch(/serve.*worker.*stand-in.*DATABASE_URL/s);

    const standIn = await startServer({ ...installed, args: ['stand-in'] });
    const server = await startServer(installed);
    try {
      const { series } = await publishSeries(server, { episodes: [{ seconds: 10 }] });
      await playsAnEpisode(await newPhonePage(), server, series.name);

      const viewer = await signIn(standIn);
      const { rows } = await viewer.call('getCatalog');
      await playsAnEpisode(await newPhonePage(), standIn, rows[0].items[0].name);
    } finally {
      await Promise.all([standIn.close(), server.close()]);
      await rm(dir, { recursive: true });
    }
  });
}
