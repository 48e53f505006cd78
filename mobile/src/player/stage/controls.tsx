import type { SeriesCard } from '@microdrama/contract';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { centredColumn, sizes, space, textScale } from '@/theme';

import type { Playable } from '../core/playable';
import { usePlayback } from '../playback';
import { PlayerSheet } from '../sheets/player-sheet';
import { useSheet } from '../sheets/use-sheet';
import { ActionRail } from './action-rail';
import { CueChip } from './cue-chip';
import { EndCard } from './end-card';
import { PlayState } from './play-state';
import { ProblemNotice } from './problem-notice';
import { Scrubber } from './scrubber';
import { Shades } from './shades';
import { TopBar } from './top-bar';
import { TouchSurface } from './touch-surface';
import { useDeskInput } from './use-desk-input';
import { useFading } from './use-fading';
import type { Paging } from './use-paging';

interface Props {
  series: SeriesCard;
  episode: Playable;
  paging: Paging;
}

/** All that lies over the picture. */
export function Controls({ series, episode, paging }: Props) {
  const insets = useSafeAreaInsets();
  const finished = usePlayback((state) => state.finished);
  const problem = usePlayback((state) => state.problem);
  const sheet = useSheet();
  const { awake, fading, wake } = useFading(episode.id);
  useDeskInput({ enabled: !sheet.open, wake });
  const safe = { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, space.sm) };

  return (
    <View style={styles.layer}>
      <TouchSurface episode={episode} swipe={paging.swipe} />
      <Shades style={fading} />
      {finished && <EndCard series={series} />}
      {problem && <ProblemNotice problem={problem} />}
      {!finished && !problem && <PlayState hidePause={sheet.open} />}

      <View style={[styles.column, safe]}>
        <TopBar episode={episode} awake={awake} fading={fading} />
        {!finished && !problem && (
          // As a prop, since an animated view's style is inline on the web, where box-none is lost.
          <Animated.View pointerEvents="box-none" style={paging.settled}>
            <View style={styles.footRow}>
              <View style={styles.caption}>
                <CueChip onPress={(cue) => sheet.show({ kind: 'product', cue })} />
                <Animated.View style={[styles.titles, fading]}>
                  <AppText
                    variant="section"
                    numberOfLines={1}
                    maxFontSizeMultiplier={textScale.bar}
                  >
                    {series.name}
                  </AppText>
                  <AppText numberOfLines={2} maxFontSizeMultiplier={textScale.bar}>
                    {episode.title}
                  </AppText>
                </Animated.View>
              </View>
              <Animated.View style={[fading, !awake && styles.untouchable]}>
                <ActionRail series={series} episode={episode} onSheet={sheet.show} onUse={wake} />
              </Animated.View>
            </View>
            <Scrubber episode={episode} fading={fading} onUse={wake} />
          </Animated.View>
        )}
      </View>
      <PlayerSheet sheet={sheet} episode={episode} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
  column: { ...centredColumn, flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  footRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    paddingLeft: sizes.gutter,
    paddingRight: space.xs,
    pointerEvents: 'box-none',
  },
  caption: { flex: 1, gap: space.md, pointerEvents: 'box-none' },
  titles: { pointerEvents: 'none' },
  untouchable: { pointerEvents: 'none' },
});
