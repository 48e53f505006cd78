import { cueEndMs, cueStartMs, type Episode } from '@microdrama/contract';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/app-text';
import { clockTime } from '@/components/clock-time';
import { t } from '@/i18n';
import { colors, radius, sizes, space, textScale } from '@/theme';

import { lengthSec } from '../core/playable';
import { playback, usePlayback } from '../playback';
import { commands } from './commands';
import type { Fading } from './use-fading';

interface Props {
  episode: Episode;
  fading: Fading;
  onUse: () => void;
}

export function Scrubber({ episode, fading, onUse }: Props) {
  const length = lengthSec(episode);
  const second = usePlayback(({ positionSec }) => Math.floor(positionSec));
  const [heldSecond, setHeldSecond] = useState<number | null>(null);
  const width = useSharedValue(0);
  const played = useSharedValue(0);
  const buffered = useSharedValue(0);
  /** The share under the finger, or -1. */
  const held = useSharedValue(-1);

  // Straight into shared values: the bar moves four times a second, with no render.
  useEffect(() => {
    function follow() {
      const { positionSec, bufferedSec } = playback.store.getState();
      played.set(Math.min(positionSec / length, 1));
      buffered.set(Math.min(bufferedSec / length, 1));
    }
    follow();
    return playback.store.subscribe(follow);
  }, [length, played, buffered]);

  function onHold(atSecond: number) {
    setHeldSecond(atSecond);
    onUse();
  }

  function onRelease(share: number) {
    if (share >= 0) playback.seek(share * length);
    held.set(-1);
    setHeldSecond(null);
  }

  function moveTo({ x }: { x: number }) {
    'worklet';
    const before = Math.floor(held.get() * length);
    held.set(Math.max(0, Math.min(x / width.get(), 1)));
    const now = Math.floor(held.get() * length);
    if (now !== before) scheduleOnRN(onHold, now);
  }

  const drag = Gesture.Pan()
    .withTestId('scrub')
    .activeOffsetX([-4, 4])
    .failOffsetY([-16, 16])
    .onStart(moveTo)
    .onUpdate(moveTo)
    .onEnd((_event, released) => scheduleOnRN(onRelease, released ? held.get() : -1));
  const tap = Gesture.Tap()
    .maxDistance(8)
    .onStart((event) => {
      moveTo(event);
      scheduleOnRN(onRelease, held.get());
    });

  const bufferStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: buffered.get() }] }));
  const playedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: held.get() < 0 ? played.get() : held.get() }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (held.get() < 0 ? played.get() : held.get()) * width.get() },
      { scale: held.get() < 0 ? 1 : 1.6 },
    ],
  }));

  const times = {
    position: clockTime(heldSecond ?? second),
    length: clockTime(Math.round(length)),
  };
  return (
    <View style={styles.row}>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          collapsable={false}
          role="slider"
          tabIndex={0}
          aria-label={t('player.seek')}
          aria-valuemin={0}
          aria-valuemax={Math.ceil(length)}
          aria-valuenow={second}
          aria-valuetext={t('player.timeSpoken', times)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            commands[nativeEvent.actionName === 'increment' ? 'forward' : 'back']()
          }
          onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
          style={styles.target}
        >
          <View style={[styles.track, heldSecond !== null && styles.trackHeld]}>
            <Animated.View style={[styles.fill, styles.buffered, bufferStyle]} />
            <Animated.View style={[styles.fill, styles.played, playedStyle]} />
            {episode.cues.map((cue) => (
              <View
                key={cue.id}
                testID="cue-mark"
                style={[
                  styles.mark,
                  { left: `${(cueStartMs(cue) / episode.durationMs) * 100}%` },
                  { right: `${(1 - cueEndMs(cue) / episode.durationMs) * 100}%` },
                ]}
              />
            ))}
          </View>
          <Animated.View style={[styles.thumb, thumbStyle, fading]} />
        </View>
      </GestureDetector>
      <Animated.View aria-hidden style={[styles.time, fading]}>
        <AppText
          variant={heldSecond === null ? 'detail' : 'figure'}
          maxFontSizeMultiplier={textScale.bar}
          style={heldSecond !== null && styles.timeHeld}
        >
          {t('player.time', times)}
        </AppText>
      </Animated.View>
    </View>
  );
}

const THUMB = 12;

const styles = StyleSheet.create({
  row: { marginHorizontal: sizes.gutter, paddingBottom: space.sm, pointerEvents: 'box-none' },
  target: { height: sizes.target, justifyContent: 'center' },
  track: {
    height: 3,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.track,
    pointerEvents: 'none',
  },
  trackHeld: { height: 6 },
  fill: { position: 'absolute', inset: 0, transformOrigin: 'left' },
  buffered: { backgroundColor: colors.trackBuffered },
  played: { backgroundColor: colors.text },
  mark: { position: 'absolute', height: '100%', minWidth: 3, backgroundColor: colors.action },
  thumb: {
    position: 'absolute',
    left: -THUMB / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: radius.round,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  time: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  // Well above the thumb that is dragging.
  timeHeld: {
    alignSelf: 'center',
    marginBottom: 200,
    paddingVertical: space.sm,
    paddingHorizontal: space.xl,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.glass,
  },
});
