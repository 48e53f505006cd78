import { useSyncExternalStore } from 'react';

const TICK_MS = 250;

function onTick(notify: () => void) {
  const timer = setInterval(notify, TICK_MS);
  return () => clearInterval(timer);
}

/** Counts down by the clock, so it stays right while the user is away reading the SMS. */
export const useSecondsLeft = (until: number): number =>
  useSyncExternalStore(onTick, () => Math.max(0, Math.ceil((until - Date.now()) / 1000)));
