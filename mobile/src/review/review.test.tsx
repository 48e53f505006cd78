import { act, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';

import { api, loseConnection, refuse } from '../../testing/api';
import { button, openApp, pass, press, type } from '../../testing/app';
import { setAppState } from '../../testing/phone';
import { aCue, anInboxItem, aProduct } from '../../testing/replies';
import { heldSeries, listed } from '../../testing/studio';

const links = ['https://shop.example.com/a?ref=1', 'https://other.example.com/b'];

async function openSubmission() {
  const episodes = links.map((linkUrl) => ({ cues: [aCue({ product: aProduct({ linkUrl }) })] }));
  const series = heldSeries({ status: 'submitted', revision: 4, episodes });
  const judge =
    (status) =>
    ({ body }) =>
      body.revision === series.revision
        ? listed(Object.assign(series, { status }))
        : refuse('stale_revision')();
  api.on('listReviewQueue', () => ({
    items: series.status === 'submitted' ? [listed(series)] : [],
  }));
  api.on('approveSeries', judge('approved'));
  api.on('rejectSeries', judge('rejected'));
  await openApp('/review', { role: 'reviewer' });
  await press(/^Monsoon Letters/);
  await screen.findByText(links[0]);
  return series;
}

const shown = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

test('anyone but a reviewer is sent Home', async () => {
  const app = await openApp('/review');
  expect(app.getPathname()).toBe('/');
  expect(api.calls('listReviewQueue')).toEqual([]);
});

test('every link can be opened, and an approved series leaves the queue', async () => {
  const series = await openSubmission();
  await press(/other\.example\.com\/b$/, 'link');
  expect(openBrowserAsync).toHaveBeenCalledWith(links[1]);
  await press('Approve');
  await shown('Nothing to review');
  expect(series.status).toBe('approved');
});

test('a rejection needs a note, which outlasts a failure', async () => {
  await openSubmission();
  await press('Reject');
  await press('Reject with note');
  await shown('Use 1 to 500 characters');

  const answer = api.answers.rejectSeries;
  api.on('rejectSeries', loseConnection);
  await type('Note for the creator', 'The second link is dead');
  await press('Reject with note');
  await shown("You're offline");
  api.on('rejectSeries', answer);
  await press('Reject with note');
  await shown('Nothing to review');
  expect(api.calls('rejectSeries')[1].body).toEqual({
    revision: 4,
    note: 'The second link is dead',
  });
});

test('a stale verdict is refused, and the new revision can then be judged', async () => {
  const series = await openSubmission();
  Object.assign(series, { revision: 5, name: 'Changed' });
  await press('Approve');
  await shown('Changed');
  await press('Review the new version');
  await press('Approve');
  expect(api.calls('approveSeries').map(({ body }) => body.revision)).toEqual([4, 5]);
});

test('a revision that arrives unasked can’t be approved as if it had been seen', async () => {
  const series = await openSubmission();
  expect(button('Approve')).toBeEnabled();
  series.revision = 5;
  act(() => setAppState('background'));
  act(() => setAppState('active'));
  await pass(100);
  await shown('The series changed after you opened it. Review it again');
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('a series that another reviewer has judged says so', async () => {
  const series = await openSubmission();
  series.status = 'approved';
  api.on('approveSeries', refuse('wrong_status'));
  await press('Approve');
  await shown('This series is no longer waiting for review.');
});

test('an announcement is sent after a question', async () => {
  api.on('announce', anInboxItem());
  await openApp('/review', { role: 'reviewer' });
  await press('New announcement');
  await type('Title', 'Diwali week');
  await type('Message', 'Six new series.');
  await press('Send to everyone');
  expect(api.calls('announce')).toEqual([]);
  await press('Send');
  await shown('Announcement sent');
  expect(api.calls('announce')[0].body).toEqual({ title: 'Diwali week', body: 'Six new series.' });
});
