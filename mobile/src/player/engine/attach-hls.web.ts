import Hls, { Events, type HlsConfig } from 'hls.js/light';

/** Phones keep one estimate of the link for all their players; hls.js keeps one for each. */
let linkBitsPerSec = 1_000_000;

const retry = { maxNumRetry: 2, retryDelayMs: 300, maxRetryDelayMs: 1000 };

/**
 * Streams `url` into a video element from `startSec`. The browser's own HLS would fetch and show
 * frame 0 before it seeks. End it with `destroy()`.
 */
export function attachHls(
  video: HTMLVideoElement,
  url: string,
  startSec: number,
  config: Partial<HlsConfig> = {},
): Hls {
  const hls = new Hls({
    startPosition: startSec,
    abrEwmaDefaultEstimate: linkBitsPerSec,
    // Segments are fMP4 already, so a worker would have nothing to do but start.
    enableWorker: false,
    backBufferLength: 90,
    fragLoadPolicy: {
      default: {
        maxTimeToFirstByteMs: 8000,
        maxLoadTimeMs: 20_000,
        timeoutRetry: retry,
        errorRetry: retry,
      },
    },
    ...config,
  });
  hls.on(Events.MANIFEST_PARSED, (_event, { firstLevel }) => {
    hls.startLevel = firstLevel;
  });
  hls.on(Events.FRAG_BUFFERED, () => {
    linkBitsPerSec = hls.bandwidthEstimate;
  });
  hls.attachMedia(video);
  hls.loadSource(url);
  return hls;
}
