import { addProduct, createOwner, createUser, signInDemoOwner } from '../support/actors';
import { captureScreen } from '../support/captureScreen';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { tapMap } from '../support/zones';

test('create store', async ({ openApp, t }) => {
  const page = await openApp(await createUser());
  await expect(page.getByText(t('store.create.title'))).toBeVisible();
  await captureScreen(page, 'store-create');

  await clickButton(page, t('store.create.submit'));
  await captureScreen(page, 'store-create-errors');

  await clickButton(page, t('store.details.category'));
  await captureScreen(page, 'store-category');
  await page.getByRole('radio').first().click();

  await clickButton(page, t('store.pin.set'));
  await captureScreen(page, 'store-pin-empty');
  await tapMap(page.getByLabel(t('store.pin.map')), [0, 0]);
  await captureScreen(page, 'store-pin');
  await clickButton(page, t('store.pin.confirm'));

  await clickButton(page, t('store.region.timeZone'));
  await captureScreen(page, 'store-time-zones');
  await page.getByLabel(t('store.region.searchTimeZones')).fill('dubai');
  await page.getByRole('radio').click();
  await page.getByText(t('errors.currency_locked')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'store-create-region');

  await clickButton(page, t('store.region.currency'));
  await page.getByLabel(t('store.region.searchCurrencies')).fill('dinar');
  await captureScreen(page, 'store-currencies');
});

test('store profile', async ({ openApp, t, context }) => {
  const page = await openApp(await signInDemoOwner(), '/settings/profile');
  await expect(page.getByLabel(t('store.details.name'))).toBeVisible();
  await captureScreen(page, 'store-profile');

  await page.getByLabel(t('store.details.name')).fill('Dar Al Shawarma');
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await captureScreen(page, 'store-profile-discard');
  await clickButton(page, t('common.discard.cancel'));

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
