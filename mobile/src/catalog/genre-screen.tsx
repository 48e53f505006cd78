import type { Genre } from '@microdrama/contract';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { NoticeCard } from '@/components/notice-card';
import { PageFrame } from '@/components/page-frame';
import { PagedList } from '@/components/paged-list';
import { t } from '@/i18n';
import { sizes, space } from '@/theme';

import { GenreChips } from './genre-chips';
import { useGenre } from './queries';
import { SeriesTile } from './series-tile';
import { TILE_GAP, useTileLayout } from './tile-layout';

export function GenreScreen({ genre }: { genre: Genre }) {
  const query = useGenre(genre);
  const { columns, gridTile } = useTileLayout();
  const title = t(`common.genres.${genre}`);
  return (
    <PageFrame title={title}>
      <GenreChips chosen={genre} onChoose={(chosen) => router.setParams({ genre: chosen })} />
      <PagedList
        // A list cannot change its columns, and another genre starts at the top.
        key={`${genre}-${columns}`}
        query={query}
        items={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SeriesTile series={item} width={gridTile} />}
        numColumns={columns}
        initialNumToRender={4}
        maxToRenderPerBatch={2}
        columnWrapperStyle={styles.row}
        style={styles.list}
        empty={
          <NoticeCard
            icon="film-outline"
            title={t('catalog.empty')}
            caption={t('catalog.emptyGenreHint', { genre: title })}
          />
        }
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: space.sm },
  row: { gap: TILE_GAP, paddingVertical: space.sm, paddingHorizontal: sizes.gutter },
});
