export interface Verdict {
  outcome: string;
  faults: string[];
}

type Signal = Uint8Array | Float32Array;

export const mean = (values: Signal): number =>
  Array.from(values).reduce((sum, value) => sum + value, 0) / values.length;

export const spread = (values: Signal): number =>
  Math.sqrt(mean(Float32Array.from(values, (value) => value ** 2)) - mean(values) ** 2);

/** 1 for the same pattern at any brightness or loudness, and near 0 for unrelated ones. */
export function correlation(a: Signal, b: Signal): number {
  const [x, y] = [a.subarray(0, b.length), b.subarray(0, a.length)];
  const products = Float32Array.from(x, (value, index) => value * (y[index] ?? 0));
  return (mean(products) - mean(x) * mean(y)) / (spread(x) * spread(y));
}

/** The side of the grey thumbnails that pictures are compared by. */
export const THUMBNAIL = 24;

/** A flat picture has no pattern to compare, so only its brightness is checked. */
export function pictureFaults(source: Uint8Array, served: Uint8Array, slack: number): string[] {
  const likeness = spread(source) > 8 ? correlation(source, served) : 1;
  const shift = mean(served) - mean(source);
  return [
    ...(likeness > 0.85 ? [] : [`the picture is turned or out of step (${likeness.toFixed(2)})`]),
    ...(Math.abs(shift) <= slack ? [] : [`the brightness is off by ${shift.toFixed(0)} of 255`]),
  ];
}

export async function download(url: string | URL): Promise<Buffer> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`A served file gave ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
