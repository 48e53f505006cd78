// Sends a folder of recordings and photos through a real server, and checks what it serves against
// each source: npm run test:media -- DIR
import { readdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { signIn } from '../testing/api-client';
import { startServer } from '../testing/server-process';
import { checkPhoto } from './recordings/check-photo';
import { checkVideo } from './recordings/check-video';

const CHECKS = [
  { names: /^[^.].*\.(mp4|mov)$/i, check: checkVideo },
  { names: /^[^.].*\.(jpe?g|png|webp|hei[cf])$/i, check: checkPhoto },
];

const [given] = process.argv.slice(2);
if (!given) {
  console.error('Name a folder: npm run test:media -- DIR');
  process.exit(2);
}

// npm runs scripts from the project's root, wherever it was called.
const folder = resolve(process.env.INIT_CWD ?? '.', given);
const files = (await readdir(folder)).sort().flatMap((name) => {
  const check = CHECKS.find(({ names }) => names.test(name))?.check;
  return check ? [{ name, check }] : [];
});
if (files.length === 0) {
  console.error(`${folder} holds no MP4, MOV, JPEG, PNG, WebP or HEIC file`);
  process.exit(2);
}

const server = await startServer({ args: ['serve', '--empty'] });
const faulty: string[] = [];
try {
  for (const { name, check } of files) {
    const { outcome, faults } = await check(await signIn(server), join(folder, name)).catch(
      (error: unknown) => ({ outcome: 'could not be checked', faults: [String(error)] }),
    );
    console.log(`${faults.length > 0 ? 'FAULT' : 'ok   '} ${name}: ${outcome}`);
    for (const fault of faults) console.log(`        ${fault}`);
    if (faults.length > 0) faulty.push(name);
  }
} finally {
  await server.close();
}

console.log(
  faulty.length > 0
    ? `Faults in: ${faulty.join(', ')}`
    : `All ${files.length} files gave the right result`,
);
process.exitCode = faulty.length > 0 ? 1 : 0;
