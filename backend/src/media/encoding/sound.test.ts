import { expect, test } from 'vitest';

import { decodeSound, runFf } from '../../../testing/media-probe';
import { encodingBench, lavfi, record } from '../../../testing/recordings';

const { encode } = encodingBench();

const PICTURE = lavfi('color=s=32x32:r=30:d=2');
const tone = (level) => `${level}*sin(2*PI*700*t)`;
const sound = (channels, options = '') => lavfi(`aevalsrc='${channels.join('|')}':d=2${options}`);

async function measure(path) {
  const { stderr } = await runFf('ffmpeg', [
    '-i',
    path,
    '-af',
    'ebur128=peak=sample',
    '-f',
    'null',
    '-',
  ]);
  const [, lufs, peak] = /Summary.*? I: +(\S+) LUFS.*Peak: +(\S+)/s.exec(stderr.toString());
  return { lufs: Number(lufs), peak: Number(peak) };
}

test.each([
  ['quiet mono', sound([tone(0.02)])],
  ['loud stereo', sound([tone(0.95), tone(0.95)])],
  ['5.1 with only the centre', `${sound([0, 0, tone(0.1), 0, 0, 0], ':c=5.1')} -c:a ac3`],
  ['24-bit PCM at 96 kHz', `${sound([tone(0.3), tone(0.1)], ':s=96000')} -c:a pcm_s24le -f mov`],
  ['telephone-rate mono', sound([tone(0.3)], ':s=8000')],
])('%s comes out as stereo at the common loudness', async (_, line) => {
  const { first } = await encode(await record(`${PICTURE} ${line}`));
  expect(Math.abs((await measure(first.path)).lufs + 16)).toBeLessThan(1);
});

test('raising quiet sound does not clip a bang in it', async () => {
  const bang = `${tone(0.03)}*if(between(t,1,1.005),25,1)`;
  const { first } = await encode(await record(`${PICTURE} ${sound([bang])}`));
  expect((await measure(first.path)).peak).toBeLessThan(0);
});

test.each([
  ['no sound', ''],
  ['silence', sound([0])],
  ['only faint room noise', sound([tone(0.0005)])],
])('a recording with %s stays quiet for its whole length', async (_, line) => {
  const samples = await decodeSound((await encode(await record(`${PICTURE} ${line}`))).first.path);
  expect(samples.length).toBeGreaterThanOrEqual(16000);
  expect(Math.max(...samples)).toBeLessThan(0.002);
});
