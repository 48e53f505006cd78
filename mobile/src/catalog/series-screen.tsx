import {
  type Episode,
  playTarget,
  resumePosition,
  type SeriesCard,
  type SeriesDetail,
} from '@microdrama/contract';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { PageFrame } from '@/components/page-frame';
import { isGone, QueryFallback, type QueryStatus, StaleBanner } from '@/components/query-states';
import { useOnline } from '@/api/use-online';
import { t } from '@/i18n';
import { openPlayer } from '@/player/open-player';
import { usePreload } from '@/player/use-preload';
import { useFavorites } from '@/sync/lists';
import { useSeries } from '@/sync/series';
import { recordEvent } from '@/sync/writes';
import { centredColumn, colors, sizes, space } from '@/theme';

import { EpisodeCard } from './episode-card';
import { HeartButton } from './heart-button';
import { listedCard } from './queries';
import { SeriesBar } from './series-bar';
import { SeriesHero } from './series-hero';

function EpisodesHeading({ episodes }: { episodes: Episode[] }) {
  const watched = episodes.filter(({ progress }) => progress?.completed).length;
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="section">
        {t('catalog.episodes')}
      </AppText>
      {watched > 0 && (
        <AppText variant="caption" tone="secondary">
          {t('catalog.watchedOf', { watched, total: episodes.length })}
        </AppText>
      )}
    </View>
  );
}

/** Without the series' own reply, the list of favorites tells how the heart stands. */
function OfflineHeart({ card }: { card: SeriesCard }) {
  const favorite = useFavorites().data?.some(({ id }) => id === card.id);
  return <HeartButton backed series={card} favorite={Boolean(favorite)} />;
}

interface PageProps {
  card: SeriesCard;
  /** Undefined while only the card is known. */
  series: SeriesDetail | undefined;
  query: QueryStatus;
}

function SeriesPage({ card, series, query }: PageProps) {
  const { bottom } = useSafeAreaInsets();
  const scrolled = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrolled.set(contentOffset.y));

  const episodes = series?.episodes.filter(({ uploadState }) => uploadState === 'ready') ?? [];
  const target = playTarget(episodes);
  usePreload(target);

  // A creator or reviewer can reach a series that is out of the catalog; that is a preview.
  const listed = series?.status === 'approved';
  const play = (episode: Episode) => series && openPlayer({ series, episode, preview: !listed });

  const unreachable = !useOnline() || Boolean(query.error);

  const seriesId = card.id;
  // A listed card was in the catalog, so its opening counts even if the rest never loads.
  const counts = listed || !series;
  useEffect(() => {
    if (counts) void recordEvent({ type: 'view', seriesId });
  }, [counts, seriesId]);

  return (
    <View style={[styles.page, { paddingBottom: bottom }]}>
      <SeriesBar
        name={card.name}
        scrolled={scrolled}
        action={
          listed ? (
            <HeartButton backed series={series} favorite={series.favorite} />
          ) : (
            !series && unreachable && <OfflineHeart card={card} />
          )
        }
      />
      <Animated.FlatList
        data={episodes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <EpisodeCard episode={item} next={item.id === target?.id} onPlay={play} />
        )}
        initialNumToRender={5}
        maxToRenderPerBatch={6}
        windowSize={5}
        onScroll={onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={centredColumn}
        ListHeaderComponent={
          <>
            <SeriesHero series={series ?? card} scrolled={scrolled} />
            {episodes.length > 0 && <EpisodesHeading episodes={episodes} />}
          </>
        }
        ListEmptyComponent={series ? null : <QueryFallback query={query} />}
      />
      {series && <StaleBanner query={query} />}
      {target && (
        <View style={styles.footer}>
          <Button
            testID="play-series"
            icon="play"
            label={t(resumePosition(target.progress) > 0 ? 'catalog.resume' : 'catalog.play', {
              number: target.number,
            })}
            onPress={() => play(target)}
          />
        </View>
      )}
    </View>
  );
}

export function SeriesScreen({ id }: { id: string }) {
  const query = useSeries(id);
  const card = query.data ?? listedCard(id);
  if (card && !isGone(query)) return <SeriesPage card={card} series={query.data} query={query} />;
  return (
    <PageFrame leave="close">
      <QueryFallback query={query} />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
    marginTop: space.xl,
    marginBottom: space.md,
    paddingHorizontal: sizes.gutter,
  },
  footer: { ...centredColumn, paddingVertical: space.md, paddingHorizontal: sizes.gutter },
});
