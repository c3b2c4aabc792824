import * as api from '@jaras/api-client';

import {
  addProduct,
  createCustomer,
  createOwner,
  createStaff,
  submitOrder,
} from '../support/actors';
import { clickButton, openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { acceptOrderByApi, enableDelivery } from '../support/orders';

const BURST_ORDER_COUNT = 20;

test('acceptance 2: accept order', async ({ openApp }) => {
  const owner = await createOwner();
  const { id, number } = await submitOrder(await createCustomer(), owner);
  const page = await openApp(owner);

  await clickButton(page, 'Choose preparation time');
  await page.getByRole('radio', { name: '20 min' }).click();
  await clickButton(page, 'Accept order');
  await openTab(page, 'Preparing (1)');

  await expect(page.getByRole('button', { name: `#${number} · Layla` })).toContainText(
    '20 min left',
  );
  const { readyBy, events } = await api.getOrder(id, owner.request);
  expect(events).toHaveLength(1);
  expect(Date.parse(readyBy!) - Date.parse(events[0].at)).toBe(20 * 60_000);
});

test('acceptance 3: reject reason', async ({ openApp }) => {
  const owner = await createOwner();
  const product = await addProduct(owner, { trackStock: true, stockQty: 5 });
  const { id } = await submitOrder(await createCustomer(), owner, {
    items: [{ productId: product.id, qty: 2 }],
  });
  expect(await api.getProduct(product.id, owner.request)).toMatchObject({ availableQty: 3 });
  const page = await openApp(owner);

  await clickButton(page, 'Reject');
  await clickButton(page, 'Reject order');
  await expect(page.getByText('Choose a reason')).toBeVisible();
  expect(await api.getOrder(id, owner.request)).toMatchObject({ status: 'new' });

  await page.getByRole('textbox', { name: 'Reason' }).fill('Out of item');
  await clickButton(page, 'Reject order');

  await expect(page.getByRole('tab', { name: 'Completed (1)' })).toBeVisible();
  expect(await api.getOrder(id, owner.request)).toMatchObject({
    status: 'rejected',
    rejectReason: 'Out of item',
  });
  expect(await api.getProduct(product.id, owner.request)).toMatchObject({
    availableQty: 5,
    stockQty: 5,
  });
});

test('acceptance 4: full flow', async ({ openApp }) => {
  const owner = await createOwner();
  const { id } = await submitOrder(await createCustomer(), owner, await enableDelivery(owner));
  await acceptOrderByApi(owner, id);
  const page = await openApp(owner, `/orders/${id}`);

  await clickButton(page, 'Mark ready');
  await clickButton(page, 'Out for delivery');
  await clickButton(page, 'Delivered');

  await expect(page.getByText('Marked delivered by Huda')).toBeVisible();
  expect(await api.getOrder(id, owner.request)).toMatchObject({
    status: 'completed',
    deliveryStatus: 'delivered',
  });
});

test('acceptance 5: concurrent edit', async ({ openApp, openSecondDevice }) => {
  const owner = await createOwner();
  const { id } = await submitOrder(await createCustomer(), owner);
  const deviceA = await openApp(owner, `/orders/${id}`);
  const deviceB = await openSecondDevice(owner, `/orders/${id}`);
  const conflictMessage = deviceB.getByText('Order was updated elsewhere');
  await clickButton(deviceB, 'Choose preparation time');

  await clickButton(deviceA, /^Accept/);
  await expect(conflictMessage).toBeVisible();
  await expect(conflictMessage).toBeHidden();
  await clickButton(deviceB, 'Accept order');

  await expect(conflictMessage).toBeVisible();
  await expect(deviceB.getByRole('button', { name: 'Mark ready' })).toBeVisible();
  expect((await api.getOrder(id, owner.request)).events).toHaveLength(1);
});

test('two devices complete a burst of 20 orders with none lost or doubled', async ({
  openApp,
  openSecondDevice,
}) => {
  test.slow();
  const owner = await createOwner();
  const customer = await createCustomer();
  const product = await addProduct(owner, { trackStock: true, stockQty: 50 });
  const devices = [
    await openApp(owner),
    await openSecondDevice(await createStaff(owner, ['orders'])),
  ];
  for (const page of devices) {
    await expect(page.getByText('No orders yet')).toBeVisible();
  }

  const items = [{ productId: product.id, qty: 1 }];
  const orders = await Promise.all(
    Array.from({ length: BURST_ORDER_COUNT }, () => submitOrder(customer, owner, { items })),
  );
  const numbers = orders.map(({ number }) => number).sort((a, b) => a - b);
  for (const [tab, action] of [
    ['new', 'Accept'],
    ['preparing', 'Mark ready'],
    ['ready', 'Picked up'],
  ] as const) {
    await Promise.all(devices.map((page) => openTab(page, `${tab} (${BURST_ORDER_COUNT})`)));
    // Each device takes one of the first two cards at the same time, so both lists keep moving.
    for (let index = 0; index < BURST_ORDER_COUNT; index += devices.length) {
      await Promise.all(
        devices.map((page, offset) =>
          clickButton(page, new RegExp(`^${action} .*#${numbers[index + offset]}$`)),
        ),
      );
    }
  }

  for (const page of devices) {
    for (const name of [
      'New (0)',
      'Preparing (0)',
      'Ready (0)',
      `Completed (${BURST_ORDER_COUNT})`,
    ]) {
      await expect(page.getByRole('tab', { name })).toBeVisible();
    }
  }
  for (const { id } of orders) {
    const { events } = await api.getOrder(id, owner.request);
    expect(events.map(({ toStatus }) => toStatus)).toEqual(['preparing', 'ready', 'picked_up']);
  }
  expect(await api.getProduct(product.id, owner.request)).toMatchObject({
    stockQty: 30,
    availableQty: 30,
  });
  expect(await api.getTodaySummary(owner.storeId, owner.request)).toMatchObject({
    sales: '500.00',
  });
});
