import type { Allowance, Engine, EngineEvent, EngineListener } from './engine';
import { lengthSec, type Playable, videoKey } from './playable';
import { HOLD } from './preload-plan';

export const POOL_SIZE = 3;
/** A player this close to where it should start is left alone, since a seek costs a decode. */
const CLOSE_ENOUGH_SEC = 0.25;

export interface Slot<E extends Engine> {
  readonly id: number;
  readonly engine: E;
  key: string | null;
  allowance: Allowance;
}

/** Three players, made at first use and recycled least recently used first. */
export class Pool<E extends Engine> {
  private byAge: Slot<E>[] = [];
  private made = 0;

  constructor(
    private readonly createEngine: (listener: EngineListener) => E,
    private readonly onEvent: (engine: E, event: EngineEvent) => void,
  ) {}

  /** In a fixed order, so that their views never move in the tree. */
  get slots(): Slot<E>[] {
    return [...this.byAge].sort((a, b) => a.id - b.id);
  }

  get spentBytes(): number {
    return this.byAge.reduce((sum, slot) => sum + slot.engine.spentBytes, 0);
  }

  find(episode: Playable): Slot<E> | undefined {
    const key = videoKey(episode);
    return this.byAge.find((slot) => slot.key === key);
  }

  /** Has a player stand at `startSec` of the episode, without taking one from `keep`. */
  prepare(episode: Playable, startSec: number, allowance: Allowance, keep: Playable[] = []): E {
    const held = this.find(episode);
    const slot = held ?? this.leastNeeded(keep);
    this.byAge = [...this.byAge.filter((other) => other !== slot), slot];
    const closeEnoughSec = Math.min(CLOSE_ENOUGH_SEC, lengthSec(episode) / 4);
    // Past the buffer it is loaded anew, which hides the old picture for the wait.
    if (held && startSec <= slot.engine.bufferedSec + closeEnoughSec) {
      if (Math.abs(slot.engine.positionSec - startSec) > closeEnoughSec) slot.engine.seek(startSec);
      this.allow(slot, allowance);
    } else {
      slot.key = videoKey(episode);
      slot.allowance = allowance;
      slot.engine.load(episode.playbackUrl, startSec, allowance);
    }
    return slot.engine;
  }

  allow(slot: Slot<E>, allowance: Allowance): void {
    if (slot.allowance === allowance) return;
    slot.allowance = allowance;
    slot.engine.allow(allowance);
  }

  /** Stops every fetch but those of the given episodes. */
  holdOthers(episodes: Playable[]): void {
    const keys = episodes.map(videoKey);
    for (const slot of this.byAge) {
      if (slot.key === null || !keys.includes(slot.key)) this.allow(slot, HOLD);
    }
  }

  /** Makes the next `prepare` of this episode load it afresh, in the same player. */
  forget(episode: Playable): void {
    const slot = this.find(episode);
    if (!slot) return;
    slot.key = null;
    this.allow(slot, HOLD);
    this.byAge = [slot, ...this.byAge.filter((other) => other !== slot)];
  }

  release(): void {
    for (const slot of this.byAge.splice(0)) slot.engine.release();
  }

  private leastNeeded(keep: Playable[]): Slot<E> {
    while (this.byAge.length < POOL_SIZE) {
      const engine: E = this.createEngine((event) => {
        this.onEvent(engine, event);
      });
      this.byAge.push({ id: this.made++, engine, key: null, allowance: HOLD });
    }
    const kept = keep.map(videoKey);
    const slot = this.byAge.find(({ key }) => key === null || !kept.includes(key));
    if (!slot) throw new Error(`More than ${POOL_SIZE} episodes were asked for at once`);
    return slot;
  }
}
