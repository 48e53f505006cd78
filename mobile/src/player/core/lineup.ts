import { type Episode, isCompleted, latestWrite } from '@microdrama/contract';

import { isPlayable, type Playable } from './playable';

/** The playable episodes of the open series, each with the newest progress known for it. */
export class Lineup {
  episodes: Playable[];

  constructor(first: Playable) {
    this.episodes = [first];
  }

  /** Takes a newer list. `current` stays even if it has left the list, until the viewer does. */
  replace(episodes: readonly Episode[], current: Playable): void {
    const known = new Map(this.episodes.map((episode) => [episode.id, episode]));
    const next = episodes.filter(isPlayable).map((episode) => {
      const held = known.get(episode.id);
      if (!held?.progress || held.videoAssetId !== episode.videoAssetId) return episode;
      return { ...episode, progress: latestWrite(episode.progress, held.progress) };
    });
    if (!next.some(({ id }) => id === current.id)) next.push(current);
    this.episodes = next.sort((a, b) => a.number - b.number);
  }

  noteProgress({ id, durationMs }: Playable, positionSec: number, atMs: number): void {
    const progress = {
      positionSec,
      completed: isCompleted(positionSec, durationMs),
      updatedAt: new Date(atMs).toISOString(),
    };
    this.episodes = this.episodes.map((held) => (held.id === id ? { ...held, progress } : held));
  }

  indexOf(episodeId: string): number {
    return this.episodes.findIndex(({ id }) => id === episodeId);
  }

  /** The episode `step` places from the given one. */
  beside(episodeId: string, step: number): Playable | undefined {
    const index = this.indexOf(episodeId);
    return index < 0 ? undefined : this.episodes[index + step];
  }
}
