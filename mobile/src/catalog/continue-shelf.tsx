import type { ContinueCard } from '@microdrama/contract';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Artwork } from '@/components/artwork';
import { Icon } from '@/components/icon';
import { ProgressStrip } from '@/components/progress-strip';
import { Tappable } from '@/components/tappable';
import { t } from '@/i18n';
import { openPlayer } from '@/player/open-player';
import { usePreload } from '@/player/use-preload';
import { colors, radius, sizes, space, textScale } from '@/theme';

import { timeToWatch, watchedShare } from './episode-state';
import { Shelf } from './shelf';
import { useTileLayout } from './tile-layout';

const WIDEST_CARD = 320;

function ResumeCard({ card: { series, episode }, width }: { card: ContinueCard; width: number }) {
  return (
    <Tappable
      label={t('catalog.continueLabel', { name: series.name, number: episode.number })}
      onPress={() => openPlayer({ series, episode })}
      style={[styles.card, { width }]}
    >
      <Artwork uri={series.thumbnailUrl} name={series.name} width={80} style={styles.poster} />
      <View style={styles.details}>
        <View>
          <AppText variant="strong" numberOfLines={2} maxFontSizeMultiplier={textScale.bar}>
            {series.name}
          </AppText>
          <AppText
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={textScale.bar}
          >
            {t('catalog.episodeTitled', { number: episode.number, title: episode.title })}
          </AppText>
        </View>
        <View style={styles.foot}>
          <View style={styles.progress}>
            <AppText variant="detail" tone="secondary" maxFontSizeMultiplier={textScale.bar}>
              {timeToWatch(episode)}
            </AppText>
            <ProgressStrip share={watchedShare(episode)} style={styles.strip} />
          </View>
          <View style={styles.play}>
            <Icon name="play" size={17} color={colors.actionInk} />
          </View>
        </View>
      </View>
    </Tappable>
  );
}

export function ContinueShelf({ cards }: { cards: ContinueCard[] }) {
  const { page } = useTileLayout();
  const width =
    cards.length === 1 ? page - 2 * sizes.gutter : Math.min(Math.round(page * 0.78), WIDEST_CARD);
  usePreload(cards[0]?.episode);
  return (
    <Shelf
      // A new first card starts the row over, or it could sit scrolled out of sight.
      key={cards[0]?.series.id}
      title={t('catalog.continueWatching')}
      items={cards}
      itemWidth={width}
      keyOf={({ series }) => series.id}
    >
      {(card) => <ResumeCard card={card} width={width} />}
    </Shelf>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  poster: { borderRadius: 0 },
  details: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    paddingVertical: space.sm + 2,
    paddingHorizontal: space.md,
  },
  foot: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  progress: { flex: 1, gap: space.xs, paddingBottom: space.xs },
  strip: { borderRadius: radius.round },
  play: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: radius.round,
    backgroundColor: colors.action,
  },
});
