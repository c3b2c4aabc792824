import { getStore } from '@jaras/api-client';

import {
  createCustomer,
  createEmailAddress,
  createOwner,
  PASSWORD,
  submitOrder,
} from '../support/actors';
import { expect, test } from '../support/fixtures';
import { chooseGalleryPhotos, getPicturePath } from '../support/photos';
import { tapMap } from '../support/zones';

test('acceptance 1: new store', async ({ openApp, t }) => {
  const page = await openApp(null, '/create-account');
  await page.getByRole('textbox', { name: t('auth.name') }).fill('Huda');
  await page.getByRole('textbox', { name: t('auth.email') }).fill(createEmailAddress());
  await page.getByRole('textbox', { name: t('auth.password') }).fill(PASSWORD);
  await page.getByRole('button', { name: t('auth.createAccount.submit') }).click();

  await page.getByLabel('Store name').fill('Bayt Al Shawarma');
  await page.getByLabel('Phone').fill('+966 11 555 0100');
  await page.getByRole('button', { name: 'Category' }).click();
  await page.getByRole('radio', { name: 'Restaurant' }).click();
  await page.getByLabel('Address').fill('Al Olaya, Riyadh');
  await page.getByRole('button', { name: 'Time zone: New York' }).click();
  await page.getByLabel('Search by city or country').fill('saudi');
  await page.getByRole('radio', { name: 'Riyadh' }).click();
  await page.getByRole('button', { name: 'Set the pin on the map' }).click();
  await tapMap(page.getByLabel(t('store.pin.map')), [20, 20]);
  await page.getByRole('button', { name: 'Confirm location' }).click();
  await page.getByRole('button', { name: 'Create store' }).click();

  await expect(page.getByText('No orders yet')).toBeVisible();
  for (const tabName of ['New', 'Preparing', 'Ready', 'Completed']) {
    await expect(page.getByRole('tab', { name: `${tabName} (0)` })).toBeVisible();
  }
  await expect(page.getByText('Get your store ready')).toBeVisible();
});

test("the profile saves a logo and the phone's location", async ({ openApp, context, t }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 21.54, longitude: 39.17 });
  const owner = await createOwner();
  const page = await openApp(owner, '/settings/profile');

  await page.getByRole('button', { name: 'Add a logo' }).click();
  await chooseGalleryPhotos(page, t, [getPicturePath('kabsa')]);
  await expect(page.getByRole('button', { name: 'Change logo' })).toBeEnabled();
  await page.getByRole('button', { name: 'Move the pin' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByRole('button', { name: 'Use my location' })).toBeEnabled();
  await page.getByRole('button', { name: 'Confirm location' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => getStore(owner.storeId, owner.request))
    .toMatchObject({ lat: 21.54, lng: 39.17, logoUrl: expect.stringContaining('/media/') });
});

test('a store that is warned that customers cannot order refuses orders', async ({ openApp }) => {
  const owner = await createOwner();
  const page = await openApp(owner, '/settings/fulfilment');

  await page.getByRole('switch', { name: 'Pickup' }).click();
  await expect(page.getByText("Customers can't order")).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page).toHaveURL('/');

  await expect(submitOrder(await createCustomer(), owner)).rejects.toMatchObject({
    code: 'fulfilment_unavailable',
  });
});
