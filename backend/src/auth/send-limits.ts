import { createHmac } from 'node:crypto';
import { isIPv6 } from 'node:net';

import { Refusal } from '@microdrama/contract';
import { and, eq, gt, sql } from 'drizzle-orm';

import { type Db, onlyRow } from '../platform/database/database';
import { sendCounters } from './tables';

const HOUR_MS = 3_600_000;

export const sendLimits = {
  /** Codes to one number that led to no sign-in. */
  unused: { max: 10, windowMs: HOUR_MS },
  /** Ends an hour early, so that the sweep has removed it within the day. */
  number: { max: 50, windowMs: 23 * HOUR_MS },
  /** Generous, since a carrier puts many people behind one address. */
  address: { max: 1000, windowMs: HOUR_MS },
};

export interface Counter {
  limit: keyof typeof sendLimits;
  key: string;
}

/**
 * Keeps 24 bits of a keyed hash. About 240 mobile numbers share each value, so not even the holder
 * of the key can read a counter back into a number.
 */
export function counterFor(secret: Buffer, limit: Counter['limit'], subject: string): Counter {
  const hash = createHmac('sha256', secret).update(`counter ${subject}`).digest('base64url');
  return { limit, key: `${limit}:${hash.slice(0, 4)}` };
}

/** One subscriber holds a whole /64 of IPv6 addresses, so they count as one. */
export function networkOf(address: string): string {
  if (!isIPv6(address) || address.includes('.')) return address.replace(/^::ffff:/i, '');
  const [head = [], tail = []] = address.split('::').map((part) => part.match(/[^:]+/g) ?? []);
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}

export const secondsUntil = (time: Date | number): number =>
  Math.max(1, Math.ceil((Number(time) - Date.now()) / 1000));

/** Past the limit it throws, which undoes the transaction and so counts nothing. */
export async function countSend(tx: Db, { limit, key }: Counter): Promise<void> {
  const { max, windowMs } = sendLimits[limit];
  const running = gt(sendCounters.expiresAt, new Date());
  const { count, expiresAt } = onlyRow(
    await tx
      .insert(sendCounters)
      .values({ key, count: 1, expiresAt: new Date(Date.now() + windowMs) })
      .onConflictDoUpdate({
        target: sendCounters.key,
        set: {
          count: sql`case when ${running} then ${sendCounters.count} + 1 else 1 end`,
          expiresAt: sql`case when ${running} then ${sendCounters.expiresAt} else excluded.expires_at end`,
        },
      })
      .returning(),
  );
  if (count > max) throw new Refusal('rate_limited', { retryAfterSec: secondsUntil(expiresAt) });
}

export async function uncountSend(tx: Db, { key }: Counter): Promise<void> {
  await tx
    .update(sendCounters)
    .set({ count: sql`${sendCounters.count} - 1` })
    .where(and(eq(sendCounters.key, key), gt(sendCounters.count, 0)));
}

export async function clearCounter(tx: Db, { key }: Counter): Promise<void> {
  await tx.delete(sendCounters).where(eq(sendCounters.key, key));
}
