export interface Recipe {
  segmentSec: number;
  /** The ladder's rungs, largest first. */
  shortSides: readonly number[];
  preset: 'veryfast' | 'veryslow';
  /** x264's quality scale, where lower is finer. Each rung's bit rate caps it. */
  crf: number;
  soundKbps: number;
}

/** What every upload gets. Only the samples and the benchmarks ask for anything else. */
export const RECIPE: Recipe = {
  segmentSec: 1,
  shortSides: [1080, 720, 540, 360, 240],
  preset: 'veryfast',
  crf: 23,
  soundKbps: 96,
};
