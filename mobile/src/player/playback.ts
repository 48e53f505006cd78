import { useStore } from 'zustand';

import { request } from '@/api/client';
import { clock } from '@/api/connection';
import { failureCode } from '@/api/failure';
import { isOnline } from '@/api/use-online';
import { registerUserData } from '@/storage/user-data';
import { createUserStore } from '@/storage/user-store';
import { checkpointProgress, recordEvent, saveProgress } from '@/sync/writes';

import { Playback } from './core/playback';
import type { Lookup } from './core/ports';
import type { PlaybackState } from './core/state';
import { VideoEngine } from './engine/video-engine';

function asLookup(error: unknown): Lookup {
  const code = failureCode(error);
  if (code === 'not_found' || code === 'forbidden') return 'gone';
  return code === 'offline' ? code : 'failed';
}

export const playback = new Playback((listener) => new VideoEngine(listener), {
  isOnline,
  now: () => clock.now(),
  lookUp: ({ id }) => request('getEpisode', { params: { id } }).catch(asLookup),
  ledger: {
    save: (episode, positionSec) => void saveProgress(episode, positionSec),
    checkpoint: checkpointProgress,
    count: (type, { id, seriesId }) => void recordEvent({ type, seriesId, episodeId: id }),
  },
});

registerUserData({ wipe: () => playback.release() });

const choices = createUserStore('playback', 1, { speed: 1 });
playback.setSpeed(choices.get().speed);
choices.useStore.subscribe(({ speed }) => playback.setSpeed(speed));

export const chooseSpeed = (speed: number) => void choices.set({ speed });

export const usePlayback = <T>(select: (state: PlaybackState<VideoEngine>) => T): T =>
  useStore(playback.store, select);
