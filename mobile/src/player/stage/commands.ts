import { playback } from '../playback';

export const SKIP_SEC = 10;

/** What a gesture, a key and a screen reader's action can each ask for. */
export const commands = {
  toggle: () => playback.setPaused(!playback.store.getState().paused),
  next: () => playback.step(1),
  previous: () => playback.step(-1),
  forward: () => playback.skip(SKIP_SEC),
  back: () => playback.skip(-SKIP_SEC),
};
