import { Refusal, type SignIn, type Tokens } from '@microdrama/contract';
import { eq } from 'drizzle-orm';

import { type Db, onlyRow } from '../platform/database/database';
import { transact } from '../platform/database/transaction';
import type { Services } from '../platform/services';
import { roleOf } from './authenticator';
import { spendCode } from './codes';
import { accounts, sessions, users } from './tables';
import { issueTokens, readToken } from './tokens';
import { writeAs } from './write-as';

/** Two calls for one number cannot overlap, since each holds the lock on its code. */
async function accountFor(tx: Db, phone: string): Promise<{ userId: string; isNew: boolean }> {
  const [account] = await tx
    .select({ userId: accounts.userId })
    .from(accounts)
    .where(eq(accounts.phone, phone))
    .for('key share');
  if (account) return { ...account, isNew: false };
  const { id: userId } = onlyRow(await tx.insert(users).values({}).returning());
  await tx.insert(accounts).values({ userId, phone });
  return { userId, isNew: true };
}

export async function signIn(
  { db, secrets, settings }: Services,
  attempt: { phone: string; code: string },
): Promise<SignIn> {
  const outcome = await transact(db, async (tx) => {
    const refusal = await spendCode(tx, secrets.codes, attempt);
    if (refusal) return refusal;
    const { userId, isNew } = await accountFor(tx, attempt.phone);
    return { isNew, session: onlyRow(await tx.insert(sessions).values({ userId }).returning()) };
  });
  if (outcome instanceof Refusal) throw outcome;
  const { session, isNew } = outcome;
  const tokens = await issueTokens(secrets.tokens, session);
  return { ...tokens, userId: session.userId, isNew, role: roleOf(settings, attempt.phone) };
}

export async function endSession(db: Db, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

/**
 * The token before the newest still works, since the reply that replaced it may have been lost.
 * An older one means that two parties hold the sign-in, which ends it.
 */
export async function refresh({ db, secrets, auth }: Services, token: string): Promise<Tokens> {
  const claims = await readToken(secrets.tokens, 'refresh', token);
  await auth.confirm(claims);

  const session = await writeAs(db, claims.userId, async (tx) => {
    const ofToken = eq(sessions.id, claims.sessionId);
    const [held] = await tx.select().from(sessions).where(ofToken).for('no key update');
    if (held && claims.generation < held.generation - 1) await endSession(tx, held.id);
    const [renewed] = await tx
      .update(sessions)
      .set({ generation: claims.generation + 1, refreshedAt: new Date() })
      .where(ofToken)
      .returning();
    return renewed;
  });
  if (!session) throw new Refusal('unauthorized');
  return issueTokens(secrets.tokens, session);
}
