import type { Allowance } from './engine';

/** All that a screen may fetch before the viewer has asked for anything. */
export const SCREEN_PRELOAD_BYTES = 500_000;
/** Left for playlists, headers and a segment that is larger than declared. */
const OVERHEAD_BYTES = 50_000;
/** Less than this would not buy a first picture. */
const USEFUL_BYTES = 120_000;

export const HOLD: Allowance = { aheadSec: 0 };
export const PLAYING: Allowance = { aheadSec: 30 };
const FIRST_SECONDS: Allowance = { aheadSec: 2 };
const CUSHION: Allowance = { aheadSec: 4 };

/** What a screen may still preload, given what it has fetched. */
export function screenAllowance(spentBytes: number): Allowance {
  const bytes = SCREEN_PRELOAD_BYTES - OVERHEAD_BYTES - spentBytes;
  return bytes < USEFUL_BYTES ? HOLD : { ...FIRST_SECONDS, bytes };
}

/** How much of the link the playing episode can spare. */
export type Headroom = 'none' | 'some' | 'plenty';

export interface PlayingBuffer {
  ready: boolean;
  /** Seconds of watching that are buffered, at the present speed. Infinite once all is. */
  aheadSec: number;
}

/** A level is entered at a fuller buffer than it is left at, so that loads don't flap. */
export function headroom({ ready, aheadSec }: PlayingBuffer, before: Headroom): Headroom {
  if (!ready) return 'none';
  if (aheadSec >= (before === 'plenty' ? 8 : 12)) return 'plenty';
  return aheadSec >= (before === 'none' ? 1.2 : 0.5) ? 'some' : 'none';
}

export const neighbourAllowances: Record<Headroom, { next: Allowance; previous: Allowance }> = {
  none: { next: HOLD, previous: HOLD },
  some: { next: FIRST_SECONDS, previous: HOLD },
  plenty: { next: CUSHION, previous: FIRST_SECONDS },
};
