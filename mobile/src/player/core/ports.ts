import type { Episode } from '@microdrama/contract';

import type { Playable } from './playable';

/** Where a viewing is written down. A preview has none. */
export interface Ledger {
  /** Queues the position for the server. */
  save(episode: Playable, positionSec: number): void;
  /** Keeps the position on this phone only, in case the app is killed. */
  checkpoint(episode: Playable, positionSec: number): void;
  count(type: 'view' | 'play', episode: Playable): void;
}

export type Lookup = Episode | 'gone' | 'offline' | 'failed';

/** All that playback needs from the rest of the app. */
export interface Ports {
  ledger: Ledger;
  /** The episode as the server has it now. Never rejects. */
  lookUp(episode: Episode): Promise<Lookup>;
  isOnline(): boolean;
  /** The time by the server's clock, in Unix milliseconds. */
  now(): number;
}
