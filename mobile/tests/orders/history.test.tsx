import type { ListOrdersParams, OrderRead } from '@jaras/api-client';
import { fireEvent, screen } from '@testing-library/react-native';

import { api, buildPage } from '../support/api';
import { buildOrder } from '../support/orders';
import {
  buildOrderAt,
  getCardTitles,
  mockOrders,
  ORDERS_URL,
  receiveOrderUpdate,
  selectOrderTab,
} from '../support/orderScreens';
import { advanceTime, pressControl, renderApp, settleRequests } from '../support/renderApp';

const ALL_CLOSED = { tab: 'closed', outcome: undefined } as const;

function mockPage(params: ListOrdersParams, orders: OrderRead[], nextCursor?: string) {
  api
    .onGet(ORDERS_URL, { params: { cursor: undefined, ...params } })
    .reply(200, buildPage(orders, nextCursor));
}

async function openCompletedTab() {
  mockOrders([]);
  await renderApp('/');
  await selectOrderTab('Completed');
}

async function searchOrders(text: string) {
  await renderApp('/orders/search');
  fireEvent.changeText(screen.getByLabelText('Order number or customer name'), text);
  await advanceTime(250);
  await settleRequests();
}

test('the empty Completed tab reads "No orders yet"', async () => {
  mockPage(ALL_CLOSED, []);

  await openCompletedTab();

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});

test("Completed loads the next page and groups it by the store's day", async () => {
  const closedBeforeMidnight = { id: 'order-2', number: 1047, closedAt: '2027-01-10T20:59:00Z' };
  mockPage(ALL_CLOSED, [buildOrderAt('picked_up', { closedAt: '2027-01-10T21:01:00Z' })], 'page-2');
  mockPage({ ...ALL_CLOSED, cursor: 'page-2' }, [buildOrderAt('delivered', closedBeforeMidnight)]);

  await openCompletedTab();
  await settleRequests();

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test('Completed filters by outcome', async () => {
  mockPage(ALL_CLOSED, [buildOrderAt('picked_up')]);
  mockPage({ ...ALL_CLOSED, outcome: 'rejected' }, [
    buildOrderAt('rejected', { id: 'order-2', number: 1040 }),
  ]);
  await openCompletedTab();

  await pressControl('Rejected', 'radio');

  expect(getCardTitles()).toEqual(['#1040 · Layla']);
});

test('an order that closes appears in Completed', async () => {
  mockPage(ALL_CLOSED, []);
  await openCompletedTab();
  mockPage(ALL_CLOSED, [buildOrderAt('picked_up')]);

  await receiveOrderUpdate(buildOrderAt('picked_up'));
  await advanceTime(1100);

  expect(getCardTitles()).toEqual(['#1048 · Layla']);
});

test('search finds a number typed in Arabic digits', async () => {
  mockPage({ search: '1048' }, [buildOrder()]);

  await searchOrders(' ١٠٤٨ ');

  expect(getCardTitles()).toEqual(['#1048 · Layla']);
});

test('search without a match says so', async () => {
  mockPage({ search: 'Zaid' }, []);

  await searchOrders('Zaid');

  expect(screen.getByText('No matching orders')).toBeOnTheScreen();
});
