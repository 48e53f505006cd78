import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { ApiClient, signIn } from '../../testing/api-client';
import { startTestBackend, type TestBackend } from '../../testing/test-backend';

const RATE_LIMIT = 40;
const DAY_MS = 86_400_000;

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend({ worker: false, env: { RATE_LIMIT: String(RATE_LIMIT) } });
});
afterEach(() => vi.useRealTimers());
afterAll(() => backend.stop());

const refresh = ({ refreshToken }: { refreshToken: string }) =>
  new ApiClient(backend).send('refreshTokens', { body: { refreshToken } });

const outcome = ({ body }: { body?: { error?: { code: string } } }) => body?.error?.code ?? 'ok';

const reading = async ({ accessToken }: { accessToken?: string }) =>
  outcome(await new ApiClient(backend, accessToken).send('getProfile'));

test('an access token lasts fifteen minutes, even once it is cached', async () => {
  const user = await signIn(backend);
  expect(await reading(user)).toBe('ok');
  vi.setSystemTime(Date.now() + 15 * 60_000);
  expect(await reading(user)).toBe('unauthorized');
  expect(outcome(await user.send('saveProgress', { body: { items: [] } }))).toBe('unauthorized');
  expect(await reading((await refresh(user)).body)).toBe('ok');
});

test('a refresh whose reply was lost can be repeated, and so can parallel ones', async () => {
  const user = await signIn(backend);
  const replies = [await refresh(user), ...(await Promise.all([refresh(user), refresh(user)]))];
  expect(replies.map(outcome)).toEqual(['ok', 'ok', 'ok']);
  expect(replies[0].body.refreshToken).not.toBe(user.refreshToken);
  expect(await reading((await refresh(replies[1].body)).body)).toBe('ok');
});

test('a refresh token used after its successor ends that sign-in, and no other', async () => {
  const user = await signIn(backend);
  const otherPhone = await signIn(backend, user.phone);
  const newest = (await refresh((await refresh(user)).body)).body;
  expect(outcome(await refresh(user))).toBe('unauthorized');
  expect(outcome(await refresh(newest))).toBe('unauthorized');
  expect(await reading(newest)).toBe('unauthorized');
  expect(await reading(otherPhone)).toBe('ok');
});

test('a sign-in lasts while it is used, and ends after 180 idle days', async () => {
  let tokens = await signIn(backend);
  for (let visits = 0; visits < 2; visits++) {
    vi.setSystemTime(Date.now() + 179 * DAY_MS);
    tokens = (await refresh(tokens)).body;
    expect(await reading(tokens)).toBe('ok');
  }
  vi.setSystemTime(Date.now() + 180 * DAY_MS);
  expect(outcome(await refresh(tokens))).toBe('unauthorized');
});

test('logging out ends both tokens at once, on that device only', async () => {
  const user = await signIn(backend);
  const otherPhone = await signIn(backend, user.phone);
  expect(await reading(user)).toBe('ok');
  await user.call('logOut');
  expect(await reading(user)).toBe('unauthorized');
  expect(outcome(await user.send('saveProgress', { body: { items: [] } }))).toBe('unauthorized');
  expect(outcome(await refresh(user))).toBe('unauthorized');
  expect(await reading(otherPhone)).toBe('ok');
});

test('an altered, unsigned or wrong kind of token is refused', async () => {
  const [user, other] = [await signIn(backend), await signIn(backend)];
  const [header, , signature] = user.accessToken.split('.');
  const otherClaims = other.accessToken.split('.')[1];
  const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
  for (const accessToken of [
    `${header}.${otherClaims}.${signature}`,
    `${unsigned}.${otherClaims}.`,
    user.refreshToken,
    'nonsense',
    undefined,
  ]) {
    expect(await reading({ accessToken })).toBe('unauthorized');
  }
  expect(outcome(await refresh({ refreshToken: user.accessToken }))).toBe('unauthorized');
});

test('a user past the rate limit is told how long to wait, and others are served', async () => {
  const [busy, other] = [await signIn(backend), await signIn(backend)];
  // Twice over, since a new minute may begin in between.
  const replies = await Promise.all(
    Array.from({ length: 2 * RATE_LIMIT + 1 }, () => busy.send('getProfile')),
  );
  expect(replies.filter(({ ok }) => ok).length).toBeGreaterThanOrEqual(RATE_LIMIT);
  const { error } = replies.find(({ ok }) => !ok).body;
  expect(error.code).toBe('rate_limited');
  expect(error.retryAfterSec).toBeLessThanOrEqual(60);
  expect(await reading(other)).toBe('ok');
});
