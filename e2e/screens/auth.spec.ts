import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('sign in', async ({ openApp, t }) => {
  const page = await openApp(null);
  await expect(page.getByText(t('auth.signIn.title'))).toBeVisible();
  await captureScreen(page, 'sign-in');
});

test('create account with errors', async ({ openApp, t }) => {
  const page = await openApp(null, '/create-account');
  await page.getByRole('button', { name: t('auth.createAccount.submit') }).click();
  await expect(page.getByText(t('validation.required'))).toBeVisible();
  await captureScreen(page, 'create-account-errors');
});
