import type { SeriesCard } from '@microdrama/contract';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Artwork } from '@/components/artwork';
import { Tappable } from '@/components/tappable';
import { t } from '@/i18n';
import { space, textScale } from '@/theme';

import { episodeCountOf, openSeries } from './series-cards';

export function SeriesTile({ series, width }: { series: SeriesCard; width: number }) {
  const episodes = episodeCountOf(series);
  return (
    <Tappable
      label={t('catalog.cardLabel', { name: series.name, episodes })}
      onPress={() => openSeries(series.id)}
      style={{ width }}
    >
      <Artwork uri={series.thumbnailUrl} name={series.name} width={width} />
      <AppText
        variant="captionStrong"
        numberOfLines={2}
        maxFontSizeMultiplier={textScale.bar}
        style={styles.name}
      >
        {series.name}
      </AppText>
      <AppText
        variant="detail"
        tone="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={textScale.bar}
      >
        {episodes}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({ name: { marginTop: space.sm - 2 } });
