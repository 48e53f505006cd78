import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { followed, releaseStep } from '../core/swipe';
import { playback, usePlayback } from '../playback';

const SETTLE = { duration: 260, easing: Easing.out(Easing.cubic) };

const step = (by: 1 | -1) => playback.step(by);

/** The pager's offset in pages, which follows the finger on the UI thread. */
export function usePaging() {
  const { height } = useSafeAreaFrame();
  const open = usePlayback(({ series }) => series !== null);
  const page = usePlayback((state) => state.page);
  // The whole series' range, so that swipes can run ahead of a busy JavaScript thread.
  const first = usePlayback(
    ({ page, episodes, episode }) =>
      page -
      Math.max(
        episodes.findIndex(({ id }) => id === episode?.id),
        0,
      ),
  );
  const last = first + usePlayback(({ episodes }) => Math.max(episodes.length - 1, 0));

  const offset = useSharedValue(0);
  /** The page that the offset rests on, or is on its way to. */
  const target = useSharedValue(0);
  const bounds = useSharedValue({ first, last });
  /** Set while a finger is down: the target then, and how far short of it the offset was. */
  const grip = useSharedValue({ page: 0, lag: 0 });

  useEffect(() => bounds.set({ first, last }), [bounds, first, last]);

  useEffect(() => {
    if (open && target.get() === page) return;
    target.set(page);
    offset.set(open ? withTiming(page, SETTLE) : page);
  }, [open, page, offset, target]);

  function reach() {
    'worklet';
    return { next: target.get() < bounds.get().last, previous: target.get() > bounds.get().first };
  }

  const swipe = Gesture.Pan()
    .withTestId('swipe')
    .activeOffsetY([-10, 10])
    .onStart(() => grip.set({ page: target.get(), lag: offset.get() - target.get() }))
    .onUpdate(({ translationY }) => {
      // Something else has turned the page under the finger.
      if (grip.get().page !== target.get()) return;
      offset.set(target.get() + grip.get().lag + followed(-translationY / height, reach()));
    })
    .onEnd(({ translationY, velocityY }, released) => {
      if (grip.get().page !== target.get()) return;
      const by = released ? releaseStep(-translationY / height, -velocityY, reach()) : 0;
      target.set(target.get() + by);
      // The next episode starts now, and slides in already playing.
      if (by !== 0) scheduleOnRN(step, by);
      offset.set(withTiming(target.get(), SETTLE));
    });

  /** For what belongs to one episode: it is gone while the pager is between two. */
  const settled = useAnimatedStyle(() => ({
    opacity: Math.max(1 - 4 * Math.abs(offset.get() - Math.round(offset.get())), 0),
  }));

  return { offset, swipe, settled };
}

export type Paging = ReturnType<typeof usePaging>;
