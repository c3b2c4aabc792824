import { archiveStore, updateAccount } from '@jaras/api-client';

import { createOwner, signInDemoOwner } from '../support/actors';
import { captureScreen } from '../support/captureScreen';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('account with two stores', async ({ openApp, t }) => {
  const page = await openApp(await signInDemoOwner(), '/account');
  await expect(page.getByText(t('account.stores.title'))).toBeVisible();
  await captureScreen(page, 'account');
  await page.getByText(/\d\.\d+\.\d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-end');

  const titlesByScreen = {
    'account-name': t('account.name.title'),
    'account-password': t('account.password.title'),
    'account-join-store': t('account.stores.join'),
    'account-leave-store': t('account.storeExit.title'),
    'account-delete-blocked': t('account.deletion.title'),
  };
  for (const [screenName, name] of Object.entries(titlesByScreen)) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await captureScreen(page, screenName);
    await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  }

  await clickButton(page, t('account.language.title'));
  await captureScreen(page, 'account-language');
});

test('account with a long name and no store', async ({ openApp, t }) => {
  const owner = await createOwner();
  await updateAccount({ displayName: 'Abdulrahman bin Abdulaziz Al Muhaisen' }, owner.request);
  await archiveStore(owner.storeId, owner.request);
  const page = await openApp(owner, '/account');
  await expect(page.getByText(t('account.stores.empty'))).toBeVisible();
  await captureScreen(page, 'account-no-store');

  await clickButton(page, t('account.deletion.title'));
  await captureScreen(page, 'account-delete');
});

test('archiving a store with a long name', async ({ openApp, t }) => {
  const owner = await createOwner({ name: 'Abu Khalid Damascene Grill and Shawarma House' });
  const page = await openApp(owner, '/account/leave-store');
  await clickButton(page, t('account.archive.label'));
  await captureScreen(page, 'account-archive-confirmation');
});
