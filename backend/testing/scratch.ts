import { chmodSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A new temporary folder, open to the postgres user because tests may run as root. */
export function scratchDir(): string {
  const dir = mkdtempSync(join(tmpdir(), 'microdrama-test-'));
  chmodSync(dir, 0o755);
  return dir;
}
