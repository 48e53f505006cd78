import type { SeriesCard } from '@microdrama/contract';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Artwork } from '@/components/artwork';
import { NoticeCard } from '@/components/notice-card';
import { PageFrame } from '@/components/page-frame';
import { PagedList } from '@/components/paged-list';
import { Tappable } from '@/components/tappable';
import { useRefetchOnReturn } from '@/components/use-refetch-on-return';
import { t } from '@/i18n';
import { useFavorites } from '@/sync/lists';
import { colors, sizes, space } from '@/theme';

import { HeartButton } from './heart-button';
import { creatorOf, episodeCountOf, factsOf, openSeries } from './series-cards';

function FavoriteRow({ series }: { series: SeriesCard }) {
  const { name } = series;
  return (
    <View style={styles.row}>
      <Tappable
        label={t('catalog.cardLabel', { name, episodes: episodeCountOf(series) })}
        onPress={() => openSeries(series.id)}
        style={styles.series}
      >
        <Artwork uri={series.thumbnailUrl} name={name} width={68} />
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {factsOf(series)}
          </AppText>
          <AppText variant="detail" tone="muted" numberOfLines={1}>
            {t('catalog.by', { creator: creatorOf(series) })}
          </AppText>
        </View>
      </Tappable>
      <HeartButton favorite series={series} label={t('catalog.removeNamedFavorite', { name })} />
    </View>
  );
}

export function FavoritesScreen() {
  const query = useFavorites();
  useRefetchOnReturn(query.refetch);
  return (
    <PageFrame tab title={t('common.tabs.favorites')}>
      <PagedList
        query={query}
        items={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <FavoriteRow series={item} />}
        empty={
          <NoticeCard
            icon="heart-outline"
            title={t('catalog.noFavorites')}
            caption={t('catalog.noFavoritesHint')}
            action={{ label: t('catalog.browse'), onPress: () => router.navigate('/') }}
          />
        }
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  series: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.md,
    paddingLeft: sizes.gutter,
  },
  text: { flex: 1, gap: 2 },
});
