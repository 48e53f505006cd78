import type { Genre, Page, SeriesCard } from '@microdrama/contract';
import { type InfiniteData, queryOptions } from '@tanstack/react-query';

import { request } from '@/api/client';
import { usePagedQuery } from '@/api/paged-query';
import { queryClient } from '@/api/query-client';

export const catalogQuery = queryOptions({
  queryKey: ['catalog'],
  queryFn: ({ signal }) => request('getCatalog', { signal }),
});

export const useGenre = (genre: Genre) =>
  usePagedQuery(['genre', genre], (call) => request('listGenre', { ...call, params: { genre } }));

/** What the lists already know of a series, to draw until the rest of it loads. */
export function listedCard(id: string): SeriesCard | undefined {
  const pages = ['genre', 'favorites']
    .flatMap((list) =>
      queryClient.getQueriesData<InfiniteData<Page<SeriesCard>>>({ queryKey: [list] }),
    )
    .flatMap(([, data]) => data?.pages ?? []);
  return [...(queryClient.getQueryData(catalogQuery.queryKey)?.rows ?? []), ...pages]
    .flatMap(({ items }) => items)
    .find((series) => series.id === id);
}
