import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { STORE_ID } from '../support/account';
import { testAdapters } from '../support/adapters';
import { api, buildPage } from '../support/api';
import { NOW } from '../support/appState';
import { buildOrder } from '../support/orders';
import { advanceTime, pressControl, receiveFrame, renderApp } from '../support/renderApp';

const hapticSpy = jest.spyOn(Haptics, 'notificationAsync');
const { playSound } = testAdapters.sound;

function buildOrderDueIn(seconds: number, version = 1) {
  const readyBy = new Date(Date.parse(NOW) + seconds * 1000).toISOString();
  return buildOrder({ stage: 'preparing', status: 'preparing', acceptedAt: NOW, readyBy, version });
}

function renderWithOrderDueIn(seconds: number) {
  api.onGet(`/stores/${STORE_ID}/orders`).reply(200, buildPage([buildOrderDueIn(seconds)]));
  return renderApp('/store');
}

test('an order that becomes overdue gives one sound and one haptic', async () => {
  await renderWithOrderDueIn(10);
  await advanceTime(8000);
  expect(playSound).not.toHaveBeenCalled();

  await advanceTime(4000);
  await receiveFrame({ type: 'order.updated', data: buildOrderDueIn(10, 2) });

  expect(playSound.mock.calls).toEqual([['overdue']]);
  expect(hapticSpy).toHaveBeenCalledTimes(1);
});

test('the message of an overdue order leads to it', async () => {
  const app = await renderWithOrderDueIn(10);
  await advanceTime(11_000);
  expect(screen.getByText('Order #1048 is late')).toBeOnTheScreen();

  await pressControl('View');

  expect(app.getPathname()).toBe('/orders/order-1');
});

test('an order that is already overdue at start-up is silent', async () => {
  await renderWithOrderDueIn(-60);

  await advanceTime(5000);

  expect(playSound).not.toHaveBeenCalled();
});

test('an order that is marked ready in time is silent', async () => {
  await renderWithOrderDueIn(10);

  await receiveFrame({
    type: 'order.updated',
    data: { ...buildOrderDueIn(10, 2), stage: 'ready', status: 'ready' },
  });
  await advanceTime(20_000);

  expect(playSound).not.toHaveBeenCalled();
});

test('an extended order sounds again when its new time passes', async () => {
  await renderWithOrderDueIn(10);
  await advanceTime(12_000);

  await receiveFrame({ type: 'order.updated', data: buildOrderDueIn(20, 2) });
  await advanceTime(12_000);

  expect(playSound).toHaveBeenCalledTimes(2);
});
