import { useQuery } from '@tanstack/react-query';

import { PageFrame } from '@/components/page-frame';
import { QueryView } from '@/components/query-states';
import { t } from '@/i18n';
import { seriesQuery } from '@/sync/series';

import { SubmissionList } from './submission-list';
import { Verdict } from './verdict';

export function ReviewSeriesScreen({ id }: { id: string }) {
  const query = useQuery(seriesQuery(id));
  return (
    <PageFrame
      title={t('review.series.title')}
      footer={
        query.data && (
          <Verdict series={query.data} fresh={query.isFetchedAfterMount} reload={query.refetch} />
        )
      }
    >
      <QueryView query={query}>{(series) => <SubmissionList series={series} />}</QueryView>
    </PageFrame>
  );
}
