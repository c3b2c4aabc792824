import type { MessageRead } from '@jaras/api-client';
import { screen } from '@testing-library/react-native';

import { STORE_ID } from '../support/account';
import { api, buildPage } from '../support/api';
import { NOW } from '../support/appState';
import { buildOrder, buildSuggestion } from '../support/orders';
import {
  addMinutesToNow,
  buildOrderAt,
  buildOrderSeries,
  createDelayedReply,
  getCardTitles,
  mockOrders,
  mockSuggestions,
  onOpenOrdersRequest,
  receiveOrderUpdate,
  TRANSITION_URL,
} from '../support/orderScreens';
import { advanceTime, pressControl, receiveFrame, renderApp } from '../support/renderApp';

const customerMessage: MessageRead = {
  id: 'message-1',
  storeId: STORE_ID,
  orderId: 'order-1',
  sequence: 1,
  senderType: 'customer',
  senderId: null,
  clientId: 'client-1',
  text: 'Hello',
  imageUrl: null,
  sentAt: NOW,
  readAt: null,
};

function receiveStoreUpdate() {
  return receiveFrame({ type: 'store.updated', data: { storeId: STORE_ID } });
}

test('a repeated order.new frame shows the order once', async () => {
  mockOrders([]);
  await renderApp('/');

  await receiveFrame({ type: 'order.new', data: buildOrder() });
  await receiveFrame({ type: 'order.new', data: buildOrder() });

  expect(getCardTitles()).toEqual(['#1048 · Layla']);
});

test('an order.new frame of an accepted order goes to Preparing', async () => {
  mockOrders([]);
  await renderApp('/');

  await receiveFrame({ type: 'order.new', data: buildOrderAt('preparing') });

  expect(screen.getByRole('tab', { name: 'New (0)' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Preparing (1)' })).toBeOnTheScreen();
});

test("another store's order is not listed", async () => {
  mockOrders([]);
  await renderApp('/');

  await receiveFrame({ type: 'order.new', data: buildOrder({ storeId: 'store-2' }) });

  expect(getCardTitles()).toEqual([]);
});

test('a frame with an older version is ignored', async () => {
  mockOrders([buildOrderAt('ready')]);
  await renderApp('/');

  await receiveOrderUpdate(buildOrderAt('preparing'));

  expect(screen.getByRole('tab', { name: 'Ready (1)' })).toBeOnTheScreen();
});

test('frames that arrive during a refetch survive its older response', async () => {
  mockOrders([buildOrder()]);
  await renderApp('/');
  const olderPage = buildPage(buildOrderSeries('new', 2));
  onOpenOrdersRequest().reply(createDelayedReply(olderPage, 500));
  await receiveStoreUpdate();

  await receiveOrderUpdate(buildOrderAt('cancelled'));
  await receiveFrame({ type: 'order.new', data: buildOrder({ id: 'order-3', number: 1050 }) });
  await advanceTime(500);

  expect(getCardTitles()).toEqual(['#1049 · Layla', '#1050 · Layla']);
});

test('a late mutation response does not reopen a closed order', async () => {
  mockOrders([buildOrder()]);
  api.onPost(TRANSITION_URL).reply(createDelayedReply(buildOrderAt('preparing'), 500));
  await renderApp('/');
  await pressControl(/^Accept/);

  await receiveOrderUpdate(buildOrderAt('cancelled'));
  await advanceTime(500);

  expect(screen.getByRole('tab', { name: 'Preparing (0)' })).toBeOnTheScreen();
});

test('without a WebSocket, polling shows an order within 15 s', async () => {
  mockOrders([]);
  await renderApp('/', { isSocketOpen: false });
  mockOrders([buildOrder()]);

  await advanceTime(15_000);

  expect(getCardTitles()).toEqual(['#1048 · Layla']);
});

test('the suggestion on a card follows the load', async () => {
  mockOrders([buildOrder()]);
  await renderApp('/');
  mockSuggestions(buildSuggestion({ minutes: 25 }));

  await receiveOrderUpdate(buildOrderAt('preparing', { id: 'order-2' }));
  await advanceTime(1100);

  expect(screen.getByText('Accept · 25 min')).toBeOnTheScreen();
});

test("the suggestion and automatic rejection follow the store's settings", async () => {
  mockOrders([buildOrder()]);
  await renderApp('/');
  mockSuggestions(buildSuggestion({ minutes: 35 }));
  mockOrders([buildOrder({ autoRejectAt: addMinutesToNow(15) })]);

  await receiveStoreUpdate();

  expect(screen.getByText('Accept · 35 min')).toBeOnTheScreen();
  expect(screen.getByText('Rejected automatically in 15 min')).toBeOnTheScreen();
});

test('a burst within one second refetches the counts, summary and suggestions once each', async () => {
  mockOrders([]);
  await renderApp('/');
  api.resetHistory();

  for (const order of buildOrderSeries('preparing', 20)) {
    await receiveOrderUpdate(order);
  }
  await advanceTime(2000);

  for (const resource of ['order-counts', 'today-summary', 'prep-suggestions']) {
    expect(api.history.get.filter(({ url }) => url?.endsWith(resource))).toHaveLength(1);
  }
});

test("a customer's message raises the card's unread count", async () => {
  mockOrders([buildOrder()]);
  await renderApp('/');
  mockOrders([buildOrder({ unreadMessageCount: 1 })]);

  await receiveFrame({ type: 'message.new', data: customerMessage });

  expect(screen.getByLabelText('Unread messages · #1048 (1)')).toBeOnTheScreen();
});

test("reading on another phone clears the card's unread count", async () => {
  mockOrders([buildOrder({ unreadMessageCount: 1 })]);
  await renderApp('/');
  mockOrders([buildOrder()]);
  const marker = {
    storeId: STORE_ID,
    orderId: 'order-1',
    lastMessageId: 'message-1',
    lastSequence: 1,
    readAt: NOW,
  };

  await receiveFrame({ type: 'message.read', data: { ...marker, readerType: 'store' } });

  expect(screen.queryByLabelText(/^Unread messages/)).toBeNull();
});
