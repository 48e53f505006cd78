export interface Size {
  width: number;
  height: number;
}

export interface Rung extends Size {
  /** By its short side, as in `360p`. */
  name: string;
  maxKbps: number;
}

const LONGEST_SIDE = 1920;
/** A rung closer than this to the top one would save too little to be worth a switch. */
const STEP_DOWN = 0.85;

/** 360p with its sound takes about half of a 1.2 Mbit/s link, and 1080p just fits in 4. */
const maxKbps = (pixels: number) => Math.max(64, Math.round(550 * (pixels / (360 * 640)) ** 0.83));

const even = (length: number, limit: number) =>
  2 * Math.max(1, Math.min(Math.round(length / 2), Math.floor(limit / 2)));

export const shortSide = ({ width, height }: Size): number => Math.min(width, height);

/** Largest first, and never larger than the source. */
export function planLadder(source: Size, shortSides: readonly number[]): Rung[] {
  const short = shortSide(source);
  const longFit = (short * LONGEST_SIDE) / Math.max(source.width, source.height);
  const top = Math.min(short, longFit, Math.max(...shortSides));
  return [top, ...shortSides.filter((side) => side <= top * STEP_DOWN)].map((side) => {
    const width = even((source.width * side) / short, source.width);
    const height = even((source.height * side) / short, source.height);
    return { name: `${Math.min(width, height)}p`, width, height, maxKbps: maxKbps(width * height) };
  });
}

/** The largest rung within `side`, or else the smallest there is. */
export function rungWithin<T extends Size>(ladder: readonly T[], side: number): T {
  return ladder.reduce((chosen, rung) => (shortSide(chosen) <= side ? chosen : rung));
}
