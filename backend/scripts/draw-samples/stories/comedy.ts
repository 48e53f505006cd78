import { cooker, moustache, rickshaw } from '../figures';
import { rays, steam } from '../scenery';
import { box, dot, fill, line, mirrored, oval, path, place, ring, times, wave } from '../shapes';
import type { Story } from '../story';

const INK = '#17171c';

const uncle = (t: number) =>
  path('M-190,250 C-190,110 190,110 190,250Z', '#fff') +
  mirrored(dot(122, 0, 26, '#b9743f') + oval(104, -60, 30, 50, '#d9d9de')) +
  oval(0, -6, 118, 146, '#cf8a52') +
  mirrored(
    dot(50, -24, 38, '#fff') +
      dot(46, -22, 11, INK) +
      ring(50, -24, 38, INK, 9) +
      line(`M22,-80 L82,${-90 + 6 * wave(t, 1)}`, INK, 12),
  ) +
  oval(0, 88, 32, 20 + 10 * wave(t, 0.5), '#6b1420') +
  moustache(0, 50, 1.4);

const mango = (t: number) =>
  line('M-50,190 L-64,290 H-104 M50,190 L64,290 H104', INK, 14) +
  line(`M-170,30 L-240,90 L-180,130 M170,10 L240,-20 L${254 + 20 * wave(t, 1)},-96`, INK, 14) +
  path(
    'M10,-220 C190,-220 230,-20 150,120 C100,210 -20,240 -130,210 C-170,196 -150,150 -166,90 C-220,-80 -150,-220 10,-220Z',
    '#ffb21e',
  ) +
  path(
    'M110,-192 C220,-110 200,40 150,120 C100,210 -20,240 -130,210 C90,190 190,0 110,-192Z',
    '#ff7f1f',
  ) +
  path('M10,-220 C20,-310 120,-330 190,-300 C160,-230 80,-206 10,-220Z', '#8ee05a') +
  mirrored(
    path('M8,-84 H130 C130,16 16,16 8,-60 H0 V-84Z', INK) + line('M50,-64 L36,-42', '#fff', 6),
  ) +
  line('M-50,56 Q10,108 66,44', INK, 12);

export const comedy: Story[] = [
  {
    name: 'Meter Down',
    title: ['METER', 'DOWN'],
    lettering: { face: 'round', size: 144, colour: '#ffd91f' },
    setting: 'Somewhere in traffic',
    dialogue: ['Bhaiya, will you go to the airport?', 'No. But I can offer life advice.'],
    episodes: ['No Change', 'The Shortcut', 'One and a Half', 'Horn OK', 'Return Fare'],
    scene: (t) => [
      fill('#ffc400'),
      rays(360, 480, '#ffdd55'),
      fill(INK, 730),
      place(360, 722 + 4 * wave(t, 0.5), rickshaw(), 1.35, -3),
    ],
  },
  {
    name: 'Three Whistles',
    title: ['Three', 'Whistles'],
    lettering: { face: 'sign', size: 150, colour: '#ffffff' },
    setting: 'A bachelor kitchen',
    dialogue: ['Maa said to wait for three whistles.', 'That was the eleventh.'],
    episodes: ['Dal on the Ceiling', 'Salt to Taste', 'The Landlady', 'Leftovers'],
    scene: (t) => [
      fill('#19b9c9'),
      times(9, (n) => line(`M${n * 90},0 V720 M0,${n * 90} H720`, '#5fd6e0', 3)),
      steam(t, 330, 300, '#ffffff'),
      fill('#d9303f', 720),
      times(7, (n) =>
        path(
          `M${210 + n * 40},722 q-22,-20 0,${-56 + 8 * wave(t, 0.6, n * 2)} q22,36 0,${56 - 8 * wave(t, 0.6, n * 2)}`,
          '#ffd23f',
        ),
      ),
      place(330, 680, cooker(10 + 10 * wave(t, 0.5)), 1.15),
    ],
  },
  {
    name: 'Uncle on Mute',
    title: ['UNCLE', 'ON MUTE'],
    lettering: { face: 'round', size: 134, colour: '#ffffff' },
    setting: 'The housing society call',
    dialogue: ['He has been speaking for an hour.', 'Nobody tell him.'],
    episodes: ['Am I Audible', 'The Parking Motion', 'Forwarded Many Times', 'Any Other Business'],
    scene: (t) => [
      fill('#5a2fd6'),
      box(70, 110, 580, 590, '#ffffff', 44),
      box(82, 122, 556, 566, '#ff9ec4', 34),
      place(360, 400, uncle(t), 1.15),
      place(
        590,
        660,
        dot(0, 0, 76, '#f0303f') +
          box(-15, -42, 30, 54, '#fff', 15) +
          line('M-30,-2 C-30,38 30,38 30,-2 M0,30 V44 M-40,-40 L40,40', '#fff', 7),
      ),
    ],
  },
  {
    name: 'Mango Republic',
    title: ['Mango', 'Republic'],
    lettering: { face: 'brush', size: 144, colour: '#fff6c9' },
    setting: 'Ratnagiri, election week',
    dialogue: ['Who put a mango on the ballot?', 'Careful. It is leading.'],
    episodes: ['The Nomination', 'Ripe for Office', 'Exit Poll', 'Pickle'],
    scene: (t) => [
      fill('#0f9d58'),
      rays(360, 400, '#22b36b'),
      fill('#075c34', 716),
      place(356, 426, mango(t)),
    ],
  },
];
