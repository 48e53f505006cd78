import { Redirect } from 'expo-router';

import { useSession } from '@/api/session';

import { CodeEntry } from './code-entry';
import { usePendingCode } from './pending-code';

export function OtpScreen() {
  const pending = usePendingCode();
  const signedOut = useSession(({ status }) => status === 'signedOut');
  if (pending) return <CodeEntry pending={pending} />;
  // Opened by a link or a reload, with no number to ask a code for.
  return signedOut ? <Redirect href="/sign-in" /> : null;
}
