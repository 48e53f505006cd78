import type { Cue, Episode, SeriesDetail } from '@microdrama/contract';
import { openBrowserAsync } from 'expo-web-browser';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Artwork } from '@/components/artwork';
import { clockTime } from '@/components/clock-time';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { toastFailure } from '@/components/toast';
import { t } from '@/i18n';
import { openPlayer } from '@/player/open-player';
import { colors, sizes, space } from '@/theme';

import { seriesFacts } from './series-facts';

function EpisodeRow({ series, episode }: { series: SeriesDetail; episode: Episode }) {
  const { number, title, durationSec, cues } = episode;
  const links = t('review.series.linkCount', { count: cues.length });
  return (
    <ListRow
      title={t('review.series.episode', { number, title })}
      subtitle={`${clockTime(durationSec)} · ${links}`}
      label={t('review.series.play', { number, title })}
      leading={<Artwork uri={episode.posterUrl} name={title} width={40} />}
      trailing={<Icon name="play-circle" size={32} color={colors.action} />}
      onPress={() => openPlayer({ series, episode, preview: true })}
    />
  );
}

function LinkRow({ cue: { startSec, product } }: { cue: Cue }) {
  const { title, priceText, imageUrl, linkUrl } = product;
  const subtitle = [clockTime(startSec), priceText].filter(Boolean).join(' · ');
  return (
    <ListRow
      role="link"
      title={title}
      subtitle={subtitle}
      label={[title, subtitle, linkUrl].join(', ')}
      leading={<Artwork uri={imageUrl} name={title} width={56} ratio={1} />}
      trailing={<Icon name="open-outline" size={18} color={colors.link} />}
      onPress={() => void openBrowserAsync(linkUrl).catch(toastFailure)}
      style={styles.link}
    >
      <AppText variant="caption" tone="link">
        {linkUrl}
      </AppText>
    </ListRow>
  );
}

/** All that a verdict covers: the series' face, each episode, and each cue's whole link. */
export function SubmissionList({ series }: { series: SeriesDetail }) {
  return (
    <FlatList<Episode | Cue>
      data={series.episodes.flatMap((episode) => [episode, ...episode.cues])}
      renderItem={({ item }) =>
        'product' in item ? <LinkRow cue={item} /> : <EpisodeRow series={series} episode={item} />
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <View style={styles.face}>
            <Artwork uri={series.thumbnailUrl} name={series.name} width={96} />
            <View style={styles.names}>
              <AppText variant="heading">{series.name}</AppText>
              <AppText variant="caption" tone="secondary">
                {seriesFacts(series)}
              </AppText>
            </View>
          </View>
          <AppText role="heading" variant="section">
            {t('review.series.episodes')}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingTop: space.sm, paddingHorizontal: sizes.gutter },
  face: { flexDirection: 'row', gap: space.lg },
  names: { flex: 1, gap: space.xs },
  link: { backgroundColor: colors.panel },
});
