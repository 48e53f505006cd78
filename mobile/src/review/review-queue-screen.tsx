import { router } from 'expo-router';

import { request } from '@/api/client';
import { usePagedQuery } from '@/api/paged-query';
import { Artwork } from '@/components/artwork';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { NoticeCard } from '@/components/notice-card';
import { PageFrame } from '@/components/page-frame';
import { PagedList } from '@/components/paged-list';
import { useRefetchOnReturn } from '@/components/use-refetch-on-return';
import { t } from '@/i18n';

import { seriesFacts } from './series-facts';

export function ReviewQueueScreen() {
  const queue = usePagedQuery(['review-queue'], (call) => request('listReviewQueue', call));
  useRefetchOnReturn(queue.refetch);
  return (
    <PageFrame
      title={t('review.queue.title')}
      action={
        <IconButton
          icon="megaphone-outline"
          label={t('review.announcement.open')}
          onPress={() => router.push('/review/announcement')}
        />
      }
    >
      <PagedList
        query={queue}
        items={queue.data}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={seriesFacts(item)}
            leading={<Artwork uri={item.thumbnailUrl} name={item.name} width={48} />}
            onPress={() => router.push({ pathname: '/review/[id]', params: { id: item.id } })}
          />
        )}
        empty={
          <NoticeCard
            icon="checkmark-done-outline"
            title={t('review.queue.emptyTitle')}
            caption={t('review.queue.emptyCaption')}
          />
        }
      />
    </PageFrame>
  );
}
