import type { Page } from '@microdrama/contract';
import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryKey,
  useInfiniteQuery,
} from '@tanstack/react-query';

/** Has the shape of a list route's call, so it can be passed straight to `request`. */
export interface PageCall {
  query: { cursor: string | undefined };
  signal: AbortSignal;
}

export const pagedQuery = <Reply extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (call: PageCall) => Promise<Reply>,
) =>
  infiniteQueryOptions({
    queryKey,
    // Not undefined, which would not survive being stored as JSON.
    initialPageParam: '',
    queryFn: ({ pageParam, signal }) =>
      fetchPage({ query: { cursor: pageParam || undefined }, signal }),
    getNextPageParam: (last) => last.nextCursor,
  });

export const allItems = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap(({ items }) => items);

/** An infinite query whose `data` is the items of every page so far. */
export const usePagedQuery = <Item>(
  queryKey: QueryKey,
  fetchPage: (call: PageCall) => Promise<Page<Item>>,
) => useInfiniteQuery({ ...pagedQuery(queryKey, fetchPage), select: allItems<Item> });
