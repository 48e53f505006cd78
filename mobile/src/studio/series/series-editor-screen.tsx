import type { SeriesDetail } from '@microdrama/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { FlatList } from 'react-native';

import { request } from '@/api/client';
import { AppText } from '@/components/app-text';
import { ButtonPair } from '@/components/button-pair';
import { ErrorText } from '@/components/error-text';
import { FormField } from '@/components/form-field';
import { ListRow } from '@/components/list-row';
import { PageFrame } from '@/components/page-frame';
import { type QueryStatus, StaleBanner } from '@/components/query-states';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { t } from '@/i18n';
import { PhotoField } from '@/pickers/photo-field';
import { openPlayer } from '@/player/open-player';

import { DeleteButton } from '../delete-button';
import { EditorFallback, FieldGroup, SectionTitle } from '../editor-parts';
import { refreshLists, useOwnSeries } from '../queries';
import { dropUploads } from '../uploads/upload-jobs';
import { EpisodeRow } from './episode-row';
import { GenreField } from './genre-field';
import { SeriesStanding } from './series-standing';
import { useSeriesForm } from './use-series-form';

const THUMBNAIL_SIZE = { width: 800, height: 1200 };

function SeriesEditor({ series, query }: { series: SeriesDetail | undefined; query: QueryStatus }) {
  const { form, act, missing, canSubmit } = useSeriesForm(series);
  const [uploadingImage, setUploadingImage] = useState(false);
  const leave = useLeaveGuard(form.unsaved || uploadingImage);
  const busy = form.submitting || uploadingImage;
  const firstReady = series?.episodes.find((episode) => episode.uploadState === 'ready');

  const fields = (
    <FieldGroup>
      {series && <SeriesStanding series={series} />}
      <FormField control={form.control} name="name" label={t('studio.series.name')} />
      <GenreField value={form.typed.genre} onChange={(genre) => form.setValue('genre', genre)} />
      <PhotoField
        label={t('studio.series.thumbnail')}
        size={THUMBNAIL_SIZE}
        value={form.typed.thumbnailUrl}
        onChange={(url) => form.setValue('thumbnailUrl', url)}
        onBusyChange={setUploadingImage}
      />
      <SectionTitle>{t('studio.series.episodes')}</SectionTitle>
      {!series?.episodes.length && (
        <AppText tone="secondary">{t('studio.series.noEpisodes')}</AppText>
      )}
    </FieldGroup>
  );

  const links = (
    <>
      <ListRow
        icon="add-circle-outline"
        tone="action"
        title={t('studio.series.addEpisode')}
        disabled={busy}
        onPress={() => act('addEpisode')}
      />
      <ListRow
        icon="pricetags-outline"
        title={t('studio.series.products')}
        onPress={() => router.push('/studio/products')}
      />
      {series && firstReady && (
        <ListRow
          icon="play-circle-outline"
          title={t('studio.series.preview')}
          onPress={() => openPlayer({ series, episode: firstReady, preview: true })}
        />
      )}
    </>
  );

  return (
    <PageFrame
      title={t(series ? 'studio.series.title' : 'studio.mySeries.create')}
      action={
        series && (
          <DeleteButton
            label={t('studio.series.delete')}
            question={{
              title: t('studio.series.deleteTitle'),
              message: t('studio.series.deleteMessage'),
            }}
            remove={() => request('deleteSeries', { params: { id: series.id } })}
            onDeleted={() => {
              dropUploads((job) => job.seriesId === series.id);
              refreshLists();
              leave();
            }}
          />
        )
      }
      footer={
        <>
          {missing.map((message) => (
            <ErrorText key={message} message={message} />
          ))}
          <ErrorText message={form.formError} />
          <ButtonPair
            lesser={{
              label: t('studio.series.saveDraft'),
              disabled: busy,
              onPress: () => act('save'),
            }}
            main={{
              label: t('studio.series.submit'),
              disabled: busy || !canSubmit,
              onPress: () => act('submit'),
            }}
          />
        </>
      }
    >
      {series && <StaleBanner query={query} />}
      <FlatList
        data={series?.episodes}
        renderItem={({ item }) => <EpisodeRow episode={item} />}
        keyboardShouldPersistTaps="handled"
        // On Android, clipping takes the keyboard's focus from a field in the header.
        removeClippedSubviews={false}
        ListHeaderComponent={fields}
        ListFooterComponent={links}
      />
    </PageFrame>
  );
}

/** Without an id it starts a new series, and goes on as that series' editor once it is saved. */
export function SeriesEditorScreen({ id }: { id: string | undefined }) {
  const query = useOwnSeries(id);
  if (id && !query.data) return <EditorFallback title={t('studio.series.title')} query={query} />;
  return <SeriesEditor series={query.data} query={query} />;
}
