import { box, dot, line, mirrored, oval, path, place, times, wave } from './shapes';

// Each figure stands on the origin. People are about 300 tall and face right.

export function woman(ink: string, sari: string, t: number): string {
  const wind = 12 * wave(t, 3);
  return [
    path(
      `M-14,-242 C-44,-214 -40,-170 ${-84 + wind},-132 S-112,-96 ${-122 - wind},-84 C-100,-78 -92,-60 ${-84 - wind},-46 C-60,-84 -34,-110 -12,-186Z`,
      sari,
    ),
    path(
      'M-18,-274 C-18,-300 16,-300 17,-278 L22,-269 L17,-267 C18,-256 12,-254 6,-254 L7,-243 L-9,-243 L-8,-256 C-14,-260 -18,-266 -18,-274Z',
      ink,
    ),
    dot(-22, -266, 12, ink),
    path(
      'M-9,-246 L7,-246 C14,-238 28,-224 26,-210 C22,-198 15,-192 15,-178 C28,-140 30,-70 42,0 L-50,0 C-34,-70 -38,-140 -15,-178 C-16,-196 -26,-214 -23,-230 C-21,-240 -14,-242 -9,-246Z',
      ink,
    ),
    path(
      'M-18,-242 L-2,-246 C24,-222 18,-190 23,-150 C10,-120 -16,-106 -34,-100 C-32,-150 -16,-170 -18,-242Z',
      sari,
    ),
    line('M2,-228 L16,-182 L56,-168', ink, 11),
  ].join('');
}

export const man = (ink: string): string =>
  [
    path(
      'M-19,-296 C-24,-324 14,-328 23,-312 L18,-300 L23,-288 L18,-286 C19,-274 12,-272 8,-272 L9,-260 L-11,-260 L-10,-276 C-16,-280 -19,-288 -19,-296Z',
      ink,
    ),
    path(
      'M-12,-266 L10,-264 C28,-252 30,-230 26,-200 L27,-128 L-29,-128 L-24,-190 C-34,-230 -32,-254 -12,-266Z',
      ink,
    ),
    path('M-27,-132 L25,-132 L24,-10 L42,-4 L42,0 L4,0 L0,-92 L-12,-10 L0,-3 L0,0 L-32,0Z', ink),
    line('M4,-244 L20,-192 L58,-170', ink, 15),
  ].join('');

export function dancer(ink: string, skirt: string, hem: string, t: number): string {
  const swirl = 12 * wave(t, 2);
  const edge = `M-150,${-62 + swirl} C-110,-14 -60,${-44 - swirl} -10,-24 S100,${-30 + swirl} 152,${-76 - swirl}`;
  return [
    line('M-8,-40 L-4,-4 L-18,0 M14,-40 L20,-6 L34,0', ink, 10),
    path(
      `${edge} C90,-110 40,-140 15,-184 L-15,-184 C-40,-140 -90,-100 -150,${-62 + swirl}Z`,
      skirt,
    ),
    times(7, (fold) =>
      line(
        `M${fold * 3 - 9},-176 Q${fold * 14 - 42},-110 ${fold * 36 - 108},${-46 - 3 * Math.abs(fold - 2)}`,
        `${hem}55`,
        2,
      ),
    ),
    line(edge, hem, 8),
    path(
      'M-15,-182 C-14,-204 -28,-222 -24,-240 L-6,-248 L-6,-262 L8,-262 L8,-248 L26,-240 C28,-222 14,-204 15,-182Z',
      ink,
    ),
    oval(3, -276, 16, 20, ink),
    dot(-15, -282, 11, ink),
    line(
      `M20,-238 L58,-276 L${30 + swirl},-324 L${10 + swirl},-330 M-20,-236 L-70,-226 L-116,${-240 + swirl} L-126,${-256 + swirl}`,
      ink,
      10,
    ),
  ].join('');
}

export function chaiGlass(): string {
  return [
    path('M-78,-220 L78,-220 L56,-6 Q0,8 -56,-6Z', '#ffffff40'),
    path('M-66,-168 L66,-168 L50,-22 Q0,-10 -50,-22Z', '#d98a3d'),
    oval(0, -168, 66, 10, '#f3c48b'),
    times(5, (rib) => line(`M${rib * 26 - 52},-136 L${rib * 20 - 40},-26`, '#ffffff45', 5)),
    line('M-78,-220 Q0,-204 78,-220 Q0,-234 -78,-220', '#ffffffb0', 4),
  ].join('');
}

export const cooker = (lift: number): string =>
  [
    box(130, -206, 190, 30, '#1d1d27', 15),
    box(130, -168, 176, 26, '#1d1d27', 13),
    box(-196, -176, 70, 28, '#1d1d27', 14),
    path('M-150,-190 C-140,-262 140,-262 150,-190Z', '#f4f6f8'),
    path('M-150,-180 H150 V-50 Q150,0 100,0 H-100 Q-150,0 -150,-50Z', '#dfe4ea'),
    path('M84,-180 H150 V-50 Q150,0 100,0 H50 Q84,-10 84,-50Z', '#b9c2cd'),
    box(-162, -196, 324, 22, '#97a3b2', 11),
    box(-7, -270, 14, 30, '#97a3b2'),
    box(-22, -296 - lift, 44, 40, '#1d1d27', 10),
    mirrored(
      dot(48, -112, 24, '#fff') +
        dot(44, -118, 11, '#1d1d27') +
        line('M26,-150 L72,-158', '#1d1d27', 7),
    ),
    oval(0, -54, 16, 18 + lift / 3, '#1d1d27'),
  ].join('');

export const rickshaw = (): string =>
  [
    box(-18, -70, 36, 84, '#17171c', 16),
    mirrored(
      box(118, -90, 36, 90, '#17171c', 14) +
        line('M136,-290 L186,-310', '#17171c', 7) +
        oval(192, -322, 14, 22, '#17171c'),
    ),
    path('M-150,-220 L-134,-380 Q-128,-424 -80,-424 H80 Q128,-424 134,-380 L150,-220Z', '#17171c'),
    path('M-122,-236 L-110,-366 H110 L122,-236Z', '#bfeef2'),
    dot(0, -304, 32, '#7a4326') + box(-58, -270, 116, 34, '#b98d4f', 16) + moustache(0, -294, 0.42),
    path('M-152,-224 H152 L158,-110 Q156,-62 110,-62 H-110 Q-156,-62 -158,-110Z', '#0d8a4f'),
    box(-156, -224, 312, 26, '#fff3c4', 6),
    mirrored(
      dot(104, -146, 27, '#fff3c4') +
        dot(104, -146, 17, '#fff') +
        box(88, -102, 34, 13, '#ff7a1a', 6),
    ),
    path('M-44,-56 C-44,-140 44,-140 44,-56Z', '#075c34'),
  ].join('');

export const moustache = (x: number, y: number, scale: number): string =>
  place(x, y, mirrored(path('M0,-8 C20,-26 40,2 66,-16 C62,24 18,22 0,8Z', '#17171c')), scale);

export const tiffin = (): string =>
  [
    line('M-134,-10 V-320 Q-134,-372 -80,-372 H80 Q134,-372 134,-320 V-10', '#6d4310', 12),
    line('M-46,-372 C-46,-440 46,-440 46,-372', '#6d4310', 12),
    times(3, (tier) =>
      place(
        0,
        -110 * tier,
        box(-120, -104, 240, 104, '#e9ad3c', 22) +
          box(-92, -92, 26, 80, '#fbdc8c', 13) +
          box(62, -104, 58, 104, '#cd8c22', 22) +
          box(-128, -110, 256, 16, '#a96b14', 8),
      ),
    ),
    path('M-116,-330 Q0,-376 116,-330Z', '#fbdc8c'),
  ].join('');

export function diya(t: number): string {
  const tip = 9 * wave(t, 1.3);
  const flame = (colour: string) =>
    path(`M0,0 C-70,-30 -30,-110 ${tip},-190 C30,-110 70,-30 0,0Z`, colour);
  return [
    oval(0, -92, 150, 26, '#7a2d0e'),
    place(0, -92, flame('#ff9d1c') + place(0, -2, flame('#fff3c4'), 0.6)),
    path('M-152,-92 Q0,-48 152,-92 C136,34 -136,34 -152,-92Z', '#c8551b'),
    times(9, (bead) => dot(bead * 27 - 108, -38 - 1.3 * (bead - 4) ** 2, 6, '#ffd47a')),
  ].join('');
}

export const kite = (left: string, right: string): string =>
  [
    path('M0,-70 L-64,0 L0,70Z', left),
    path('M0,-70 L64,0 L0,70Z', right),
    path('M0,62 L-20,96 H20Z', left),
    line('M0,-70 V70 M-64,0 Q0,-56 64,0', '#00000040', 2),
  ].join('');
