import { type Episode, resumePosition } from '@microdrama/contract';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import { Alarm } from './alarm';
import { readCues } from './cue-clock';
import type { Engine, EngineListener } from './engine';
import { lastFrameSec, type Playable } from './playable';
import { Pool } from './pool';
import type { Ports } from './ports';
import { HOLD, screenAllowance } from './preload-plan';
import { type Opening, Session } from './session';
import { closedState, type Page, type PlaybackState } from './state';

export const BOOST_RATE = 2;
const SPINNER_AFTER_MS = 500;

const sameItems = <T>(held: T[], fresh: T[]): T[] =>
  held.length === fresh.length && held.every((item, at) => shallow(item, fresh[at])) ? held : fresh;

/** The app's one player: takes commands, drives the pool, and publishes what to draw. */
export class Playback<E extends Engine> {
  readonly store = createStore<PlaybackState<E>>(() => ({
    ...closedState,
    surfaces: [],
    speed: 1,
  }));
  private readonly pool: Pool<E>;
  private session: Session<E> | null = null;
  private spentBeforeScreen = 0;
  private readonly boundaryAlarm = new Alarm();
  private readonly waitAlarm = new Alarm();
  /** The episode whose picture is waiting for data, and whether it has waited long. */
  private wait = { episodeId: null as string | null, long: false };

  constructor(
    createEngine: (listener: EngineListener) => E,
    private readonly ports: Ports,
  ) {
    this.pool = new Pool(createEngine, (engine, event) => {
      if (engine === this.session?.viewing.engine) this.session.onEngineEvent(event);
      this.update();
    });
  }

  /** A screen has come into focus, with a preload budget of its own. */
  enterScreen(): void {
    this.spentBeforeScreen = this.pool.spentBytes;
  }

  /** Readies the episode that a tap would most likely open. Given none, it stops preloading. */
  preload(episode: Playable | undefined): void {
    if (this.session) return;
    this.pool.holdOthers([]);
    const allowance = screenAllowance(this.pool.spentBytes - this.spentBeforeScreen);
    if (!episode || allowance === HOLD || !this.ports.isOnline()) return;
    if (this.pool.find(episode)?.engine.status === 'failed') this.pool.forget(episode);
    this.pool.prepare(episode, resumePosition(episode.progress), allowance);
    this.update();
  }

  open(opening: Opening): void {
    this.session?.leave();
    this.session = new Session(opening, this.pool, this.ports, this.update);
    this.update();
  }

  close(): void {
    if (!this.session) return;
    this.session.leave();
    this.session = null;
    this.pool.holdOthers([]);
    this.update();
  }

  /** Frees the players and what they hold, writing nothing. */
  release(): void {
    this.session?.viewing.dispose();
    this.session = null;
    this.pool.release();
    this.spentBeforeScreen = 0;
    this.update();
  }

  setEpisodes(episodes: readonly Episode[]): void {
    this.session?.setEpisodes(episodes);
    this.update();
  }

  step(step: 1 | -1): void {
    this.session?.step(step);
    this.update();
  }

  show(episodeId: string, fromStart = false): void {
    this.session?.show(episodeId, fromStart);
    this.update();
  }

  setPaused(paused: boolean): void {
    if (this.session) this.session.paused = paused;
    this.update();
  }

  seek(positionSec: number): void {
    if (!this.session?.finished) this.session?.viewing.seek(positionSec);
    this.update();
  }

  skip(seconds: number): void {
    this.seek((this.session?.viewing.engine.positionSec ?? 0) + seconds);
  }

  setSpeed(speed: number): void {
    this.store.setState({ speed });
    this.update();
  }

  setBoosted(boosted: boolean): void {
    this.store.setState({ boosted });
    this.update();
  }

  retry(): void {
    this.session?.viewing.retry();
  }

  onConnectionChange(): void {
    const { problem } = this.store.getState();
    if (this.ports.isOnline() && (problem === 'offline' || problem === 'failed')) this.retry();
    this.update();
  }

  /** Asks the server whether the episode and its cues still stand. */
  check(): void {
    if (!this.session?.finished) this.session?.viewing.check();
  }

  private readonly update = (): void => {
    const { session, store } = this;
    const held = store.getState();
    const rate = held.boosted ? BOOST_RATE : held.speed;
    session?.drive(rate);
    const surfaces = this.pool.slots.map(({ id, engine }) => ({ id, engine }));
    this.boundaryAlarm.clear();
    if (!session) this.timeWait(null);
    store.setState({
      ...(session ? this.describe(session, held, rate) : closedState),
      surfaces: sameItems(held.surfaces, surfaces),
    });
  };

  private describe(session: Session<E>, held: PlaybackState<E>, rate: number) {
    const { engine, episode, trouble } = session.viewing;
    const { positionSec, bufferedSec } = engine;
    const { finished, paused } = session;

    const cues = readCues(episode.cues, positionSec);
    // Time events come four times a second; a timer aimed at the next boundary is exact.
    if (engine.moving) {
      const boundaryInMs = Math.min(cues.changesInMs, (lastFrameSec(episode) - positionSec) * 1000);
      this.boundaryAlarm.set(Math.ceil(boundaryInMs / rate), this.update);
    }

    const starved = engine.status !== 'ready' && !trouble && !finished;
    this.timeWait(starved ? episode.id : null);
    // What is buffered plays on offline; the notice comes when it has run out.
    const problem = trouble ?? (this.wait.long && !this.ports.isOnline() ? 'offline' : null);
    const waiting = this.wait.long && !problem;

    return {
      series: session.series,
      episodes: session.lineup.episodes,
      preview: session.preview,
      page: session.page,
      pages: sameItems(held.pages, this.pages(session)),
      problem: finished ? null : problem,
      cue: engine.landed && !problem && !finished ? cues.live : null,
      upcomingCue: cues.upcoming,
      ...{ episode, paused, finished, waiting, positionSec, bufferedSec },
    };
  }

  private timeWait(episodeId: string | null): void {
    if (episodeId === this.wait.episodeId) return;
    this.wait = { episodeId, long: false };
    this.waitAlarm.clear();
    if (episodeId === null) return;
    this.waitAlarm.set(SPINNER_AFTER_MS, () => {
      this.wait.long = true;
      this.update();
    });
  }

  private pages(session: Session<E>): Page[] {
    return [-1, 0, 1].flatMap((step) => {
      const episode = step === 0 ? session.viewing.episode : session.neighbour(step);
      if (!episode) return [];
      const slot = this.pool.find(episode);
      const startSec = slot?.engine.positionSec ?? resumePosition(episode.progress);
      const slotId = slot?.engine.landed ? slot.id : null;
      return { episode, page: session.page + step, slotId, fromStart: startSec === 0 };
    });
  }
}
