import { act, screen } from '@testing-library/react-native';

import { checkpointProgress, setFavorite } from '@/sync/writes';

import { api, refuse } from '../../../testing/api';
import { openApp, pass, press } from '../../../testing/app';
import { phone, setOnline } from '../../../testing/phone';
import { anEpisode, aSeries } from '../../../testing/replies';

let app;

async function expectLoggedOut() {
  await pass(5000);
  expect(app.getPathname()).toBe('/sign-in');
  expect([...phone.storage, ...phone.keychain]).toEqual([]);
}

beforeEach(async () => {
  app = await openApp('/profile');
});

test('Log out sends what is waiting, then ends the sign-in and wipes the phone', async () => {
  checkpointProgress(anEpisode(), 17);
  await press('Log out');
  await expectLoggedOut();
  expect(api.received.slice(-2).map(({ name }) => name)).toEqual(['saveProgress', 'logOut']);
});

test('Log out works when the server fails', async () => {
  api.on('logOut', refuse('unavailable'));
  await press('Log out');
  await expectLoggedOut();
});

describe('with a favorite that cannot be sent', () => {
  beforeEach(async () => {
    act(() => setOnline(false));
    await act(() => setFavorite(aSeries(), true));
    await press('Log out');
    expect(screen.getByText('Log out and lose unsent changes?')).toBeOnTheScreen();
  });

  test('staying keeps it, and it is sent on reconnecting', async () => {
    await press('Stay signed in');
    act(() => setOnline(true));
    await pass();
    expect(api.calls('saveFavorites')).toHaveLength(1);
    expect(app.getPathname()).toBe('/profile');
  });

  test('agreeing discards it', async () => {
    await press('Discard and log out');
    act(() => setOnline(true));
    await expectLoggedOut();
    expect(api.calls('saveFavorites')).toEqual([]);
  });
});
