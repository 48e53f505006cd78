import { useState } from 'react';

import { failureCode } from '@/api/failure';
import { clockTime } from '@/components/clock-time';
import { failureMessage } from '@/components/failure';
import { t } from '@/i18n';

import { retryTime } from './pending-code';
import { useSecondsLeft } from './use-seconds-left';

/** The last refusal in words. One that names a wait counts it down, and then goes. */
export function useRefusal() {
  const [refusal, setRefusal] = useState<{ error: unknown; until: number }>();
  const secondsLeft = useSecondsLeft(refusal?.until ?? 0);

  function describe(): string | null {
    if (!refusal) return null;
    if (refusal.until === 0) return failureMessage(refusal.error);
    if (secondsLeft === 0) return null;
    const wait = failureCode(refusal.error) === 'locked' ? 'lockedFor' : 'limitedFor';
    return t(`account.signIn.${wait}`, { time: clockTime(secondsLeft) });
  }

  return {
    message: describe(),
    show: (error: unknown) => setRefusal({ error, until: retryTime(error) }),
    clear: () => setRefusal(undefined),
  };
}
