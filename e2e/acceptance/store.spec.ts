import { getStore } from '@jaras/api-client';

import { createCustomer, createOwner, submitOrder } from '../support/actors';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { chooseGalleryPhotos, getPicturePath } from '../support/photos';

test("the profile saves a logo and the phone's location", async ({ openApp, context, t }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 21.54, longitude: 39.17 });
  const owner = await createOwner();
  const page = await openApp(owner, '/settings/profile');

  await clickButton(page, 'Add a logo');
  await chooseGalleryPhotos(page, t, [getPicturePath('kabsa')]);
  await expect(page.getByRole('button', { name: 'Change logo' })).toBeEnabled();
  await clickButton(page, 'Move the pin');
  await clickButton(page, 'Use my location');
  await expect(page.getByRole('button', { name: 'Use my location' })).toBeEnabled();
  await clickButton(page, 'Confirm location');
  await clickButton(page, 'Save');

  await expect
    .poll(() => getStore(owner.storeId, owner.request))
    .toMatchObject({ lat: 21.54, lng: 39.17, logoUrl: expect.stringContaining('/media/') });
});

test('a store that is warned that customers cannot order refuses orders', async ({ openApp }) => {
  const owner = await createOwner();
  const page = await openApp(owner, '/settings/fulfilment');

  await page.getByRole('switch', { name: 'Pickup' }).click();
  await expect(page.getByText("Customers can't order")).toBeVisible();
  await clickButton(page, 'Save');
  await expect(page).toHaveURL('/');

  await expect(submitOrder(await createCustomer(), owner)).rejects.toMatchObject({
    code: 'fulfilment_unavailable',
  });
});
