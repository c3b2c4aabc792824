import { createEmailAddress, PASSWORD } from '../support/actors';
import { captureScreen } from '../support/captureScreen';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('sign in', async ({ openApp, t }) => {
  const page = await openApp(null);
  await expect(page.getByText(t('auth.signIn.title'))).toBeVisible();
  await captureScreen(page, 'sign-in');
});

test('create account with errors', async ({ openApp, t }) => {
  const page = await openApp(null, '/create-account');
  await clickButton(page, t('auth.createAccount.submit'));
  await expect(page.getByText(t('validation.required'))).toBeVisible();
  await captureScreen(page, 'create-account-errors');
});

test('redeem an invite', async ({ openApp, t }) => {
  const page = await openApp(null, '/redeem-invite');
  const codeField = page.getByRole('textbox', { name: t('auth.code.invite') });
  await codeField.fill('K7W');
  await captureScreen(page, 'redeem-invite');

  await codeField.fill('K7W2QX');
  await page.getByRole('switch').click();
  await page.getByRole('textbox', { name: t('auth.email') }).fill(createEmailAddress());
  await page.getByRole('textbox', { name: t('auth.password') }).fill(PASSWORD);
  await clickButton(page, t('auth.invite.submit'));
  await expect(page.getByText(t('errors.invalid_invite'))).toBeVisible();
  await captureScreen(page, 'redeem-invite-error');
});

test('reset a password', async ({ openApp, t }) => {
  const page = await openApp(null, '/reset-password');
  await page.getByRole('textbox', { name: t('auth.email') }).fill(createEmailAddress());
  await captureScreen(page, 'reset-request');

  await clickButton(page, t('auth.resetRequest.submit'));
  await page.getByLabel(t('auth.code.reset')).fill('0429');
  await clickButton(page, t('auth.reset.submit'));
  await expect(page.getByText(t('auth.code.incomplete'))).toBeVisible();
  await captureScreen(page, 'reset-password-errors');
});
