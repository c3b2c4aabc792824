import { createZone, listZones } from '@jaras/api-client';

import { createCustomer, createOwner, submitOrder } from '../support/actors';
import { clickButton, openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { drawTriangleZone, tapMap } from '../support/zones';

test('acceptance 10: zone', async ({ openApp, t }) => {
  const [owner, customer] = await Promise.all([createOwner(), createCustomer()]);
  const page = await openApp(owner, '/settings/zones');

  await clickButton(page, 'Draw a zone');
  await drawTriangleZone(page, t, 'Al Olaya');
  await page.getByLabel('Delivery fee').fill('5');
  await clickButton(page, 'Save zone');
  await expect(page.getByText('Fee SAR 5.00')).toBeVisible();

  const delivery = { fulfilment: 'delivery', addressText: 'Tahlia Street', lng: 46.701 } as const;
  const order = await submitOrder(customer, owner, { ...delivery, lat: 24.701 });
  expect(order.deliveryFee).toBe('5.00');
  await expect(submitOrder(customer, owner, { ...delivery, lat: 24.75 })).rejects.toMatchObject({
    code: 'undeliverable',
  });
});

test('a save retried after a lost response makes one zone, with the latest fee', async ({
  openApp,
  t,
}) => {
  const owner = await createOwner();
  const page = await openApp(owner, '/settings/zones/new');
  await page.route('**/stores/*/zones', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await drawTriangleZone(page, t, 'Al Olaya');
  await clickButton(page, 'Save zone');
  await expect(page.getByText("Can't connect")).toBeVisible();

  await page.getByLabel('Delivery fee').fill('9');
  await clickButton(page, 'Save zone');

  await expect(page.getByText('Zone saved')).toBeVisible();
  expect((await listZones(owner.storeId, {}, owner.request)).items).toMatchObject([
    { fee: '9.00' },
  ]);
});

test('dragging a vertex changes the result of checking a point', async ({ openApp, t }) => {
  const owner = await createOwner();
  // A triangle whose bounding box is centred on the store, without the north-west corner.
  const ring: [number, number][] = [
    [46.68, 24.68],
    [46.72, 24.68],
    [46.72, 24.72],
    [46.68, 24.68],
  ];
  await createZone(
    owner.storeId,
    { name: 'Al Olaya', polygon: { type: 'Polygon', coordinates: [ring] } },
    owner.request,
  );
  const page = await openApp(owner, '/settings/zones');
  async function checkWesternPoint() {
    await openTab(page, 'Check a point');
    await tapMap(page.getByLabel(t('zones.map')), [-90, 0]);
  }
  await checkWesternPoint();
  await expect(page.getByText('No delivery here')).toBeVisible();

  await openTab(page, 'Zones');
  await page.getByText('Al Olaya').click();
  await page.getByTestId('map-point-vertex-2').dragTo(page.getByLabel(t('zones.editor.map')), {
    targetPosition: { x: 45, y: 170 },
    force: true,
  });
  await clickButton(page, 'Next: name and fee');
  await clickButton(page, 'Save zone');
  await checkWesternPoint();

  await expect(page.getByText('Inside Al Olaya')).toBeVisible();
});
