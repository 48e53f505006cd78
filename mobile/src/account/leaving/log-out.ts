import { request } from '@/api/client';
import { isOnline } from '@/api/use-online';
import { endSession, useSession } from '@/api/session';
import { confirm } from '@/components/confirm';
import { t } from '@/i18n';
import { hasUnsentData } from '@/storage/user-data';
import { sendQueue, writeQueue } from '@/sync/queue';

const agreesToLoseUnsent = () =>
  confirm({
    title: t('account.logOut.unsentTitle'),
    message: t('account.logOut.unsent'),
    confirmLabel: t('account.logOut.confirm'),
    cancelLabel: t('account.logOut.stay'),
    destructive: true,
  });

/** Sends the queue first, and asks before discarding anything that could not be sent. */
export async function logOut(): Promise<void> {
  await writeQueue.adoptCheckpoint();
  await sendQueue();
  if (hasUnsentData() && !(await agreesToLoseUnsent())) return;
  // Logging out never depends on the server: unheard, its sign-in is left with no token.
  if (isOnline()) await request('logOut').catch(() => undefined);
  if (useSession.getState().endedBy !== 'deleted') await endSession('loggedOut');
}
