import { afterAll, expect, test } from 'vitest';

import { checkVideo } from '../../../scripts/recordings/check-video';
import { signIn } from '../../../testing/api-client';
import { lavfi, record } from '../../../testing/recordings';
import { startTestBackend } from '../../../testing/test-backend';
import { encodeVideo } from './encode-video';

const SOURCES = `${lavfi('testsrc2=s=128x72:r=30:d=1')} ${lavfi('anoisesrc=d=1:c=pink:seed=1')}`;

let served;
const backend = await startTestBackend({
  encoder: (request) => encodeVideo({ ...request, input: served }),
});
afterAll(() => backend.stop());

async function faultsWhenServing(filters) {
  served = await record(`${SOURCES} ${filters}`);
  return (await checkVideo(await signIn(backend), await record(SOURCES))).faults.join('\n');
}

test('the check of recordings passes a faithful video', async () => {
  expect(await faultsWhenServing('')).toBe('');
});

test('it notices a picture that is upside down and sound that is late', async () => {
  const faults = await faultsWhenServing('-vf hflip,vflip -af adelay=60');
  expect(faults).toContain('the picture is turned');
  expect(faults).toMatch(/the sound at .* out of step/);
});

test('it notices a picture that is dark, squeezed or short', async () => {
  const faults = await faultsWhenServing('-vf eq=brightness=-0.15,scale=96:72,setsar=1 -t 0.7');
  expect(faults).toContain('the brightness is off');
  expect(faults).toContain('96×72 is the wrong shape');
  expect(faults).toContain('it should last 1 s');
});
