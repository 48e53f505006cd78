import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { FileBody } from '@/api/transport';

import { AccessDenied } from './access-denied';
import { centreCrop, type Size } from './centre-crop';

export type PhotoSource = 'gallery' | 'camera';

const JPEG_QUALITY = 0.9;

/** The picked file's URI and type, or null if the user backed out. Throws `AccessDenied`. */
export async function pickPhoto(source: PhotoSource, size: Size) {
  const options: ImagePicker.ImagePickerOptions = {
    mediaTypes: 'images',
    // iOS's crop tool is always square, so it is offered only for a square.
    allowsEditing: size.width === size.height,
    aspect: [size.width, size.height],
  };
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new AccessDenied('camera');
  }
  // The system's gallery needs no permission, unless the phone's settings restrict it.
  const launch =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const result = await launch(options).catch((error: unknown) => {
    throw AccessDenied.from(error, source) ?? error;
  });
  return result.assets?.[0] ?? null;
}

/** Crops the middle of a photo to the shape of `size`, and resizes it to exactly that. */
export async function fitPhoto(
  { uri, mimeType }: ImagePicker.ImagePickerAsset,
  size: Size,
): Promise<FileBody> {
  // Measured after decoding, when the photo has been turned upright.
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const fitted = await context.crop(centreCrop(upright, size)).resize(size).renderAsync();
  // JPEG would turn transparency black.
  const format = /png|webp/.test(mimeType ?? '') ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await fitted.saveAsync({ format, compress: JPEG_QUALITY, base64: true });
  for (const native of [context, upright, fitted]) native.release();
  // A browser holds each copy until it is revoked. On a phone this does nothing.
  for (const copy of [{ uri }, upright, fitted, saved]) {
    if ('uri' in copy) URL.revokeObjectURL(String(copy.uri));
  }
  return {
    bytes: Uint8Array.from(atob(saved.base64 ?? ''), (character) => character.charCodeAt(0)),
    contentType: `image/${format}`,
  };
}
