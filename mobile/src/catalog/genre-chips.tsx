import { type Genre, genres } from '@microdrama/contract';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { t } from '@/i18n';
import { sizes, space } from '@/theme';

const PEEK = 72;

interface Props {
  chosen?: Genre;
  onChoose: (genre: Genre) => void;
}

export function GenreChips({ chosen, onChoose }: Props) {
  const strip = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {genres.map((genre) => (
        <Chip
          key={genre}
          label={t(`common.genres.${genre}`)}
          selected={chosen && genre === chosen}
          onPress={() => onChoose(genre)}
          onLayout={({ nativeEvent }) => {
            if (genre !== chosen) return;
            strip.current?.scrollTo({
              x: Math.max(nativeEvent.layout.x - PEEK, 0),
              animated: false,
            });
          }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingVertical: space.xs, paddingHorizontal: sizes.gutter },
});
