import * as api from '@jaras/api-client';

import { createCustomer, createOwner, createStaff, submitOrder } from '../support/actors';
import { expectAlarm, locateOrderTitle } from '../support/alerts';
import { clickButton } from '../support/controls';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

const SOCKET_URL = /\/ws\?token=/;

test('the alarm stops on every phone once the last order is answered', async ({
  openApp,
  openSecondDevice,
}) => {
  const owner = await createOwner();
  const customer = await createCustomer();
  const firstOrder = await submitOrder(customer, owner);
  const secondOrder = await submitOrder(customer, owner);
  const deviceA = await openApp(owner);
  const deviceB = await openSecondDevice(await createStaff(owner, ['orders']), '/store');

  await clickButton(deviceA, new RegExp(`^Accept.*#${firstOrder.number}$`));
  await expect(deviceB.getByText(`New order #${secondOrder.number}`)).toBeVisible();
  await expectAlarm(deviceB, true);
  await clickButton(deviceA, new RegExp(`^Accept.*#${secondOrder.number}$`));

  await expectAlarm(deviceA, false);
  await expectAlarm(deviceB, false);
});

test('without a WebSocket, an order shows once within 15 s, with the alarm', async ({
  openApp,
  page,
}) => {
  const owner = await createOwner();
  await page.routeWebSocket(SOCKET_URL, (socket) => socket.close());
  await openApp(owner);
  await expect(page.getByText('No orders yet')).toBeVisible();

  const { number } = await submitOrder(await createCustomer(), owner);

  await expect(locateOrderTitle(page, { number })).toHaveCount(1, { timeout: 15_000 });
  await expectAlarm(page, true);
});

test('an order cancelled while offline leaves New, with an alert', async ({ openApp, context }) => {
  const owner = await createOwner();
  const customer = await createCustomer();
  const { id, number } = await submitOrder(customer, owner);
  const page = await openApp(owner);
  await expect(page.getByRole('tab', { name: 'New (1)' })).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();

  await api.cancelCustomerOrder(id, customer.request);
  await context.setOffline(false);

  await expect(page.getByRole('tab', { name: 'New (0)' })).toBeVisible();
  await clickButton(page, 'Notifications');
  await expect(
    page.getByRole('button', { name: new RegExp(`^Unread.*#${number}.*cancel`) }),
  ).toBeVisible();
});

test('an order is readable after a restart without the server', async ({ openApp }) => {
  const owner = await createOwner();
  const { id, number } = await submitOrder(await createCustomer(), owner, { notes: 'No sesame' });
  const page = await openApp(owner);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('No sesame'));
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.routeWebSocket(SOCKET_URL, (socket) => socket.close());

  await page.reload();
  await locateOrderTitle(page, { number }).click();

  await expect(page).toHaveURL(`/orders/${id}`);
  await expect(page.getByText('Pickup at the store')).toBeVisible();
});
