import type { PersistedClient } from '@tanstack/react-query-persist-client';

// Android cannot read a stored value of over 2 MB.
export const CACHE_BUDGET_BYTES = 1_500_000;

type StoredQuery = PersistedClient['clientState']['queries'][number];

// Lists are small and draw the first screen, so they are kept before any whole series.
const rank = (query: StoredQuery) => Number(query.meta?.bulky === true);

/** The cache as text: as many of its newest replies as fit, each as last fetched with success. */
export function serializeWithinBudget(client: PersistedClient): string {
  const encoder = new TextEncoder();
  let room = CACHE_BUDGET_BYTES;
  const queries = [...client.clientState.queries]
    .sort((a, b) => rank(a) - rank(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      promise: undefined,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      const bytes = encoder.encode(JSON.stringify(query)).length;
      if (bytes > room) return false;
      room -= bytes;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
