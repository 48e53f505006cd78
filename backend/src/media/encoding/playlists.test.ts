import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { clip, footage } from '../../../testing/clips';
import { filesOf, runFf } from '../../../testing/media-probe';
import { encodingBench } from '../../../testing/recordings';

const { encode } = encodingBench();

const source = () => footage({ seconds: 3.2, width: 360, height: 640 });

async function keyFrameTimes(path) {
  const entries = '-select_streams v -show_entries packet=pts_time,flags -of csv=p=0';
  const { stdout } = await runFf('ffprobe', [...entries.split(' '), path]);
  return [...stdout.toString().matchAll(/^(.*),K/gm)].map(([, time]) => Number(time));
}

test.each([
  [1, [1, 1, 1, 0.2], [0, 1, 2, 3]],
  [2, [2, 1.2], [0, 2]],
])(
  'segments of %s s start on key frames at the same times on every rung',
  async (segmentSec, lengths, starts) => {
    const { rungs } = await encode(await source(), { segmentSec });
    expect(rungs).toHaveLength(2);
    for (const { path } of rungs) {
      const playlist = await readFile(path, 'utf8');
      expect(playlist.match(/(?<=EXTINF:)[\d.]+/g).map(Number)).toEqual(lengths);
      expect(playlist).toContain(`#EXT-X-TARGETDURATION:${segmentSec}\n`);
      expect(await keyFrameTimes(path)).toEqual(starts);
    }
  },
);

test('the master playlist states measured rates, and the folder holds only what it leads to', async () => {
  const { folder, rungs, first } = await encode(await source());
  const served = ['master.m3u8', 'poster.jpg'];
  for (const { path, attributes } of rungs) {
    const [init, ...segments] = filesOf(await readFile(path, 'utf8'));
    served.push(path.slice(folder.length + 1), init, ...segments);
    const [a, b, c, d] = await Promise.all(
      segments.map(async (name) => 8 * (await stat(join(folder, name))).size),
    );
    expect(Number(attributes.BANDWIDTH)).toBe(Math.ceil(Math.max(a, b, c, (c + d) / 1.2)));
    expect(Number(attributes['AVERAGE-BANDWIDTH'])).toBeCloseTo((a + b + c + d) / 3.2, -1);
  }
  expect((await readdir(folder)).sort()).toEqual(served.sort());
  expect(first.attributes).toMatchObject({
    RESOLUTION: '360x640',
    CODECS: '"avc1.64001e,mp4a.40.2"',
  });
  expect(Number(first.attributes.BANDWIDTH)).toBeLessThan(800_000);
});

test('every segment of a minute carries its own second of sound', async () => {
  const { folder, first } = await encode(await clip({ seconds: 60 }));
  const [, ...segments] = filesOf(await readFile(first.path, 'utf8'));
  expect(segments).toHaveLength(60);
  for (const name of segments) {
    const bytes = await readFile(join(folder, name));
    const header = bytes.subarray(0, bytes.indexOf('mdat'));
    // The last track run is the sound's: 47 packets a second, give or take the frames' reordering.
    expect(Math.abs(header.readUInt32BE(header.lastIndexOf('trun') + 8) - 47), name).toBeLessThan(
      6,
    );
  }
});
