import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { cacheOrder } from '@/hooks/orders/orderCache';
import { endSession } from '@/services/session';

import { STORE_ID, USER_ID } from '../support/account';
import { testAdapters } from '../support/adapters';
import {
  buildNotification,
  countActiveAlarms,
  emitPush,
  mockUnansweredOrders,
  resetPhoneState,
  setForeground,
  TWO_MEMBERSHIPS,
  UNANSWERED_URL,
} from '../support/alerts';
import { api, buildPage } from '../support/api';
import { buildOrder } from '../support/orders';
import {
  advanceTime,
  pressControl,
  receiveFrame,
  renderApp,
  setNetworkState,
  settleRequests,
} from '../support/renderApp';

const firstOrder = buildOrder();
const secondOrder = buildOrder({ id: 'order-2', number: 1049 });
const ACCEPTANCE = { stage: 'preparing', status: 'preparing', version: 2 } as const;

beforeEach(resetPhoneState);

function receiveAcceptance(order = firstOrder) {
  return receiveFrame({ type: 'order.updated', data: { ...order, ...ACCEPTANCE } });
}

/** Starts a refetch whose response, `orders`, takes one second. */
function startSlowRefetch(orders: unknown[]) {
  api
    .onGet(UNANSWERED_URL)
    .reply(() => new Promise((resolve) => setTimeout(resolve, 1000, [200, buildPage(orders)])));
  return receiveFrame({ type: 'membership.updated', data: { userId: USER_ID } });
}

describe('a new order', () => {
  test('starts the alarm on any screen', async () => {
    await renderApp('/notifications');

    await receiveFrame({ type: 'order.new', data: firstOrder });

    expect(countActiveAlarms()).toBe(1);
    expect(screen.getByText('New order #1048')).toBeOnTheScreen();
  });

  test('is found by polling while the WebSocket is down', async () => {
    await renderApp('/store', { isSocketOpen: false });
    mockUnansweredOrders([firstOrder]);

    await advanceTime(15_000);

    expect(countActiveAlarms()).toBe(1);
  });

  test('is found when its push arrives without a frame', async () => {
    await renderApp('/store');
    mockUnansweredOrders([firstOrder]);

    await emitPush({
      action: 'received',
      data: { type: 'new_order', storeId: STORE_ID, refId: firstOrder.id },
    });

    expect(countActiveAlarms()).toBe(1);
  });

  test('is found on returning to the foreground', async () => {
    await renderApp('/store');
    await setForeground(false);
    mockUnansweredOrders([firstOrder]);

    await setForeground(true);

    expect(countActiveAlarms()).toBe(1);
  });

  test('is found when the network returns, before the WebSocket reconnects', async () => {
    await renderApp('/store');
    act(() => onlineManager.setOnline(false));
    mockUnansweredOrders([firstOrder]);

    act(() => onlineManager.setOnline(true));
    await settleRequests();

    expect(countActiveAlarms()).toBe(1);
  });

  test('is found after a failed fetch on an open WebSocket', async () => {
    api.onGet(UNANSWERED_URL).reply(503);
    await renderApp('/store');
    await advanceTime(5000);
    mockUnansweredOrders([firstOrder]);

    await advanceTime(10_000);

    expect(countActiveAlarms()).toBe(1);
  });

  test('survives a response that predates its frame', async () => {
    await renderApp('/store');
    await startSlowRefetch([]);

    await receiveFrame({ type: 'order.new', data: firstOrder });
    await advanceTime(2000);

    expect(countActiveAlarms()).toBe(1);
  });

  test('counts on the Orders tab of its own store only', async () => {
    mockUnansweredOrders([firstOrder, { ...secondOrder, storeId: 'store-2' }]);

    await renderApp('/store', { memberships: TWO_MEMBERSHIPS });

    expect(screen.getByRole('tab', { name: /Orders/ })).toHaveTextContent(/1/);
    expect(screen.getByText('2 new orders')).toBeOnTheScreen();
  });
});

describe('a sounding alarm', () => {
  beforeEach(async () => {
    mockUnansweredOrders([firstOrder]);
    await renderApp('/store');
    expect(countActiveAlarms()).toBe(1);
  });

  test('continues without a restart until the last order is answered', async () => {
    await receiveFrame({ type: 'order.new', data: secondOrder });

    await receiveAcceptance(firstOrder);
    expect(countActiveAlarms()).toBe(1);
    await receiveAcceptance(secondOrder);

    expect(countActiveAlarms()).toBe(0);
    expect(testAdapters.sound.startAlarm).toHaveBeenCalledTimes(1);
  });

  test("stops on the response to this phone's answer, without a frame", async () => {
    act(() => void cacheOrder({ ...firstOrder, ...ACCEPTANCE }));
    await settleRequests();

    expect(countActiveAlarms()).toBe(0);
  });

  test('is not restarted by a response that predates the answer', async () => {
    await startSlowRefetch([firstOrder]);

    await receiveAcceptance();
    await advanceTime(2000);

    expect(countActiveAlarms()).toBe(0);
  });

  test('has no timeout while the server confirms the order', async () => {
    await advanceTime(5 * 60_000);

    expect(countActiveAlarms()).toBe(1);
  });

  test('pauses once the list is stale, and resumes when it is confirmed', async () => {
    await setNetworkState(false);
    await advanceTime(2 * 60_000);
    expect(countActiveAlarms()).toBe(0);

    await setNetworkState(true);

    expect(countActiveAlarms()).toBe(1);
  });

  test('stops in the background', async () => {
    await setForeground(false);

    expect(countActiveAlarms()).toBe(0);
  });

  test('stops at sign-out', async () => {
    await act(endSession);

    expect(countActiveAlarms()).toBe(0);
  });
});

describe('muting on Orders', () => {
  beforeEach(async () => {
    mockUnansweredOrders([firstOrder]);
    await renderApp('/');
    await pressControl('Mute');
  });

  test('lasts through a refetch', async () => {
    await advanceTime(60_000);

    expect(countActiveAlarms()).toBe(0);
  });

  test('ends at the next new order', async () => {
    await receiveFrame({ type: 'order.new', data: secondOrder });

    expect(countActiveAlarms()).toBe(1);
  });

  test('ends at a repeat alert', async () => {
    await receiveFrame({ type: 'notification', data: buildNotification({ isReminder: true }) });

    expect(countActiveAlarms()).toBe(1);
  });

  test('ends after 10 minutes if the repeat alert is lost', async () => {
    await advanceTime(10 * 60_000);

    expect(countActiveAlarms()).toBe(1);
  });

  test('can be undone', async () => {
    await pressControl('Unmute');

    expect(countActiveAlarms()).toBe(1);
  });
});
