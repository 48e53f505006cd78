import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** Progress goes to stderr, since `npm pack` prints the tarball's name alone on stdout. */
export function announce(/** @type {string} */ title) {
  console.error(`\n▸ ${title}`);
}

/** @returns {never} */
export function giveUp(/** @type {string} */ message) {
  console.error(message);
  process.exit(1);
}

/**
 * Runs a program with its output shown, and ends this process if it fails.
 * @param {string[]} command
 * @param {{ cwd?: string, env?: NodeJS.ProcessEnv }} [options]
 */
export function run([program = '', ...args], { cwd = root, env } = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['inherit', process.stderr, process.stderr],
  });
  if (status !== 0) giveUp(`${[program, ...args].join(' ')} failed. ${error?.message ?? ''}`);
}
