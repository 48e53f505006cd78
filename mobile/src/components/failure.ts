import { type ErrorDetails, isErrorCode } from '@microdrama/contract';

import { t } from '@/i18n';
import type { errors } from '@/locales/en/errors';

export type FailureCode = keyof typeof errors;

interface Failure {
  code?: unknown;
  details?: ErrorDetails;
}

const asFailure = (error: unknown): Failure => (typeof error === 'object' && error ? error : {});

export function failureCode(error: unknown): FailureCode {
  const { code } = asFailure(error);
  return isErrorCode(code) || code === 'offline' || code === 'timeout' ? code : 'internal';
}

export const failureField = (error: unknown) => asFailure(error).details?.field;

/** What to tell the user about anything thrown: one line for each reason. */
export const failureMessage = (error: unknown): string =>
  (asFailure(error).details?.reasons ?? [failureCode(error)])
    .map((code) => t(`errors.${code}`))
    .join('\n');
