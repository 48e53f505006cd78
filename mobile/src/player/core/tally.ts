import { PLAY_AFTER_SEC, SAVE_EVERY_SEC } from '@microdrama/contract';

import type { Playable } from './playable';
import type { Ledger } from './ports';

const CHECKPOINT_EVERY_SEC = 1;
/** A step of the position beyond what the clock allows, by this much, was a jump. */
const JUMP_SEC = 0.5;
const MOVED_SEC = 0.05;

/** Counts and saves one opening of an episode, from samples of its position. */
export class Tally {
  /** Time really spent watching: seeks, stalls and pauses add nothing. */
  private watchedSec = 0;
  private last: { positionSec: number; atMs: number; rate: number } | null = null;
  private saved: { positionSec: number; watchedSec: number };
  private checkpointSec: number;
  private confirmed = false;

  constructor(
    private episode: Playable,
    startSec: number,
    private readonly ledger: Ledger,
  ) {
    this.saved = { positionSec: startSec, watchedSec: 0 };
    this.checkpointSec = startSec;
    ledger.count('view', episode);
  }

  get played(): boolean {
    return this.watchedSec >= PLAY_AFTER_SEC;
  }

  /** The start was not stale, or can't be checked, so a short viewing may be saved too. */
  confirm(): void {
    this.confirmed = true;
  }

  /** The opening turned out to start elsewhere, or on another video. */
  rebase(episode: Playable, startSec: number): void {
    this.episode = episode;
    this.saved = { positionSec: startSec, watchedSec: this.watchedSec };
    this.checkpointSec = startSec;
  }

  /** Call only once the picture has landed. */
  sample(positionSec: number, atMs: number, rate: number): void {
    const { last, played } = this;
    this.last = { positionSec, atMs, rate };
    if (last) {
      const stepSec = (positionSec - last.positionSec) / last.rate;
      const elapsedSec = (atMs - last.atMs) / 1000;
      if (stepSec > 0 && stepSec <= elapsedSec + JUMP_SEC) this.watchedSec += stepSec;
    }
    if (this.played && !played) this.ledger.count('play', this.episode);

    if (this.watchedSec - this.saved.watchedSec >= SAVE_EVERY_SEC) this.save(positionSec);
    else if (this.mayWrite && Math.abs(positionSec - this.checkpointSec) >= CHECKPOINT_EVERY_SEC) {
      this.checkpointSec = positionSec;
      this.ledger.checkpoint(this.episode, positionSec);
    }
  }

  /** The next sample does not follow on from the last. */
  jump(): void {
    this.last = null;
  }

  save(positionSec: number): void {
    const unchanged = [this.saved.positionSec, this.checkpointSec].every(
      (writtenSec) => Math.abs(positionSec - writtenSec) < MOVED_SEC,
    );
    if (!this.mayWrite || unchanged) return;
    this.saved = { positionSec, watchedSec: this.watchedSec };
    this.checkpointSec = positionSec;
    this.ledger.save(this.episode, positionSec);
  }

  /** A glance must undo neither a completed episode nor another device's newer position. */
  private get mayWrite(): boolean {
    return this.played || (this.confirmed && !this.episode.progress?.completed);
  }
}
