import { Refusal, videoFileProblem } from '@microdrama/contract';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { AccessDenied } from '@/pickers/access-denied';

import type { PickedVideo } from './picked-video';
import { holdVideo, releaseVideo } from './video-files';

/** A video that is fit to upload, or null if the creator backed out. */
export async function pickVideo(): Promise<PickedVideo | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'videos',
    // Without it, a video that iOS has moved to iCloud fails to load.
    shouldDownloadFromNetwork: true,
  }).catch((error: unknown) => {
    throw AccessDenied.from(error, 'gallery') ?? error;
  });
  if (!assets?.[0]) return null;

  const video = await holdVideo(assets[0]);
  const problem = videoFileProblem(video);
  if (!problem) return video;
  releaseVideo(video.key);
  throw new Refusal(problem);
}
