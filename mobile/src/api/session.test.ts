import { api, refuse } from '../../testing/api';
import { launch } from '../../testing/launch';
import { phone } from '../../testing/phone';
import { aSeries, USER_ID } from '../../testing/replies';

const series = aSeries();
const [episode] = series.episodes;
const stored = () => JSON.stringify([...phone.storage, ...phone.keychain]);
const settle = () => jest.advanceTimersByTimeAsync(1000);

/** A user with a cached series, and a position that could not be sent. */
async function usedApp() {
  const app = await launch();
  await app.signIn();
  api.on('getSeries', series);
  await app.queryClient.fetchQuery(app.seriesQuery(series.id));
  phone.online = false;
  await app.saveProgress(episode, 40);
  await settle();
  phone.online = true;
  jest.clearAllTimers();
  return app;
}

async function expire(app) {
  api.on('getProfile', refuse('unauthorized'));
  api.on('refreshTokens', refuse('unauthorized'));
  await app.request('getProfile').catch(() => {});
  await settle();
}

const positionIn = (app) => app.readSeries(series.id)?.episodes[0].progress?.positionSec;

beforeEach(() => jest.useFakeTimers());

test('the sign-in, cache and queue come back after a restart with no network', async () => {
  await usedApp();
  phone.online = false;
  const app = await launch();
  expect(app.session()).toMatchObject({ status: 'signedIn', userId: USER_ID });
  expect(positionIn(app)).toBe(40);
});

test('tokens are in the keychain alone', async () => {
  await usedApp();
  expect([...phone.keychain.values()].join()).toContain('"r0"');
  expect([...phone.storage.values()].join()).not.toMatch(/"[ar]0"/);
});

test('a keychain that outlived a reinstall is cleared', async () => {
  await usedApp();
  phone.storage.clear();
  expect((await launch()).session()).toMatchObject({ status: 'signedOut', endedBy: null });
  expect(phone.keychain.size).toBe(0);
});

test('an expired sign-in keeps the queue and cache for the same user, across a restart', async () => {
  await expire(await usedApp());
  const app = await launch();
  expect(app.session()).toMatchObject({ status: 'signedOut', endedBy: 'expired' });
  await app.signIn();
  await app.sendQueue();
  expect(positionIn(app)).toBe(40);
  expect(api.calls('saveProgress')[0].body.items).toMatchObject([{ positionSec: 40 }]);
});

test('the next user sees and sends nothing of an expired one', async () => {
  const app = await usedApp();
  await expire(app);
  await app.signIn('next-user');
  await app.sendQueue();
  await settle();
  expect(app.readSeries(series.id)).toBeUndefined();
  expect(api.calls('saveProgress')).toEqual([]);
  expect(stored()).not.toMatch(new RegExp(`${USER_ID}|${series.id}`));
});

test('an expired sign-in whose account was deleted since is wiped at the next launch', async () => {
  await expire(await usedApp());
  api.on('refreshTokens', refuse('account_deleted'));
  const app = await launch();
  await settle();
  expect(app.session().endedBy).toBe('deleted');
  expect(stored()).toBe('[]');
});

test('a kill at any step of the wipe is made good at the next launch', async () => {
  let steps = 0;
  for (let finished = false; !finished; steps++) {
    const app = await usedApp();
    let allowed = steps;
    phone.beforeWrite = () => (allowed-- > 0 ? Promise.resolve() : new Promise(() => {}));
    void app.endSession('deleted').then(() => (finished = true));
    await settle();

    phone.beforeWrite = async () => {};
    // Killed before its first write, the phone learns again at its next request.
    const isUntouched = steps === 0;
    const restarted = await launch();
    if (isUntouched) {
      api.on('getProfile', refuse('account_deleted'));
      await restarted.request('getProfile').catch(() => {});
      await settle();
    }
    expect([steps, restarted.session().status, stored()]).toEqual([steps, 'signedOut', '[]']);
  }
  expect(steps).toBeGreaterThan(3);
});

test('a holder that fails shields no other, and the wipe is repeated at launch', async () => {
  const app = await usedApp();
  app.registerUserData({ wipe: () => Promise.reject(new Error('Busy')) });
  await app.endSession('deleted');
  expect([...phone.storage.keys()]).toEqual(['device/owner']);
  expect(stored()).not.toContain(USER_ID);
  expect((await launch()).session().endedBy).toBe('deleted');
  expect(stored()).toBe('[]');
});

test('late writes cannot refill a wiped phone', async () => {
  const app = await usedApp();
  const uploads = app.createUserStore('uploads', 1, { name: null });
  // The second change waits in the cache's throttle while the wipe runs.
  app.queryClient.setQueryData(['profile'], 'first');
  app.queryClient.setQueryData(['profile'], 'second');
  await app.endSession('deleted');

  app.checkpointProgress(episode, 41);
  await app.saveProgress(episode, 42);
  await app.setFavorite(series, true);
  await app.recordEvent({ type: 'view', seriesId: series.id });
  await uploads.set({ name: 'holiday.mp4' });
  app.queryClient.setQueryData(['profile'], 'third');
  await jest.advanceTimersByTimeAsync(120_000);

  expect(stored()).toBe('[]');
  expect(app.hasUnsentData()).toBe(false);
  await app.signIn('next-user');
  expect(app.queryClient.getQueryData(['profile'])).toBeUndefined();
  expect(uploads.get()).toEqual({ name: null });
});

test.each(['{"version":99,"value":{"progress":7}}', '{"vers', 'null'])(
  'stored data that reads %s is dropped, and the app starts',
  async (text) => {
    await usedApp();
    for (const key of phone.storage.keys())
      if (key.startsWith('user/')) phone.storage.set(key, text);
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const app = await launch();
    jest.restoreAllMocks();
    expect(app.session().status).toBe('signedIn');
    expect(app.hasUnsentData()).toBe(false);
    expect(app.readSeries(series.id)).toBeUndefined();
  },
);

test('a series that the server has withdrawn leaves the stored cache', async () => {
  const app = await launch();
  await app.signIn();
  app.queryClient.setQueryData(app.seriesQuery(series.id).queryKey, series);
  await settle();
  expect(stored()).toContain(series.name);
  api.on('getSeries', refuse('not_found'));
  await app.queryClient.prefetchQuery(app.seriesQuery(series.id));
  await settle();
  expect(stored()).not.toContain(series.name);
});
