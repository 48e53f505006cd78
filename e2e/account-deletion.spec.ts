import { signIn } from '../backend/testing/api-client';
import {
  confirmDeletion,
  DELETED,
  expectWiped,
  openDeletion,
  spoilTokens,
} from './support/account';
import { expect, test as base } from './support/fixtures';
import { button, enterNumberAndCode, signInOnPage, tab } from './support/sign-in';

/** Signed in through the API, with a profile. */
const test = base.extend({
  user: async ({ server }, run) => {
    const user = await signIn(server);
    await user.call('saveProfile', { body: { name: 'Asha Kapoor', bio: 'Drama at lunch' } });
    await run(user);
  },
});

const exists = async (user) => (await user.send('getProfile')).ok;

test('Acceptance 11: typing DELETE signs out, and the same number starts afresh', async ({
  page,
  server,
  user,
}) => {
  await user.call('createSeries', { body: { name: 'Unfinished' } });
  await signInOnPage(page, server, user.phone);
  await openDeletion(page);
  await expect(page.getByLabel('Draft series: 1')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await confirmDeletion(page);

  await expectWiped(page);
  expect(await user.refusal('getProfile')).toMatchObject({ code: 'account_deleted' });

  await enterNumberAndCode(page, server, user.phone);
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('');
  await button(page, 'Skip').tap();
  await tab(page, 'Profile').tap();
  await expect(page.getByRole('heading', { name: 'Your profile' })).toBeVisible();
  await expect(page.getByText(/Asha Kapoor|Drama at lunch/)).toHaveCount(0);
  await openDeletion(page);
  await expect(page.getByText('Draft series')).toHaveCount(0);
});

test('Back cannot leave a deletion at work, and leads nowhere after it', async ({
  page,
  server,
  user,
}) => {
  await signInOnPage(page, server, user.phone);
  await openDeletion(page);
  const held = new Promise((resolve) => void page.route('**/me', resolve));
  await confirmDeletion(page);
  const request = await held;
  await page.goBack();
  await expect(page).toHaveURL(/delete-account$/);
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await request.continue();

  await expectWiped(page);
  await page.goBack();
  await expect(page).toHaveURL(/about:blank|\/app\/sign-in$/);
  await expect(page.getByText(/Asha Kapoor|This cannot be undone/)).toHaveCount(0);
});

test('after a lost reply it asks again and reports the deletion', async ({
  page,
  server,
  user,
}) => {
  await signInOnPage(page, server, user.phone);
  await openDeletion(page);
  const statuses: number[] = [];
  await page.route('**/me', async (route) => {
    const response = await route.fetch();
    statuses.push(response.status());
    await (statuses.length === 1 ? route.abort('connectionreset') : route.fulfill({ response }));
  });
  await confirmDeletion(page);
  await expectWiped(page);
  expect(statuses).toEqual([204, 204]);
});

test('cut off after the server acted, it claims nothing until it can ask', async ({
  page,
  server,
  user,
}) => {
  await signInOnPage(page, server, user.phone);
  await openDeletion(page);
  await page.route('**/me', async (route) => {
    await route.fetch();
    await page.context().setOffline(true);
    await route.abort('internetdisconnected');
  });
  await confirmDeletion(page);
  await expect(page.getByText(/may or may not be deleted/)).toBeVisible();
  await page.context().setOffline(false);
  await expectWiped(page);
});

test('offline it says so and queues nothing', async ({ page, server, user }) => {
  await signInOnPage(page, server, user.phone);
  await openDeletion(page);
  await page.context().setOffline(true);
  await page.getByLabel('Type DELETE to confirm').fill(' DELETE ');
  await expect(page.getByText("You're offline. Connect to delete your account.")).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();

  const recounted = page.waitForResponse('**/me/deletion-summary');
  await page.context().setOffline(false);
  await recounted;
  await expect(button(page, 'Delete my account')).toBeEnabled();
  expect(await exists(user)).toBe(true);
});

test('a refusal says that the account still exists', async ({ page, server, user }) => {
  await signInOnPage(page, server, user.phone);
  await openDeletion(page);
  await page.route('**/me', (route) =>
    route.fulfill({ status: 503, json: { error: { code: 'unavailable', message: '' } } }),
  );
  await confirmDeletion(page);
  await expect(page.getByText(/^Your account was not deleted and still exists/)).toBeVisible();
  await button(page, 'Back').tap();
  await expect(page.getByText('Asha Kapoor')).toBeVisible();
});

test('an expired sign-in is never shown as a deletion', async ({ page, server, user }) => {
  await signInOnPage(page, server, user.phone);
  await spoilTokens(page, 'refreshToken');
  await page.reload();
  await openDeletion(page);
  await page.route(
    '**/me',
    (route) => route.continue({ headers: { authorization: 'Bearer expired' } }),
    { times: 1 },
  );
  await confirmDeletion(page);

  await expect(page.getByText(/so your account was not deleted/)).toBeVisible();
  await expect(page.getByText(DELETED)).toHaveCount(0);
  expect(await exists(user)).toBe(true);
});

test('/delete-account serves someone without the app, whose phone then wipes itself', async ({
  page,
  server,
  user,
  newPhonePage,
}) => {
  await signInOnPage(page, server, user.phone);
  await tab(page, 'Profile').tap();
  await expect(page.getByText('Asha Kapoor')).toBeVisible();

  const visitor = await newPhonePage();
  await visitor.goto(`${server.url}/delete-account`);
  await expect(visitor.getByText(/^Sign in with the number of the account/)).toBeVisible();
  await enterNumberAndCode(visitor, server, user.phone);
  await confirmDeletion(visitor);
  await expectWiped(visitor);
  expect(await exists(user)).toBe(false);

  await tab(page, 'Favorites').tap();
  await expectWiped(page);
});

test('another tab cannot put anything back', async ({ page, server, user }) => {
  await signInOnPage(page, server, user.phone);
  const other = await page.context().newPage();
  await signInOnPage(other, server, user.phone);
  await openDeletion(page);
  await confirmDeletion(page);

  await expect(other.getByLabel('Mobile number')).toBeVisible();
  await expectWiped(page);
  await expect.poll(() => other.evaluate('sessionStorage.length')).toBe(0);
});
