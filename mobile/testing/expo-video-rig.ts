import { type Episode, isCompleted } from '@microdrama/contract';

import type { Playable } from '@/player/core/playable';
import { Playback } from '@/player/core/playback';
import type { Lookup } from '@/player/core/ports';
import { VideoEngine } from '@/player/engine/video-engine';

import { livePlayers } from './expo-video';
import { phone } from './phone';
import { aSeries } from './replies';

const ROUND_TRIP_MS = 100;

export const wait = (ms: number) => jest.advanceTimersByTimeAsync(ms);

export const progressAt = (positionSec: number, updatedAt = '2026-01-01T00:00:00.000Z') => ({
  positionSec,
  completed: isCompleted(positionSec, 60_000),
  updatedAt,
});

/** The real decisions and the real native engine, on the stand-in, with no screen. */
export function playbackRig(plan: Partial<Episode>[] = [{}, {}, {}]) {
  const series = aSeries({ episodes: plan });
  const episodes = series.episodes as Playable[];
  const written: { kind: string; number: number; positionSec?: number }[] = [];
  /** What the server says of an episode, where it differs from the list. */
  const server = new Map<string, Lookup>();

  const playback = new Playback((listener) => new VideoEngine(listener), {
    isOnline: () => phone.online,
    now: () => Date.now(),
    async lookUp({ id }) {
      await new Promise((resolve) => setTimeout(resolve, ROUND_TRIP_MS));
      if (!phone.online) return 'offline';
      return server.get(id) ?? episodes.find((episode) => episode.id === id) ?? 'gone';
    },
    ledger: {
      save: ({ number }, positionSec) => written.push({ kind: 'save', number, positionSec }),
      checkpoint: ({ number }, positionSec) =>
        written.push({ kind: 'checkpoint', number, positionSec }),
      count: (kind, { number }) => written.push({ kind, number }),
    },
  });

  return {
    playback,
    series,
    episodes,
    server,
    written,
    state: playback.store.getState,
    all: (kind: string) => written.filter((entry) => entry.kind === kind),
    open: (number = 1, preview = false) =>
      playback.open({ series, episode: episodes[number - 1], preview }),
    playerOf: (number: number) =>
      livePlayers().find(({ uri }) => uri?.includes(episodes[number - 1].id)),
    setOnline(online: boolean) {
      phone.online = online;
      playback.onConnectionChange();
    },
  };
}
