import type { Episode, SeriesCard } from '@microdrama/contract';
import { router } from 'expo-router';

import { readSeries } from '@/sync/series';

import { Alarm } from './core/alarm';
import { isPlayable } from './core/playable';
import { playback } from './playback';

interface Choice {
  series: SeriesCard & { episodes?: Episode[] };
  episode: Episode;
  /** For creators and reviewers: starts at 0, counts nothing and saves nothing. */
  preview?: boolean;
}

/** Navigating and drawing the controls would hold up the first frames, so they come after them. */
const PICTURE_FIRST_MS = 250;

const navigation = new Alarm();

/** Call it in the tap's handler: the picture starts there, and the route follows. */
export function openPlayer({ series, episode, preview = false }: Choice): void {
  const navigate = () =>
    router.navigate({
      pathname: '/watch/[seriesId]',
      params: { seriesId: series.id, episode: episode.id, ...(preview && { preview: '1' }) },
    });
  if (!isPlayable(episode)) return navigate();

  const episodes = series.episodes ?? readSeries(series.id)?.episodes;
  playback.open({ series: { ...series, episodes }, episode, preview });
  navigation.set(PICTURE_FIRST_MS, () => {
    if (playback.store.getState().series) navigate();
  });
}
