import { createVideoPlayer, type VideoPlayerStatus } from 'expo-video';

import { Alarm } from '../core/alarm';
import type { Allowance, Engine, EngineListener, EngineStatus } from '../core/engine';

const TIME_EVENT_SEC = 0.25;
/** A reported time this far from the target of a seek was taken before the seek. */
const STALE_SEC = 0.75;
/** A stop is an interruption if by then it has not turned out to be a stall or the end. */
const INTERRUPTED_AFTER_MS = 300;
/** iOS reads a forward buffer of 0 as "choose for me", and Android then never gets ready. */
const LEAST_BUFFER_SEC = 1;

/** A phone's player: AVPlayer or ExoPlayer through expo-video. It loads with no view attached. */
export class VideoEngine implements Engine {
  readonly player = createVideoPlayer(null);
  status: EngineStatus = 'empty';
  landed = false;
  moving = false;
  private url: string | null = null;
  private loads = 0;
  private replacing = false;
  private ended = false;
  private rate = 0;
  /** The last known position. Reading `currentTime` blocks on Android, so time runs from here. */
  private anchor = { positionSec: 0, atMs: 0 };
  private seeking = false;
  private timed = false;
  private bufferEndSec = 0;
  private countedSec = 0;
  private bytes = 0;
  private readonly interruption = new Alarm();
  private readonly subscriptions;

  constructor(private readonly listener: EngineListener) {
    const { player } = this;
    // `doNotMix` would take Android's audio focus, and stop the viewer's music, at a preload.
    player.audioMixingMode = 'auto';
    player.preservesPitch = true;
    this.subscriptions = [
      player.addListener('statusChange', () => {
        this.onStatus();
      }),
      player.addListener('playingChange', ({ isPlaying }) => {
        this.onPlaying(isPlaying);
      }),
      player.addListener('timeUpdate', ({ currentTime, bufferedPosition }) => {
        if (this.replacing) return;
        this.onTime(currentTime, bufferedPosition);
        this.report(player.status);
      }),
      player.addListener('sourceChange', ({ source }) => {
        // iOS can lose track of a load that it should cancel, and let it finish last.
        const uri = typeof source === 'object' ? source?.uri : source;
        if (!this.replacing && uri && uri !== this.url) this.report('error');
      }),
      player.addListener('playToEnd', () => {
        if (!this.landed || this.ended || this.rate === 0) return;
        this.ended = true;
        listener('ended');
      }),
    ];
  }

  get positionSec(): number {
    const { positionSec, atMs } = this.anchor;
    if (!this.moving || this.seeking) return positionSec;
    const elapsedSec = Math.min((performance.now() - atMs) / 1000, 2 * TIME_EVENT_SEC);
    return positionSec + elapsedSec * this.rate;
  }

  get bufferedSec(): number {
    return Math.max(this.bufferEndSec, this.positionSec);
  }

  /** An estimate, from the buffered time and the rung's bit rate: neither platform counts. */
  get spentBytes(): number {
    const endSec = this.replacing ? 0 : this.player.bufferedPosition;
    if (endSec > this.countedSec) {
      this.bytes += ((endSec - this.countedSec) * (this.player.videoTrack?.bitrate ?? 0)) / 8;
      this.countedSec = endSec;
    }
    return this.bytes;
  }

  load(url: string, startSec: number, allowance: Allowance): void {
    const turn = ++this.loads;
    this.pause();
    this.url = url;
    this.status = 'loading';
    this.landed = false;
    this.replacing = true;
    this.paceTimeEvents();
    this.seek(startSec);
    this.allow(allowance);
    this.player.replaceAsync({ uri: url, contentType: 'hls' }).then(
      () => {
        if (turn !== this.loads) return;
        this.replacing = false;
        if (this.anchor.positionSec > 0) this.player.currentTime = this.anchor.positionSec;
        if (this.rate > 0) this.play(this.rate);
        this.onStatus();
      },
      () => {
        if (turn === this.loads) this.report('error');
      },
    );
  }

  allow({ aheadSec, bytes }: Allowance): void {
    this.player.bufferOptions = {
      preferredForwardBufferDuration: Math.max(aheadSec, LEAST_BUFFER_SEC),
      maxBufferBytes: bytes ?? 0,
      minBufferForPlayback: 0.5,
      // Without it AVPlayer does not start again by itself after a stall.
      waitsToMinimizeStalling: true,
    };
  }

  play(rate: number): void {
    this.setAnchor(this.positionSec);
    this.rate = rate;
    this.paceTimeEvents();
    if (this.replacing) return;
    // On iOS setting the rate starts playback, so it is set nowhere else.
    this.player.playbackRate = rate;
    this.player.play();
  }

  pause(): void {
    this.setAnchor(this.positionSec);
    this.rate = 0;
    this.moving = false;
    this.interruption.clear();
    this.player.pause();
    this.paceTimeEvents();
  }

  seek(positionSec: number): void {
    this.setAnchor(positionSec);
    this.bufferEndSec = this.countedSec = positionSec;
    this.seeking = true;
    this.ended = false;
    if (!this.replacing) this.player.currentTime = positionSec;
  }

  release(): void {
    this.loads += 1;
    this.interruption.clear();
    for (const subscription of this.subscriptions) subscription.remove();
    this.player.release();
  }

  /** Android sends them while paused too, which would keep a preloaded screen awake. */
  private paceTimeEvents(): void {
    const needed = this.rate > 0 || this.status === 'loading';
    if (needed !== this.timed) this.player.timeUpdateEventInterval = needed ? TIME_EVENT_SEC : 0;
    this.timed = needed;
  }

  private setAnchor(positionSec: number): void {
    this.anchor = { positionSec, atMs: performance.now() };
  }

  private onTime(positionSec: number, bufferEndSec: number): void {
    const off = Math.abs(positionSec - this.anchor.positionSec);
    const ranSec = this.moving ? ((performance.now() - this.anchor.atMs) / 1000) * this.rate : 0;
    if (this.status === 'failed' || (this.seeking && !(off <= STALE_SEC + ranSec))) return;
    this.seeking = false;
    this.setAnchor(positionSec);
    this.bufferEndSec = bufferEndSec;
  }

  private onStatus(): void {
    if (this.replacing) return;
    // An event may describe the source before this one; the property never does.
    const { status } = this.player;
    // A paused AVPlayer sends no time events, so its position is read once, here.
    if (status === 'readyToPlay' && this.seeking) {
      this.onTime(this.player.currentTime, this.player.bufferedPosition);
    }
    this.report(status);
  }

  private onPlaying(isPlaying: boolean): void {
    if (this.replacing) return;
    this.setAnchor(this.positionSec);
    this.moving = isPlaying && this.rate > 0;
    this.interruption.clear();
    if (!isPlaying && this.rate > 0) {
      this.interruption.set(INTERRUPTED_AFTER_MS, () => {
        const stopped = !this.player.playing && this.player.status === 'readyToPlay';
        if (stopped && !this.ended) this.listener('interrupted');
      });
    }
    this.onStatus();
  }

  private report(status: VideoPlayerStatus): void {
    if (this.status === 'failed' || status === 'error') this.status = 'failed';
    else {
      this.landed ||= status === 'readyToPlay' && !this.seeking;
      // Android goes idle at the end, with the last frame still showing.
      const showing = status === 'readyToPlay' || this.ended;
      this.status = this.landed && showing ? 'ready' : 'loading';
    }
    this.paceTimeEvents();
    this.listener('changed');
  }
}
