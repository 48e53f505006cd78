import { failureCode, failureDetails } from '@/api/failure';
import { t } from '@/i18n';

export const failureField = (error: unknown) => failureDetails(error).field;

/** What to tell the user about anything thrown: one line for each reason. */
export const failureMessage = (error: unknown): string =>
  (failureDetails(error).reasons ?? [failureCode(error)])
    .map((code) => t(`errors.${code}`))
    .join('\n');
