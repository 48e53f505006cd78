export interface VideoFacts {
  durationMs: number;
  width: number;
  height: number;
}

/** Fills `outputDir` with the HLS ladder and poster of the video file at `input`. */
export type Encoder = (job: {
  input: string;
  outputDir: string;
  signal: AbortSignal;
}) => Promise<VideoFacts>;
