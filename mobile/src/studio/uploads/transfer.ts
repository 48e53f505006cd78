import { type ErrorBody, isErrorCode } from '@microdrama/contract';
import { type DetailedError, type HttpResponse, Upload } from 'tus-js-client';

import { accessToken, renewAccessToken } from '@/api/client';
import { type FailureCode, RequestFailure } from '@/api/failure';

import type { PickedVideo } from './picked-video';
import { showSent } from './upload-jobs';
import { CHUNK_BYTES, readChunk } from './video-files';

// Android's requests never time out, and tus does not hear of it when iOS's do.
const STALL_MS = 60_000;

interface Transfer {
  uploadUrl: string;
  video: PickedVideo;
  signal: AbortSignal;
  /** Gets the server's offset before each chunk. It counts what a dropped chunk delivered. */
  onAccepted: (bytes: number) => void;
}

function refusalOf(response: HttpResponse): FailureCode {
  // A reply to HEAD has no body to name its code.
  if ([404, 410].includes(response.getStatus())) return 'not_found';
  try {
    const { code } = (JSON.parse(response.getBody()) as ErrorBody).error;
    // By now the token has been renewed, so the next attempt can succeed.
    return isErrorCode(code) && code !== 'unauthorized' ? code : 'unavailable';
  } catch {
    return 'unavailable';
  }
}

function failureOf({ originalResponse, causingError }: Partial<DetailedError>): RequestFailure {
  if (causingError instanceof RequestFailure) return causingError;
  return new RequestFailure(originalResponse ? refusalOf(originalResponse) : 'offline');
}

const chunksOf = ({ key, size }: PickedVideo, onAccepted: Transfer['onAccepted']) => ({
  size,
  async slice(start: number, end: number) {
    onAccepted(start);
    // With `done`, tus would look for a Blob's `size`, which bytes lack. It stops by the offset.
    return { value: readChunk(key, start, end), done: false };
  },
  close: () => undefined,
});

/** One attempt to send the rest of a video, from the byte that the server names. */
export function transfer({ uploadUrl, video, signal, onAccepted }: Transfer) {
  return new Promise<void>((resolve, reject) => {
    let token = '';
    let ended = false;
    let stall: ReturnType<typeof setTimeout> | undefined;

    function end(failure?: RequestFailure) {
      ended = true;
      clearTimeout(stall);
      signal.removeEventListener('abort', interrupt);
      void upload.abort();
      if (failure) reject(failure);
      else resolve();
    }
    const interrupt = () => end(new RequestFailure('timeout'));
    function expectProgress() {
      clearTimeout(stall);
      if (!ended) stall = setTimeout(interrupt, STALL_MS);
    }

    const upload = new Upload(video, {
      uploadUrl,
      chunkSize: CHUNK_BYTES,
      // Its own reader would load the whole file into memory.
      fileReader: { openFile: async () => chunksOf(video, onAccepted) },
      storeFingerprintForResuming: false,
      retryDelays: null,
      onBeforeRequest(request) {
        // tus forgets an abort that comes before its first request.
        if (ended) throw new RequestFailure('timeout');
        token = accessToken();
        request.setHeader('Authorization', `Bearer ${token}`);
      },
      async onAfterResponse(_request, response) {
        if (response.getStatus() === 401) await renewAccessToken(token);
      },
      onProgress(sent) {
        expectProgress();
        if (!ended) showSent(uploadUrl, sent);
      },
      onSuccess: () => end(),
      onError: (error) => end(failureOf(error)),
    });

    signal.addEventListener('abort', interrupt);
    expectProgress();
    if (signal.aborted) interrupt();
    else upload.start();
  });
}
