import {
  around,
  box,
  chance,
  dot,
  faded,
  glow,
  HEIGHT,
  line,
  mirrored,
  path,
  place,
  ring,
  times,
  wave,
  WIDTH,
} from './shapes';

export const stars = (t: number, depth = 600): string =>
  times(60, (n) =>
    faded(
      0.6 + 0.4 * wave(t, 3, n),
      dot(chance(n + 1) * WIDTH, chance(n + 70) * depth, 1 + 1.6 * chance(n + 200), '#fff'),
    ),
  );

export const sun = (x: number, y: number, r: number, colour: string): string =>
  glow(x, y, r * 2.4, colour) + dot(x, y, r, colour);

export const birds = (t: number, y: number, ink: string): string =>
  times(6, (n) => {
    const lift = 6 * wave(t, 0.9, n);
    const x = ((420 + chance(n + 5) * 220 + t * 16) % 800) - 40;
    return place(
      x,
      y + chance(n + 31) * 130,
      mirrored(line(`M0,0 Q7,-9 17,${-4 + lift}`, ink, 3)),
      0.7 + chance(n),
    );
  });

export const cloud = (x: number, y: number, scale: number, colour: string): string =>
  place(
    x,
    y,
    path(
      'M-110,0 a30,30 0 0 1 22,-50 a48,48 0 0 1 88,-26 a40,40 0 0 1 68,24 a27,27 0 0 1 30,52Z',
      colour,
    ),
    scale,
  );

export function skyline(
  seed: number,
  base: number,
  tallest: number,
  ink: string,
  lit = '',
): string {
  return times(11, (n) => {
    const [x, height] = [n * 68 - 14, tallest * (0.35 + 0.65 * chance(seed + n))];
    const windows = times(lit ? Math.floor(height / 26) * 3 : 0, (pane) =>
      chance(seed + n * 97 + pane) > 0.62
        ? box(x + 10 + (pane % 3) * 17, base - height + 14 + Math.floor(pane / 3) * 24, 8, 11, lit)
        : '',
    );
    const mast = chance(seed + n + 40) > 0.6 ? box(x + 28, base - height - 34, 4, 36, ink) : '';
    return box(x, base - height, 62, height, ink) + box(x, base - 40, 70, 41, ink) + mast + windows;
  });
}

const archway = (x: number, y: number, scale: number, colour: string) =>
  place(x, y, path('M-10,0 V-22 Q-10,-32 0,-38 Q10,-32 10,-22 V0Z', colour), scale);

function tower(x: number, height: number, scale: number, ink: string, lit: string): string {
  const dome = path('M-36,0 C-56,-40 -16,-56 -2,-78 V-100 H2 V-78 C16,-56 56,-40 36,0Z', ink);
  const crown =
    dome + box(-52, -2, 104, 8, ink) + archway(-18, 56, 1, lit) + archway(18, 56, 1, lit);
  return box(x - 38 * scale, -height, 76 * scale, height, ink) + place(x, -height, crown, scale);
}

/** Stands on the origin, 620 wide. */
export const palace = (ink: string, lit: string): string =>
  box(-290, -130, 580, 131, ink) +
  box(-170, -190, 340, 70, ink) +
  mirrored(
    tower(270, 200, 0.75, ink, lit) +
      tower(150, 250, 0.85, ink, lit) +
      times(5, (n) => archway(76 + n * 42, -50, 1.1, lit)),
  ) +
  tower(0, 290, 1.7, ink, lit) +
  archway(0, 0, 3.4, lit);

export const temple = (x: number, base: number, scale: number, ink: string): string =>
  place(
    x,
    base,
    path(
      'M-70,0 V-70 H-52 C-50,-150 -30,-220 -12,-246 H-18 V-258 H-2 V-310 L40,-298 L2,-286 V-258 H18 V-246 H12 C30,-220 50,-150 52,-70 H70 V0Z',
      ink,
    ),
    scale,
  );

export const ridge = (seed: number, base: number, height: number, ink: string): string =>
  path(
    `M0,${HEIGHT} ${times(9, (n) => `L${n * 90},${base - height * (0.5 * (n % 2) + 0.5 * chance(seed + n))} `)} V${HEIGHT}Z`,
    ink,
  );

export const pine = (x: number, base: number, scale: number, ink: string): string =>
  place(
    x,
    base,
    mirrored(path('M-1,-260 L26,-196 H12 L44,-128 H24 L62,-52 H7 V0 H-1Z', ink)),
    scale,
  );

export const rain = (t: number): string =>
  times(46, (n) => {
    const y = ((chance(n + 9) * 1000 + t * 480) % 1000) - 60;
    return line(`M${chance(n + 300) * 860 - y * 0.16},${y} l-7,44`, '#cfe8ff66', 2);
  });

export const ripples = (t: number, x: number, top: number, colour: string): string =>
  times(9, (n) => {
    const width = 210 - n * 16 + 30 * wave(t, 4, n * 2);
    return faded(
      0.8 - n * 0.08,
      box(x - width / 2 + 14 * wave(t, 5, n), top + n * 19, width, 5, colour, 3),
    );
  });

export const rays = (x: number, y: number, colour: string): string =>
  place(x, y, around(16, path('M0,0 L-110,-1100 H110Z', colour)));

export const mandala = (colour: string): string =>
  [120, 212, 296].map((r) => ring(0, 0, r, colour, 3)).join('') +
  around(12, line('M0,-120 C-44,-150 -22,-186 0,-208 C22,-186 44,-150 0,-120', colour, 3)) +
  around(
    24,
    line('M-27,-211 C-34,-250 -12,-266 0,-290 C12,-266 34,-250 27,-211', colour, 3) +
      dot(0, -244, 6, colour),
  ) +
  around(48, dot(0, -314, 5, colour));

export const garland = (x: number, flowers: number, sway: number): string =>
  place(
    x,
    -10,
    times(flowers, (n) => dot(0, n * 22, 14, n % 4 < 2 ? '#ff9a12' : '#ffd23f')) +
      path(`M-9,${flowers * 22 - 10} h18 l-9,36Z`, '#2f8f4e'),
    1,
    sway,
  );

export const lanterns = (t: number): string =>
  times(12, (n) => {
    const y = 40 + chance(n + 3) * 700 - t * (10 + n);
    const lantern =
      glow(0, 0, 50, '#ffb347') + path('M-13,-16 Q0,-24 13,-16 L9,16 H-9Z', '#ffd98a');
    return place(30 + chance(n + 50) * 660, y, lantern, 0.5 + 0.8 * chance(n + 90));
  });

export const steam = (t: number, x: number, y: number, colour: string): string =>
  times(5, (n) => {
    const age = (t / 2 + n / 5) % 1;
    return faded(
      1.2 - 1.2 * age,
      cloud(x + 90 * age * (n % 2 ? 1 : -1), y - 190 * age, 0.2 + 0.6 * age, colour),
    );
  });
