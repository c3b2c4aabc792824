import { act, fireEvent, screen } from '@testing-library/react-native';

import { api, buildErrorBody, getRequestBodies } from '../support/api';
import { buildOrder } from '../support/orders';
import {
  addMinutesToNow,
  buildOrderAt,
  buildOrderSeries,
  CONFLICT_MESSAGE,
  DELIVERY_FIELDS,
  mockOrders,
  PREP_TIME_URL,
  receiveOrderUpdate,
  selectOrderTab,
  TRANSITION_URL,
} from '../support/orderScreens';
import {
  advanceTime,
  pressControl,
  receiveFrame,
  renderApp,
  settleRequests,
} from '../support/renderApp';

const requestId = expect.any(String);

test('one tap accepts with the suggested minutes', async () => {
  mockOrders([buildOrder()]);
  api.onPost(TRANSITION_URL).reply(200, buildOrderAt('preparing'));
  await renderApp('/');

  await pressControl('Accept · 20 min · #1048');

  expect(getRequestBodies('post', TRANSITION_URL)).toEqual([
    { fromStatus: 'new', toStatus: 'preparing', prepMinutes: 20, requestId },
  ]);
  expect(screen.getByRole('tab', { name: 'Preparing (1)' })).toBeOnTheScreen();
});

test.each([
  ['Mark ready', 'ready', 'Preparing', buildOrderAt('preparing')],
  ['Not ready', 'preparing', 'Ready', buildOrderAt('ready')],
  ['Picked up', 'picked_up', 'Ready', buildOrderAt('ready')],
  ['Out for delivery', 'out_for_delivery', 'Ready', buildOrderAt('ready', DELIVERY_FIELDS)],
  ['Delivered', 'delivered', 'Ready', buildOrderAt('out_for_delivery')],
] as const)('"%s" on a card requests the stage %s', async (label, toStatus, tab, order) => {
  mockOrders([order]);
  await renderApp('/');
  await selectOrderTab(tab);

  await pressControl(`${label} · #1048`);

  expect(getRequestBodies('post', TRANSITION_URL)).toEqual([
    { fromStatus: order.stage, toStatus, requestId },
  ]);
});

test('a double tap before the next render sends one request', async () => {
  mockOrders([buildOrder()]);
  await renderApp('/');
  const button = screen.getByRole('button', { name: /^Accept/ });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await settleRequests();

  expect(getRequestBodies('post', TRANSITION_URL)).toHaveLength(1);
});

test('a double tap around a fast response adds 5 minutes once', async () => {
  mockOrders([buildOrderAt('preparing')]);
  api
    .onPost(PREP_TIME_URL)
    .reply(200, buildOrderAt('preparing', { version: 3, readyBy: addMinutesToNow(25) }));
  await renderApp('/');
  await selectOrderTab('Preparing');

  await pressControl(/^Add 5 min/);
  await pressControl(/^Add 5 min/);

  expect(getRequestBodies('post', PREP_TIME_URL)).toEqual([
    { deltaMinutes: 5, expectedReadyBy: addMinutesToNow(20), requestId },
  ]);
});

test('a button whose action has changed is disabled for 600 ms', async () => {
  mockOrders([buildOrderAt('ready', DELIVERY_FIELDS)]);
  api.onPost(TRANSITION_URL).reply(200, buildOrderAt('out_for_delivery'));
  await renderApp('/');
  await selectOrderTab('Ready');

  await pressControl('Out for delivery · #1048');

  await advanceTime(500);
  expect(screen.getByRole('button', { name: 'Delivered · #1048' })).toBeDisabled();
  await advanceTime(100);
  expect(screen.getByRole('button', { name: 'Delivered · #1048' })).toBeEnabled();
});

test('a card that has moved ignores taps for 600 ms', async () => {
  mockOrders(buildOrderSeries('new', 2));
  await renderApp('/');
  await receiveOrderUpdate(buildOrderAt('preparing'));

  await pressControl(/^Accept.*#1049/);
  expect(getRequestBodies('post', '/orders/order-2/transition')).toHaveLength(0);

  await advanceTime(600);
  await pressControl(/^Accept.*#1049/);
  expect(getRequestBodies('post', '/orders/order-2/transition')).toHaveLength(1);
});

test('an arrival at the end of the list does not block the cards above it', async () => {
  mockOrders([buildOrder()]);
  await renderApp('/');
  await receiveFrame({ type: 'order.new', data: buildOrder({ id: 'order-2', number: 1049 }) });

  await pressControl(/^Accept.*#1048/);

  expect(getRequestBodies('post', TRANSITION_URL)).toHaveLength(1);
});

test.each(['Try again', 'Accept · 20 min · #1048'])(
  'after a timeout, "%s" repeats the requestId',
  async (retryLabel) => {
    mockOrders([buildOrder()]);
    api.onPost(TRANSITION_URL).timeout();
    await renderApp('/');
    await pressControl(/^Accept/);

    await pressControl(retryLabel);

    const [firstBody, secondBody] = getRequestBodies('post', TRANSITION_URL);
    expect(firstBody).toMatchObject({ requestId });
    expect(secondBody).toEqual(firstBody);
  },
);

test('a stale readyBy shows the conflict message and reloads the order', async () => {
  mockOrders([buildOrderAt('preparing')]);
  api.onPost(PREP_TIME_URL).reply(409, buildErrorBody('stale_ready_by'));
  await renderApp('/');
  await selectOrderTab('Preparing');
  mockOrders([buildOrderAt('preparing', { version: 3, readyBy: addMinutesToNow(30) })]);

  await pressControl(/^Add 5 min/);

  expect(screen.getByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('Ready by 12:30 PM')).toBeOnTheScreen();
});
