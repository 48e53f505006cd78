import type { Episode } from '@microdrama/contract';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Artwork } from '@/components/artwork';
import { clockTime } from '@/components/clock-time';
import { Icon } from '@/components/icon';
import { ProgressStrip } from '@/components/progress-strip';
import { Tappable } from '@/components/tappable';
import { t } from '@/i18n';
import { colors, sizes, space, textScale } from '@/theme';

import { lengthSec } from '../core/playable';
import { playback, usePlayback } from '../playback';

// A fixed height lets the list open at the current episode without drawing those before it.
const ROW_HEIGHT = 76;

function stateOf(episode: Episode, current: boolean): string {
  const { progress } = episode;
  if (current) return t('player.nowPlaying');
  if (progress?.completed) return t('player.watched');
  if (progress) return t('player.watchedTo', { time: clockTime(progress.positionSec) });
  return clockTime(Math.round(lengthSec(episode)));
}

interface RowProps {
  episode: Episode;
  current: boolean;
  onPress: () => void;
}

function Row({ episode, current, onPress }: RowProps) {
  const { number, title, progress, posterUrl } = episode;
  const state = stateOf(episode, current);
  return (
    <Tappable
      label={`${t('player.episodeLabel', { number, title })}, ${state}`}
      onPress={onPress}
      style={[styles.row, current && styles.current]}
    >
      <Artwork uri={posterUrl} name={title} width={45} ratio={3 / 4}>
        {progress && (
          <ProgressStrip
            share={progress.completed ? 1 : progress.positionSec / lengthSec(episode)}
            done={progress.completed}
            style={styles.progress}
          />
        )}
      </Artwork>
      <View style={styles.text}>
        <AppText
          variant="strong"
          tone={current ? 'action' : 'primary'}
          numberOfLines={1}
          maxFontSizeMultiplier={textScale.bar}
        >
          {t('player.episodeRow', { number, title })}
        </AppText>
        <AppText variant="detail" tone="secondary" maxFontSizeMultiplier={textScale.bar}>
          {state}
        </AppText>
      </View>
      {current && <Icon name="stats-chart" size={18} color={colors.action} />}
      {!current && progress?.completed && <Icon name="checkmark-circle" color={colors.success} />}
    </Tappable>
  );
}

export function EpisodeDrawer({
  currentId,
  onChosen,
}: {
  currentId: string;
  onChosen: () => void;
}) {
  const episodes = usePlayback((state) => state.episodes);
  const rowsShown = Math.floor((useWindowDimensions().height * 0.6) / ROW_HEIGHT);
  const index = episodes.findIndex(({ id }) => id === currentId);

  function choose(episodeId: string) {
    if (episodeId !== currentId) playback.show(episodeId);
    onChosen();
  }

  return (
    <FlatList
      data={episodes}
      extraData={currentId}
      keyExtractor={({ id }) => id}
      getItemLayout={(_all, at) => ({ index: at, length: ROW_HEIGHT, offset: at * ROW_HEIGHT })}
      initialScrollIndex={Math.max(Math.min(index - 2, episodes.length - rowsShown - 1), 0)}
      initialNumToRender={rowsShown + 2}
      windowSize={3}
      renderItem={({ item }) => (
        <Row episode={item} current={item.id === currentId} onPress={() => choose(item.id)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: sizes.gutter,
  },
  current: { backgroundColor: colors.card },
  text: { flex: 1, gap: 2 },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
