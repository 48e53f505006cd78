import { act, screen } from 'expo-router/testing-library';

import { api, loseConnection, refuse } from '../../../testing/api';
import { button, openApp, pass, press, type } from '../../../testing/app';
import { setAppState } from '../../../testing/phone';
import { aSeries } from '../../../testing/replies';
import { heldSeries, listed } from '../../../testing/studio';

async function openSeries(fields) {
  const series = heldSeries(fields);
  api.on('changeSeries', ({ body }) => Object.assign(series, body, { status: 'draft' }));
  api.on('submitSeries', () => Object.assign(series, { status: 'submitted' }));
  await openApp('/studio');
  await press(/^Monsoon Letters/);
  return series;
}

test('My Series gives each series its status', async () => {
  const statuses = ['draft', 'submitted', 'approved', 'rejected'];
  api.on('listOwnSeries', { items: statuses.map((status) => listed(aSeries({ status }))) });
  await openApp('/studio');
  for (const label of ['Draft', 'Submitted', 'Approved', 'Rejected']) {
    expect(await screen.findByText(label)).toBeOnTheScreen();
  }
});

test('a new series with no episodes is kept as a draft, and all that it lacks is listed', async () => {
  api.on('createSeries', ({ body }) => heldSeries({ ...body, episodes: [] }));
  await openApp('/studio');
  expect(await screen.findByText('Your first series')).toBeOnTheScreen();
  await press('New series');
  await type('Name', '  बारिश  ');
  await press('Submit for review');

  const alerts = (await screen.findAllByRole('alert')).map((alert) => alert.props.children);
  expect(alerts).toEqual(['Add at least one ready episode', 'Choose a genre', 'Add a thumbnail']);
  await press('Back');
  expect(await screen.findByRole('button', { name: 'बारिश, Draft, 0 episodes' })).toBeOnTheScreen();
  expect(api.calls('createSeries')).toHaveLength(1);
});

test('a complete draft is submitted once', async () => {
  await openSeries();
  await press('Submit for review');
  expect(await screen.findByText('Waiting for review. We will notify you.')).toBeOnTheScreen();
  expect(button('Submit for review')).toBeDisabled();
});

test('a series is not submitted while a new video could still undo that', async () => {
  const replacement = { uploadState: 'processing', failureCode: null, failureReason: null };
  await openSeries({ episodes: [{ replacement }] });
  await press('Submit for review');
  expect(await screen.findByText(/^Wait until every episode is ready/)).toBeOnTheScreen();
  expect(api.calls('submitSeries')).toEqual([]);
});

test('an edit of a live series warns first, and saving no change is no edit', async () => {
  await openSeries({ status: 'approved' });
  await type('Name', ' Monsoon Letters ');
  await press('Save draft');
  expect(await screen.findByText('No changes to save')).toBeOnTheScreen();

  await press('Comedy', 'radio');
  await press('Save draft');
  expect(screen.getByText(/takes the series out of the catalog/)).toBeOnTheScreen();
  await press('Cancel');
  expect(api.calls('changeSeries')).toEqual([]);

  await press('Save draft');
  await press('Return to draft');
  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
  expect(api.calls('changeSeries')[0].body).toMatchObject({ genre: 'Comedy' });
});

test('a rejected series shows the note, and can be submitted after a change', async () => {
  const series = await openSeries({ status: 'rejected', reviewNote: 'The name misleads' });
  expect(await screen.findByText('The name misleads')).toBeOnTheScreen();
  expect(button('Submit for review')).toBeDisabled();
  await type('Name', 'An honest name');
  await press('Submit for review');
  await press('Return to draft');
  expect(series).toMatchObject({ name: 'An honest name', status: 'submitted' });
});

test('a failed save keeps what was typed, and leaving asks first', async () => {
  await openSeries();
  api.on('changeSeries', loseConnection);
  await type('Name', 'Second thoughts');
  await press('Save draft');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Second thoughts');
});

test('a change made on another phone reaches only the fields that were not touched', async () => {
  const series = await openSeries();
  await type('Name', 'Typed here');
  Object.assign(series, { name: 'Typed there', genre: 'Thriller' });
  act(() => setAppState('background'));
  act(() => setAppState('active'));
  await pass(100);
  await press('Save draft');
  expect(series).toMatchObject({ name: 'Typed here', genre: 'Thriller' });
});

test('a deleted series leaves the list', async () => {
  await openSeries();
  api.on('deleteSeries', () => api.on('listOwnSeries', { items: [] }));
  await press('Delete series');
  await press('Delete');
  expect(await screen.findByText('Your first series')).toBeOnTheScreen();
});

test('a series that is gone says so', async () => {
  api.on('getSeries', refuse('not_found'));
  await openApp(`/studio/series?id=${aSeries().id}`);
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
