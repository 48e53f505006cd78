import fc from 'fast-check';

import { centreCrop } from './centre-crop';

const side = fc.integer({ min: 1, max: 12_000 });

test('a landscape photo gives its middle square', () => {
  expect(centreCrop({ width: 4032, height: 3024 }, { width: 512, height: 512 })).toEqual({
    originX: 504,
    originY: 0,
    width: 3024,
    height: 3024,
  });
});

test('the crop lies inside any picture, and spans it one way', () => {
  fc.assert(
    fc.property(side, side, side, side, (width, height, targetWidth, targetHeight) => {
      const crop = centreCrop({ width, height }, { width: targetWidth, height: targetHeight });
      expect(Math.min(crop.originX, crop.originY)).toBe(0);
      expect(crop.originX + crop.width).toBeLessThanOrEqual(width);
      expect(crop.originY + crop.height).toBeLessThanOrEqual(height);
      expect(crop.width === width || crop.height === height).toBe(true);
    }),
    { seed: 1 },
  );
});
