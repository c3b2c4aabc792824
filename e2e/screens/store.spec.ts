import { getAccount, registerUser } from '@jaras/api-client';

import {
  addProduct,
  createEmailAddress,
  createOwner,
  PASSWORD,
  signInDemoOwner,
} from '../support/actors';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { tapMap } from '../support/zones';

test('create store', async ({ openApp, t }) => {
  const { token } = await registerUser({
    email: createEmailAddress(),
    password: PASSWORD,
    displayName: 'Huda',
  });
  const { user } = await getAccount({ headers: { Authorization: `Bearer ${token}` } });
  const page = await openApp({ token, id: user.id });
  await expect(page.getByText(t('store.create.title'))).toBeVisible();
  await captureScreen(page, 'store-create');

  await page.getByRole('button', { name: t('store.create.submit') }).click();
  await captureScreen(page, 'store-create-errors');

  await page.getByRole('button', { name: t('store.details.category') }).click();
  await captureScreen(page, 'store-category');
  await page.getByRole('radio').first().click();

  await page.getByRole('button', { name: t('store.pin.set') }).click();
  await tapMap(page.getByLabel(t('store.pin.map')), [0, 0]);
  await captureScreen(page, 'store-pin');
  await page.getByRole('button', { name: t('store.pin.confirm') }).click();

  await page.getByRole('button', { name: t('store.region.timeZone') }).click();
  await captureScreen(page, 'store-time-zones');
  await page.getByLabel(t('store.region.searchTimeZones')).fill('dubai');
  await page.getByRole('radio').click();
  await page.getByText(t('errors.currency_locked')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'store-create-region');

  await page.getByRole('button', { name: t('store.region.currency') }).click();
  await page.getByLabel(t('store.region.searchCurrencies')).fill('dinar');
  await captureScreen(page, 'store-currencies');
});

test('store profile', async ({ openApp, t, context }) => {
  const page = await openApp(await signInDemoOwner(), '/settings/profile');
  await expect(page.getByLabel(t('store.details.name'))).toBeVisible();
  await captureScreen(page, 'store-profile');

  await context.setOffline(true);
  await expect(page.getByText(t('store.offline'))).toBeVisible();
  await page.getByText(t('errors.currency_locked')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'store-profile-offline');
});

test('pickup and delivery', async ({ openApp, t }) => {
  const page = await openApp(await signInDemoOwner(), '/settings/fulfilment');
  await expect(page.getByRole('switch')).toHaveCount(2);
  await captureScreen(page, 'store-fulfilment');

  await page.getByRole('switch').first().click();
  await page.getByRole('switch').last().click();
  await captureScreen(page, 'store-fulfilment-off');
});

test('set-up checklist', async ({ openApp, t }) => {
  const owner = await createOwner();
  await addProduct(owner);
  const page = await openApp(owner);
  await expect(page.getByText(t('store.checklist.title'))).toBeVisible();
  await captureScreen(page, 'store-checklist');
});
