import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { buildCommand, buildWeb } from './setup/builds.js';
import { installPackages } from './setup/packages.js';
import { installPrograms } from './setup/programs.js';
import { root } from './setup/shell.js';

// Runs a TypeScript tool, such as a benchmark, with all that it could need in place.
const [tool = '', ...args] = process.argv.slice(2);

installPrograms(['ffmpeg', 'postgres', 'chromium']);
installPackages();
buildWeb();
await buildCommand();

const { status } = spawnSync(join(root, 'node_modules/.bin/tsx'), [join(root, tool), ...args], {
  // Paths among the arguments are relative to where npm was called.
  cwd: process.env.INIT_CWD,
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
