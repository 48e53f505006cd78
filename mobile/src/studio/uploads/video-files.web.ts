import type { ImagePickerAsset } from 'expo-image-picker';
import { v4 as uuid } from 'uuid';

import type { PickedVideo } from './picked-video';

export const CHUNK_BYTES = 8 * 1024 * 1024;

// A browser lends a file only until the page is closed.
const files = new Map<string, File>();

export async function holdVideo({ file, uri, duration }: ImagePickerAsset): Promise<PickedVideo> {
  if (!file) throw new Error('The picker gave no file');
  URL.revokeObjectURL(uri);
  const key = uuid();
  files.set(key, file);
  return {
    key,
    fileName: file.name,
    size: file.size,
    // It is 0 for an encoding that the browser can't read, and Infinity for some recordings.
    durationSec: duration && Number.isFinite(duration) ? duration : null,
    fingerprint: [file.name, file.size, file.lastModified].join('/'),
  };
}

export const isHeld = (key: string): boolean => files.has(key);

export function readChunk(key: string, start: number, end: number): Uint8Array | Blob {
  const file = files.get(key);
  if (!file) throw new Error('The video is no longer held');
  return file.slice(start, end);
}

export function releaseVideo(key: string): void {
  files.delete(key);
}

export const heldKeys = (): string[] => [...files.keys()];
