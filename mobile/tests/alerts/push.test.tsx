import { act } from '@testing-library/react-native';

import { endSession } from '@/services/session';

import { STORE_ID } from '../support/account';
import { testAdapters } from '../support/adapters';
import {
  buildNotification,
  mockPushStatus,
  resetPhoneState,
  setForeground,
} from '../support/alerts';
import { api, getRequestBodies } from '../support/api';
import { buildOrder } from '../support/orders';
import {
  advanceTime,
  receiveFrame,
  renderApp,
  setNetworkState,
  settleRequests,
} from '../support/renderApp';

const { push } = testAdapters;
const newOrderFrame = { type: 'order.new', data: buildOrder() } as const;

beforeEach(resetPhoneState);

async function signOutOffline() {
  await setNetworkState(false);
  push.unregisterToken.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  await act(endSession);
  await settleRequests();
}

describe('with a push gateway', () => {
  let app: Awaited<ReturnType<typeof renderApp>>;

  beforeEach(async () => {
    mockPushStatus();
    api.onPut('/device-token').reply(204);
    app = await renderApp('/store');
  });

  test('the token is sent at start-up and after it rotates', async () => {
    push.registerToken.mockResolvedValueOnce({ token: 'device-token-2', platform: 'ios' });

    await setForeground(false);
    await setForeground(true);

    expect(getRequestBodies('put', '/device-token')).toEqual([
      { token: 'device-token-1', platform: 'ios' },
      { token: 'device-token-2', platform: 'ios' },
    ]);
  });

  test('a background order raises no local alert', async () => {
    await setForeground(false);

    await receiveFrame(newOrderFrame);

    expect(push.showLocalAlert).not.toHaveBeenCalled();
  });

  test('a reconnection keeps the token of a live session', async () => {
    await setNetworkState(false);
    await setNetworkState(true);

    expect(push.unregisterToken).not.toHaveBeenCalled();
  });

  test('sign-out removes the delivered alerts', async () => {
    await act(endSession);

    expect(push.dismissAllAlerts).toHaveBeenCalled();
  });

  test('after an offline sign-out, the revocation is retried until it succeeds', async () => {
    await signOutOffline();

    await advanceTime(120_000);

    expect(push.unregisterToken).toHaveBeenCalledTimes(2);
  });

  test('a pending revocation resumes at the next start', async () => {
    await signOutOffline();
    app.unmount();

    await renderApp('/', { isSignedIn: false });

    expect(push.unregisterToken).toHaveBeenCalledTimes(2);
  });
});

describe('without a push gateway', () => {
  beforeEach(async () => {
    mockPushStatus({ gatewayConfigured: false, tokenRegistered: false });
    await renderApp('/store');
  });

  test('no token is requested', () => {
    expect(push.registerToken).not.toHaveBeenCalled();
  });

  test('a background order raises one local alert', async () => {
    await setForeground(false);

    await receiveFrame(newOrderFrame);
    await receiveFrame({ ...newOrderFrame, type: 'order.updated' });

    const data = { type: 'new_order', storeId: STORE_ID, refId: 'order-1' };
    expect(push.showLocalAlert.mock.calls).toEqual([
      [{ id: 'order-1', title: 'New order #1048', body: 'Bayt Al Shawarma', data }],
    ]);
  });

  test('a background repeat alert replaces the local alert of its order', async () => {
    await setForeground(false);

    await receiveFrame({ type: 'notification', data: buildNotification({ isReminder: true }) });

    expect(push.showLocalAlert).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'order-1', title: 'Alert title' }),
    );
  });

  test('a foreground order raises no local alert', async () => {
    await receiveFrame(newOrderFrame);

    expect(push.showLocalAlert).not.toHaveBeenCalled();
  });
});
