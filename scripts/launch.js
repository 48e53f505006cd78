import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { buildCommand, buildWeb } from './setup/builds.js';
import { installPackages } from './setup/packages.js';
import { installPrograms } from './setup/programs.js';
import { announce, root } from './setup/shell.js';

if (process.argv[2] !== 'stand-in') {
  installPrograms(process.env.DATABASE_URL ? ['ffmpeg'] : ['ffmpeg', 'postgres']);
}
installPackages();
buildWeb();
await buildCommand();

announce('Starting');
// In this process, so that signals reach the server itself.
await import(pathToFileURL(join(root, 'backend/dist/cli.js')).href);
