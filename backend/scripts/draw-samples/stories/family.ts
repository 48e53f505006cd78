import { kite, man, tiffin } from '../figures';
import { cloud, mandala, skyline, steam } from '../scenery';
import { band, box, dot, fill, line, oval, place, times, wave } from '../shapes';
import type { Story } from '../story';

export const family: Story[] = [
  {
    name: 'Papa Ki Patang',
    title: ['Papa Ki', 'Patang'],
    lettering: { face: 'sign', size: 130, colour: '#ffffff' },
    setting: 'Ahmedabad, Uttarayan',
    dialogue: ['Hold tight, and it falls.', 'Is this still about the kite, Papa?'],
    episodes: ['The String', 'Rooftop Rivals', 'A Good Wind', 'Letting Go'],
    scene: (t) => [
      band(0, 760, '#1787e0', '#8fd6fa', '#fff0cf'),
      cloud(130 + 3 * t, 330, 1.1, '#ffffffcc') + cloud(620 + 2 * t, 480, 0.8, '#ffffffcc'),
      skyline(12, 760, 170, '#f0ac86'),
      line(`M312,640 Q440,520 ${490 + 14 * wave(t, 4)},230`, '#ffffff', 2),
      place(490 + 14 * wave(t, 4), 220, kite('#f0303f', '#ffd23f'), 1.7, 18 + 7 * wave(t, 3)),
      place(150, 150 + 10 * wave(t, 3), kite('#7a3fe0', '#ff8fc4'), 0.7, -16),
      place(630, 400 + 8 * wave(t, 4), kite('#0f9d58', '#ffffff'), 0.45, 24),
      fill('#152a5c', 750),
      place(160, 752, man('#152a5c'), 1.1) + place(274, 752, man('#152a5c'), 0.66),
    ],
  },
  {
    name: 'Nani’s Tiffin',
    title: ['Nani’s', 'Tiffin'],
    lettering: { face: 'brush', size: 140, colour: '#fff1dc' },
    setting: 'Indore, lunchtime',
    dialogue: ['There is a note under the rotis.', 'There is one every day. Read it.'],
    episodes: ['Under the Rotis', 'Extra Ghee', 'The Secret Masala', 'Sunday Lunch'],
    scene: (t) => [
      fill('#fbe6c4'),
      place(360, 420, mandala('#e0663a77'), 1.2),
      steam(t, 360, 260, '#ffffff'),
      fill('#9c2f1c', 700),
      box(0, 700, 720, 26, '#1f6b52') + times(18, (n) => dot(20 + n * 40, 713, 5, '#fbe6c4')),
      oval(360, 702, 200, 12, '#00000040'),
      place(360, 702, tiffin(), 1.2),
    ],
  },
];
