import { createElement } from 'react';
import { Platform } from 'react-native';

import { phone } from './phone';

// A stand-in for expo-video 57 that follows its Swift and Kotlin sources where they surprise:
// readiness comes late, events come after the fact, a cancelled load resolves, a released player
// throws, iOS starts playing when its rate is set, and Android carries `play` over to a new source.

const TICK_MS = 10;
const ios = () => Platform.OS === 'ios';

const usual = () => ({
  /** Every player made in this test, released ones included. */
  players: [] as StandInPlayer[],
  durationSec: 60,
  /** iOS only: how long `replaceAsync` takes to read a source. */
  openMs: (_uri: string) => 80,
  /** From a source or a seek to its first picture. */
  readyMs: 200,
  /** Seconds of video fetched in a second. */
  fetchSpeed: 8,
  refuses: (_uri: string) => false,
});

export const videoWorld = usual();
export const livePlayers = () => videoWorld.players.filter((player) => !player.released);

beforeEach(() => void Object.assign(videoWorld, usual()));

type Status = 'idle' | 'loading' | 'readyToPlay' | 'error';
type Listener = (payload: object) => void;

export class StandInPlayer {
  // What the real one exposes.
  status: Status = 'idle';
  playing = false;
  timeUpdateEventInterval = 0;
  audioMixingMode = ios() ? 'doNotMix' : 'auto';
  preservesPitch = false;
  bufferOptions: { preferredForwardBufferDuration?: number; maxBufferBytes?: number } = {};
  videoTrack = { bitrate: 800_000 };

  // What only a test can see.
  released = false;
  uri: string | null = null;
  positionSec = 0;
  bufferEndSec = 0;
  rate = 1;
  wantsToPlay = false;
  /** Where each stretch of playback began. */
  starts: { uri: string | null; atSec: number }[] = [];
  readonly listeners = new Map<string, Set<Listener>>();

  private opening: { cancelled: boolean } | null = null;
  private deferredSeek: number | null = null;
  private waitMs = 0;
  private sinceTimeEventMs = 0;
  private ticker: ReturnType<typeof setInterval> | undefined;

  get currentTime() {
    return this.positionSec;
  }

  set currentTime(sec: number) {
    if (this.opening) this.deferredSeek = sec;
    else this.jumpTo(sec);
  }

  get bufferedPosition() {
    return !ios() && this.status === 'loading' ? 0 : this.bufferEndSec;
  }

  set playbackRate(rate: number) {
    this.rate = rate;
    if (ios()) this.play();
  }

  play() {
    this.wantsToPlay = true;
  }

  /** Also what the system does for a call, or for a headset that is pulled out. */
  pause() {
    this.wantsToPlay = false;
    this.setPlaying(false);
  }

  async replaceAsync({ uri }: { uri: string }) {
    if (ios()) {
      if (this.opening) this.opening.cancelled = true;
      const opening = (this.opening = { cancelled: false });
      this.setStatus('loading');
      await new Promise((resolve) => setTimeout(resolve, videoWorld.openMs(uri)));
      // As in the source, any load that ends forgets the one in flight, which then can't be cancelled.
      this.opening = null;
      if (opening.cancelled || this.released) return;
    } else await Promise.resolve();
    this.uri = uri;
    this.bufferEndSec = -1;
    this.setStatus('loading');
    this.jumpTo(this.deferredSeek ?? 0);
    this.deferredSeek = null;
    this.emit('sourceChange', { source: { uri } });
    if (!this.released) this.ticker ??= setInterval(() => this.tick(), TICK_MS);
  }

  addListener(event: string, listener: Listener) {
    const listeners = this.listeners.get(event) ?? new Set();
    this.listeners.set(event, listeners.add(listener));
    return { remove: () => void listeners.delete(listener) };
  }

  release() {
    this.released = true;
    this.playing = false;
    clearInterval(this.ticker);
  }

  private jumpTo(sec: number) {
    if (sec < this.positionSec - 30 || sec > this.bufferEndSec) {
      this.bufferEndSec = sec;
      this.waitMs = videoWorld.readyMs;
    }
    this.positionSec = sec;
    if (this.status !== 'error' && (!ios() || this.waitMs > 0)) this.setStatus('loading');
    this.setPlaying(false);
  }

  private tick() {
    const { durationSec, fetchSpeed, refuses } = videoWorld;
    const reachable = phone.online && !refuses(this.uri ?? '');
    if (this.opening) return;
    this.sendTime();
    if (this.status === 'error' || this.positionSec >= durationSec) return;
    if ((this.waitMs -= TICK_MS) > 0) return;

    const aheadSec = this.bufferOptions.preferredForwardBufferDuration || 50;
    if (reachable && this.bufferEndSec < this.positionSec + aheadSec) {
      this.bufferEndSec = Math.min(this.bufferEndSec + (fetchSpeed * TICK_MS) / 1000, durationSec);
    }
    const neededSec = this.status === 'loading' ? 0.5 : 0.001;
    const fed = this.bufferEndSec >= Math.min(this.positionSec + neededSec, durationSec);
    this.setStatus(fed ? 'readyToPlay' : reachable ? 'loading' : 'error');
    this.setPlaying(fed && this.wantsToPlay);
    if (!this.playing) return;

    this.positionSec = Math.min(this.positionSec + (this.rate * TICK_MS) / 1000, durationSec);
    if (this.positionSec < durationSec) return;
    this.setPlaying(false);
    this.emit('playToEnd', {});
    if (ios()) this.wantsToPlay = false;
    else {
      this.setStatus('idle');
      this.emit('playToEnd', {});
    }
  }

  /** Android's clock runs all the time; iOS reports only while time moves. */
  private sendTime() {
    const intervalMs = this.timeUpdateEventInterval * 1000;
    if (intervalMs === 0 || (ios() && !this.playing)) return;
    if ((this.sinceTimeEventMs += TICK_MS) < intervalMs) return;
    this.sinceTimeEventMs = 0;
    const { positionSec: currentTime, bufferedPosition } = this;
    this.emit('timeUpdate', { currentTime, bufferedPosition });
  }

  private setStatus(status: Status) {
    if (status === this.status) return;
    this.status = status;
    this.emit('statusChange', { status });
  }

  private setPlaying(isPlaying: boolean) {
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    if (isPlaying) this.starts.push({ uri: this.uri, atSec: this.positionSec });
    this.emit('playingChange', { isPlaying });
  }

  private emit(event: string, payload: object) {
    setTimeout(() => this.listeners.get(event)?.forEach((listener) => listener(payload)), 0);
  }
}

export function createVideoPlayer() {
  const player = new StandInPlayer();
  videoWorld.players.push(player);
  function alive() {
    if (player.released) throw new Error('Cannot use shared object that was already released');
  }
  return new Proxy(player, {
    get(_target, key) {
      // React and Jest look into any prop; the real object throws only for its own members.
      if (key in player && key !== 'constructor') alive();
      const value = Reflect.get(player, key);
      return typeof value === 'function' ? value.bind(player) : value;
    },
    set(_target, key, value) {
      alive();
      return Reflect.set(player, key, value);
    },
  });
}

export const VideoView = ({ player: _player, ...props }: Record<string, unknown>) =>
  createElement('VideoView', { testID: 'video-view', ...props });

export const clearVideoCacheAsync = jest.fn(async () => {});
