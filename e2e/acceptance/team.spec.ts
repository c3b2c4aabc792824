import * as api from '@jaras/api-client';
import type { Page } from '@playwright/test';

import {
  createCustomer,
  createEmailAddress,
  createOwner,
  PASSWORD,
  submitOrder,
} from '../support/actors';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { waitForMail } from '../support/mails';

function readStoredData(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('invite, join, permission change and removal on two devices', async ({
  openApp,
  openSecondDevice,
}) => {
  test.slow();
  const owner = await createOwner();
  const order = await submitOrder(await createCustomer(), owner);
  const staffEmail = createEmailAddress();
  const ownerPage = await openApp(owner, '/team');
  const staffPage = await openSecondDevice(null);

  await test.step('the owner e-mails an invite', async () => {
    await clickButton(ownerPage, 'Invite someone');
    await clickButton(ownerPage, 'Create invite code');
    await ownerPage.getByLabel('Their e-mail').fill(staffEmail);
    await clickButton(ownerPage, 'Send by e-mail');
    await expect(ownerPage.getByText(`Last sent to ${staffEmail}`)).toBeVisible();
  });

  await test.step('a new user pastes the e-mail and joins', async () => {
    await clickButton(staffPage, 'I have an invite code');
    await staffPage
      .getByRole('textbox', { name: 'Invite code' })
      .fill((await waitForMail(staffEmail)).body);
    await staffPage.getByRole('textbox', { name: 'Your name' }).fill('Omar');
    await staffPage.getByRole('textbox', { name: 'E-mail' }).fill(staffEmail);
    await staffPage.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
    await clickButton(staffPage, 'Join the store');
    await expect(staffPage.getByRole('tab', { name: 'Reviews' })).toBeVisible();
    await expect(staffPage.getByRole('tab', { name: 'Finance' })).toBeHidden();
    await expect.poll(() => readStoredData(staffPage)).toContain(order.id);
  });

  await test.step("the member's tabs follow a permission change", async () => {
    await clickButton(ownerPage, 'Back to the team');
    await clickButton(ownerPage, 'Omar');
    await ownerPage.getByRole('switch', { name: 'Finance' }).click();
    await ownerPage.getByRole('switch', { name: 'Reviews' }).click();
    await clickButton(ownerPage, 'Save');
    await expect(staffPage.getByText('You no longer have access to Reviews')).toBeVisible();
    await expect(staffPage.getByRole('tab', { name: 'Finance' })).toBeVisible();
    await expect(staffPage.getByRole('tab', { name: 'Reviews' })).toBeHidden();
  });

  await test.step('a removed member loses the store and its cached orders', async () => {
    await clickButton(ownerPage, 'Omar');
    await clickButton(ownerPage, 'Remove from team');
    await ownerPage.getByRole('button', { name: 'Remove', exact: true }).click();
    await expect(staffPage.getByText('You no longer have access to Bayt')).toBeVisible();
    await expect(staffPage).toHaveURL('/create-store');
    await expect.poll(() => readStoredData(staffPage)).not.toContain(order.id);
    await expect(ownerPage.getByRole('heading', { name: '1 member' })).toBeVisible();
  });
});

test('a signed-in user joins a second store and leaves it', async ({ openApp }) => {
  const [user, cafeOwner] = await Promise.all([createOwner(), createOwner({ name: 'Noor Cafe' })]);
  const { code } = await api.createInvite(cafeOwner.storeId, {}, cafeOwner.request);
  const page = await openApp(user, '/join-store');

  await page.getByLabel('Invite code').pressSequentially(code.toLowerCase());
  await clickButton(page, 'Join the store');
  await expect(page.getByRole('tab', { name: 'Products' })).toBeVisible();
  await page.goto('/account');
  await expect(page.getByRole('radio', { name: 'Noor Cafe' })).toBeChecked();

  await clickButton(page, 'Leave or archive a store');
  await clickButton(page, 'Leave store: Noor Cafe');
  await page.getByRole('button', { name: 'Leave store', exact: true }).click();
  await expect(page.getByText('You left Noor Cafe')).toBeVisible();
  expect((await api.getAccount(user.request)).memberships).toHaveLength(1);
});
