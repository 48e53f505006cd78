import { dancer, man, woman } from '../figures';
import { birds, mandala, palace, ripples, skyline, stars, sun, temple } from '../scenery';
import { band, box, fill, flip, glow, line, oval, path, place, times, wave } from '../shapes';
import type { Story } from '../story';

export const drama: Story[] = [
  {
    name: 'The Haveli Heir',
    title: ['THE HAVELI', 'HEIR'],
    lettering: { face: 'serif', size: 98, colour: '#ffd98a', spacing: 2 },
    setting: 'Jaisalmer, after the funeral',
    dialogue: ['The will names one heir.', 'Then why is the maid holding the keys?'],
    episodes: [
      'The Will',
      'A Locked Wing',
      'Blood and Ink',
      'The Portrait',
      'The Keys',
      'Rightful',
    ],
    scene: (t) => [
      band(0, 700, '#8c2410', '#e8701a', '#ffd27a'),
      sun(360, 300, 170, '#fff0c2'),
      birds(t, 110, '#5a1a0c'),
      place(360, 660, palace('#7d2a12', '#ffc861'), 1.1),
      path('M0,670 Q200,610 420,660 T720,640 V1280 H0Z', '#4d170b'),
      path('M0,760 Q260,720 720,790 V1280 H0Z', '#230904'),
      place(170, 764, woman('#230904', '#ffb627', t), 1.05),
    ],
  },
  {
    name: 'CEO Bahu',
    title: ['CEO', 'BAHU'],
    lettering: { face: 'round', size: 132, colour: '#ffffff', spacing: 10 },
    setting: 'Gurugram, 41st floor',
    dialogue: ['Who bought our company?', 'The one who makes your tea, Papaji.'],
    episodes: ['Majority Stake', 'Board Meeting', 'Hostile Dinner', 'The Audit', 'Her Chair'],
    scene: (t) => [
      band(0, 780, '#02261f', '#0a7d5c', '#b9f5c8'),
      stars(t, 240),
      skyline(80, 770, 520, '#17916c'),
      skyline(34, 770, 330, '#075541', '#e6ffb8'),
      glow(360, 430, 330, '#eaffd9'),
      times(4, (n) => box(n * 380 - 216, 0, 12, 780, '#01140f')),
      box(0, 120, 720, 10, '#01140f'),
      fill('#01140f', 764),
      place(380, 768, woman('#01140f', '#f5c542', t), 1.95),
    ],
  },
  {
    name: 'Letters from Banaras',
    title: ['Letters from', 'Banaras'],
    lettering: { face: 'italic', size: 100, colour: '#fff4e6' },
    setting: 'The ghats at dawn',
    dialogue: ['Forty letters, and none was posted.', 'Your father knew the address by heart.'],
    episodes: ['The Tin Box', 'No Stamp', 'The Boatman', 'Return to Sender'],
    scene: (t) => [
      band(0, 580, '#5a6fb5', '#e7a3b4', '#ffe0b0'),
      sun(520, 400, 78, '#fffaf0'),
      birds(t, 150, '#4b3f77'),
      temple(400, 570, 0.6, '#b584a8') + temple(660, 570, 0.5, '#b584a8'),
      temple(120, 530, 1.35, '#5d4683') + temple(260, 550, 0.9, '#5d4683'),
      times(5, (step) => box(0, 520 + step * 12, 330 + step * 34, 13, '#4b3873')),
      band(576, 1280, '#d99aa8', '#3d3470', '#181538', '#0e0c24'),
      ripples(t, 520, 590, '#fff4e6'),
      place(
        400 + 5 * t,
        730,
        path('M-170,-44 Q0,-10 180,-52 Q130,14 0,14 Q-130,14 -170,-44Z', '#181538') +
          place(70, -16, flip(man('#181538')), 0.5) +
          line('M30,-150 L60,50', '#181538', 4),
        1,
        1.5 * wave(t, 4),
      ),
    ],
  },
  {
    name: 'Ghungroo Gali',
    title: ['Ghungroo', 'Gali'],
    lettering: { face: 'brush', size: 136, colour: '#ffd47a' },
    setting: 'Lucknow, opening night',
    dialogue: ['No daughter of mine will dance.', 'Then watch me as a stranger.'],
    episodes: ['First Bell', 'The Vow', 'Sixteen Beats', 'Understudy', 'Full House'],
    scene: (t) => [
      band(0, 1280, '#4a0410', '#a30f22', '#1f0207'),
      glow(360, 420, 400, '#ff8a3d'),
      place(360, 410, mandala('#ffcf70aa'), 1.05),
      fill('#1f0207', 740),
      oval(360, 744, 270, 22, '#7d1a16'),
      place(360, 744, dancer('#1f0207', '#fff1dc', '#e8a020', t), 1.65),
    ],
  },
];
