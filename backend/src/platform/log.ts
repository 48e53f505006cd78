import { type DestinationStream, type Logger, pino } from 'pino';

import { driverError, failureCode } from './database/failures';

// Tokens, ids, email addresses and phone numbers, as an error's text may quote them.
const PERSONAL =
  /eyJ[\w.-]+|[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|[\w.+-]{1,64}@[a-z][\w-]*\.[\w.-]+|\+?\d{10,}/gi;

const MAX_CAUSES = 3;

/** An error without its other fields, where drivers put the values of the row or query. */
function describeError(thrown: unknown, depth = 0): object {
  const error = driverError(thrown);
  const scrub = (text: string) => text.replace(PERSONAL, '[removed]');
  if (!(error instanceof Error)) return { message: scrub(String(error)) };
  return {
    code: failureCode(error),
    message: scrub(error.message),
    stack: error.stack && scrub(error.stack),
    cause: error.cause && depth < MAX_CAUSES ? describeError(error.cause, depth + 1) : undefined,
  };
}

/** One JSON object a line. Give an error as `err`. */
export const createLog = (level: string, destination: DestinationStream = process.stdout): Logger =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: {
        err: describeError,
        // A URL can hold a token, so only its route is kept.
        req: (request: { method: string; routeOptions?: { url?: string } }) => ({
          method: request.method,
          route: request.routeOptions?.url,
        }),
      },
      hooks: {
        logMethod(args, write) {
          // Given no message, pino would copy the error's own, unscrubbed.
          if (args.length === 1 && typeof args[0] === 'object') write.call(this, args[0], 'Failed');
          else write.apply(this, args);
        },
      },
    },
    destination,
  );
