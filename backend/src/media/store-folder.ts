import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Storage } from '../platform/storage/storage';

const WRITERS = 16;

/** Copies a directory's files under `key`. Even when it fails, no write is left in flight. */
export async function storeFolder(
  storage: Storage,
  key: string,
  directory: string,
  signal?: AbortSignal,
): Promise<void> {
  const files = await readdir(directory);
  const write = async () => {
    for (let file = files.pop(); file; file = files.pop()) {
      signal?.throwIfAborted();
      await storage.put(`${key}/${file}`, await readFile(path.join(directory, file)));
    }
  };
  const writers = await Promise.allSettled(Array.from({ length: WRITERS }, write));
  for (const writer of writers) if (writer.status === 'rejected') throw writer.reason;
}
