import { getAccount, signIn } from '@jaras/api-client';

import { createOwner, PASSWORD } from '../support/actors';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('switching to Arabic restarts right to left and tells the server', async ({ openApp }) => {
  const owner = await createOwner();
  const page = await openApp(owner, '/account');

  await clickButton(page, 'Language');
  await page.getByRole('radio', { name: 'العربية' }).click();

  await expect(page.getByRole('heading', { name: 'الحساب' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expect.poll(async () => (await getAccount(owner.request)).user.language).toBe('ar');
});

test('an offline sign-out revokes the session after reconnecting', async ({ openApp, context }) => {
  const owner = await createOwner();
  const page = await openApp(owner, '/account');
  await expect(page.getByText(owner.email)).toBeVisible();
  await context.setOffline(true);

  await clickButton(page, 'Sign out');
  await expect(page).toHaveURL('/sign-in');
  await context.setOffline(false);

  await expect.poll(() => getAccount(owner.request).catch((error) => error.status)).toBe(401);
});

test('an owner archives the store and deletes the account', async ({ openApp }) => {
  const owner = await createOwner();
  const page = await openApp(owner, '/account');

  await clickButton(page, 'Delete account');
  await clickButton(page, 'Archive store: Bayt Al Shawarma');
  await page.getByRole('button', { name: 'Archive store', exact: true }).click();
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete for good');

  await expect(page).toHaveURL('/sign-in');
  await expect(signIn({ email: owner.email, password: PASSWORD })).rejects.toThrow(
    'invalid_credentials',
  );
});

test.describe('in Arabic', () => {
  test.use({ language: 'ar' });

  test('a code typed with Arabic digits fills the boxes from the left', async ({ openApp, t }) => {
    const page = await openApp(null, '/redeem-invite');

    await page.getByRole('textbox', { name: t('auth.code.invite') }).pressSequentially('k٧');

    const firstBox = await page.getByText(/^\W?K\W?$/).boundingBox();
    const secondBox = await page.getByText('7', { exact: true }).boundingBox();
    expect(firstBox!.x).toBeLessThan(secondBox!.x);
  });
});
