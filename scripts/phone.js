import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

import { buildCommand, mobile } from './setup/builds.js';
import { installPackages } from './setup/packages.js';
import { announce, root } from './setup/shell.js';

installPackages();

const require = createRequire(import.meta.url);
// The library that Expo uses for its QR code, so that both name the same address. It has no ES module.
/** @type {typeof import('lan-network')} */
const { lanNetwork } = require('lan-network');

/** @type {import('node:child_process').ChildProcess[]} */
const children = [];
let apiUrl = process.env.EXPO_PUBLIC_API_URL;

if (!apiUrl) {
  await buildCommand();
  const { address } = await lanNetwork();
  apiUrl = `http://${address}:${process.env.PORT ?? '4000'}`;
  announce(`Starting the stand-in at ${apiUrl}`);
  children.push(
    spawn(process.execPath, ['backend/dist/cli.js', 'stand-in'], {
      cwd: root,
      env: { ...process.env, HOST: address },
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
  );
}

announce('Starting Expo. Scan its QR code with a phone on the same network');
const expoCli = require.resolve('expo/bin/cli');
children.push(
  spawn(process.execPath, [expoCli, 'start', ...process.argv.slice(2)], {
    cwd: mobile,
    env: { EXPO_NO_TELEMETRY: '1', ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: 'inherit',
  }),
);

// Neither is of use without the other.
await Promise.race(children.map((child) => once(child, 'exit')));
process.exitCode = children.find((child) => child.exitCode)?.exitCode ?? 0;
for (const child of children) child.kill();
