import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';
import { v4 as uuid } from 'uuid';

import type { PickedVideo } from './picked-video';

/** React Native turns each chunk into base64 on the JavaScript thread, so chunks stay small. */
export const CHUNK_BYTES = 4 * 1024 * 1024;

// Only keys are stored, because an update of the app moves its folders on iOS.
const folder = () => new Directory(Paths.cache, 'uploads');
const fileOf = (key: string) => new File(folder(), key);

/** Takes over the picker's copy of a video. */
export async function holdVideo(asset: ImagePickerAsset): Promise<PickedVideo> {
  const copy = new File(asset.uri);
  const { size, extension } = copy;
  const name = asset.fileName ?? copy.name;
  const key = `${uuid()}${extension}`;
  folder().create({ idempotent: true });
  await copy.move(fileOf(key));
  return {
    key,
    // Some Android galleries give a name with no extension.
    fileName: name.includes('.') ? name : `${name}${extension}`,
    size,
    durationSec: asset.duration ? asset.duration / 1000 : null,
    fingerprint: [asset.assetId, name, size, asset.duration].join('/'),
  };
}

export const isHeld = (key: string): boolean => fileOf(key).exists;

export function readChunk(key: string, start: number, end: number): Uint8Array | Blob {
  const handle = fileOf(key).open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

export function releaseVideo(key: string): void {
  if (isHeld(key)) fileOf(key).delete();
}

export const heldKeys = (): string[] =>
  folder().exists
    ? folder()
        .list()
        .map((file) => file.name)
    : [];
