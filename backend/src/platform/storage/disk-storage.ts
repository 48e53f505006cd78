import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { checkedKey, type Storage } from './storage';

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function diskStorage(root: string): Storage {
  const pathOf = (key: string) => path.join(root, checkedKey(key));

  return {
    async put(key, bytes) {
      const file = pathOf(key);
      await mkdir(path.dirname(file), { recursive: true });
      try {
        await writeFile(file, bytes, { flush: true });
        await syncDirectory(path.dirname(file));
      } catch (error) {
        // On a full disk, half a file would hold on to the last of the space.
        await rm(file, { force: true });
        throw error;
      }
    },

    async get(key) {
      try {
        return await readFile(pathOf(key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    // Retried, because a write in flight can refill a folder that has just been emptied.
    remove: async (key) => rm(pathOf(key), { recursive: true, force: true, maxRetries: 3 }),
  };
}
