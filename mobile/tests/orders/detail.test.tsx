import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { api, getRequestBodies } from '../support/api';
import { buildOrder, buildOrderItem } from '../support/orders';
import {
  buildOrderAt,
  buildOrderEvent,
  CONFLICT_MESSAGE,
  createDelayedReply,
  DELIVERY_FIELDS,
  mockOrders,
  receiveOrderUpdate,
  selectOrderTab,
  TRANSITION_URL,
} from '../support/orderScreens';
import { pressControl, renderApp, setNetworkState } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const DRIVER_TEXT = '#1048 · Layla\nAl Olaya, building 12\n24.700000,46.700000';

function renderDetail(order = buildOrder(DELIVERY_FIELDS)) {
  mockOrders([order]);
  return renderApp('/orders/order-1');
}

test('shows the items with every note', async () => {
  const items = [buildOrderItem({ note: 'No sesame' })];

  await renderDetail(buildOrder({ items, notes: 'Ring twice' }));

  for (const text of ['Chicken shawarma', 'No sesame', 'Ring twice']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows the discount and the delivery fee above the total', async () => {
  const amounts = { discount: '10.00', deliveryFee: '5.00', total: '45.00' };

  await renderDetail(buildOrder({ ...DELIVERY_FIELDS, ...amounts }));

  for (const text of ['−10.00', '5.00', 'SAR 45.00']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the timeline names who accepted the order', async () => {
  await renderDetail(buildOrderAt('preparing', { events: [buildOrderEvent()] }));

  expect(screen.getByText('Accepted by Huda')).toBeOnTheScreen();
});

test('shows the recipient of a delivery', async () => {
  await renderDetail();

  expect(screen.getByText('Delivery · Layla')).toBeOnTheScreen();
  expect(screen.getByText('Al Olaya, building 12')).toBeOnTheScreen();
});

test('shows the delivery point on a map', async () => {
  await renderDetail();

  expect(screen.getByTestId('map').props.points).toMatchObject([
    { coordinate: { lat: 24.7, lng: 46.7 } },
  ]);
});

test('copies the address', async () => {
  await renderDetail();

  await pressControl('Copy address');

  expect(setStringAsync).toHaveBeenCalledWith(DRIVER_TEXT);
});

test('shares the address', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderDetail();

  await pressControl('Send to driver');

  expect(shareSpy).toHaveBeenCalledWith({ message: DRIVER_TEXT });
});

test('the chat button shows the unread count and opens the chat', async () => {
  const app = await renderDetail(buildOrder({ unreadMessageCount: 2 }));

  await pressControl('Chat (2)');

  expect(app.getPathname()).toBe('/orders/order-1/chat');
});

test('cancels an accepted order with a reason', async () => {
  api
    .onPost(TRANSITION_URL)
    .reply(200, buildOrderAt('cancelled', { rejectReason: "Customer didn't come" }));
  await renderDetail(buildOrderAt('ready'));

  await pressControl('Cancel order');
  await pressControl("Customer didn't come", 'radio');
  await pressControl('Cancel order');

  expect(getRequestBodies('post', TRANSITION_URL)).toMatchObject([
    { fromStatus: 'ready', toStatus: 'cancelled', reason: "Customer didn't come" },
  ]);
  expect(screen.getByText("Customer didn't come")).toBeOnTheScreen();
});

test.each([
  ['rejected', 'Rejected automatically because nobody answered in time.'],
  ['cancelled', 'The customer cancelled this order.'],
] as const)('explains an order that was %s without a reason', async (stage, explanation) => {
  await renderDetail(buildOrderAt(stage));

  expect(screen.getByText(explanation)).toBeOnTheScreen();
});

test('a stage change on another device shows the conflict message', async () => {
  await renderDetail();

  await receiveOrderUpdate(buildOrderAt('preparing'));

  expect(screen.getByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
});

test("this phone's own transition is no conflict when its frame precedes the response", async () => {
  api.onPost(TRANSITION_URL).reply(createDelayedReply(buildOrderAt('preparing'), 500));
  await renderDetail();
  await pressControl(/^Accept/);

  await receiveOrderUpdate(buildOrderAt('preparing'));

  expect(screen.getByText('Mark ready')).toBeOnTheScreen();
  expect(screen.queryByText(CONFLICT_MESSAGE)).toBeNull();
});

test('an open order that was never opened is readable offline', async () => {
  mockOrders([buildOrderAt('preparing', DELIVERY_FIELDS)]);
  await renderApp('/');
  await setNetworkState(false);
  await selectOrderTab('Preparing');

  await pressControl(/#1048 · Layla/);

  expect(screen.getByText('Al Olaya, building 12')).toBeOnTheScreen();
  expect(screen.getByText('Accepted')).toBeOnTheScreen();
});

test('an unknown order shows an error', async () => {
  await renderApp('/orders/order-9');

  expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
});
