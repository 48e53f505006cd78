import { request } from '@/api/client';
import { failureCode, isTransient } from '@/api/failure';
import { endSession } from '@/api/session';

/** How a deletion ended when the user is still signed in afterwards. */
export type Setback = { outcome: 'stillExists'; error: unknown } | { outcome: 'unconfirmed' };

/** Repeating it is safe, and tells whether one whose reply was lost went through. */
const askTwice = () =>
  request('deleteAccount').catch((error: unknown) => {
    if (!isTransient(error)) throw error;
    return request('deleteAccount');
  });

async function explain(error: unknown): Promise<Setback> {
  if (!isTransient(error)) return { outcome: 'stillExists', error };
  // If the account is gone, this call's refusal wipes the phone.
  const exists = await request('getProfile').then(
    () => true,
    () => false,
  );
  // A deletion that timed out may be running still.
  const isCertain = exists && failureCode(error) !== 'timeout';
  return isCertain ? { outcome: 'stillExists', error } : { outcome: 'unconfirmed' };
}

/** The phone is wiped only once the server has said that the account is gone. */
export const deleteAccount = (): Promise<Setback | null> =>
  askTwice().then(() => endSession('deleted').then(() => null), explain);
