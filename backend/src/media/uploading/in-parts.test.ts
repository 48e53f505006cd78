import { Readable } from 'node:stream';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { inParts } from './in-parts';

it('gives every byte once and in order, in as few parts as can hold them', async () => {
  const sizes = fc.integer({ min: 1, max: 30 });
  const property = fc.asyncProperty(fc.array(fc.uint8Array()), sizes, async (chunks, size) => {
    const parts = [];
    for await (const part of inParts(Readable.from(chunks), size)) parts.push(Buffer.from(part));
    expect(Buffer.concat(parts)).toEqual(Buffer.concat(chunks));
    expect(parts).toHaveLength(Math.ceil(Buffer.concat(chunks).length / size));
  });
  await fc.assert(property, { seed: 1 });
});
