import { type InboxItem, limits } from '@microdrama/contract';
import { useInfiniteQuery } from '@tanstack/react-query';

import { request } from '@/api/client';
import { allItems, pagedQuery } from '@/api/paged-query';
import { queryClient } from '@/api/query-client';
import { createUserStore } from '@/storage/user-store';

export const inboxQuery = pagedQuery(['inbox'], (call) => request('listNotifications', call));

/** Items read on this phone that the server has yet to hear of. */
const unsentReads = createUserStore<{ ids: string[] }>(
  'inbox-reads',
  1,
  { ids: [] },
  { sharedByTabs: true },
);

interface InboxPage {
  items: InboxItem[];
  unreadCount: number;
}

function withRead<Page extends InboxPage>(pages: Page[], ids: string[]): Page[] {
  const read = new Set(ids);
  const turns = (item: InboxItem) => !item.read && read.has(item.id);
  const turned = pages.flatMap(({ items }) => items).filter(turns).length;
  return pages.map((page) => ({
    ...page,
    unreadCount: page.unreadCount - turned,
    items: page.items.map((item) => (turns(item) ? { ...item, read: true } : item)),
  }));
}

/** Sends what was read. What fails stays, and goes on reconnecting or after the next fetch. */
export async function sendReads(): Promise<void> {
  const ids = unsentReads.get().ids.slice(0, limits.batchItems);
  if (ids.length === 0) return;
  try {
    await request('markRead', { body: { ids } });
  } catch {
    return;
  }
  // A reply that is on its way may be older than this write, so it is asked for again.
  const { queryKey } = inboxQuery;
  const refetch = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });
  const left = unsentReads.get().ids.filter((id) => !ids.includes(id));
  const stored = unsentReads.set({ ids: left });
  queryClient.setQueryData(
    queryKey,
    (data) => data && { ...data, pages: withRead(data.pages, ids) },
  );
  if (refetch) void queryClient.invalidateQueries({ queryKey });
  await stored;
  await sendReads();
}

export function markRead(ids: string[]): void {
  void unsentReads.set({ ids: [...new Set([...unsentReads.get().ids, ...ids])] });
  void sendReads();
}

/** The inbox with this phone's reads laid over it. */
export function useInbox() {
  const { ids } = unsentReads.useStore();
  return useInfiniteQuery({
    ...inboxQuery,
    select(data) {
      const pages = withRead(data.pages, ids);
      return { items: allItems({ ...data, pages }), unreadCount: pages[0]?.unreadCount ?? 0 };
    },
  });
}
