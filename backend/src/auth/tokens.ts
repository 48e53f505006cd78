import { Refusal, type Tokens } from '@microdrama/contract';
import { compactVerify, SignJWT } from 'jose';

import type { Claims } from '../platform/http/caller';
import type { Secrets } from '../platform/secrets';

const LIFETIME_SEC = { access: 15 * 60, refresh: 180 * 24 * 3600 };

export const SESSION_IDLE_MS = LIFETIME_SEC.refresh * 1000;

type Kind = keyof typeof LIFETIME_SEC;

export interface Session {
  id: string;
  userId: string;
  generation: number;
}

interface Payload {
  aud: Kind;
  sub: string;
  sid: string;
  gen: number;
  exp: number;
}

export async function issueTokens(secret: Secrets['tokens'], session: Session): Promise<Tokens> {
  const sign = (kind: Kind) =>
    new SignJWT({
      aud: kind,
      sub: session.userId,
      sid: session.id,
      gen: session.generation,
      exp: Math.floor(Date.now() / 1000) + LIFETIME_SEC[kind],
    } satisfies Payload)
      .setProtectedHeader({ alg: 'HS256' })
      .sign(secret);
  const [accessToken, refreshToken] = await Promise.all([sign('access'), sign('refresh')]);
  return { accessToken, refreshToken };
}

/** Checks the signature but not the expiry: an expired token must still learn of a deletion. */
export async function readToken(
  secret: Secrets['tokens'],
  kind: Kind,
  token: string,
): Promise<Claims & { generation: number }> {
  const verified = await compactVerify(token, secret, { algorithms: ['HS256'] }).catch(() => null);
  const payload = verified && (JSON.parse(Buffer.from(verified.payload).toString()) as Payload);
  if (payload?.aud !== kind) throw new Refusal('unauthorized');
  return {
    userId: payload.sub,
    sessionId: payload.sid,
    generation: payload.gen,
    expiresAtMs: payload.exp * 1000,
  };
}
