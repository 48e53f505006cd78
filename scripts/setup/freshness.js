import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { root } from './shell.js';

/** @returns {string[]} */
function filesIn(/** @type {string} */ path) {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path))
    .filter((name) => !name.includes('.test.'))
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

export function digestOf(/** @type {string[]} */ inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesIn)) {
    hash.update(file).update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
}

/**
 * Does the work unless it was last finished from these same inputs.
 * @param {string} stamp Where to record that; inside the output, so that it goes with it.
 * @param {string[]} inputs Files and folders.
 * @param {() => void} work
 */
export function whenChanged(stamp, inputs, work) {
  const digest = digestOf(inputs);
  const path = join(root, stamp);
  if (existsSync(path) && readFileSync(path, 'utf8') === digest) return;
  rmSync(path, { force: true });
  work();
  writeFileSync(path, digest);
}
