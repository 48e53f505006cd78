import { limits } from '@microdrama/contract';
import { create } from 'zustand';

import { request } from '@/api/client';
import { failureCode, failureDetails } from '@/api/failure';
import { beginSession } from '@/api/session';
import { registerUserData } from '@/storage/user-data';

export interface PendingCode {
  phone: string;
  /** Both by the phone's clock. The server keeps its own, and has the last word. */
  resendAt: number;
  lockedUntil: number;
}

/** In memory only, so that the number is in no URL, history or stored value. */
export const usePendingCode = create<PendingCode | null>(() => null);

const forget = () => usePendingCode.setState(null, true);

registerUserData({ wipe: forget });

const inSeconds = (seconds: number) => Date.now() + seconds * 1000;

/** When a refusal that names a wait is over, or 0. */
export function retryTime(error: unknown): number {
  const { retryAfterSec } = failureDetails(error);
  return retryAfterSec ? inSeconds(retryAfterSec) : 0;
}

function noteLock(phone: string, error: unknown): never {
  const pending = usePendingCode.getState();
  if (pending?.phone === phone && failureCode(error) === 'locked') {
    usePendingCode.setState({ ...pending, lockedUntil: retryTime(error) }, true);
  }
  throw error;
}

/** Someone who only went back to check the number keeps the code that is on its way. */
export async function sendCode(phone: string): Promise<void> {
  const pending = usePendingCode.getState();
  if (pending?.phone === phone && Date.now() < pending.resendAt) return;
  await request('sendCode', { body: { phone } }).catch((error: unknown) => noteLock(phone, error));
  const resendAt = inSeconds(limits.resendWaitSec);
  usePendingCode.setState({ phone, resendAt, lockedUntil: 0 }, true);
}

export async function verifyCode(phone: string, code: string): Promise<void> {
  const signIn = await request('verifyCode', { body: { phone, code } }).catch((error: unknown) =>
    noteLock(phone, error),
  );
  await beginSession(signIn);
  forget();
}
