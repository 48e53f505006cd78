import { type Cue, cueEndMs, cueStartMs, liveCue, toMs } from '@microdrama/contract';

export interface CueReading {
  live: Cue | null;
  /** The cue after the position, whose image should be loaded by the time it is live. */
  upcoming: Cue | null;
  /** Media time until either changes. */
  changesInMs: number;
}

export function readCues(cues: readonly Cue[], positionSec: number): CueReading {
  const at = toMs(positionSec);
  const live = liveCue(cues, positionSec) ?? null;
  let upcoming: Cue | null = null;
  for (const cue of cues) {
    if (cueStartMs(cue) > at && (!upcoming || cue.startSec < upcoming.startSec)) upcoming = cue;
  }
  const boundary = live ? cueEndMs(live) : upcoming ? cueStartMs(upcoming) : Infinity;
  return { live, upcoming, changesInMs: boundary - at };
}
