import fc from 'fast-check';
import { expect, test } from 'vitest';

import { chooseFrameRate, perSecond } from './frame-rate';
import { planLadder } from './ladder';
import { RECIPE } from './recipe';
import { planTimeline } from './source';

const seeded = { seed: 6, numRuns: 300 };
const side = fc.integer({ min: 2, max: 4096 });

test('a ladder has even, distinct, falling sizes of the source’s shape, none above it', () => {
  const property = fc.property(side, side, (width, height) => {
    const ladder = planLadder({ width, height }, RECIPE.shortSides);
    expect(new Set(ladder.map(({ name }) => name)).size).toBe(ladder.length);
    let above = { width: Math.min(width, 1920), height: Math.min(height, 1920) };
    for (const rung of ladder) {
      expect([rung.width % 2, rung.height % 2]).toEqual([0, 0]);
      expect(rung.width).toBeLessThanOrEqual(above.width);
      expect(rung.height).toBeLessThanOrEqual(above.height);
      expect(Math.abs(rung.width * height - rung.height * width)).toBeLessThan(
        2 * (width + height),
      );
      expect(rung.maxKbps + RECIPE.soundKbps).toBeLessThan(3600);
      above = rung;
    }
  });
  fc.assert(property, seeded);
});

test('any frame times give a rate from 23.976 to 30', () => {
  const property = fc.property(fc.array(fc.nat(5000), { minLength: 1 }), (times) => {
    const rate = perSecond(chooseFrameRate(times.map((ms) => ms / 1000)));
    expect([30, 30000 / 1001, 25, 24, 24000 / 1001]).toContain(rate);
  });
  fc.assert(property, seeded);
});

test('dropped frames and their order in the file do not change the rate', () => {
  const dropped = fc.uniqueArray(fc.nat(99), { maxLength: 20 });
  const property = fc.property(fc.constantFrom(24, 25, 30), dropped, (rate, lost) => {
    const frames = Array.from({ length: 100 }, (_, frame) => frame ^ 1);
    const times = frames.filter((frame) => !lost.includes(frame)).map((frame) => frame / rate);
    expect(perSecond(chooseFrameRate(times))).toBe(rate);
  });
  fc.assert(property, seeded);
});

test('the length limit counts from the first frame, and includes longer sound', () => {
  const track = (start, end) => ({ times: [start], start, end });
  expect(planTimeline(track(10, 910.02)).frames).toBe(27001);
  expect(() => planTimeline(track(0, 10), track(0, 901))).toThrow('15 minutes');
});
