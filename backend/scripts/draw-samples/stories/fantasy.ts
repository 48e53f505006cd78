import { diya } from '../figures';
import { cloud, lanterns, mandala, palace, stars, sun } from '../scenery';
import { band, faded, glow, path, place, wave } from '../shapes';
import type { Story } from '../story';

export const fantasy: Story[] = [
  {
    name: 'The Floating Mahal',
    title: ['The Floating', 'Mahal'],
    lettering: { face: 'italic', size: 100, colour: '#f3e3ff' },
    setting: 'Once in a hundred full moons',
    dialogue: ['It comes down for one night only.', 'And it never leaves empty.'],
    episodes: ['Full Moon', 'The Rope Ladder', 'Court of Clouds', 'Before Dawn'],
    scene: (t) => [
      band(0, 1280, '#140a45', '#6a34c2', '#2b1470', '#0b0526'),
      stars(t),
      sun(360, 300, 210, '#ead9ff'),
      place(
        360,
        520,
        palace('#22105c', '#ffd98a') +
          path(
            'M-310,0 H310 L240,70 L180,60 L110,170 L60,140 L0,270 L-70,150 L-130,170 L-190,70 L-250,80Z',
            '#170a45',
          ),
        0.85,
      ),
      cloud(90 + 4 * t, 640, 1.4, '#a77be888') + cloud(640 - 4 * t, 690, 1.6, '#8d5fdc88'),
      lanterns(t),
    ],
  },
  {
    name: 'The Ninth Diya',
    title: ['THE NINTH', 'DIYA'],
    lettering: { face: 'serif', size: 102, colour: '#ffd47a', spacing: 3 },
    setting: 'The night of no moon',
    dialogue: ['Eight lamps keep the door shut.', 'So who lit the ninth?'],
    episodes: ['Eight Lamps', 'The Wick', 'What Came In', 'The Last Flame'],
    scene: (t) => [
      band(0, 1280, '#061a33', '#0b2f4d', '#030b18'),
      place(360, 400, mandala('#e0a84699'), 1.1),
      faded(0.9 + 0.1 * wave(t, 1.3), glow(360, 400, 340, '#ff9d1c')),
      place(360, 660, diya(t), 1.45),
    ],
  },
];
