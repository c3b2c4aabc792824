import { archiveStore, updateAccount } from '@jaras/api-client';

import { createOwner, signInDemoOwner } from '../support/actors';
import { captureScreen } from '../support/captureScreen';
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

  await page.getByRole('button', { name: t('account.language.title') }).click();
  await captureScreen(page, 'account-language');
});

test('account with a long name and no store', async ({ openApp, t }) => {
  const owner = await createOwner();
  await updateAccount({ displayName: 'Abdulrahman bin Abdulaziz Al Muhaisen' }, owner.request);
  await archiveStore(owner.storeId, owner.request);
  const page = await openApp(owner, '/account');
  await expect(page.getByText(t('account.stores.empty'))).toBeVisible();
  await captureScreen(page, 'account-no-store');

  await page.getByRole('button', { name: t('account.deletion.title') }).click();
  await captureScreen(page, 'account-delete');
});
