import type { Episode, SeriesCard } from '@microdrama/contract';
import { router } from 'expo-router';

import { readSeries } from '@/sync/series';

import { isPlayable } from './core/playable';
import { playback } from './playback';

interface Choice {
  series: SeriesCard & { episodes?: Episode[] };
  episode: Episode;
  /** For creators and reviewers: starts at 0, counts nothing and saves nothing. */
  preview?: boolean;
}

/** Call it in the tap's handler: the picture starts there, and the route follows. */
export function openPlayer({ series, episode, preview = false }: Choice): void {
  if (isPlayable(episode)) {
    const episodes = series.episodes ?? readSeries(series.id)?.episodes;
    playback.open({ series: { ...series, episodes }, episode, preview });
  }
  router.navigate({
    pathname: '/watch/[seriesId]',
    params: { seriesId: series.id, episode: episode.id, ...(preview && { preview: '1' }) },
  });
}
