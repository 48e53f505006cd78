import { readFile } from 'node:fs/promises';

import { limits } from '@microdrama/contract';
import decodeHeic from 'heic-decode';
import sharp, { type Sharp } from 'sharp';

import type { ApiClient } from '../../testing/api-client';
import { download, pictureFaults, THUMBNAIL, type Verdict } from './comparing';

const thumbnail = (image: Sharp) =>
  image
    .resize(THUMBNAIL, THUMBNAIL, { fit: 'fill' })
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer();

/** What the photo looks like upright. Throws if it can't be read or is past a limit. */
async function readSource(bytes: Buffer) {
  if (bytes.length > limits.imageBytes) throw new Error('Too many bytes');
  const options = { autoOrient: true, unlimited: true, limitInputPixels: limits.imagePixels };
  const image = sharp(bytes, { ...options, failOn: 'error' });
  const { compression, autoOrient } = await image.metadata();
  if (compression !== 'hevc') return { ...autoOrient, look: await thumbnail(image) };
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  return {
    width,
    height,
    look: await thumbnail(sharp(data, { raw: { width, height, channels: 4 } })),
  };
}

export async function checkPhoto(user: ApiClient, path: string): Promise<Verdict> {
  const bytes = await readFile(path);
  const call = {
    file: { bytes, type: `image/${path.split('.').at(-1)?.toLowerCase().replace('jpg', 'jpeg')}` },
  };
  const source = await readSource(bytes).catch(() => null);
  if (!source) {
    const { code, message } = await user.refusal('uploadImage', call);
    return { outcome: `refused: ${message}`, faults: code.startsWith('image_') ? [] : [code] };
  }

  const served = sharp(await download((await user.call('uploadImage', call)).url));
  const { width, height, exif, xmp, iptc, icc } = await served.metadata();
  const sameShape = Math.abs((height * source.width) / source.height - width) <= 1 + width / height;
  const faults = [
    ...(sameShape ? [] : [`its shape differs from ${source.width}×${source.height}`]),
    ...((exif ?? xmp ?? iptc ?? icc) ? ['it still holds metadata'] : []),
    ...pictureFaults(source.look, await thumbnail(served), 10),
  ];
  return { outcome: `${width}×${height}`, faults };
}
