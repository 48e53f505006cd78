import type { Genre, SeriesCard } from '@microdrama/contract';
import { queryOptions } from '@tanstack/react-query';

import { request } from '@/api/client';
import { usePagedQuery } from '@/api/paged-query';
import { queryClient } from '@/api/query-client';

export const catalogQuery = queryOptions({
  queryKey: ['catalog'],
  queryFn: ({ signal }) => request('getCatalog', { signal }),
});

export const useGenre = (genre: Genre) =>
  usePagedQuery(['genre', genre], (call) => request('listGenre', { ...call, params: { genre } }));

/** What Home already knows of a series, to draw while the rest of it loads. */
export const cardFromHome = (id: string): SeriesCard | undefined =>
  queryClient
    .getQueryData(catalogQuery.queryKey)
    ?.rows.flatMap(({ items }) => items)
    .find((series) => series.id === id);
