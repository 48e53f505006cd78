import { type Genre, genres } from '@microdrama/contract';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { t } from '@/i18n';
import { space } from '@/theme';

interface Props {
  value: Genre | null;
  onChange: (genre: Genre) => void;
}

export function GenreField({ value, onChange }: Props) {
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="captionStrong" tone="secondary">
        {t('studio.series.genre')}
      </AppText>
      <View role="radiogroup" aria-label={t('studio.series.genre')} style={styles.chips}>
        {genres.map((genre) => (
          <Chip
            key={genre}
            label={t(`common.genres.${genre}`)}
            selected={genre === value}
            onPress={() => onChange(genre)}
            style={styles.chip}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: { flexGrow: 1, minWidth: '30%', paddingHorizontal: space.sm },
});
