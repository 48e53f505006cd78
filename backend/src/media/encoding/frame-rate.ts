/** Frames over seconds, as whole numbers. */
export type FrameRate = readonly [frames: number, seconds: number];

const THIRTY: FrameRate = [30, 1];
const RATES: FrameRate[] = [THIRTY, [30000, 1001], [25, 1], [24, 1], [24000, 1001]];
const TOLERANCE = 0.015;

export const perSecond = ([frames, seconds]: FrameRate): number => frames / seconds;

/** The usual gap between frames, leaving out dropped frames and bursts. */
function usualGap(times: readonly number[]): number {
  const sorted = Float64Array.from(times).sort();
  const gaps = sorted.subarray(1).map((time, index) => time - (sorted[index] ?? time));
  const median = gaps.sort()[gaps.length >> 1] ?? 0;
  const usual = gaps.filter((gap) => Math.abs(gap - median) <= median / 4);
  return usual.reduce((sum, gap) => sum + gap, 0) / usual.length;
}

/**
 * The constant rate at which the source's frames fall evenly: 50 becomes 25, 120 becomes 30, and
 * each frame of 12 shows twice at 24. Mobile data is better spent on detail than on more than 30.
 */
export function chooseFrameRate(times: readonly number[]): FrameRate {
  const source = 1 / usualGap(times);
  let best = { rate: THIRTY, unevenness: TOLERANCE };
  for (const rate of RATES) {
    const ratio = Math.max(source / perSecond(rate), perSecond(rate) / source);
    const unevenness = Math.abs(ratio / Math.round(ratio) - 1);
    // The margin leaves a tie with the higher rate.
    if (unevenness < best.unevenness - 1e-4) best = { rate, unevenness };
  }
  return best.rate;
}
