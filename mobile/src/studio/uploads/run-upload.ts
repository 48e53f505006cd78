import type { Episode } from '@microdrama/contract';

import { request } from '@/api/client';
import { failureCode, isTransient } from '@/api/failure';

import { showSavedEpisode } from '../queries';
import { transfer } from './transfer';
import { changeJob, dropUploads, type UploadJob } from './upload-jobs';
import { isHeld } from './video-files';

/** The waits between attempts that get nowhere. After the last, the creator is offered Retry. */
const RETRY_WAITS_MS = [0, 1000, 3000, 5000];

const processing = { uploadState: 'processing', failureCode: null, failureReason: null } as const;

const asProcessing = (episode: Episode): Episode =>
  episode.uploadState === 'ready'
    ? { ...episode, replacement: processing }
    : { ...episode, ...processing };

async function openUpload({ episodeId, video }: UploadJob, signal: AbortSignal): Promise<string> {
  const { key, fileName, size, durationSec } = video;
  const { uploadUrl } = await request('startUpload', {
    params: { id: episodeId },
    body: { fileName, size, durationSec },
    signal,
  });
  await changeJob(key, { uploadUrl });
  return uploadUrl;
}

const isDeleted = (id: string) =>
  request('getEpisode', { params: { id } }).then(
    () => false,
    (error: unknown) => failureCode(error) === 'not_found',
  );

const drop = ({ video }: UploadJob) => dropUploads((job) => job.video.key === video.key);

async function giveUp(job: UploadJob, error: unknown): Promise<void> {
  const { key } = job.video;
  const failure = failureCode(error);
  if (failure !== 'not_found') return changeJob(key, { failure });
  if (await isDeleted(job.episodeId)) return drop(job);
  // Starting again unasked could replace a newer video sent from another phone.
  return changeJob(key, { failure, uploadUrl: null, accepted: 0 });
}

/** Sends a job's video until it has arrived, has failed or is stopped. Never rejects. */
export async function runUpload(job: UploadJob, signal: AbortSignal): Promise<void> {
  const { video } = job;
  let { uploadUrl, accepted } = job;
  let waits = [...RETRY_WAITS_MS];

  while (!signal.aborted) {
    try {
      uploadUrl ??= await openUpload(job, signal);
      await transfer({
        uploadUrl,
        video,
        signal,
        onAccepted(offset) {
          if (offset > accepted) waits = [...RETRY_WAITS_MS];
          accepted = offset;
          void changeJob(video.key, { accepted });
        },
      });
      showSavedEpisode({ id: job.episodeId, seriesId: job.seriesId }, asProcessing);
      return drop(job);
    } catch (error) {
      if (signal.aborted) return;
      if (isTransient(error) && !isHeld(video.key)) {
        return changeJob(video.key, { failure: 'file_gone' });
      }
      const wait = waits.shift();
      if (wait === undefined || !isTransient(error)) return giveUp(job, error);
      await new Promise((resume) => setTimeout(resume, wait));
    }
  }
}
