import { request } from '@/api/client';
import { clock } from '@/api/connection';
import { isOnline } from '@/api/use-online';
import { useSession } from '@/api/session';
import { registerUserData } from '@/storage/user-data';
import { createUserStore } from '@/storage/user-store';

import { emptyQueue, type LocalProgress } from './queue-state';
import { createWriteQueue } from './write-queue';

const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 60_000;

const shared = { sharedByTabs: true };

export const queueStore = createUserStore('queue', 1, emptyQueue, shared);

export const useQueue = queueStore.useStore;

export const writeQueue = createWriteQueue({
  queue: queueStore,
  checkpoint: createUserStore<{ latest: LocalProgress | null }>(
    'checkpoint',
    1,
    { latest: null },
    shared,
  ),
  request,
  now: clock.now,
});

let retryTimer: ReturnType<typeof setTimeout> | undefined;
let failures = 0;

registerUserData({
  open: writeQueue.adoptCheckpoint,
  hasUnsent: writeQueue.hasUnsent,
  wipe() {
    clearTimeout(retryTimer);
    failures = 0;
  },
});

/** Sends what is queued. What is left is tried again later. */
export async function sendQueue(): Promise<void> {
  const canSend = () => isOnline() && useSession.getState().status === 'signedIn';
  if (!canSend()) return;
  const sentAll = await writeQueue.flush();
  clearTimeout(retryTimer);
  failures = sentAll ? 0 : failures + 1;
  if (!sentAll && canSend()) {
    const waitMs = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LAST_RETRY_MS);
    // Spread out, so that phones do not all return at once after an outage.
    retryTimer = setTimeout(() => void sendQueue(), waitMs * (0.5 + Math.random() / 2));
  }
}
