import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useOnline } from '@/api/use-online';
import { useSession } from '@/api/session';

import { sendQueue } from './queue';

/** Sends the queue at launch, after a sign-in, on reconnecting, and on leaving or returning. */
export function useBackgroundSync(): void {
  const signedIn = useSession(({ status }) => status === 'signedIn');
  const online = useOnline();

  useEffect(() => {
    if (!signedIn || !online) return undefined;
    void sendQueue();
    return focusManager.subscribe(() => void sendQueue());
  }, [signedIn, online]);
}
