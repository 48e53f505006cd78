import type { Genre, SeriesCard } from '@microdrama/contract';
import { useQuery } from '@tanstack/react-query';
import { type Href, router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { request } from '@/api/client';
import { AppText } from '@/components/app-text';
import { Artwork } from '@/components/artwork';
import { Button } from '@/components/button';
import { Tappable } from '@/components/tappable';
import { t } from '@/i18n';
import { colors, space, textScale } from '@/theme';

import { playback, usePlayback } from '../playback';
import { leavePlayer } from './leave-player';
import { useFavorite } from './use-favorite';

const SUGGESTIONS = 3;

const leaveFor = (href: Href) => leavePlayer(() => router.replace(href));

function replay() {
  const [first] = playback.store.getState().episodes;
  if (first) playback.show(first.id, true);
}

function FavoriteButton({ series }: { series: SeriesCard }) {
  const { icon, label, toggle } = useFavorite(series);
  return <Button variant="outline" icon={icon} label={label} onPress={toggle} />;
}

function MoreOfGenre({ genre, seriesId }: { genre: Genre; seriesId: string }) {
  const { data } = useQuery({
    queryKey: ['more-of-genre', genre],
    queryFn: ({ signal }) => request('listGenre', { params: { genre }, signal }),
    meta: { persist: false },
  });
  const others = data?.items.filter(({ id }) => id !== seriesId).slice(0, SUGGESTIONS) ?? [];
  return (
    <View style={styles.more}>
      <View style={styles.tiles}>
        {others.map(({ id, name, thumbnailUrl }) => (
          <Tappable
            key={id}
            label={name}
            onPress={() => leaveFor(`/series/${id}`)}
            style={styles.tile}
          >
            <Artwork uri={thumbnailUrl} name={name} />
            <AppText
              variant="captionStrong"
              numberOfLines={2}
              maxFontSizeMultiplier={textScale.bar}
            >
              {name}
            </AppText>
          </Tappable>
        ))}
      </View>
      <Button
        variant="plain"
        label={t('player.end.more', { genre: t(`common.genres.${genre}`) })}
        onPress={() => leaveFor(`/genre/${genre}`)}
      />
    </View>
  );
}

export function EndCard({ series }: { series: SeriesCard }) {
  const preview = usePlayback((state) => state.preview);
  return (
    <ScrollView style={styles.layer} contentContainerStyle={styles.content}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title" centred>
          {t('player.end.title')}
        </AppText>
        <AppText tone="secondary" centred>
          {series.name}
        </AppText>
      </View>
      <Button icon="refresh" label={t('player.end.replay')} onPress={replay} />
      {!preview && <FavoriteButton series={series} />}
      {!preview && series.genre && <MoreOfGenre genre={series.genre} seriesId={series.id} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, backgroundColor: colors.glass },
  content: {
    width: '100%',
    maxWidth: 420,
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingTop: 110,
    paddingBottom: 48,
    paddingHorizontal: space.xxl,
  },
  titles: { gap: space.xs, marginBottom: space.md },
  more: { gap: space.sm, marginTop: space.xl },
  tiles: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  tile: { width: '31.5%', gap: space.xs },
});
