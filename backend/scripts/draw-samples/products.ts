import { chaiGlass, diya, tiffin } from './figures';
import { around, box, dot, line, mirrored, oval, path, place, ring, times } from './shapes';

const GOLD = '#e0a526';

const jhumka = () =>
  line('M0,-130 V-40', GOLD, 8) +
  place(0, -140, around(8, dot(0, -30, 14, GOLD)) + dot(0, 0, 22, '#b3123a')) +
  path('M-92,70 C-92,-80 92,-80 92,70Z', GOLD) +
  line('M-76,16 Q0,36 76,16', '#fbdc8c', 6) +
  box(-98, 60, 196, 18, '#b3123a', 9) +
  times(7, (n) => line(`M${n * 28 - 84},78 v22`, GOLD, 4) + dot(n * 28 - 84, 110, 12, '#fff'));

const umbrella = () =>
  line('M0,-190 V150 C0,204 -64,204 -64,150', '#3b2418', 12) +
  path(
    'M-210,0 C-190,-230 190,-230 210,0 Q157,-36 105,0 Q52,-36 0,0 Q-52,-36 -105,0 Q-157,-36 -210,0Z',
    '#f0303f',
  );

const watch = () =>
  box(-52, -220, 104, 440, '#6b3a1e', 26) +
  dot(0, 0, 116, GOLD) +
  dot(0, 0, 100, '#fffaf0') +
  around(12, line('M0,-88 v14', '#17171c', 5)) +
  line('M-40,-30 L0,0 L56,-48', '#17171c', 7);

const bangles = () =>
  ['#0d8a4f', GOLD, '#b3123a', GOLD, '#0d8a4f']
    .map((colour, n) =>
      place(n * 34 - 68, 0, ring(0, 0, 130, colour, 18) + around(20, dot(0, -130, 4, '#fff'))),
    )
    .join('');

const chaiSet = () => oval(0, 124, 220, 24, '#0b5551') + mirrored(place(96, 120, chaiGlass(), 1.1));

/** Each is drawn around the origin, within a square of 480. */
export const products = {
  jhumkas: {
    title: 'Pearl drop jhumkas',
    priceText: '₹1,299',
    ground: '#f9d9df',
    drawing: mirrored(place(112, 20, jhumka())),
  },
  'chai-glasses': {
    title: 'Cutting chai glasses, set of 6',
    priceText: '₹449',
    ground: '#12857f',
    drawing: chaiSet(),
  },
  umbrella: {
    title: 'Red monsoon umbrella',
    priceText: '₹699',
    ground: '#d5e9fa',
    drawing: place(0, 0, umbrella(), 0.95, 16),
  },
  watch: {
    title: 'Leather strap watch',
    priceText: '₹2,499',
    ground: '#dfe8dc',
    drawing: place(0, 0, watch(), 0.95, 24),
  },
  bangles: {
    title: 'Lac bangles, set of 5',
    priceText: '₹549',
    ground: '#fdf0d5',
    drawing: bangles(),
  },
  tiffin: {
    title: 'Three-tier brass tiffin',
    priceText: '₹1,850',
    ground: '#cfe8e0',
    drawing: place(0, 196, tiffin(), 0.92),
  },
  diya: {
    title: 'Painted clay diyas',
    priceText: null,
    ground: '#14284d',
    drawing: place(0, 170, diya(0), 1.2),
  },
};
