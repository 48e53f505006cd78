import type { Episode } from '@microdrama/contract';

import { useOnline } from '@/components/use-online';
import { t } from '@/i18n';
import type { Tone } from '@/theme';

import { type UploadJob, useSending, useUploadJob } from './upload-jobs';

export interface VideoStatus {
  text: string;
  tone: Tone;
  /** How much has been sent, while this device has the upload. */
  share?: number;
  /** Why it failed, and what to do. */
  problem?: string;
}

function jobProblem({ failure, video }: UploadJob): string | undefined {
  if (failure === 'file_gone') return t('studio.upload.fileGone', { fileName: video.fileName });
  if (failure === 'not_found') return t('studio.upload.expired');
  if (failure === 'offline' || failure === 'timeout') return t('studio.upload.interrupted');
  return failure ? t(`errors.${failure}`) : undefined;
}

const failed = (problem: string): VideoStatus => ({
  text: t('studio.upload.failed'),
  tone: 'danger',
  problem,
});

function jobStatus(job: UploadJob, sent: number | undefined, online: boolean): VideoStatus {
  const share = (sent ?? job.accepted) / Math.max(job.video.size, 1);
  const problem = jobProblem(job);
  if (problem) return { ...failed(problem), share };
  const doing = sent === undefined ? 'waiting' : 'sending';
  const percent = Math.floor(share * 100);
  const text = t(`studio.upload.${online ? doing : 'paused'}`, { percent });
  return { text, tone: 'action', share };
}

function serverStatus(episode: Episode): VideoStatus {
  const { uploadState, failureCode } = episode.replacement ?? episode;
  if (uploadState === 'failed') {
    return failed(t(`studio.videoFailures.${failureCode ?? 'processing_failed'}`));
  }
  if (uploadState === 'processing') return { text: t('studio.upload.processing'), tone: 'action' };
  return episode.uploadState === 'ready'
    ? { text: t('studio.upload.ready'), tone: 'success' }
    : { text: t('studio.upload.none'), tone: 'secondary' };
}

/** How an episode's newest video stands: on this device while it is sent, then on the server. */
export function useVideoStatus(episode: Episode): VideoStatus {
  const job = useUploadJob(episode.id);
  const sent = useSending((sending) => (sending.key === job?.video.key ? sending.sent : undefined));
  const online = useOnline();
  return job ? jobStatus(job, sent, online) : serverStatus(episode);
}
