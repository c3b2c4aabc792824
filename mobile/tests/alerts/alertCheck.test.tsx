import { screen } from '@testing-library/react-native';

import { testAdapters } from '../support/adapters';
import { mockPermission, mockPushStatus, resetPhoneState, setForeground } from '../support/alerts';
import { api, buildErrorBody, getRequestBodies } from '../support/api';
import { pressControl, renderApp, setNetworkState } from '../support/renderApp';

const { push, sound } = testAdapters;

beforeEach(resetPhoneState);

describe('the notice on Orders', () => {
  test("gives the reason before the system's prompt", async () => {
    mockPermission('undetermined');
    await renderApp('/');
    expect(push.requestPermission).not.toHaveBeenCalled();
    mockPermission('granted');

    await pressControl(/so you hear new orders/);

    expect(push.requestPermission).toHaveBeenCalled();
    expect(screen.queryByText('Turn on order alerts')).toBeNull();
  });

  test('leads to the system settings once the permission is denied', async () => {
    mockPermission('denied');
    await renderApp('/');

    await pressControl(/Alerts only appear while the app is open/);

    expect(push.openSettings).toHaveBeenCalled();
  });

  test('disappears on returning from the settings with the permission', async () => {
    mockPermission('denied');
    await renderApp('/');
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

    await setForeground(false);
    mockPermission('granted');
    await setForeground(true);

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('the alert check', () => {
  test.each([
    [{}, 'granted', 'On'],
    [{}, 'denied', 'Blocked'],
    [{ tokenRegistered: false }, 'granted', 'Not set up'],
    [{ gatewayConfigured: false }, 'granted', 'Unavailable'],
  ] as const)('shows push with %j, %s, as %s', async (overrides, permission, expectedStatus) => {
    mockPushStatus(overrides);
    mockPermission(permission);

    await renderApp('/account/alerts');

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  test('follows the connection', async () => {
    await renderApp('/account/alerts', { isSocketOpen: false });
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();

    await setNetworkState(false);
    expect(screen.getByText('Offline')).toBeOnTheScreen();

    await setNetworkState(true);
    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  test('retries a failed registration', async () => {
    mockPushStatus({ tokenRegistered: false });
    await renderApp('/account/alerts');
    api.onPut('/device-token').reply(204);
    mockPushStatus();

    await pressControl('Try again');

    expect(screen.getByText('On')).toBeOnTheScreen();
  });
});

describe('the test alert', () => {
  async function pressTestButton() {
    await renderApp('/account/alerts');
    await pressControl('Send a test alert');
  }

  test('goes through the server when push is available', async () => {
    mockPushStatus();
    api.onPost('/me/test-alert').reply(204);

    await pressTestButton();

    expect(getRequestBodies('post', '/me/test-alert')).toHaveLength(1);
    expect(push.showLocalAlert).not.toHaveBeenCalled();
  });

  test('is local without a gateway', async () => {
    mockPushStatus({ gatewayConfigured: false });

    await pressTestButton();

    expect(push.showLocalAlert).toHaveBeenCalledWith(
      expect.objectContaining({ data: { type: 'test' } }),
    );
  });

  test('is local when the server refuses it', async () => {
    mockPushStatus();
    api.onPost('/me/test-alert').reply(() => {
      mockPushStatus({ tokenRegistered: false });
      return [409, buildErrorBody('device_token_missing')];
    });

    await pressTestButton();

    expect(push.showLocalAlert).toHaveBeenCalled();
    expect(screen.getByText('Not set up')).toBeOnTheScreen();
  });

  test('is only the sound without the permission', async () => {
    mockPermission('denied');

    await pressTestButton();

    expect(sound.playSound).toHaveBeenCalledWith('newOrder');
    expect(screen.getByText(/only the sound played/)).toBeOnTheScreen();
  });
});
