/** Every scene is drawn on this canvas. A poster is its top 1080. */
export const WIDTH = 720;
export const HEIGHT = 1280;

export const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** A number in [0, 1) that depends only on its seed, so that every run draws the same. */
export const chance = (seed: number): number => Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;

export const wave = (t: number, period: number, phase = 0): number =>
  Math.sin((2 * Math.PI * t) / period + phase);

export const path = (d: string, fill: string): string => `<path d="${d}" fill="${fill}"/>`;

export const line = (d: string, stroke: string, width: number): string =>
  `<path d="${d}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const box = (x: number, y: number, w: number, h: number, fill: string, radius = 0): string =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${radius}" fill="${fill}"/>`;

export const oval = (x: number, y: number, rx: number, ry: number, fill: string): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const dot = (x: number, y: number, r: number, fill: string): string =>
  oval(x, y, r, r, fill);

export const ring = (x: number, y: number, r: number, stroke: string, width: number): string =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;

export const place = (x: number, y: number, drawing: string, scale = 1, degrees = 0): string =>
  `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${drawing}</g>`;

export const flip = (drawing: string): string => `<g transform="scale(-1 1)">${drawing}</g>`;

export const mirrored = (drawing: string): string => drawing + flip(drawing);

export const faded = (opacity: number, drawing: string): string =>
  `<g opacity="${Math.max(0, Math.min(1, opacity))}">${drawing}</g>`;

export const around = (count: number, drawing: string): string =>
  times(count, (index) => place(0, 0, drawing, 1, (360 * index) / count));

const idOf = (colours: string[]) => `g${colours.join('').replaceAll('#', '')}`;

/** A full-width band that blends through its colours from top to bottom. */
export function band(top: number, bottom: number, ...colours: string[]): string {
  const stops = colours.map(
    (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  const id = idOf(colours);
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>${box(0, top, WIDTH, bottom - top, `url(#${id})`)}`;
}

export function glow(x: number, y: number, r: number, colour: string, strength = 0.7): string {
  const id = `${idOf([colour])}-${strength}`;
  const stop = (offset: number, share: number) =>
    `<stop offset="${offset}" stop-color="${colour}" stop-opacity="${strength * share}"/>`;
  return `<radialGradient id="${id}">${stop(0, 1)}${stop(0.5, 0.35)}${stop(1, 0)}</radialGradient>${dot(x, y, r, `url(#${id})`)}`;
}

export const fill = (colour: string, top = 0): string => box(0, top, WIDTH, HEIGHT - top, colour);

export const faces = {
  serif: 'font-family="Noto Serif Display" font-weight="700"',
  italic: 'font-family="Noto Serif Display" font-weight="700" font-style="italic"',
  tall: 'font-family="Bebas Neue" font-weight="700"',
  round: 'font-family="League Spartan" font-weight="800"',
  plain: 'font-family="League Spartan" font-weight="500"',
  brush: 'font-family="Kaushan Script"',
  sign: 'font-family="Lobster Two" font-weight="700" font-style="italic"',
};

export interface Lettering {
  face: keyof typeof faces;
  size: number;
  colour: string;
  spacing?: number;
}

export const text = (x: number, y: number, words: string, style: Lettering): string =>
  `<text x="${x}" y="${y}" text-anchor="middle" ${faces[style.face]} font-size="${style.size}" letter-spacing="${style.spacing ?? 0}" fill="${style.colour}">${words}</text>`;

export const svg = (width: number, height: number, drawing: string): Buffer =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${drawing}</svg>`,
  );
