import { fireEvent, render, screen } from '@testing-library/react-native';

import { pass } from '../../testing/app';
import { livePlayers, videoWorld } from '../../testing/expo-video';
import { anEpisode } from '../../testing/replies';
import { EpisodePreview } from './episode-preview';
import { playback } from './playback';

jest.mock('expo-router', () => ({
  useFocusEffect: (effect) => require('react').useEffect(effect, [effect]),
}));

const episode = anEpisode();

it('takes the pool’s place, follows the position in silence, and releases its player', async () => {
  playback.preload(anEpisode());
  const view = render(<EpisodePreview episode={episode} positionSec={12} />);
  await pass(1000);
  expect(livePlayers()).toMatchObject([{ uri: episode.playbackUrl, positionSec: 12 }]);

  view.rerender(<EpisodePreview episode={episode} positionSec={60} />);
  await pass(1000);
  expect(livePlayers()).toMatchObject([{ positionSec: 59.9, starts: [] }]);

  view.unmount();
  expect(livePlayers()).toEqual([]);
});

it('offers Retry when the video fails', async () => {
  videoWorld.refuses = () => true;
  render(<EpisodePreview episode={episode} positionSec={5} />);
  await pass(1000);
  videoWorld.refuses = () => false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await pass(1000);
  expect(livePlayers()).toMatchObject([{ status: 'readyToPlay', positionSec: 5 }]);
  expect(screen.queryByRole('button')).toBeNull();
});
