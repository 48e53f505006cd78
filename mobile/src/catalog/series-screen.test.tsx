import { impactAsync } from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { api, neverAnswer, refuse } from '../../testing/api';
import { button, openApp, pass, press } from '../../testing/app';
import { setOnline } from '../../testing/phone';
import { aSeries, cardOf } from '../../testing/replies';

const at = (positionSec, completed = false) => ({
  progress: { positionSec, completed, updatedAt: '2026-02-01T00:00:00.000Z' },
});

const sent = (route) => api.calls(route).flatMap(({ body }) => body.items);

async function openSeries(series) {
  api.on('getEpisode', ({ params }) => series.episodes.find(({ id }) => id === params.id));
  api.on('getSeries', series);
  const app = await openApp(`/series/${series.id}`);
  await screen.findByText('Episodes');
  return app;
}

async function openHomeWith(series) {
  api.on('getCatalog', { rows: [{ genre: 'Drama', items: [cardOf(series)] }] });
  await openApp();
  await screen.findByText(series.name);
}

test('it shows the series with its progress, and Play resumes the first unfinished episode', async () => {
  const series = aSeries({ episodes: [at(58, true), at(15), {}] });
  const app = await openSeries(series);

  expect(screen.getByText('Drama · 3 episodes')).toBeVisible();
  expect(screen.getByText('by @studio_one')).toBeVisible();
  expect(screen.getByText('1 of 3 watched')).toBeVisible();
  expect(button('Episode 1, Episode title 1, Watched')).toBeVisible();
  expect(button('Episode 2, Episode title 2, 0:45 left')).toBeVisible();
  expect(button('Episode 3, Episode title 3, 1:00')).toBeVisible();

  await press('Resume EP 2');
  await screen.findByLabelText('Close player');
  expect(app.getPathnameWithParams()).toBe(`/watch/${series.id}?episode=${series.episodes[1].id}`);
});

test('a finished series plays from its first episode', async () => {
  await openSeries(aSeries({ episodes: [at(60, true), at(60, true)] }));
  expect(button('Play EP 1')).toBeVisible();
});

test('opening it from Home records one view, however often it redraws', async () => {
  const series = aSeries();
  api.on('getSeries', series);
  await openHomeWith(series);
  await press(/^Monsoon Letters/);
  await press('Add to favorites');
  expect(sent('recordEvents')).toEqual([
    expect.objectContaining({ type: 'view', seriesId: series.id }),
  ]);
});

test('a series that is out of the catalog counts nothing and plays as a preview', async () => {
  const app = await openSeries(aSeries({ status: 'rejected' }));
  expect(screen.queryByLabelText('Add to favorites')).toBeNull();
  await press('Play EP 1');
  await screen.findByLabelText('Close player');
  expect(app.getSearchParams()).toMatchObject({ preview: '1' });
  expect(sent('recordEvents')).toEqual([]);
});

test('of 200 episodes only the first few are drawn', async () => {
  await openSeries(aSeries({ episodes: Array.from({ length: 200 }, () => ({})) }));
  expect(screen.getAllByLabelText(/^Episode \d+,/).length).toBeLessThan(20);
});

test('the name shows from the card while the episodes load', async () => {
  api.on('getSeries', neverAnswer);
  await openHomeWith(aSeries());
  await press(/^Monsoon Letters/);
  expect(screen.getByRole('heading', { name: 'Monsoon Letters' })).toBeVisible();
  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test('a series that has gone is no longer available, though its card is cached', async () => {
  api.on('getSeries', refuse('not_found'));
  await openHomeWith(aSeries());
  await press(/^Monsoon Letters/);
  expect(await screen.findByText('No longer available')).toBeVisible();
  expect(screen.queryByRole('heading', { name: 'Monsoon Letters' })).toBeNull();
});

test('the heart turns at once with a haptic tap, even if the phone cannot give one', async () => {
  const series = aSeries();
  impactAsync.mockRejectedValueOnce(new Error('No vibrator'));
  await openSeries(series);

  await press('Add to favorites');
  await press('Remove from favorites');
  expect(await screen.findByLabelText('Add to favorites')).toBeVisible();
  expect(impactAsync).toHaveBeenCalledTimes(2);
  expect(sent('saveFavorites').map(({ favorite }) => favorite)).toEqual([true, false]);
});

test('a series never opened before can be hearted offline, and is then in Favorites', async () => {
  const series = aSeries();
  api.on('getSeries', series);
  await openHomeWith(series);
  act(() => setOnline(false));

  await press(/^Monsoon Letters/);
  await press('Add to favorites');
  await press('Close');
  fireEvent.press(screen.getByLabelText('Favorites'));
  expect(await screen.findByLabelText('Remove Monsoon Letters from favorites')).toBeVisible();
  expect(sent('saveFavorites')).toEqual([]);

  act(() => setOnline(true));
  await pass();
  expect(sent('saveFavorites')).toMatchObject([{ seriesId: series.id, favorite: true }]);
});

test('removing the last favorite leaves the hint for saving one', async () => {
  const favorite = { ...cardOf(aSeries()), favoritedAt: '2026-01-01T00:00:00.000Z' };
  api.on('listFavorites', { items: [favorite] });
  await openApp('/favorites');
  await press('Remove Monsoon Letters from favorites');
  expect(await screen.findByText('Tap the heart on a series to save it')).toBeVisible();
});
