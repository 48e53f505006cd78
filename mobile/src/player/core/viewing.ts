import { latestWrite, resumePosition } from '@microdrama/contract';

import { Alarm } from './alarm';
import type { Engine } from './engine';
import { isPlayable, lastFrameSec, lastPictureSec, lengthSec, type Playable } from './playable';
import type { Ledger, Lookup, Ports } from './ports';
import { Tally } from './tally';

export type Problem = 'offline' | 'gone' | 'failed';

const RETRY_DELAYS_MS = [0, 1000, 3000];
const OFFLINE_RETRY_MS = 5000;
/** Playing on this far past a failure shows that it is over. */
const RECOVERED_SEC = 3;

export interface ViewingHost extends Pick<Ports, 'lookUp' | 'now'> {
  ledger: Ledger;
  /** Gives a player at the position; `afresh` discards what it had loaded. */
  prepare(episode: Playable, startSec: number, afresh: boolean): Engine;
  onChange(): void;
}

/** One opening of one episode: its player, its tally, and its way out of trouble. */
export class Viewing {
  engine: Engine;
  trouble: Problem | null = null;
  private tally: Tally;
  private rate = 0;
  private steered = false;
  private everLanded = false;
  private failures = { count: 0, atSec: 0 };
  private lookups = 0;
  private recovering = false;
  private readonly retryAlarm = new Alarm();

  constructor(
    public episode: Playable,
    private readonly host: ViewingHost,
  ) {
    const startSec = resumePosition(episode.progress);
    this.engine = host.prepare(episode, startSec, false);
    this.tally = new Tally(episode, startSec, host.ledger);
    this.check();
  }

  get onLastFrame(): boolean {
    return this.engine.moving && this.engine.positionSec >= lastFrameSec(this.episode);
  }

  /** Plays at this speed, or pauses and saves at 0. */
  setRate(wanted: number): void {
    const rate = this.trouble ? 0 : wanted;
    if (rate === this.rate) return;
    this.sample();
    this.rate = rate;
    if (rate > 0) this.engine.play(rate);
    else {
      this.engine.pause();
      this.save();
    }
    this.sample();
  }

  seek(positionSec: number): void {
    this.sample();
    this.steered = true;
    this.tally.jump();
    this.engine.seek(Math.max(0, Math.min(positionSec, lastPictureSec(this.episode))));
    if (this.rate === 0) this.save();
  }

  onEngineChange(): void {
    this.sample();
    if (this.engine.positionSec > this.failures.atSec + RECOVERED_SEC) this.failures.count = 0;
    if (this.engine.status === 'failed' && !this.recovering && !this.trouble) this.onFailure();
  }

  /** Reloads at the same position, from a fresh URL. */
  retry(): void {
    this.failures.count = 0;
    void this.recover();
  }

  /** Asks the server about the episode, and takes over its cues and any newer position. */
  check(): void {
    if (this.recovering) return;
    void this.lookUp().then((found) => {
      if (!found) return;
      if (found === 'gone') this.trouble = found;
      else if (typeof found !== 'string') this.adopt(found);
      this.tally.confirm();
      this.host.onChange();
    });
  }

  /** Playback reached the true end. */
  finish(): void {
    this.sample();
    this.tally.confirm();
    this.tally.save(lengthSec(this.episode));
    this.dispose();
  }

  leave(): void {
    this.sample();
    this.engine.pause();
    this.save();
    this.dispose();
  }

  /** Stops without writing anything. */
  dispose(): void {
    this.engine.pause();
    this.rate = 0;
    this.lookups += 1;
    this.retryAlarm.clear();
  }

  private sample(): void {
    if (!this.engine.landed) return;
    this.everLanded = true;
    this.tally.sample(this.engine.positionSec, this.host.now(), this.rate || 1);
  }

  private save(): void {
    if (this.everLanded) this.tally.save(this.engine.positionSec);
  }

  /** Gives nothing if a later look-up, or leaving, has overtaken this one. */
  private async lookUp(): Promise<Lookup | null> {
    const turn = ++this.lookups;
    const found = await this.host.lookUp(this.episode);
    return turn === this.lookups ? found : null;
  }

  private adopt(found: Exclude<Lookup, string>): void {
    if (!isPlayable(found)) {
      this.trouble = 'gone';
      return;
    }
    const before = this.episode;
    const replaced = found.videoAssetId !== before.videoAssetId;
    const newer = found.progress && latestWrite(before.progress, found.progress);
    const progress = replaced ? found.progress : (newer ?? before.progress);
    this.episode = { ...found, progress };

    const startSec = resumePosition(progress);
    const watchedElsewhere = progress !== before.progress && !this.steered && !this.tally.played;
    if (!replaced && !watchedElsewhere) return;
    this.tally.rebase(this.episode, startSec);
    if (replaced || Math.abs(startSec - resumePosition(before.progress)) > 1) {
      this.everLanded = false;
      this.restart(startSec, false);
    }
  }

  private restart(startSec: number, afresh: boolean): void {
    this.engine.pause();
    this.rate = 0;
    this.tally.jump();
    this.engine = this.host.prepare(this.episode, startSec, afresh);
  }

  private onFailure(): void {
    const delayMs = RETRY_DELAYS_MS[this.failures.count];
    this.failures = { count: this.failures.count + 1, atSec: this.engine.positionSec };
    if (delayMs === undefined) {
      this.trouble = 'failed';
      return;
    }
    this.recovering = true;
    this.retryAlarm.set(delayMs, () => void this.recover());
  }

  private async recover(): Promise<void> {
    this.retryAlarm.clear();
    this.recovering = true;
    const found = await this.lookUp();
    if (!found) return;
    this.recovering = false;
    this.trouble = found === 'gone' || found === 'offline' ? found : null;
    if (typeof found !== 'string') this.adopt(found);
    this.tally.confirm();
    if (found === 'offline') {
      this.retryAlarm.set(OFFLINE_RETRY_MS, () => {
        this.retry();
      });
    }
    if (!this.trouble) this.restart(this.engine.positionSec, true);
    this.host.onChange();
  }
}
