import * as api from '@jaras/api-client';
import type { Page } from '@playwright/test';

import {
  addProduct,
  createCustomer,
  createOwner,
  createStaff,
  submitOrder,
} from '../support/actors';
import { expectAlarm, locateOrderTitle } from '../support/alerts';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

function refuseWebSockets(page: Page) {
  return page.routeWebSocket(/\/ws\?/, (socket) => socket.close());
}

function readSavedCache(page: Page) {
  return page.evaluate(() => localStorage.getItem('jaras/query-cache') ?? '');
}

test('the alarm stops on every phone when the last order is answered', async ({
  openApp,
  openSecondDevice,
}) => {
  const [owner, customer] = await Promise.all([createOwner(), createCustomer()]);
  const ownerPage = await openApp(owner, '/store');
  const staffPage = await openSecondDevice(await createStaff(owner, ['orders']));
  await submitOrder(customer, owner);
  const lastOrder = await submitOrder(customer, owner);
  await expect(ownerPage.getByText('2 new orders')).toBeVisible();
  const acceptButtons = staffPage.getByRole('button', { name: /^Accept/ });

  await acceptButtons.first().click();
  for (const page of [ownerPage, staffPage]) {
    await expect(page.getByText(`New order #${lastOrder.number}`)).toBeVisible();
    await expectAlarm(page, true);
  }

  await expect(acceptButtons).toHaveCount(1);
  await acceptButtons.click();
  await expectAlarm(ownerPage, false);
  await expectAlarm(staffPage, false);
});

test('without a WebSocket, an order shows once and sounds', async ({ openApp, page }) => {
  const owner = await createOwner();
  await refuseWebSockets(page);
  await openApp(owner);
  await expect(page.getByText('No orders yet')).toBeVisible();

  const order = await submitOrder(await createCustomer(), owner);

  await expect(locateOrderTitle(page, order)).toHaveCount(1);
  await expectAlarm(page, true);
});

test('an order cancelled while the phone is offline leaves New, with an alert', async ({
  openApp,
  context,
  page,
}) => {
  const [owner, customer] = await Promise.all([createOwner(), createCustomer()]);
  const order = await submitOrder(customer, owner);
  // The frames of the cancellation are dropped, as they are on a socket that dies offline.
  await page.routeWebSocket(/\/ws\?/, (socket) =>
    socket.connectToServer().onMessage((frame) => {
      if (!frame.includes('cancelled')) socket.send(frame);
    }),
  );
  await openApp(owner);
  await expect(locateOrderTitle(page, order)).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await api.cancelCustomerOrder(order.id, customer.request);
  await context.setOffline(false);

  await expect(locateOrderTitle(page, order)).toBeHidden();
  await expectAlarm(page, false);
  await page.getByRole('button', { name: 'Notifications (1)' }).click();
  await expect(page.getByText(`Order #${order.number} was cancelled`)).toBeVisible();
});

test('an offline cold start shows orders, details and products, silently', async ({ openApp }) => {
  const owner = await createOwner();
  const order = await submitOrder(await createCustomer(), owner);
  await addProduct(owner, { name: 'Lentil soup' });
  const page = await openApp(owner);
  await expect(locateOrderTitle(page, order)).toBeVisible();
  await page.getByRole('tab', { name: 'Products' }).click();
  await expect.poll(() => readSavedCache(page)).toContain('Lentil soup');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await refuseWebSockets(page);
  await page.goto('/');

  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByRole('button', { name: /^Accept/ })).toBeDisabled();
  await expectAlarm(page, false);
  await locateOrderTitle(page, order).click();
  await expect(page.getByText('Subtotal')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Products' }).click();
  await expect(page.getByText('Lentil soup')).toBeVisible();
});

test('the banner on Orders mutes the alarm and does not move the list', async ({ openApp }) => {
  const owner = await createOwner();
  const page = await openApp(owner);
  await expect(page.getByText('No orders yet')).toBeVisible();
  const stageTab = page.getByRole('tab', { name: /Preparing/ });
  const expectedBounds = await stageTab.boundingBox();

  await submitOrder(await createCustomer(), owner);
  await expectAlarm(page, true);
  await page.getByRole('button', { name: 'Mute' }).click();

  await expectAlarm(page, false);
  expect(await stageTab.boundingBox()).toEqual(expectedBounds);
});

test('a tapped push opens its order', async ({ openApp }) => {
  const owner = await createOwner();
  const order = await submitOrder(await createCustomer(), owner);
  const page = await openApp(owner, '/store');
  await expectAlarm(page, true);

  const data = { type: 'new_order', storeId: owner.storeId, refId: order.id };
  await page.evaluate(`emitPush(${JSON.stringify({ action: 'opened', data })})`);

  await expect(page.getByRole('heading', { name: `Order #${order.number}` })).toBeVisible();
});
