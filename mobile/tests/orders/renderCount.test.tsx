import { screen } from '@testing-library/react-native';

import * as OrderCardModule from '@/components/orders/list/OrderCard';
import * as AppTextModule from '@/components/ui/AppText';

import { STORE_ID } from '../support/account';
import { buildOrder } from '../support/orders';
import {
  buildOrderAt,
  buildOrderSeries,
  getCardTitles,
  mockOrders,
  receiveOrderUpdate,
  selectOrderTab,
} from '../support/orderScreens';
import { advanceTime, receiveFrame, renderApp } from '../support/renderApp';

const cardSpy = jest.spyOn(OrderCardModule, 'OrderCard');
const textSpy = jest.spyOn(AppTextModule, 'AppText');

function getRenderedOrderNumbers() {
  return cardSpy.mock.calls.map(([{ order }]) => order.number);
}

function getRenderedTexts() {
  return new Set(textSpy.mock.calls.map(([{ children }]) => children));
}

async function renderBoardOf200(stage: 'new' | 'preparing', tab: string) {
  mockOrders(buildOrderSeries(stage, 200));
  await renderApp('/');
  await selectOrderTab(tab);
  await advanceTime(1000);
  cardSpy.mockClear();
  textSpy.mockClear();
}

test('an edit to one of 200 orders re-renders that card only', async () => {
  await renderBoardOf200('new', 'New');

  await receiveOrderUpdate(buildOrder({ version: 2, itemCount: 1 }));
  await advanceTime(2000);

  expect(getRenderedOrderNumbers()).toEqual([1048]);
});

test('an order leaving a tab of 200 updates the counts and re-renders no other card', async () => {
  await renderBoardOf200('new', 'New');
  const lastMountedNumber = 1047 + getCardTitles().length;

  await receiveOrderUpdate(buildOrderAt('preparing'));
  await advanceTime(2000);

  expect(screen.getByRole('tab', { name: 'New (199)' })).toBeOnTheScreen();
  expect(getRenderedOrderNumbers().filter((number) => number <= lastMountedNumber)).toEqual([]);
});

test('a refetch of 200 unchanged orders re-renders no card', async () => {
  await renderBoardOf200('new', 'New');

  await receiveFrame({ type: 'store.updated', data: { storeId: STORE_ID } });

  expect(getRenderedOrderNumbers()).toEqual([]);
});

test('a minute of ticks re-renders only the timer labels of the list', async () => {
  await renderBoardOf200('preparing', 'Preparing');

  await advanceTime(60_000);

  expect(getRenderedTexts()).toEqual(new Set(['19 min left', '1 min ago']));
});

test('a tick re-renders only the countdown of the detail screen', async () => {
  mockOrders([buildOrderAt('preparing')]);
  await renderApp('/orders/order-1');
  textSpy.mockClear();

  await advanceTime(2000);

  expect([...getRenderedTexts()]).toEqual([
    expect.stringMatching(/^19:5\d$/),
    expect.stringMatching(/^left/),
  ]);
});
