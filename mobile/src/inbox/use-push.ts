import { useEffect } from 'react';

import { useProfile } from '@/api/profile';
import { queryClient } from '@/api/query-client';
import { useOnline } from '@/api/use-online';
import { seriesQuery } from '@/sync/series';

import { sendReads, useInbox } from './inbox-query';
import { type Push, pushGateway } from './push-gateway';
import { openTarget } from './targets';

function receive({ target, opened }: Push): void {
  if (opened) openTarget(target);
  else if (target.seriesId) void queryClient.invalidateQueries(seriesQuery(target.seriesId));
}

/** While signed in: follows the profile's toggle, opens tapped alerts, and sends late reads. */
export function usePush(): void {
  const enabled = useProfile().data?.pushEnabled;
  const online = useOnline();
  const { dataUpdatedAt } = useInbox();

  useEffect(() => pushGateway.onReceive(receive), []);
  useEffect(() => {
    if (enabled !== undefined) pushGateway.setEnabled(enabled);
  }, [enabled]);
  useEffect(() => {
    if (online) void sendReads();
  }, [online, dataUpdatedAt]);
}
