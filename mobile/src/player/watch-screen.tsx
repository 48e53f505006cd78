import { playTarget } from '@microdrama/contract';
import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { PageFrame } from '@/components/page-frame';
import { GoneNotice, QueryFallback } from '@/components/query-states';
import { useSeries } from '@/sync/series';

import { isPlayable } from './core/playable';
import { playback, usePlayback } from './playback';
import { onWatchRoute } from './watch-route';

/** Changing the address redraws the navigator, which can wait until a swipe has settled. */
const ADDRESS_DELAY_MS = 700;

interface Props {
  seriesId: string;
  episodeId: string | undefined;
  preview: boolean;
}

/** The player's place in the history. It feeds the stage, which is drawn above every route. */
export function WatchScreen({ seriesId, episodeId, preview }: Props) {
  const query = useSeries(seriesId);
  const { data: series, isError } = query;
  const focused = useIsFocused();
  const playingId = usePlayback(({ episode }) => episode?.id);
  const episodes = series?.episodes.filter(isPlayable) ?? [];
  const episode = episodeId ? episodes.find(({ id }) => id === episodeId) : playTarget(episodes);

  useFocusEffect(
    useCallback(() => {
      onWatchRoute.setState(true);
      return () => {
        playback.close();
        onWatchRoute.setState(false);
      };
    }, []),
  );

  useEffect(() => {
    if (!focused || !series) return;
    if (playback.store.getState().series?.id === series.id) playback.setEpisodes(series.episodes);
    else if (episode) playback.open({ series, episode, preview });
  }, [focused, series, episode, preview]);

  useEffect(() => {
    if (isError) playback.check();
  }, [isError]);

  useEffect(() => {
    if (!focused || !playingId || playingId === episodeId) return;
    const timer = setTimeout(() => router.setParams({ episode: playingId }), ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focused, playingId, episodeId]);

  if (playingId || episode) return null;
  return (
    <PageFrame leave="close" layout="fill">
      {series && !query.isFetching ? <GoneNotice /> : <QueryFallback query={query} />}
    </PageFrame>
  );
}
