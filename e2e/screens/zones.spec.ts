import { updateStore } from '@jaras/api-client';

import { createOwner, signInDemoOwner } from '../support/actors';
import { captureScreen } from '../support/captureScreen';
import { clickButton, openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { tapMap, TRIANGLE_OFFSETS } from '../support/zones';

test('zone list and point check', async ({ openApp, t, context }) => {
  const page = await openApp(await signInDemoOwner(), '/settings/zones');
  await expect(page.getByText('Al Wurud')).toBeVisible();
  await captureScreen(page, 'zones-list');

  await openTab(page, t('zones.check.title'));
  await tapMap(page.getByLabel(t('zones.map')), [60, 10]);
  await expect(page.getByText('السليمانية')).toBeVisible();
  await captureScreen(page, 'zones-check');

  await openTab(page, t('zones.list'));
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

  await clickButton(page, t('zones.add'));
  await tapMap(page.getByLabel(t('zones.editor.map')), ...TRIANGLE_OFFSETS, [130, -60]);
  await captureScreen(page, 'zones-crossing');

  await clickButton(page, t('common.undo'));
  await clickButton(page, t('zones.editor.next'));
  await page
    .getByLabel(t('zones.form.name'))
    .fill('King Abdullah Financial District and the northern ring road');
  await page.getByLabel(t('zones.form.fee')).fill('125000');
  await page.getByLabel(t('store.fulfilment.minOrder')).fill('1500000');
  await captureScreen(page, 'zones-terms');

  await clickButton(page, t('zones.form.save'));
  await updateStore(owner.storeId, { selfDeliveryEnabled: false }, owner.request);
  await expect(page.getByText(t('zones.deliveryOff'))).toBeVisible();
  await captureScreen(page, 'zones-delivery-off');

  await clickButton(page, t('common.delete'));
  await captureScreen(page, 'zones-delete');
  await clickButton(page, t('common.cancel'));

  await openTab(page, t('zones.check.title'));
  await tapMap(page.getByLabel(t('zones.map')), [-150, -150]);
  await expect(page.getByText(t('zones.check.undeliverable'))).toBeVisible();
  await captureScreen(page, 'zones-check-outside');
});

test('zones that fail to load', async ({ openApp, page, t }) => {
  await page.route('**/stores/*/zones?*', (route) => route.fulfill({ status: 503 }));
  await openApp(await createOwner(), '/settings/zones');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'zones-error');
});
