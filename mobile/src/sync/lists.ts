import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { request } from '@/api/client';
import { allItems, pagedQuery } from '@/api/paged-query';
import { queryClient } from '@/api/query-client';

import { overlayContinueWatching, overlayFavorites } from './overlay';
import { queueStore, useQueue } from './queue';
import { seriesQuery } from './series';

const nothingListed = { items: [], batchesSent: 0 };

/** Notes which writes the server already had when it was asked. */
async function listed<Reply>(ask: () => Promise<Reply>): Promise<Reply & { batchesSent: number }> {
  const { batchesSent } = queueStore.get();
  return { ...(await ask()), batchesSent };
}

const cachedSeries = (id: string) => queryClient.getQueryData(seriesQuery(id).queryKey);

/** `data` is the row's cards, most recently watched first. */
export function useContinueWatching() {
  const queue = useQueue();
  return useQuery({
    queryKey: ['continue-watching'],
    queryFn: ({ signal }) => listed(() => request('listContinueWatching', { signal })),
    select: (reply) => overlayContinueWatching(reply, queue, cachedSeries),
  });
}

/** `data` is the favorites of every page so far, newest first. */
export function useFavorites() {
  const queue = useQueue();
  const hasLocal = Object.values(queue.favorites).some(({ favorite }) => favorite);
  return useInfiniteQuery({
    ...pagedQuery(['favorites'], (call) => listed(() => request('listFavorites', call))),
    // A favorite made offline shows even if the list has never been fetched.
    placeholderData: hasLocal ? { pages: [nothingListed], pageParams: [''] } : undefined,
    select: (data) =>
      overlayFavorites(
        { items: allItems(data), batchesSent: data.pages[0]?.batchesSent ?? 0 },
        queue,
      ),
  });
}
