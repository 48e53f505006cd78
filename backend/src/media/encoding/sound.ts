import { inputFlags } from './probe';
import { flags, runTool, type ToolOptions } from './run-tool';
import { planTimeline, type Source, type TimedTrack, type Timeline } from './source';
import { UnusableVideo } from './unusable-video';

export const SOUND_FILE = 'sound.aac';
export const TARGET_LUFS = -16;

const SAMPLE_RATE = 48000;
/** An AAC encoder puts this much silence first. Cutting as much keeps the sound in step. */
const PRIMING_SAMPLES = 1024;
/** Anything quieter is room noise or silence, and is left as it is. */
const QUIETEST_SPEECH_LUFS = -55;
const MAX_GAIN_DB = 30;
const PEAK_CEILING = 0.84;

export interface Sound {
  track: TimedTrack;
  gainDb: number;
}

interface SoundPlan {
  source: Source;
  sound: Sound | null;
  timeline: Timeline;
  soundKbps: number;
}

const STEREO = `aformat=sample_fmts=fltp:sample_rates=${SAMPLE_RATE}:channel_layouts=stereo`;

/** Takes the first track that decodes, and measures how far it is from the common loudness. */
export async function chooseSound(source: Source, options: ToolOptions): Promise<Sound | null> {
  for (const track of source.sounds) {
    // Refuses a video that is too long before any of it is decoded.
    planTimeline(source.picture, track);
    const { ok, log } = await runTool(
      'ffmpeg',
      [
        '-nostats',
        ...inputFlags(source.path),
        ...flags({ map: `0:${track.index}`, af: `${STEREO},ebur128=framelog=verbose`, f: 'null' }),
        '-',
      ],
      options,
    );
    if (!ok) continue;
    const lufs = Number([...log.matchAll(/ I: +(\S+) LUFS/g)].at(-1)?.[1]);
    const gainDb = lufs > QUIETEST_SPEECH_LUFS ? Math.min(TARGET_LUFS - lufs, MAX_GAIN_DB) : 0;
    return { track, gainDb };
  }
  // Publishing it mute would lose the sound without a word.
  if (source.sounds.length > 0) throw new UnusableVideo('unsupported_codec');
  return null;
}

/**
 * Encodes the sound once for all rungs, so that a switch between them can't be heard. A video
 * without sound gets silence, so that players meet the same tracks in every episode.
 */
export async function encodeSound(
  { source, sound, timeline, soundKbps }: SoundPlan,
  options: ToolOptions,
): Promise<void> {
  const levelled = sound
    ? [
        `[0:${sound.track.index}]asetpts=PTS-(${timeline.origin})/TB`,
        // Follows the timestamps: a late start or a gap becomes silence.
        `aresample=${SAMPLE_RATE}:async=1:min_hard_comp=0.04:first_pts=0`,
        STEREO,
        `volume=${sound.gainDb}dB`,
        `alimiter=limit=${PEAK_CEILING}:level=false:latency=true`,
        'apad',
      ]
    : [`anullsrc=r=${SAMPLE_RATE}:cl=stereo`];
  const end = Math.max(Math.round(timeline.durationSec * SAMPLE_RATE), 2 * PRIMING_SAMPLES);
  const graph = [...levelled, `atrim=start_sample=${PRIMING_SAMPLES}:end_sample=${end}`];
  const { ok, log } = await runTool(
    'ffmpeg',
    [
      ...['-y', '-copyts', '-v', 'error', ...inputFlags(source.path), '-vn'],
      ...flags({
        filter_complex: graph.join(','),
        'c:a': 'aac',
        aac_coder: 'fast',
        'b:a': `${soundKbps}k`,
        map_metadata: -1,
        f: 'adts',
      }),
      SOUND_FILE,
    ],
    options,
  );
  if (!ok) throw new UnusableVideo('damaged', { cause: log });
}
