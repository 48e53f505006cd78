import type { Episode } from '@microdrama/contract';
import { create } from 'zustand';

import type { FailureCode } from '@/api/failure';
import { registerUserData } from '@/storage/user-data';
import { createUserStore } from '@/storage/user-store';

import type { PickedVideo } from './picked-video';
import { heldKeys, releaseVideo } from './video-files';

export interface UploadJob {
  episodeId: string;
  seriesId: string;
  video: PickedVideo;
  uploadUrl: string | null;
  /** The bytes that the server has acknowledged. */
  accepted: number;
  /** A failed job waits for Retry. */
  failure: FailureCode | 'file_gone' | null;
}

/** The unfinished uploads, oldest first: at most one for an episode. */
export const uploadJobs = createUserStore<{ jobs: UploadJob[] }>('uploads', 1, { jobs: [] });

interface Sending {
  /** The one video that is being sent. */
  key?: string;
  /** Bytes sent to each upload URL. It changes too often to be stored. */
  sent: Record<string, number>;
}

export const useSending = create<Sending>(() => ({ sent: {} }));

export const showSent = (uploadUrl: string, bytes: number) =>
  useSending.setState(({ sent }) => ({ sent: { ...sent, [uploadUrl]: bytes } }));

export const useUploadJob = (episodeId: string | undefined) =>
  uploadJobs.useStore(({ jobs }) => jobs.find((job) => job.episodeId === episodeId));

/** Does nothing for a job that was cancelled or replaced meanwhile. */
export const changeJob = (key: string, change: Partial<UploadJob>) =>
  uploadJobs.set({
    jobs: uploadJobs.get().jobs.map((job) => (job.video.key === key ? { ...job, ...change } : job)),
  });

export function dropUploads(matches: (job: UploadJob) => boolean): void {
  const { jobs } = uploadJobs.get();
  void uploadJobs.set({ jobs: jobs.filter((job) => !matches(job)) });
  for (const job of jobs.filter(matches)) releaseVideo(job.video.key);
}

/** Takes the place of the episode's unfinished upload, and continues it if the file is the same. */
export function queueUpload(episode: Pick<Episode, 'id' | 'seriesId'>, video: PickedVideo): void {
  const earlier = uploadJobs.get().jobs.find((job) => job.episodeId === episode.id);
  const { uploadUrl = null, accepted = 0 } =
    earlier?.video.fingerprint === video.fingerprint ? earlier : {};
  dropUploads((job) => job === earlier);
  const ids = { episodeId: episode.id, seriesId: episode.seriesId };
  void uploadJobs.set({
    jobs: [...uploadJobs.get().jobs, { ...ids, video, uploadUrl, accepted, failure: null }],
  });
}

export const retryUpload = (job: UploadJob) => void changeJob(job.video.key, { failure: null });

export function releaseUnlessQueued(key: string): void {
  if (!uploadJobs.get().jobs.some((job) => job.video.key === key)) releaseVideo(key);
}

registerUserData({
  hasUnsent: () => uploadJobs.get().jobs.length > 0,
  wipe() {
    useSending.setState({ sent: {} });
    heldKeys().forEach(releaseVideo);
  },
});
