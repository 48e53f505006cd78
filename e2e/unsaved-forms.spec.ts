import { expect, test } from './support/fixtures';
import { button, signInOnPage, tab } from './support/sign-in';

test('the browser’s Back asks before it discards typed text', async ({ page, server }) => {
  await signInOnPage(page, server);
  await tab(page, 'Profile').tap();
  await button(page, 'My Series').tap();
  await button(page, 'New series').tap();
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('Half a thought');

  // Coming back from a screen above the form is not leaving it.
  for (const comeBack of [() => button(page, 'Back').tap(), () => page.goBack()]) {
    await button(page, 'Products').tap();
    await expect(page).toHaveURL(/studio\/products$/);
    await comeBack();
    await expect(page).toHaveURL(/studio\/series$/);
    await expect(name).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await page.goBack();
  await button(page, 'Keep editing').tap();
  await expect(name).toHaveValue('Half a thought');
  await expect(page).toHaveURL(/studio\/series$/);

  await page.goBack();
  await button(page, 'Discard').tap();
  await expect(page).toHaveURL(/studio$/);
  await page.goBack();
  await expect(button(page, 'My Series')).toBeVisible();
});
