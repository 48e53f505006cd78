import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { afterAll } from 'vitest';

import { startCluster } from '../src/platform/cluster/cluster';
import { openPostgres } from '../src/platform/database/postgres';
import { createLog } from '../src/platform/log';
import { scratchDir } from './scratch';

const migrationsDir = fileURLToPath(new URL('../migrations', import.meta.url));

/** An empty PostgreSQL for a test file, which outlives the processes that are given its address. */
export async function sharedDatabase() {
  const scratch = scratchDir();
  const log = createLog('silent');
  const cluster = await startCluster(scratch, log);
  const closers: (() => Promise<void>)[] = [];
  afterAll(async () => {
    for (const close of closers) await close();
    await cluster.stop();
    await rm(scratch, { recursive: true });
  });

  return {
    scratch,
    DATABASE_URL: `postgresql://microdrama@/postgres?host=${cluster.connection.host}`,
    /** Migrates it, and connects this process. */
    async open() {
      const database = await openPostgres(cluster.connection, migrationsDir, log);
      closers.push(database.close);
      return database;
    },
  };
}
