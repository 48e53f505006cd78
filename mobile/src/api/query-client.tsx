import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { notifyManager, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useEffect } from 'react';

import { registerUserData } from '@/storage/user-data';

import { serializeWithinBudget } from './cache-budget';
import { followDeviceEvents } from './device-events';
import { failureCode, isTransient } from './failure';
import { restoreSession, useSession } from './session';

const CACHE_FORMAT = '1';
const KEEP_MS = 14 * 24 * 3600 * 1000;
const RETRIES = 2;

// The default is a timer, and Back or a second tap could come before a screen knows it is busy.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // What the server has withdrawn must not live on as a cached copy.
    onError(error, query) {
      const code = failureCode(error);
      if (code === 'not_found' || code === 'forbidden') query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    queries: { gcTime: KEEP_MS, retry: (count, error) => count < RETRIES && isTransient(error) },
    // A save fails at once while offline. Only the offline queue holds writes back.
    mutations: { networkMode: 'always' },
  },
});

let stopPersisting: (() => void) | undefined;

function emptyCache(): void {
  stopPersisting?.();
  queryClient.clear();
}

registerUserData({
  async open(storage) {
    emptyCache();
    const [stop, restored] = persistQueryClient({
      queryClient,
      persister: createAsyncStoragePersister({
        storage,
        key: 'queries',
        serialize: serializeWithinBudget,
      }),
      buster: CACHE_FORMAT,
      maxAge: KEEP_MS,
      hydrateOptions: { defaultOptions: { queries: { gcTime: KEEP_MS } } },
      dehydrateOptions: {
        shouldDehydrateMutation: () => false,
        shouldDehydrateQuery: ({ state, meta }) =>
          state.data !== undefined && meta?.persist !== false,
      },
    });
    stopPersisting = stop;
    // A damaged cache is discarded, and fetched again.
    await restored.catch(() => undefined);
  },
  wipe: emptyCache,
});

/** Restores the sign-in and its cache. Until then, the session's status is `starting`. */
export function QueryProvider({ children }: PropsWithChildren) {
  useEffect(() => {
    followDeviceEvents();
    if (useSession.getState().status === 'starting') void restoreSession();
  }, []);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
