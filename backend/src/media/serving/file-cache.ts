import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { LRUCache } from 'lru-cache';

import type { Storage } from '../../platform/storage/storage';

export const CACHE_BYTES = 64 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 512;

export interface ServedFile {
  bytes: Buffer;
  /** A long playlist shrinks tenfold, and no video starts before it has arrived. */
  gzipped: Buffer | undefined;
}

/** Files never change, so their bytes can be kept. Who may have them is never kept. */
export function cachedFiles(storage: Storage): (key: string) => Promise<ServedFile | undefined> {
  const cache = new LRUCache<string, ServedFile>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ bytes, gzipped }) =>
      bytes.length + (gzipped?.length ?? 0) + ENTRY_OVERHEAD_BYTES,
    // A read that is evicted before it ends still has requests waiting for it.
    ignoreFetchAbort: true,
    async fetchMethod(key) {
      const bytes = await storage.get(key);
      if (!bytes) return undefined;
      return { bytes, gzipped: key.endsWith('.m3u8') ? await promisify(gzip)(bytes) : undefined };
    },
  });
  return (key) => cache.fetch(key);
}
