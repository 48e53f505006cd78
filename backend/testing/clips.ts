import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import sharp from 'sharp';

const cacheDir = fileURLToPath(new URL('../../.cache/clips', import.meta.url));

/** Runs ffmpeg with these arguments once, and gives the path of the kept output. */
export async function generated(args: string[], extension = 'mp4'): Promise<string> {
  const key = createHash('sha256').update(JSON.stringify(args)).digest('hex').slice(0, 16);
  const path = join(cacheDir, `${key}.${extension}`);
  if (existsSync(path)) return path;
  await mkdir(cacheDir, { recursive: true });
  const partial = join(cacheDir, `${randomUUID()}.${extension}`);
  await promisify(execFile)('ffmpeg', ['-v', 'error', '-nostdin', ...args, partial]);
  await rename(partial, path);
  return path;
}

/** A small moving clip with a tone. */
export const clip = ({ seconds = 2, width = 136, height = 240, fps = 15 } = {}) =>
  generated([
    ...['-f', 'lavfi', '-i', `testsrc2=size=${width}x${height}:rate=${fps}:duration=${seconds}`],
    ...['-f', 'lavfi', '-i', `sine=frequency=330:duration=${seconds}`],
    ...['-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p', '-c:a', 'aac'],
  ]);

/** Footage with motion and grain, which costs an encoder about what a camera's does. */
export const footage = ({ seconds = 60, width = 1080, height = 1920 } = {}) =>
  generated([
    ...[
      '-f',
      'lavfi',
      '-i',
      `testsrc2=size=${width / 2}x${height / 2}:rate=30:duration=${seconds}`,
    ],
    ...['-f', 'lavfi', '-i', `anoisesrc=color=pink:amplitude=0.2:seed=1:duration=${seconds}`],
    '-vf',
    `scroll=horizontal=0.002:vertical=0.001,noise=alls=14:allf=t:all_seed=1,scale=${width}:${height}`,
    ...['-c:v', 'libx264', '-preset', 'ultrafast', '-crf', '23', '-maxrate', '14M'],
    ...['-bufsize', '14M', '-pix_fmt', 'yuv420p', '-c:a', 'aac', '-ac', '2'],
  ]);

export const picture = ({ width = 200, height = 300, color = '#7a2848' } = {}) =>
  sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
