import { sql } from 'drizzle-orm';

import type { Db } from '../src/platform/database/database';
import { until } from './until';

export const untilWaitingForLocks = (db: Db, count: number) =>
  until(`${count} queries wait for a lock`, async () => {
    const { rows } = await db.execute(
      sql`select from pg_stat_activity where wait_event_type = 'Lock'`,
    );
    return rows.length >= count;
  });

/**
 * Starts a deletion and holds it at its tombstone, with every row removed but nothing committed,
 * for as long as `meanwhile` runs.
 */
export async function withDeletionHeld<Deletion, Result>(
  db: Db,
  userId: string,
  startDeletion: () => Promise<Deletion>,
  meanwhile: () => Promise<Result>,
): Promise<{ deletion: Promise<Deletion>; result: Result }> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select from users where id = ${userId} for no key update`);
    const deletion = startDeletion();
    await untilWaitingForLocks(db, 1);
    return { deletion, result: await meanwhile() };
  });
}
