/** Cuts a stream into parts of `size` bytes and a shorter last one. Each overwrites the one before. */
export async function* inParts(
  stream: AsyncIterable<Uint8Array>,
  size: number,
): AsyncGenerator<Buffer> {
  const part = Buffer.allocUnsafe(Math.max(size, 1));
  let filled = 0;
  for await (let chunk of stream) {
    while (chunk.length > 0) {
      const taken = chunk.subarray(0, part.length - filled);
      part.set(taken, filled);
      filled += taken.length;
      chunk = chunk.subarray(taken.length);
      if (filled < part.length) continue;
      filled = 0;
      yield part;
    }
  }
  if (filled > 0) yield part.subarray(0, filled);
}
