import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { runUpload } from './run-upload';
import { releaseUnlessQueued, type UploadJob, uploadJobs, useSending } from './upload-jobs';
import { heldKeys } from './video-files';

/** Sends the queued videos one at a time while there is a connection. Returns the way to stop. */
export function startUploads(): () => void {
  let running: AbortController | undefined;

  function switchTo(job: UploadJob | undefined) {
    if (job?.video.key === useSending.getState().key) return;
    running?.abort();
    running = new AbortController();
    useSending.setState({ key: job?.video.key });
    if (job) void runUpload(job, running.signal);
  }
  const follow = () =>
    switchTo(
      onlineManager.isOnline() ? uploadJobs.get().jobs.find((job) => !job.failure) : undefined,
    );

  // A kill between picking a video and saving its episode leaves the file behind.
  heldKeys().forEach(releaseUnlessQueued);
  const subscriptions = [uploadJobs.useStore.subscribe(follow), onlineManager.subscribe(follow)];
  follow();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    switchTo(undefined);
  };
}

export const useUploads = () => useEffect(() => startUploads(), []);
