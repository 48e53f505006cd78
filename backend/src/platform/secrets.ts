import { randomBytes } from 'node:crypto';

import type { Db } from './database/database';
import { secrets } from './tables';

const purposes = ['tokens', 'codes', 'media'] as const;

export type Secrets = Record<(typeof purposes)[number], Buffer>;

/** The first process to start makes them; every other one reads the same ones. */
export async function loadSecrets(db: Db): Promise<Secrets> {
  await db
    .insert(secrets)
    .values(purposes.map((name) => ({ name, value: randomBytes(32).toString('hex') })))
    .onConflictDoNothing();
  const rows = await db.select().from(secrets);
  return Object.fromEntries(
    rows.map(({ name, value }) => [name, Buffer.from(value, 'hex')]),
  ) as Secrets;
}
