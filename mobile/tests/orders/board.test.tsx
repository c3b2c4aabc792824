import { act, screen } from '@testing-library/react-native';
import * as KeepAwake from 'expo-keep-awake';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { buildMembership, STORE_ID } from '../support/account';
import { api } from '../support/api';
import { buildOrder } from '../support/orders';
import {
  buildOrderAt,
  buildOrderSeries,
  getCardTitles,
  mockOrders,
  onOpenOrdersRequest,
  selectOrderTab,
} from '../support/orderScreens';
import { advanceTime, pressControl, renderApp, setNetworkState } from '../support/renderApp';

function mockTodaySummary(sales: string | null) {
  const summary = {
    date: '2027-01-11',
    orderCount: 47,
    completedCount: 41,
    averagePrepMinutes: 16.6,
    onTimeShare: 0.95,
    sales,
  };
  api.onGet(`/stores/${STORE_ID}/today-summary`).reply(200, summary);
}

test.each(['New', 'Preparing', 'Ready'])('the empty %s tab reads "No orders yet"', async (tab) => {
  mockOrders([]);
  await renderApp('/');

  await selectOrderTab(tab);

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});

test('tabs count their orders, with those out for delivery under Ready', async () => {
  mockOrders([
    buildOrder(),
    buildOrderAt('ready', { id: 'order-2' }),
    buildOrderAt('out_for_delivery', { id: 'order-3' }),
  ]);
  api
    .onGet(`/stores/${STORE_ID}/order-counts`)
    .reply(200, { new: 1, preparing: 0, ready: 2, closed: 41 });

  await renderApp('/');

  for (const name of ['New (1)', 'Preparing (0)', 'Ready (2)', 'Completed (41)']) {
    expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
  }
});

test('item totals sum a product across the preparing orders only', async () => {
  mockOrders([...buildOrderSeries('preparing', 3), buildOrder({ id: 'order-4' })]);
  await renderApp('/');
  await selectOrderTab('Preparing');

  await pressControl('Item totals');

  expect(screen.getByText('6×')).toBeOnTheScreen();
  expect(screen.getByText('#1048, #1049, #1050')).toBeOnTheScreen();
});

test("today's summary shows orders, sales, average preparation time and on-time share", async () => {
  mockOrders([]);
  mockTodaySummary('2318.00');

  await renderApp('/');

  for (const figure of ['47', 'SAR 2,318.00', '17 min', '95%']) {
    expect(screen.getByText(figure)).toBeOnTheScreen();
  }
});

test("today's summary omits sales without the finance permission", async () => {
  mockOrders([]);
  mockTodaySummary(null);

  await renderApp('/', {
    memberships: [buildMembership({ role: 'staff', permissions: ['orders'] })],
  });

  expect(screen.getByText('Orders today')).toBeOnTheScreen();
  expect(screen.queryByText('Sales')).toBeNull();
});

test('a failed load offers a retry', async () => {
  onOpenOrdersRequest().timeout();
  await renderApp('/');
  mockOrders([buildOrder()]);

  await pressControl('Try again');

  expect(getCardTitles()).toEqual(['#1048 · Layla']);
});

test('actions are disabled while offline', async () => {
  mockOrders([buildOrder()]);
  await renderApp('/');

  await setNetworkState(false);

  expect(screen.getByRole('button', { name: /^Accept/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Reject/ })).toBeDisabled();
});

test('the wake lock is held only while Orders is focused', async () => {
  const releaseLock = jest.fn();
  const spy = jest.spyOn(KeepAwake, 'useKeepAwake').mockImplementation(function useFakeWakeLock() {
    useEffect(() => releaseLock, []);
  });
  await renderApp('/');
  expect(releaseLock).not.toHaveBeenCalled();

  act(() => router.navigate('/orders/search'));
  await advanceTime(100);

  expect(releaseLock).toHaveBeenCalledTimes(1);
  spy.mockRestore();
});
