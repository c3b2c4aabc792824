import { updateStore } from '@jaras/api-client';

import { createOwner, signInDemoOwner } from '../support/actors';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { tapMap, TRIANGLE_OFFSETS } from '../support/zones';

test('zone list and point check', async ({ openApp, t, context }) => {
  const page = await openApp(await signInDemoOwner(), '/settings/zones');
  await expect(page.getByText('Al Wurud')).toBeVisible();
  await captureScreen(page, 'zones-list');

  await page.getByRole('tab', { name: t('zones.check.title') }).click();
  await tapMap(page.getByLabel(t('zones.map')), [60, 10]);
  await expect(page.getByText('السليمانية')).toBeVisible();
  await captureScreen(page, 'zones-check');

  await page.getByRole('tab', { name: t('zones.list') }).click();
  await page.getByText('Al Olaya').click();
  await page.getByTestId('map-point-vertex-2').click();
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: t('zones.editor.removeVertex') })).toBeVisible();
  await captureScreen(page, 'zones-edit-offline');
});

test('first zone', async ({ openApp, t }) => {
  const owner = await createOwner();
  const page = await openApp(owner, '/settings/zones');
  await expect(page.getByText(t('zones.empty.title'))).toBeVisible();
  await captureScreen(page, 'zones-empty');

  await page.getByRole('button', { name: t('zones.add') }).click();
  await tapMap(page.getByLabel(t('zones.editor.map')), ...TRIANGLE_OFFSETS, [130, -60]);
  await captureScreen(page, 'zones-crossing');

  await page.getByRole('button', { name: t('common.undo') }).click();
  await page.getByRole('button', { name: t('zones.editor.next') }).click();
  await page
    .getByLabel(t('zones.form.name'))
    .fill('King Abdullah Financial District and the northern ring road');
  await page.getByLabel(t('zones.form.fee')).fill('125000');
  await page.getByLabel(t('store.fulfilment.minOrder')).fill('1500000');
  await captureScreen(page, 'zones-terms');

  await page.getByRole('button', { name: t('zones.form.save') }).click();
  await updateStore(owner.storeId, { selfDeliveryEnabled: false }, owner.request);
  await expect(page.getByText(t('zones.deliveryOff'))).toBeVisible();
  await captureScreen(page, 'zones-delivery-off');
});

test('zones that fail to load', async ({ openApp, page, t }) => {
  await page.route('**/stores/*/zones?*', (route) => route.fulfill({ status: 503 }));
  await openApp(await createOwner(), '/settings/zones');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'zones-error');
});
