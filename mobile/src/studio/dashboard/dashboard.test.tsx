import { fireEvent, screen } from 'expo-router/testing-library';
import { FlatList } from 'react-native';

import { api, refuse } from '../../../testing/api';
import { openApp, pass, press } from '../../../testing/app';

const counts = (views, plays = 0, cueClicks = 0) => ({ views, plays, cueClicks });

const stats = (name, views) => ({
  seriesId: name,
  name,
  ...counts(views, 2, 1),
  episodes: [{ episodeId: `${name}-1`, number: 1, title: name, ...counts(9, 2, 1) }],
});

const found = async (label) => expect(await screen.findByLabelText(label)).toBeOnTheScreen();

test('it gives totals, days, series and episodes for 7 days and for 30', async () => {
  api.on('getDashboard', ({ query }) => {
    const views = query.days === '7' ? 4 : 120_000;
    const days = [
      { day: '2027-01-05', ...counts(views, 2, 1) },
      { day: '2027-01-06', ...counts(1) },
    ];
    return { items: [stats('Rain', views + 1)], days };
  });
  await openApp('/studio/dashboard');
  await found('Views: 5');
  await found('Views per day. 5 Jan: 4, 6 Jan: 1');
  await found('Rain. Views: 5. Plays: 2. Cue clicks: 1');
  await found('1. Rain. Views: 9. Plays: 2. Cue clicks: 1');
  expect(screen.getByText(/Episode views don’t add to the series’ views/)).toBeOnTheScreen();

  await press('30 days', 'radio');
  await found('Views: 1,20,001');
});

test('more series load at the end of the list', async () => {
  api.on('getDashboard', ({ query }) =>
    query.cursor
      ? { items: [stats('Older', 1)], days: [] }
      : { items: [stats('Newer', 1)], days: [], nextCursor: 'next' },
  );
  await openApp('/studio/dashboard');
  await found(/^Newer/);
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await found(/^Older/);
});

test('a failure offers Retry, and an empty account is told what to do', async () => {
  api.on('getDashboard', refuse('internal'));
  await openApp('/studio/dashboard');
  await pass(10_000);
  api.on('getDashboard', { items: [], days: [] });
  await press('Retry');
  expect(await screen.findByText('Nothing to count yet')).toBeOnTheScreen();
});
