import { randomBytes, randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import type { Storage } from '../src/platform/storage/storage';

/** What every kind of storage must do. */
export function behavesAsStorage(open: () => Storage) {
  it('gives back what was put, and null for what was not', async () => {
    const [storage, folder, bytes] = [open(), randomUUID(), randomBytes(70_000)];
    await storage.put(`${folder}/videos/360p-0.m4s`, bytes);
    expect((await storage.get(`${folder}/videos/360p-0.m4s`))?.equals(bytes)).toBe(true);
    expect(await storage.get(`${folder}/videos/360p-1.m4s`)).toBeNull();
    await storage.remove(folder);
  });

  it('removes a file or a folder, twice over, and leaves names that only start the same', async () => {
    const [storage, folder] = [open(), randomUUID()];
    const keys = ['a/b/c', 'a/d', 'ab/c', 'e', 'ef'].map((name) => `${folder}/${name}`);
    for (const key of keys) await storage.put(key, Buffer.from('x'));
    for (const name of ['a', 'e', 'a', 'e']) await storage.remove(`${folder}/${name}`);
    const kept = await Promise.all(keys.map(async (key) => (await storage.get(key)) !== null));
    expect(kept).toEqual([false, false, true, false, true]);
    await storage.remove(folder);
  });

  it.each(['', '.', 'a/..', 'a//b', 'a/'])('refuses to remove "%s"', async (key) => {
    await expect(open().remove(key)).rejects.toThrow('Not a storage key');
  });
}
