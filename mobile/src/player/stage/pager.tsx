import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { pictureFit } from '../core/picture-fit';
import { VideoSurface } from '../engine/video-surface';
import { usePlayback } from '../playback';
import { Cover } from './cover';

/** A strip of pages. The three video views stay mounted, and only change their place on it. */
export function Pager({ offset }: { offset: SharedValue<number> }) {
  const screen = useSafeAreaFrame();
  const { height } = screen;
  const surfaces = usePlayback((state) => state.surfaces);
  const pages = usePlayback((state) => state.pages);
  const current = usePlayback((state) => state.page);
  const artwork = usePlayback(({ series }) => series?.thumbnailUrl ?? null);
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateY: -offset.get() * height }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.strip, sliding]}>
      {pages.map(({ episode, page, slotId, fromStart }) => (
        <View key={episode.id} style={[styles.page, { top: page * height }]}>
          <Cover episode={episode} artwork={artwork} poster={fromStart && slotId === null} />
        </View>
      ))}
      {surfaces.map(({ id, engine }) => {
        const shown = pages.find(({ slotId }) => slotId === id);
        const place = { top: (shown?.page ?? current) * height, opacity: shown ? 1 : 0 };
        return (
          <View key={id} collapsable={false} style={[styles.page, place]}>
            <VideoSurface
              engine={engine}
              fit={shown ? pictureFit(shown.episode, screen) : 'cover'}
            />
          </View>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  page: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
