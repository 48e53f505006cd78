import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { ApiClient, REVIEWER_PHONE, signIn } from '../testing/api-client';
import { goodRequest, makeWorld, registeredRoutes, sendRaw } from '../testing/every-route';
import { scratchDir } from '../testing/scratch';
import { idOf } from '../testing/calls';
import { sharedBackend } from '../testing/shared-backend';

const anyone = (status) => ({ nobody: status, stranger: status, reviewer: status, owner: status });
const signedIn = (status) => ({ ...anyone(status), nobody: 401 });
// Another's things are `not_found`, so that nobody learns that they exist.
const owner = (status) => ({ ...signedIn(404), owner: status });
const ownerAndReviewer = { ...owner(200), reviewer: 200 };
const reviewer = (status) => ({ ...signedIn(403), reviewer: status });

/** A route, the status that each caller gets, and the status of the owner's series. */
const table = [
  ['health', anyone(200)],
  ['OPTIONS *', anyone(204)],
  ['GET /openapi.json', anyone(200)],
  ['GET /', anyone(302)],
  ['GET /app', anyone(302)],
  ['GET /app/*', anyone(200)],
  ['GET /delete-account', anyone(302)],

  ['sendCode', anyone(204)],
  ['verifyCode', anyone(200)],
  ['refreshTokens', anyone(200)],
  ['logOut', signedIn(204)],
  ['getProfile', signedIn(200)],
  ['saveProfile', signedIn(200)],
  ['getDeletionSummary', signedIn(200)],
  ['deleteAccount', signedIn(204)],

  ['getCatalog', signedIn(200)],
  ['listGenre', signedIn(200)],
  ['listContinueWatching', signedIn(200)],
  ...['getSeries', 'getEpisode', 'getProduct'].flatMap((route) => [
    [route, signedIn(200)],
    [route, ownerAndReviewer, 'submitted'],
    [route, owner(200), 'draft'],
  ]),
  ['saveProgress', signedIn(204)],
  ['listFavorites', signedIn(200)],
  ['saveFavorites', signedIn(204)],
  ['recordEvents', signedIn(204)],
  ['listNotifications', signedIn(200)],
  ['markRead', signedIn(204)],

  ['listOwnSeries', signedIn(200)],
  ['createSeries', signedIn(201)],
  ['changeSeries', owner(200)],
  ['deleteSeries', owner(204)],
  ['submitSeries', owner(200), 'draft'],
  ['createEpisode', owner(201)],
  ['changeEpisode', owner(200)],
  ['deleteEpisode', owner(204)],
  ['listProducts', signedIn(200)],
  ['getOwnProduct', owner(200)],
  // The call names the owner's image.
  ['createProduct', { ...signedIn(400), owner: 201 }],
  ['changeProduct', owner(200)],
  ['deleteProduct', owner(204)],
  ['createCue', owner(201)],
  ['changeCue', owner(200)],
  ['deleteCue', owner(204)],
  ['getDashboard', signedIn(200)],

  ['uploadImage', signedIn(201)],
  ['startUpload', owner(201)],
  ['HEAD /uploads/:id', owner(200)],
  ['PATCH /uploads/:id', owner(204)],
  // Players send no token, so a file goes to whoever holds its unguessable URL.
  ['GET /media/images/*', anyone(200)],
  ['GET /media/previews/:token/*', anyone(200), 'draft'],
  ['GET /media/videos/*', anyone(200)],
  ['GET /media/videos/*', anyone(404), 'submitted'],
  ['GET /media/videos/*', anyone(404), 'draft'],

  ['listReviewQueue', reviewer(200), 'submitted'],
  ['approveSeries', reviewer(200), 'submitted'],
  ['rejectSeries', reviewer(200), 'submitted'],
  ['announce', reviewer(201)],
].map(([route, statuses, status = 'published'], place) => ({
  route,
  statuses,
  status,
  // A reviewer for each row, since some rows sign theirs out.
  reviewerPhone: `+91${9_100_000_000 + place}`,
}));

const webDir = scratchDir();
await writeFile(join(webDir, 'index.html'), '<!doctype html>');
afterAll(() => rm(webDir, { recursive: true }));

const phones = [REVIEWER_PHONE, ...table.map((row) => row.reviewerPhone)];
const shared = await sharedBackend({ env: { WEB_DIR: webDir, REVIEWER_PHONES: phones.join() } });
const { backend } = shared;

const emailOf = (phone) => `${phone.slice(3)}@example.com`;
const nationalNumbers = new Set([REVIEWER_PHONE.slice(3)]);

test('the table names every route that the server registers, and no other', () => {
  expect(new Set(table.map(({ route }) => route))).toEqual(new Set(registeredRoutes(shared)));
});

test.each(table)(
  '$route, with a $status series, answers each role rightly and shows nobody else’s phone or email',
  async ({ route, statuses, status, reviewerPhone }) => {
    const world = await makeWorld(shared, status);
    // The owner goes last, since their call may remove what the others aim at.
    const callers = {
      nobody: new ApiClient(backend),
      stranger: await signIn(backend),
      reviewer: await signIn(backend, reviewerPhone),
      owner: world.creator,
    };
    for (const user of [callers.stranger, callers.reviewer, callers.owner]) {
      await user.call('saveProfile', { body: { email: emailOf(user.phone) } });
      nationalNumbers.add(user.phone.slice(3));
    }
    const ownersView = () => world.creator.call('getSeries', idOf(world.series));

    for (const [role, caller] of Object.entries(callers)) {
      const request = await goodRequest(route, world);
      const before = await ownersView();
      const reply = await sendRaw(caller, request);
      expect(reply.status, role).toBe(statuses[role]);
      if (reply.status >= 400) {
        expect(withoutExpiry(await ownersView()), role).toEqual(withoutExpiry(before));
      }

      // Each email holds its user's number, so one search finds either.
      const shown = reply.text + JSON.stringify([...reply.headers]);
      const others = [...nationalNumbers].filter((number) => number !== caller.phone?.slice(3));
      expect(
        others.filter((number) => shown.includes(number)),
        role,
      ).toEqual([]);
    }
  },
);

/** A preview URL changes on the hour. */
function withoutExpiry(series) {
  return JSON.stringify(series).replaceAll(/previews\/[^/]+/g, '');
}
