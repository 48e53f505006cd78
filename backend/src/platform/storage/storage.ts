/**
 * Where files are kept. A key is a path with forward slashes. Each file is written once, and is
 * small enough to hold in memory: an image, a video segment or one part of an upload.
 */
export interface Storage {
  /** Resolves once the file would survive a crash. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Null if there is no such file. */
  get(key: string): Promise<Buffer | null>;
  /** Removes a file, or a folder with all that is in it. What is already gone is no error. */
  remove(key: string): Promise<void>;
}

/** Refuses a key that would name the whole store, or something outside it. */
export function checkedKey(key: string): string {
  if (!/^[\w-][\w.-]*(?:\/[\w-][\w.-]*)*$/.test(key)) throw new Error('Not a storage key');
  return key;
}
