import { type ErrorCode, errorStatus, Refusal } from '@microdrama/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { driverError, failureCode } from '../database/failures';

const OUT_OF_SPACE = /^(?:ENOSPC|EDQUOT|53100)$/;

// SQLSTATEs for a lost connection, a lack of resources and a shutdown, then network errors.
const UNREACHABLE =
  /^(?:08...|53...|57P0.|ECONN\w+|EPIPE|ETIMEDOUT|E(?:HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;

// pg gives these no code.
const CONNECTION_LOST = /^Connection terminated|when trying to connect$|is not queryable$/;

/** The only way to drop a user's images and video from a browser's HTTP cache. */
export const CLEAR_BROWSER_CACHE = { 'clear-site-data': '"cache"' };

interface Thrown {
  message?: string;
  syscall?: string;
  statusCode?: number;
  /** Set by the S3 client. */
  $metadata?: object;
}

function codeFor(error: unknown): ErrorCode {
  const code = failureCode(error) ?? '';
  const { message = '', syscall, statusCode, $metadata } = Object(driverError(error)) as Thrown;
  if (OUT_OF_SPACE.test(code)) return 'storage_full';
  if (UNREACHABLE.test(code) || CONNECTION_LOST.test(message)) return 'unavailable';
  if (syscall === 'connect' || $metadata) return 'unavailable';
  if (statusCode === 413) return 'body_too_large';
  if (statusCode === 403 || statusCode === 404) return 'not_found';
  return statusCode && statusCode < 500 ? 'bad_request' : 'internal';
}

/** Answers any error with one of the contract's codes, and never with the error's own text. */
export function sendRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = error instanceof Refusal ? error : new Refusal(codeFor(error));
  const status = errorStatus(refusal.code);
  const clientLeft = request.raw.readableAborted;
  if (status >= 500 && refusal !== error && !clientLeft) {
    request.log.error({ err: error, req: request }, 'A request failed');
  }
  const { retryAfterSec } = refusal.details;
  if (retryAfterSec) reply.header('retry-after', retryAfterSec);
  if (refusal.code === 'account_deleted') reply.headers(CLEAR_BROWSER_CACHE);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply
    .code(status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(refusal.body);
}
