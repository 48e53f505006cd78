import type { Cue, SeriesCard } from '@microdrama/contract';

import type { Playable } from './playable';
import type { Problem } from './viewing';

/** An episode's place in the pager. */
export interface Page {
  episode: Playable;
  page: number;
  /** The player that holds it, once its picture may be shown. */
  slotId: number | null;
  /** Its poster is its first frame, so it may stand in only for a start from the top. */
  fromStart: boolean;
}

/** What the screen draws. A field keeps its identity until its content changes. */
export interface PlaybackState<E> {
  surfaces: { id: number; engine: E }[];
  /** Null while the player is closed. */
  series: SeriesCard | null;
  episode: Playable | null;
  episodes: Playable[];
  preview: boolean;
  page: number;
  pages: Page[];
  paused: boolean;
  finished: boolean;
  /** The picture has been kept waiting long enough to show a spinner. */
  waiting: boolean;
  problem: Problem | null;
  cue: Cue | null;
  upcomingCue: Cue | null;
  positionSec: number;
  bufferedSec: number;
  speed: number;
  /** A held finger is doubling the speed. */
  boosted: boolean;
}

export const closedState = {
  series: null,
  episode: null,
  episodes: [],
  preview: false,
  page: 0,
  pages: [],
  paused: false,
  finished: false,
  waiting: false,
  problem: null,
  cue: null,
  upcomingCue: null,
  positionSec: 0,
  bufferedSec: 0,
  boosted: false,
} satisfies Partial<PlaybackState<unknown>>;
