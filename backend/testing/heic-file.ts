import { readFile } from 'node:fs/promises';

import { generated } from './clips';

const bytes = (hex: string) => Buffer.from(hex.replaceAll(' ', ''), 'hex');
const number = (value: number, size: number) => bytes(value.toString(16).padStart(2 * size, '0'));
const VERSION_0 = number(0, 4);

function box(type: string, ...parts: (Buffer | string)[]): Buffer {
  const body = Buffer.concat([type, ...parts].map((part) => Buffer.from(part)));
  return Buffer.concat([number(body.length + 4, 4), body]);
}

function boxIn(file: Buffer, type: string): Buffer {
  const at = file.indexOf(type) - 4;
  return file.subarray(at, at + file.readUInt32BE(at));
}

async function hevcFrame(graph: string) {
  const output = '-frames:v 1 -pix_fmt yuvj420p -c:v libx265 -x265-params qp=4:info=0:log-level=0';
  const file = await readFile(await generated(['-f', 'lavfi', '-i', graph, ...output.split(' ')]));
  return { config: boxIn(file, 'hvcC'), data: boxIn(file, 'mdat').subarray(8) };
}

export interface HeicPlan {
  /** An ffmpeg source for the picture, and one whose brightness is its opacity. */
  graph: string;
  alphaGraph?: string;
  width: number;
  height: number;
  quarterTurnsLeft?: number;
  icc?: Buffer | undefined;
  /** By their number in ITU-T H.273. */
  primaries?: number;
  exif?: Buffer | undefined;
}

/** A HEIC photo as ISO 23008-12 lays it out, around a frame from ffmpeg, which can't write one. */
export async function heicFile(plan: HeicPlan): Promise<Buffer> {
  const picture = await hevcFrame(plan.graph);
  const alpha = await hevcFrame(plan.alphaGraph ?? `color=white:${plan.width}x${plan.height}`);
  const items = [
    { type: 'hvc1', data: picture.data },
    { type: 'hvc1', data: alpha.data },
    { type: 'Exif', data: Buffer.concat([number(6, 4), plan.exif ?? Buffer.alloc(16)]) },
  ];
  const properties = [
    picture.config,
    box('ispe', VERSION_0, number(plan.width, 4), number(plan.height, 4)),
    plan.icc
      ? box('colr', 'prof', plan.icc)
      : box('colr', 'nclx', number(plan.primaries ?? 1, 2), bytes('000d 0006 80')),
    box('irot', number(plan.quarterTurnsLeft ?? 0, 1)),
    alpha.config,
    box('auxC', VERSION_0, 'urn:mpeg:hevc:2015:auxid:1\0'),
  ];
  const offsetOf = (index: number) =>
    items.slice(0, index).reduce((sum, { data }) => sum + data.length, 0);
  const locations = items.flatMap(({ data }, index) => [
    number(index + 1, 2),
    bytes('0001 0000 0001'),
    number(offsetOf(index), 4),
    number(data.length, 4),
  ]);
  const entries = items.map(({ type }, index) =>
    box('infe', bytes('02000000'), number(index + 1, 2), number(0, 2), `${type}\0`),
  );
  // Item 1 has properties 1 to 4; item 2, its alpha, has 5, 2, 6 and 4. The top bit means essential.
  const links = bytes('00000002 0001 04 81020384 0002 04 85028684');
  return Buffer.concat([
    box('ftyp', 'heic', VERSION_0, 'mif1heic'),
    box(
      'meta',
      VERSION_0,
      box('hdlr', VERSION_0, number(0, 4), 'pict', Buffer.alloc(13)),
      box('pitm', VERSION_0, number(1, 2)),
      box('iloc', bytes('01000000 4400 0003'), ...locations),
      box('iinf', VERSION_0, number(3, 2), ...entries),
      box(
        'iref',
        VERSION_0,
        box('auxl', bytes('0002 0001 0001')),
        box('cdsc', bytes('0003 0001 0001')),
      ),
      box('iprp', box('ipco', ...properties), box('ipma', VERSION_0, links)),
      box('idat', ...items.map(({ data }) => data)),
    ),
  ]);
}
