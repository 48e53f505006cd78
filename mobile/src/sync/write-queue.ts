import {
  type EventWrite,
  type FavoriteWrite,
  limits,
  type ProgressWrite,
  type SeriesCard,
} from '@microdrama/contract';

import type { Requester } from '../api/transport';

export type LocalProgress = ProgressWrite & { seriesId: string };

/** It carries its series, so that Favorites can show it before the server has heard of it. */
export type LocalFavorite = FavoriteWrite & { series: SeriesCard };

/**
 * The latest write for each episode and series. A write stays after it is sent, because cached
 * replies are older than it until they are fetched again.
 */
export interface QueueState {
  progress: Record<string, LocalProgress>;
  favorites: Record<string, LocalFavorite>;
  events: EventWrite[];
  /** For each sent write, by its episode or series id, the number of the batch that took it. */
  sentIn: Record<string, number>;
  batchesSent: number;
}

export const emptyQueue: QueueState = {
  progress: {},
  favorites: {},
  events: [],
  sentIn: {},
  batchesSent: 0,
};

export interface Stored<State> {
  get(): State;
  set(change: Partial<State>): Promise<void>;
}

export interface QueueParts {
  queue: Stored<QueueState>;
  /** Apart from the queue, so that writing it each second is cheap and redraws nothing. */
  checkpoint: Stored<{ latest: LocalProgress | null }>;
  request: Requester;
  now(): number;
}

export type Position = Omit<LocalProgress, 'updatedAt'>;

export const SENT_WRITES_KEPT = 300;

const without = <T>(record: Record<string, T>, drop: (key: string) => boolean) =>
  Object.fromEntries(Object.entries(record).filter(([key]) => !drop(key)));

function withoutOldestSent(state: QueueState): QueueState {
  const newestFirst = Object.entries(state.sentIn).sort(([, a], [, b]) => b - a);
  const dropped = new Set(newestFirst.slice(SENT_WRITES_KEPT).map(([key]) => key));
  if (dropped.size === 0) return state;
  const drop = (key: string) => dropped.has(key);
  return {
    ...state,
    progress: without(state.progress, drop),
    favorites: without(state.favorites, drop),
    sentIn: without(state.sentIn, drop),
  };
}

/** Holds progress, favorites and events until the server has taken them. */
export function createWriteQueue({ queue, checkpoint, request, now }: QueueParts) {
  /** Now, but after the writes that it replaces, even if the clock was just put back. */
  function stampAfter(...earlier: ({ updatedAt: string } | null | undefined)[]): string {
    const times = earlier.map((write) => (write ? Date.parse(write.updatedAt) + 1 : 0));
    return new Date(Math.max(now(), ...times)).toISOString();
  }

  function stamped(position: Position): LocalProgress {
    const { latest } = checkpoint.get();
    const { episodeId } = position;
    const sameEpisode = latest?.episodeId === episodeId ? latest : null;
    return { ...position, updatedAt: stampAfter(queue.get().progress[episodeId], sameEpisode) };
  }

  function put<Kind extends 'progress' | 'favorites'>(
    kind: Kind,
    key: string,
    write: QueueState[Kind][string],
  ): Promise<void> {
    const state = queue.get();
    return queue.set({
      [kind]: { ...state[kind], [key]: write },
      sentIn: without(state.sentIn, (sent) => sent === key),
    });
  }

  /** Queues a checkpoint that no save has followed, as after a kill. */
  async function adoptCheckpoint(): Promise<void> {
    const { latest } = checkpoint.get();
    if (!latest) return;
    const held = queue.get().progress[latest.episodeId];
    const isNewer = !held || held.updatedAt < latest.updatedAt;
    await Promise.all([
      isNewer && put('progress', latest.episodeId, latest),
      checkpoint.set({ latest: null }),
    ]);
  }

  function unsent<Write>(writes: Record<string, Write>): [string, Write][] {
    const { sentIn } = queue.get();
    return Object.entries(writes).filter(([key]) => !sentIn[key]);
  }

  async function drain<Kind extends 'progress' | 'favorites'>(
    kind: Kind,
    send: (writes: QueueState[Kind][string][]) => Promise<unknown>,
  ): Promise<void> {
    type Writes = Record<string, QueueState[Kind][string]>;
    const batch = unsent(queue.get()[kind] as Writes).slice(0, limits.batchItems);
    if (batch.length === 0) return;
    await send(batch.map(([, write]) => write));

    const state = queue.get();
    const batchesSent = state.batchesSent + 1;
    const sentIn = { ...state.sentIn };
    const writes = { ...state[kind] } as Writes;
    const serverNow = new Date(now()).toISOString();
    for (const [key, write] of batch) {
      // One that was replaced in flight is still to be sent.
      if (writes[key] !== write) continue;
      sentIn[key] = batchesSent;
      // The server clamps a future time. Left as it is, it would hide newer writes here.
      if (write.updatedAt > serverNow) writes[key] = { ...write, updatedAt: serverNow };
    }
    await queue.set(withoutOldestSent({ ...state, [kind]: writes, sentIn, batchesSent }));
    await drain(kind, send);
  }

  async function drainEvents(): Promise<void> {
    const items = queue.get().events.slice(0, limits.batchItems);
    if (items.length === 0) return;
    await request('recordEvents', { body: { items } });
    const sent = new Set(items.map(({ id }) => id));
    await queue.set({ events: queue.get().events.filter(({ id }) => !sent.has(id)) });
    await drainEvents();
  }

  function unsentCount(): number {
    const { progress, favorites, events } = queue.get();
    return unsent(progress).length + unsent(favorites).length + events.length;
  }

  async function sendAll(): Promise<void> {
    // Each kind goes by itself, so trouble with one holds back no other.
    const results = await Promise.allSettled([
      drain('progress', (writes) => {
        const items = writes.map(({ seriesId: _local, ...item }) => item);
        return request('saveProgress', { body: { items } });
      }),
      drain('favorites', (writes) => {
        const items = writes.map(({ series: _local, ...item }) => item);
        return request('saveFavorites', { body: { items } });
      }),
      drainEvents(),
    ]);
    if (results.every(({ status }) => status === 'fulfilled') && unsentCount() > 0) await sendAll();
  }

  let sending: Promise<void> | null = null;

  return {
    adoptCheckpoint,
    unsentCount,

    async saveProgress(position: Position): Promise<void> {
      const superseded = checkpoint.get().latest?.episodeId === position.episodeId;
      await Promise.all([
        put('progress', position.episodeId, stamped(position)),
        superseded && checkpoint.set({ latest: null }),
      ]);
    },

    async checkpointProgress(position: Position): Promise<void> {
      const leftAnother = checkpoint.get().latest?.episodeId !== position.episodeId;
      await Promise.all([
        leftAnother && adoptCheckpoint(),
        checkpoint.set({ latest: stamped(position) }),
      ]);
    },

    setFavorite(series: SeriesCard, favorite: boolean): Promise<void> {
      const updatedAt = stampAfter(queue.get().favorites[series.id]);
      return put('favorites', series.id, { seriesId: series.id, favorite, updatedAt, series });
    },

    recordEvent: (event: Omit<EventWrite, 'at'>): Promise<void> =>
      queue.set({ events: [...queue.get().events, { ...event, at: stampAfter() }] }),

    /** Sends all that it can, and says whether nothing is left. It never rejects. */
    async flush(): Promise<boolean> {
      await (sending ??= sendAll().finally(() => (sending = null)));
      return unsentCount() === 0;
    },
  };
}
