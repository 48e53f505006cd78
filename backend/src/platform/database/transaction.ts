import type { Db } from './database';
import { failureCode } from './failures';

const DEADLOCK = '40P01';
const ATTEMPTS = 4;

/** Runs `work` again if PostgreSQL undid it to break a deadlock, as when two cascades cross. */
export async function retryingDeadlocks<T>(work: () => Promise<T>): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await work();
    } catch (error) {
      if (failureCode(error) !== DEADLOCK || attempt === ATTEMPTS) throw error;
    }
  }
}

/** `work` may run more than once, so it must change nothing outside the database. */
export const transact = <T>(db: Db, work: (tx: Db) => Promise<T>): Promise<T> =>
  retryingDeadlocks(() => db.transaction(work));
