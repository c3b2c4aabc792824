import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { devicePush } from '@/adapters/device/push';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'native-token' })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const { MAX, NONE } = Notifications.AndroidImportance;

function buildResponse(data: Record<string, unknown>) {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

test.each([
  [{ granted: true, status: 'granted' }, MAX, 'granted'],
  [{ granted: false, canAskAgain: true }, MAX, 'undetermined'],
  [{ granted: false, canAskAgain: false }, MAX, 'denied'],
  [{ granted: true, status: 'denied' }, MAX, 'denied'],
  [{ granted: true, status: 'granted' }, NONE, 'denied'],
])('the status %j with channel importance %i is %s', async (status, importance, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(status as never);
  notifications.setNotificationChannelAsync.mockResolvedValue({ importance } as never);

  expect(await devicePush.getPermission()).toBe(expected);
});

test('a refused prompt is a denial, although Android would ask once more', async () => {
  notifications.getPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  } as never);

  await devicePush.requestPermission();

  expect(await devicePush.getPermission()).toBe(
    Platform.OS === 'android' ? 'denied' : 'undetermined',
  );
});

test('the orders channel has its sound before the prompt opens', async () => {
  await devicePush.requestPermission();

  const { setNotificationChannelAsync, requestPermissionsAsync } = notifications;
  expect(setNotificationChannelAsync).toHaveBeenLastCalledWith(
    'orders',
    expect.objectContaining({ sound: 'new_order.wav' }),
  );
  expect(setNotificationChannelAsync.mock.invocationCallOrder.at(-1)).toBeLessThan(
    requestPermissionsAsync.mock.invocationCallOrder[0]!,
  );
});

test('the token carries its platform', async () => {
  expect(await devicePush.registerToken()).toEqual({
    token: 'native-token',
    platform: Platform.OS,
  });
});

test('the tap that started the app is reported and cleared', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse({ refId: '1' }));
  const listener = jest.fn();

  devicePush.onNotification(listener);

  expect(listener).toHaveBeenCalledWith({ action: 'opened', data: { refId: '1' } });
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a delivery and a tap are reported as different actions', () => {
  const listener = jest.fn();
  const response = buildResponse({ refId: '1' });
  devicePush.onNotification(listener);

  notifications.addNotificationReceivedListener.mock.lastCall![0](response.notification);
  notifications.addNotificationResponseReceivedListener.mock.lastCall![0](response);

  expect(listener.mock.calls.map(([{ action }]) => action)).toEqual(['received', 'opened']);
});

test.each([
  ['new_order', 'active', false],
  ['test', 'active', true],
  ['new_order', 'background', true],
] as const)('the system shows a %s alert in the %s state: %s', async (type, state, isShown) => {
  AppState.currentState = state;
  devicePush.onNotification(jest.fn());
  const handler = notifications.setNotificationHandler.mock.lastCall![0]!;

  const behavior = await handler.handleNotification(buildResponse({ type }).notification);

  expect(behavior).toMatchObject({ shouldShowBanner: isShown, shouldPlaySound: isShown });
});

test('a local alert uses the orders channel and sound', async () => {
  await devicePush.showLocalAlert({ id: 'order-1', title: 'New order', body: 'Cafe', data: {} });

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'order-1',
    content: expect.objectContaining({ title: 'New order', sound: 'new_order.wav' }),
    trigger: { channelId: 'orders' },
  });
});
