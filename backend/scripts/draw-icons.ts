// Draws the app's icons into mobile/assets: npx tsx backend/scripts/draw-icons.ts
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const YELLOW = '#FFD400';
const INK = '#141414';

const play = (colour: string) =>
  `<path d="M-15,-22 L24,0 L-15,22Z" fill="${colour}" stroke="${colour}" stroke-width="9" stroke-linejoin="round"/>`;
const tile = (colour: string, mask = '') =>
  `<rect x="-50" y="-50" width="100" height="100" rx="25" fill="${colour}" ${mask}/>`;

const badge = tile(YELLOW) + play(INK);
const onBlack = `<rect x="-100" y="-100" width="200" height="200"/>${badge}`;
const cutOut = `<mask id="hole">${tile('white')}${play('black')}</mask>${tile('white', 'mask="url(#hole)"')}`;

/** `share` is the badge's part of the side. Android masks all but a circle of 61%. */
const icons = [
  { name: 'icon', side: 1024, share: 0.62, drawing: onBlack },
  { name: 'adaptive-icon', side: 1024, share: 0.44, drawing: badge },
  { name: 'monochrome-icon', side: 1024, share: 0.44, drawing: cutOut },
  { name: 'splash-icon', side: 512, share: 1, drawing: badge },
  { name: 'favicon', side: 96, share: 1, drawing: badge },
];

for (const { name, side, share, drawing } of icons) {
  const half = 50 / share;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="${-half} ${-half} ${2 * half} ${2 * half}">${drawing}</svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  await (drawing === onBlack ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../../mobile/assets/${name}.png`, import.meta.url)));
}
