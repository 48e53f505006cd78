import { man } from '../figures';
import { pine, ridge, stars, sun } from '../scenery';
import {
  band,
  box,
  dot,
  faded,
  fill,
  glow,
  line,
  path,
  place,
  ring,
  text,
  times,
  wave,
} from '../shapes';
import type { Story } from '../story';

const bus = () =>
  path('M140,-44 L520,-110 V20Z', '#fff3b055') +
  box(-150, -120, 296, 104, '#b3202c', 16) +
  times(6, (pane) => box(-134 + pane * 46, -104, 36, 36, '#ffe9a3', 4)) +
  dot(20, -80, 9, '#04090f') +
  box(-110, -138, 150, 20, '#04090f', 5) +
  dot(-90, -16, 21, '#04090f') +
  dot(90, -16, 21, '#04090f');

export const thriller: Story[] = [
  {
    name: 'Kamra No. 13',
    title: ['KAMRA', 'NO. 13'],
    lettering: { face: 'tall', size: 170, colour: '#ffffff', spacing: 12 },
    setting: 'A hotel with twelve rooms',
    dialogue: ['Sir, we have no room thirteen.', 'Then who gave me this key?'],
    episodes: ['Check-In', 'The Register', 'Do Not Disturb', 'Room Service', 'Check-Out'],
    scene: (t) => [
      fill('#0b0305'),
      faded(0.8 + 0.2 * wave(t, 2.5), glow(360, 420, 460, '#e3121f')),
      box(226, 176, 268, 474, '#1a0406'),
      box(240, 190, 240, 460, '#ff3b30'),
      glow(360, 470, 190, '#ffd0a0'),
      path(`M480,190 L${440 + 14 * wave(t, 8)},214 V630 L480,650Z`, '#5c0a10'),
      fill('#0b0305', 650),
      path('M240,650 H480 L760,1280 H-40Z', '#8f0f17'),
      path('M318,650 H392 L470,1280 H230Z', '#0b0305'),
      band(660, 1280, '#0b030500', '#0b0305e0', '#0b0305'),
      place(350, 652, man('#0b0305'), 1.2),
      text(360, 150, '13', { face: 'serif', size: 72, colour: '#ffb199' }),
    ],
  },
  {
    name: 'Missed Call at 3:07',
    title: ['MISSED CALL', 'AT 3:07'],
    lettering: { face: 'tall', size: 138, colour: '#b6ff5c', spacing: 4 },
    setting: 'Bengaluru, 3:07 am',
    dialogue: ['It is calling from my own number.', 'Whatever you do, do not pick up.'],
    episodes: ['Unknown Caller', 'Voicemail', 'Call Waiting', 'Last Seen', 'Pick Up'],
    scene: (t) => [
      fill('#030a08'),
      glow(360, 400, 460, '#19c37d', 0.6),
      times(4, (n) => faded(0.7 - 0.17 * n, ring(360, 400, 220 + 60 * n, '#5cffb0', 3))),
      place(
        360,
        400,
        [
          box(-142, -274, 284, 548, '#010403', 40),
          box(-130, -262, 260, 524, '#0f3d30', 30),
          text(0, -140, '3:07', { face: 'plain', size: 100, colour: '#eafff4' }),
          dot(0, -44, 36, '#5cffb0') + path('M-66,62 C-66,-16 66,-16 66,62Z', '#5cffb0'),
          text(0, 112, 'You', { face: 'plain', size: 36, colour: '#eafff4' }),
          dot(-66, 190, 32, '#ff3b30') + dot(66, 190, 32 + 4 * wave(t, 1), '#2fe06f'),
          line('M-82,195 Q-66,180 -50,195 M56,177 Q56,200 79,200', '#fff', 8),
        ].join(''),
        1,
        -9,
      ),
    ],
  },
  {
    name: 'Night Bus to Spiti',
    title: ['NIGHT BUS', 'TO SPITI'],
    lettering: { face: 'round', size: 108, colour: '#dff3ff', spacing: 4 },
    setting: 'Above the tree line',
    dialogue: ['Eleven passengers got on.', 'Count again. There are twelve.'],
    episodes: ['Seat 12', 'Hairpin', 'No Signal', 'The Pass'],
    scene: (t) => [
      band(0, 640, '#04101f', '#1d4a66', '#6fa7b8'),
      stars(t, 380),
      sun(500, 220, 96, '#eaf7f7'),
      ridge(4, 520, 240, '#4b7f96'),
      ridge(17, 620, 190, '#27506a'),
      ridge(29, 720, 130, '#122c40'),
      place(270 + 14 * t, 734 + 1.5 * wave(t, 0.7), bus(), 1.1),
      fill('#04090f', 736),
      pine(36, 750, 1.9, '#04090f') + pine(690, 750, 1.4, '#04090f'),
    ],
  },
  {
    name: 'The Only Witness',
    title: ['THE ONLY', 'WITNESS'],
    lettering: { face: 'tall', size: 160, colour: '#14110a', spacing: 4 },
    setting: 'Kolkata, the flat next door',
    dialogue: ['I saw nothing, Inspector.', 'I have not asked you anything yet.'],
    episodes: ['Through the Keyhole', 'The Statement', 'Alibi', 'Cross-Examined', 'Verdict'],
    scene: (t) => [
      band(0, 1280, '#f2c014', '#eaa50c', '#d9820a'),
      dot(360, 300, 190, '#14110a'),
      path('M290,440 H430 L510,720 H210Z', '#14110a'),
      path('M210,304 Q360,160 510,304 Q360,430 210,304Z', '#fff6df'),
      place(
        360 + 42 * wave(t, 5, 0.6),
        298,
        dot(0, 0, 58, '#9a4a12') + dot(0, 0, 30, '#14110a') + dot(18, -18, 11, '#fff'),
      ),
      line('M204,304 Q360,164 516,304', '#14110a', 18),
    ],
  },
];
