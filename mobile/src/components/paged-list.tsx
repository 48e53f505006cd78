import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { isGone, QueryFallback, type QueryStatus, Spinner, StaleBanner } from './query-states';
import { usePullToRefresh } from './use-pull-to-refresh';

/** The part of a react-query infinite result that the list reads. */
export interface PagedStatus extends QueryStatus {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface Props<Item> extends Omit<FlatListProps<Item>, 'data'> {
  query: PagedStatus;
  /** Undefined until the first page is known. */
  items: readonly Item[] | undefined;
  empty: ReactElement;
}

/** A virtualised list that fetches as it scrolls, with every state of its query. */
export function PagedList<Item>({ query, items, empty, ...list }: Props<Item>) {
  const refreshControl = usePullToRefresh(query.refetch);
  if (!items || isGone(query)) return <QueryFallback query={query} />;
  return (
    <>
      <StaleBanner query={query} />
      <FlatList
        data={items}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        windowSize={7}
        onEndReachedThreshold={1.5}
        onEndReached={() => {
          // After a failure the banner offers Retry; fetching here would loop.
          if (query.hasNextPage && !query.isFetchingNextPage && !query.error) {
            void query.fetchNextPage();
          }
        }}
        ListEmptyComponent={empty}
        ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
        {...list}
      />
    </>
  );
}
