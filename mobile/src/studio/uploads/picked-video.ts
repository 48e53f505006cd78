/** A video that this device holds for an upload. It is plain data, so it outlives a restart. */
export interface PickedVideo {
  /** Names the held file. */
  key: string;
  fileName: string;
  size: number;
  durationSec: number | null;
  /** Equal for two picks of one file, so that the second can finish what the first began. */
  fingerprint: string;
}
