import {
  type SeriesDetail,
  type SeriesInput,
  seriesInput,
  statusAfter,
  submissionProblems,
} from '@microdrama/contract';
import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { request } from '@/api/client';
import { toast } from '@/components/toast';
import { t } from '@/i18n';

import { isProcessing, showSavedSeries } from '../queries';
import { confirmEdit, editWarning } from '../questions';
import { type UploadJob, uploadJobs } from '../uploads/upload-jobs';
import { useEditorForm } from '../use-editor-form';

type Intent = 'save' | 'submit' | 'addEpisode';

/** A video on its way counts as not ready: its arrival would take the series out of review. */
const missingFrom = (series: SeriesDetail, jobs: UploadJob[]) =>
  submissionProblems({
    ...series,
    episodes: series.episodes.flatMap((episode) =>
      isProcessing(episode) || jobs.some((job) => job.episodeId === episode.id)
        ? [episode, { uploadState: 'processing' as const }]
        : [episode],
    ),
  });

/** Gives null if the creator would rather keep the series' status. */
async function store(series: SeriesDetail | undefined, body: SeriesInput) {
  if (series && !(await confirmEdit(editWarning(series.status)))) return null;
  const stored = await (series
    ? request('changeSeries', { params: { id: series.id }, body })
    : request('createSeries', { body }));
  showSavedSeries(stored);
  if (!series) router.setParams({ id: stored.id });
  return stored;
}

const openNewEpisode = (seriesId: string) =>
  router.push({ pathname: '/studio/episode', params: { seriesId } });

export function useSeriesForm(series: SeriesDetail | undefined) {
  const jobs = uploadJobs.useStore((state) => state.jobs);
  const intent = useRef<Intent>('save');
  const [refused, setRefused] = useState(false);

  async function submitForReview(stored: SeriesDetail) {
    if (missingFrom(stored, jobs).length > 0) return setRefused(true);
    showSavedSeries(await request('submitSeries', { params: { id: stored.id } }));
    toast(t('studio.series.submitted'));
  }

  const form = useEditorForm({
    schema: seriesInput,
    saved: {
      name: series?.name ?? '',
      genre: series?.genre ?? null,
      thumbnailUrl: series?.thumbnailUrl ?? null,
    },
    async onSubmit(input, changed) {
      const stored = series && !changed ? series : await store(series, input);
      if (!stored) return;
      if (intent.current === 'submit') await submitForReview(stored);
      else if (intent.current === 'addEpisode') openNewEpisode(stored.id);
      else toast(t(stored.status === 'draft' ? 'studio.series.draftSaved' : 'studio.unchanged'));
    },
  });

  function act(chosen: Intent) {
    if (form.submitting) return;
    setRefused(false);
    // An episode needs a series to belong to, so a new one is saved first.
    if (series && chosen === 'addEpisode') return openNewEpisode(series.id);
    intent.current = chosen;
    form.submit();
  }

  const missing = refused && series ? missingFrom({ ...series, ...form.typed }, jobs) : [];
  return {
    form,
    act,
    missing: missing.map((code) => t(`errors.${code}`)),
    canSubmit: !series || form.unsaved || statusAfter(series.status, 'submit') !== null,
  };
}
