import { signIn } from '@jaras/api-client';

import { createOwner } from '../support/actors';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { waitForMail } from '../support/mails';

test('a password reset signs this phone in and the other one out', async ({
  openApp,
  openSecondDevice,
}) => {
  const owner = await createOwner();
  const otherPage = await openSecondDevice(owner, '/account');
  await expect(otherPage.getByText(owner.email)).toBeVisible();
  const page = await openApp(null);

  await page.getByLabel('E-mail').fill(owner.email);
  await clickButton(page, 'Forgot password?');
  await clickButton(page, 'Send code');
  await page.getByLabel('Code from the e-mail').fill((await waitForMail(owner.email)).code);
  await page.getByLabel('New password').fill('another-password');
  await clickButton(page, 'Save and sign in');

  await expect(page.getByRole('tab', { name: 'Products' })).toBeVisible();
  await expect(otherPage).toHaveURL('/sign-in');
  expect(await signIn({ email: owner.email, password: 'another-password' })).toHaveProperty(
    'token',
  );
});
