import type { ProfileInput } from '@microdrama/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { signIn, type User } from '../../testing/api-client';
import { uploadPicture } from '../../testing/publishing';
import { startTestBackend, type TestBackend } from '../../testing/test-backend';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend({ worker: false });
});
afterAll(() => backend.stop());

const save = (user: User, body: ProfileInput) => user.send('saveProfile', { body });

test('a profile starts empty, and saving nothing keeps it so', async () => {
  const user = await signIn(backend);
  const blank = { name: null, username: null, bio: null, email: null, photoUrl: null };
  const empty = { ...blank, userId: user.userId, phone: user.phone, role: 'user' };
  expect(await user.call('getProfile')).toEqual({ ...empty, pushEnabled: true });
  expect((await save(user, {})).body).toEqual({ ...empty, pushEnabled: true });
});

test('a field that is left out stays, and a blank or null one is cleared', async () => {
  const user = await signIn(backend);
  const photoUrl = await uploadPicture(user);
  const fields = { name: "आशा O'Neil", bio: '👩‍👩‍👧'.repeat(160), email: 'asha@example.com', photoUrl };
  await save(user, { ...fields, username: ' Asha_K ' });
  await save(user, { pushEnabled: false });
  expect(await user.call('getProfile')).toMatchObject({
    ...fields,
    username: 'asha_k',
    pushEnabled: false,
  });
  expect((await save(user, { bio: ' ', photoUrl: null })).body).toMatchObject({
    name: fields.name,
    bio: null,
    photoUrl: null,
    pushEnabled: false,
  });
});

test.each([
  [{ name: 'x'.repeat(61) }, 'name_length'],
  [{ username: 'no spaces' }, 'invalid_username'],
  [{ bio: 'x'.repeat(161) }, 'bio_length'],
  [{ email: 'asha@example' }, 'invalid_email'],
  [{ photoUrl: 'https://elsewhere.example.com/me.jpg' }, 'foreign_image'],
])('%j is refused as %s, and nothing is saved', async (body, code) => {
  const user = await signIn(backend);
  const { error } = (await save(user, { ...body, pushEnabled: false })).body;
  expect(error).toMatchObject({ code, field: Object.keys(body)[0] });
  expect((await user.call('getProfile')).pushEnabled).toBe(true);
});

test('a photo cannot be another user’s image', async () => {
  const photoUrl = await uploadPicture(await signIn(backend));
  expect((await save(await signIn(backend), { photoUrl })).body.error.code).toBe('foreign_image');
});

test('of those who ask for a username at once, one gets it and can save it again', async () => {
  const users = await Promise.all(Array.from({ length: 8 }, () => signIn(backend)));
  const replies = await Promise.all(users.map((user) => save(user, { username: 'wanted' })));
  expect(replies.flatMap(({ body }) => body.error ?? [])).toEqual(
    Array(7).fill(expect.objectContaining({ code: 'username_taken', field: 'username' })),
  );
  const winner = users[replies.findIndex(({ ok }) => ok)];
  expect((await save(winner, { username: 'wanted' })).status).toBe(200);
});

test('parallel saves of different fields all land', async () => {
  const user = await signIn(backend);
  const changes = [{ name: 'Ravi' }, { username: 'ravi_parallel' }, { bio: 'Hello' }];
  await Promise.all(changes.map((change) => save(user, change)));
  expect(await user.call('getProfile')).toMatchObject(Object.assign({}, ...changes));
});
