import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle wraps a driver's error in one whose message lists the query's values. */
export const driverError = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

function textField(error: unknown, name: string): string | undefined {
  const value: unknown = Reflect.get(Object(driverError(error)) as object, name);
  return typeof value === 'string' ? value : undefined;
}

/** PostgreSQL's SQLSTATE, or a system error's name such as ENOSPC. */
export const failureCode = (error: unknown): string | undefined => textField(error, 'code');

export const violatedConstraint = (error: unknown): string | undefined =>
  textField(error, 'constraint');
