import { newPhone, signIn } from '../backend/testing/api-client';
import { publishSeries } from '../backend/testing/publishing';
import { spoilTokens, storedKeys } from './support/account';
import { expect, test } from './support/fixtures';
import { button, enterNumberAndCode, signInOnPage, tab } from './support/sign-in';

const ADD = 'Add to favorites';

async function requestCode(page, server, typed) {
  await page.goto(`${server.url}/app/`);
  await page.getByLabel('Mobile number').fill(typed);
  await button(page, 'Send').tap();
}

test('Acceptance 1: a valid number leads to the code screen, where Resend waits 30 seconds', async ({
  page,
  server,
}) => {
  // The page's clock moves only when told, however slow the machine is.
  const start = Date.now();
  await page.clock.setFixedTime(start);
  await requestCode(page, server, '98765 43210');

  await expect(page.getByLabel('One-time code')).toBeVisible();
  expect(server.codeFor('+919876543210')).toMatch(/^\d{6}$/);
  await expect(button(page, 'Resend')).toBeDisabled();
  await page.clock.setFixedTime(start + 29_500);
  await expect(page.getByText('You can ask for a new code in 0:01')).toBeVisible();
  await expect(button(page, 'Resend')).toBeDisabled();
  await page.clock.setFixedTime(start + 30_000);
  await expect(button(page, 'Resend')).toBeEnabled();
});

test('Acceptance 2: five wrong codes lock entry for 10 minutes', async ({ page, server }) => {
  const phone = newPhone();
  await page.clock.setFixedTime(Date.now());
  await requestCode(page, server, phone);
  const field = page.getByLabel('One-time code');
  await expect(field).toBeVisible();
  const wrong = server.codeFor(phone) === '000000' ? '111111' : '000000';

  for (let attempt = 1; attempt < 5; attempt++) {
    await field.fill(wrong);
    await expect(field).toHaveValue('');
    await expect(page.getByText('That code is wrong. Try again')).toBeVisible();
  }
  await field.fill(wrong);

  await expect(page.getByText('Too many wrong codes. Try again in 10:00')).toBeVisible();
  await expect(field).not.toBeEditable();
  await expect(button(page, 'Resend')).toBeDisabled();

  await requestCode(page, server, phone);
  await expect(page.getByText(/^Too many wrong codes\. Try again in (10:00|9:)/)).toBeVisible();
});

test('Acceptance 3: skipping Profile Setup opens an empty Home', async ({ page, ownServer }) => {
  await page.goto(`${ownServer.url}/app/`);
  await enterNumberAndCode(page, ownServer, newPhone());
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
  await button(page, 'Skip').tap();
  await expect(page.getByText('No series yet')).toBeVisible();
});

test('Sign-in explains an invalid number, no network and a rate limit', async ({
  page,
  server,
}) => {
  await requestCode(page, server, '12345');
  await expect(page.getByText('Enter a valid 10-digit Indian mobile number')).toBeVisible();

  const phone = newPhone();
  await page.getByLabel('Mobile number').fill(phone);
  await page.context().setOffline(true);
  await button(page, 'Send').tap();
  await expect(page.getByText("You're offline")).toBeVisible();

  await page.context().setOffline(false);
  await page.request.post(`${server.url}/auth/otp`, { data: { phone } });
  await button(page, 'Send').tap();
  await expect(page.getByText(/^Too many attempts\. Try again in 0:/)).toBeVisible();
});

test('a refused access token is refreshed once, unnoticed', async ({ page, server }) => {
  await signInOnPage(page, server);
  // Leaves the app, or replies to its first requests could pass for the next launch's.
  await page.goto(`${server.url}/health`);
  await spoilTokens(page, 'accessToken');
  const refreshes: string[] = [];
  page.on('request', (sent) => sent.url().endsWith('/auth/refresh') && refreshes.push(sent.url()));

  const loaded = Promise.all(
    ['/catalog', '/me/continue-watching', '/me/profile'].map((path) =>
      page.waitForResponse((reply) => reply.url().endsWith(path) && reply.ok()),
    ),
  );
  await page.goto(`${server.url}/app/`);
  await loaded;
  await expect(tab(page, 'Home')).toBeVisible();
  expect(refreshes).toHaveLength(1);
});

test('a phone whose clock is days slow times its writes by the server’s', async ({
  page,
  server,
}) => {
  const { series } = await publishSeries(server);
  const start = Date.now();
  await page.clock.setSystemTime(start - 3 * 86_400_000);
  await signInOnPage(page, server);
  const sent = page.waitForRequest('**/events');
  await page.goto(`${server.url}/app/series/${series.id}`);
  const [view] = (await sent).postDataJSON().items;
  expect(Math.abs(Date.parse(view.at) - start)).toBeLessThan(3_600_000);
});

test('two tabs of one user keep each other’s unsent writes', async ({ page, server }) => {
  const { creator, series: first } = await publishSeries(server);
  const { series: second } = await publishSeries(server, { creator });
  const user = await signIn(server);
  const context = page.context();
  await context.route('**/favorites', (route) =>
    route.request().method() === 'PUT' ? route.abort() : route.continue(),
  );
  const tabs = [page, await context.newPage()];
  for (const [index, { id }] of [first, second].entries()) {
    await signInOnPage(tabs[index], server, user.phone);
    await tabs[index].goto(`${server.url}/app/series/${id}`);
    await expect(button(tabs[index], ADD)).toBeVisible();
  }
  for (const each of tabs) {
    await button(each, ADD).tap();
    await expect(button(each, ADD)).toHaveCount(0);
    await each.close();
  }

  await context.unroute('**/favorites');
  await signInOnPage(await context.newPage(), server, user.phone);
  await expect
    .poll(async () => (await user.call('listFavorites')).items.map(({ id }) => id))
    .toEqual([second.id, first.id]);
});

test('Log out ends the sign-in, and the next user sees nothing of the last', async ({
  page,
  server,
}) => {
  const user = await signIn(server);
  await user.call('saveProfile', { body: { name: 'Meera Nair' } });
  await signInOnPage(page, server, user.phone);
  await tab(page, 'Profile').tap();
  await expect(page.getByText('Meera Nair')).toBeVisible();
  const { tokens } = JSON.parse(await page.evaluate('sessionStorage.getItem("sign-in")')).value;

  await button(page, 'Log out').tap();
  await expect(page.getByLabel('Mobile number')).toHaveValue('');
  await expect.poll(() => storedKeys(page)).toEqual([]);
  const refresh = await page.request.post(`${server.url}/auth/refresh`, { data: tokens });
  expect(refresh.status()).toBe(401);

  await enterNumberAndCode(page, server, newPhone());
  await button(page, 'Skip').tap();
  await tab(page, 'Profile').tap();
  await expect(page.getByRole('heading', { name: 'Your profile' })).toBeVisible();
  await expect(page.getByText('Meera Nair')).toHaveCount(0);
});
