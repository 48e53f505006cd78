import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useOnline } from '@/api/use-online';
import { colors } from '@/theme';

/** A list's `refreshControl`. It spins for a pull only, never for a refetch in the background. */
export function usePullToRefresh(refetch: () => unknown) {
  const [pulled, setPulled] = useState(false);
  // Offline, a refetch waits for the network, and the spinner must not wait with it.
  const online = useOnline();
  return (
    <RefreshControl
      refreshing={pulled && online}
      tintColor={colors.action}
      colors={[colors.action]}
      progressBackgroundColor={colors.raised}
      onRefresh={() => {
        setPulled(true);
        void Promise.resolve(refetch()).finally(() => setPulled(false));
      }}
    />
  );
}
