import { randomBytes, subtle, type webcrypto } from 'node:crypto';

import type { Db } from './database/database';
import { secrets } from './tables';

const purposes = ['tokens', 'codes', 'media'] as const;

export interface Secrets {
  /** Imported once, since jose would import plain bytes for every token. */
  tokens: webcrypto.CryptoKey;
  codes: Buffer;
  media: Buffer;
}

const HS256 = { name: 'HMAC', hash: 'SHA-256' };

/** The first process to start makes them; every other one reads the same ones. */
export async function loadSecrets(db: Db): Promise<Secrets> {
  await db
    .insert(secrets)
    .values(purposes.map((name) => ({ name, value: randomBytes(32).toString('hex') })))
    .onConflictDoNothing();
  const rows = await db.select().from(secrets);
  const bytes = Object.fromEntries(
    rows.map(({ name, value }) => [name, Buffer.from(value, 'hex')]),
  ) as Record<keyof Secrets, Buffer<ArrayBuffer>>;
  const tokens = await subtle.importKey('raw', bytes.tokens, HS256, false, ['sign', 'verify']);
  return { ...bytes, tokens };
}
