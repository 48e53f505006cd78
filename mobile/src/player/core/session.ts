import { type Episode, resumePosition, type SeriesCard } from '@microdrama/contract';

import type { Engine, EngineEvent } from './engine';
import { Lineup } from './lineup';
import { lengthSec, type Playable } from './playable';
import type { Pool } from './pool';
import type { Ledger, Ports } from './ports';
import { type Headroom, headroom, HOLD, neighbourAllowances, PLAYING } from './preload-plan';
import { Viewing } from './viewing';

export interface Opening {
  series: SeriesCard & { episodes?: Episode[] };
  episode: Playable;
  /** A creator's or reviewer's look, which counts nothing and saves nothing. */
  preview: boolean;
}

/** A buffer that ends this near the end of the episode holds all of it. */
const WHOLE_SEC = 0.3;

/** One stay in the player: moves from episode to episode, and keeps the neighbours ready. */
export class Session<E extends Engine> {
  readonly series: SeriesCard;
  readonly preview: boolean;
  readonly lineup: Lineup;
  viewing: Viewing;
  /** Counts steps forward less steps back, so that the pager needn't know list positions. */
  page = 0;
  paused = false;
  /** The last episode has ended. */
  finished = false;
  /** The list has arrived. Opened from a card, the player knows only one episode at first. */
  private listed = false;
  private ended = false;
  private room: Headroom = 'none';

  constructor(
    { series, episode, preview }: Opening,
    private readonly pool: Pool<E>,
    private readonly ports: Ports,
    private readonly onChange: () => void,
  ) {
    this.series = series;
    this.preview = preview;
    this.lineup = new Lineup(this.asOpened(episode));
    if (series.episodes) this.list(series.episodes, this.asOpened(episode));
    this.viewing = this.view(this.lineup.beside(episode.id, 0) ?? episode);
  }

  neighbour(step: number): Playable | undefined {
    return this.lineup.beside(this.viewing.episode.id, step);
  }

  setEpisodes(episodes: readonly Episode[]): void {
    this.list(episodes, this.viewing.episode);
    const { paused } = this;
    if (this.ended && !this.finished) this.advance();
    this.paused = paused;
  }

  step(step: 1 | -1): void {
    const episode = this.neighbour(step);
    if (!episode) return;
    this.page += step;
    this.show(episode.id);
  }

  show(episodeId: string, fromStart = false): void {
    if (this.lineup.indexOf(episodeId) < 0) return;
    this.leave();
    const episode = this.lineup.beside(episodeId, 0) ?? this.viewing.episode;
    this.ended = this.finished = this.paused = false;
    this.room = 'none';
    this.viewing = this.view(episode);
    if (fromStart && resumePosition(episode.progress) > 0) this.viewing.seek(0);
  }

  leave(): void {
    if (!this.ended) this.viewing.leave();
  }

  onEngineEvent(event: EngineEvent): void {
    if (this.ended) return;
    if (event === 'interrupted') this.paused = true;
    else if (event === 'changed') this.viewing.onEngineChange();
    else {
      this.viewing.finish();
      this.ended = true;
      this.advance();
    }
  }

  /** Brings the players in line with the state. The playing one comes first. */
  drive(rate: number): void {
    if (this.viewing.onLastFrame) this.onEngineEvent('ended');
    if (!this.ended) this.viewing.setRate(this.paused ? 0 : rate);
    const { engine, episode, trouble } = this.viewing;
    const whole = engine.bufferedSec >= lengthSec(episode) - WHOLE_SEC;
    const aheadSec = whole ? Infinity : (engine.bufferedSec - engine.positionSec) / (rate || 1);
    this.room = headroom({ ready: engine.status === 'ready' && !trouble, aheadSec }, this.room);

    const { next, previous } = neighbourAllowances[this.room];
    const wanted = [
      { neighbour: this.neighbour(1), allowance: next },
      { neighbour: this.neighbour(-1), allowance: previous },
    ];
    const keep = [episode, ...wanted.flatMap(({ neighbour }) => neighbour ?? [])];
    this.pool.holdOthers(keep);
    for (const { neighbour, allowance } of wanted) {
      if (!neighbour) continue;
      const slot = this.pool.find(neighbour);
      if (allowance !== HOLD) {
        this.pool.prepare(neighbour, resumePosition(neighbour.progress), allowance, keep);
      } else if (slot) this.pool.allow(slot, HOLD);
    }
  }

  private asOpened<T extends Episode>(episode: T): T {
    return this.preview ? { ...episode, progress: null } : episode;
  }

  private list(episodes: readonly Episode[], current: Playable): void {
    this.listed = true;
    this.lineup.replace(
      episodes.map((episode) => this.asOpened(episode)),
      current,
    );
  }

  private advance(): void {
    const next = this.neighbour(1);
    // A cut on the same page: a slide would put a gap in the story.
    if (next) this.show(next.id);
    else this.finished = this.listed;
  }

  private view(episode: Playable): Viewing {
    const { pool, ports } = this;
    return new Viewing(episode, {
      ledger: this.ledger(),
      now: () => ports.now(),
      onChange: this.onChange,
      lookUp: async (asked) => {
        const found = await ports.lookUp(asked);
        return typeof found === 'string' ? found : this.asOpened(found);
      },
      prepare: (video, startSec, afresh) => {
        if (afresh || pool.find(video)?.engine.status === 'failed') pool.forget(video);
        pool.holdOthers([video]);
        const keep = [1, -1].flatMap((step) => this.lineup.beside(video.id, step) ?? []);
        return pool.prepare(video, startSec, PLAYING, keep);
      },
    });
  }

  private ledger(): Ledger {
    const ledger = this.preview ? undefined : this.ports.ledger;
    return {
      count: (type, episode) => ledger?.count(type, episode),
      checkpoint: (episode, positionSec) => ledger?.checkpoint(episode, positionSec),
      save: (episode, positionSec) => {
        if (!ledger) return;
        this.lineup.noteProgress(episode, positionSec, this.ports.now());
        ledger.save(episode, positionSec);
      },
    };
  }
}
