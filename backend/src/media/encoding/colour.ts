import type { Size } from './ladder';
import type { Track } from './probe';

/** HDR's diffuse white by ITU-R BT.2408. Scaling by the peak instead leaves a picture dark. */
const HDR_WHITE_NITS = 203;
const HDR_PEAK_NITS = 1000;

const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
const WIDE_PRIMARIES = ['bt2020', 'smpte431', 'smpte432'];
const MATRICES: Partial<Record<string, string>> = {
  bt709: 'bt709',
  gbr: 'bt709',
  bt470bg: 'smpte170m',
  smpte170m: 'smpte170m',
  fcc: 'smpte170m',
  bt2020nc: 'bt2020nc',
  bt2020c: 'bt2020nc',
};

const TO_BT709 = 'zscale=p=bt709:t=bt709:m=bt709:r=tv';

/** Players take an untagged picture for BT.601 at standard definition, and for BT.709 above it. */
function assumedMatrix({ width = 0, height = 0 }: Track): string {
  return Math.max(width, height) >= 1280 || Math.min(width, height) > 576 ? 'bt709' : 'smpte170m';
}

/** Filters from the track's own colours to 8-bit limited-range BT.709, at the given size. */
export function colourFilters(track: Track, { width, height }: Size): string[] {
  const transfer = HDR_TRANSFERS.find((name) => name === track.color_transfer);
  const primaries = WIDE_PRIMARIES.find((name) => name === track.color_primaries);
  const matrix =
    MATRICES[track.color_space ?? ''] ?? (transfer ? 'bt2020nc' : assumedMatrix(track));
  // Scaling comes first, since every later step costs by the pixel. It keeps the matrix.
  const scaleMatrix = matrix.replace('nc', '');
  const scale = `scale=${width}:${height}:in_color_matrix=${scaleMatrix}:out_color_matrix=${scaleMatrix}:out_range=tv`;
  const tag = (tags: string) => `setparams=range=tv:colorspace=${matrix}:${tags}`;

  if (transfer) {
    return [
      scale,
      'format=yuv420p10le',
      tag(`color_trc=${transfer}:color_primaries=${primaries ?? 'bt2020'}`),
      `zscale=t=linear:p=bt709:npl=${HDR_WHITE_NITS}`,
      'format=gbrpf32le',
      // This curve keeps mid-tones where they were, and still tells a phone's bright whites apart.
      `tonemap=reinhard:param=0.5:peak=${HDR_PEAK_NITS / HDR_WHITE_NITS}:desat=0`,
      TO_BT709,
      'format=yuv420p',
    ];
  }
  const plain = [
    scale,
    'format=yuv420p',
    tag(`color_trc=bt709:color_primaries=${primaries ?? 'bt709'}`),
  ];
  return matrix === 'bt709' && !primaries ? plain : [...plain, TO_BT709, 'format=yuv420p'];
}
