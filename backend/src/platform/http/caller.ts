import type { Role } from '@microdrama/contract';
import type { FastifyRequest } from 'fastify';

/** What a genuine token says. Its sign-in may have ended since. */
export interface Claims {
  userId: string;
  sessionId: string;
  expiresAtMs: number;
}

export interface Caller {
  userId: string;
  sessionId: string;
  role: Role;
  mediaFolder: string;
}

/** Each of these refuses with `unauthorized` or `account_deleted`. */
export interface Authenticator {
  /** The caller of a request, checked against the database. */
  authenticate: (request: Pick<FastifyRequest, 'headers'>) => Promise<Caller>;
  /** The claims of a request's unexpired token, without asking the database. */
  readClaims: (request: Pick<FastifyRequest, 'headers'>) => Promise<Claims>;
  confirm: (claims: Claims) => Promise<Caller>;
}
