import type { NotificationRead } from '@jaras/api-client';
import { screen } from '@testing-library/react-native';

import { STORE_ID } from '../support/account';
import { testAdapters } from '../support/adapters';
import { buildNotification } from '../support/alerts';
import { api, buildPage, getRequestBodies } from '../support/api';
import { NOW } from '../support/appState';
import { pressControl, receiveFrame, renderApp, setNetworkState } from '../support/renderApp';

const INBOX_URL = `/stores/${STORE_ID}/notifications`;
const messageFrame = {
  type: 'notification',
  data: buildNotification({ type: 'message' }),
} as const;

function mockInbox(notifications: NotificationRead[]) {
  const unreadCount = notifications.filter(({ readAt }) => readAt === null).length;
  api.onGet(INBOX_URL).reply(200, buildPage(notifications));
  api.onGet(`${INBOX_URL}/unread-count`).reply(200, { unreadCount });
}

test('the bell shows the unread count and opens the list', async () => {
  mockInbox([buildNotification()]);
  const app = await renderApp('/');

  await pressControl('Notifications (1)');

  expect(app.getPathname()).toBe('/notifications');
});

test('only unread notifications are marked', async () => {
  mockInbox([buildNotification(), buildNotification({ id: 'notification-2', readAt: NOW })]);

  await renderApp('/notifications');

  expect(screen.getAllByText('Alert title')).toHaveLength(2);
  expect(screen.getAllByRole('button', { name: /^Unread/ })).toHaveLength(1);
});

test('a repeated notification replaces its row', async () => {
  mockInbox([buildNotification({ isReminder: true })]);
  await renderApp('/notifications');
  const repetition = buildNotification({ isReminder: true, body: 'Placed 20 minutes ago' });
  mockInbox([repetition]);

  await receiveFrame({ type: 'notification', data: repetition });

  expect(screen.getByRole('button', { name: /Alert title/ })).toHaveTextContent(/20 minutes/);
});

test('marking all as read clears the markers', async () => {
  mockInbox([buildNotification()]);
  api.onPost(`${INBOX_URL}/read`).reply(204);
  await renderApp('/notifications');
  mockInbox([buildNotification({ readAt: NOW })]);

  await pressControl('Mark all as read');

  expect(screen.getByText('Nothing unread')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Unread/ })).toBeNull();
});

test('a read on another phone clears the count', async () => {
  mockInbox([buildNotification()]);
  await renderApp('/notifications');
  mockInbox([buildNotification({ readAt: NOW })]);

  await receiveFrame({ type: 'notification.read', data: { storeId: STORE_ID } });

  expect(screen.getByText('Nothing unread')).toBeOnTheScreen();
});

test('offline, the list stays readable and cannot be marked read', async () => {
  mockInbox([buildNotification()]);
  await renderApp('/notifications');

  await setNetworkState(false);

  expect(screen.getByText('Alert title')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark all as read' })).toBeDisabled();
});

test.each([
  [{ type: 'new_order' }, '/orders/order-1'],
  [{ type: 'order_cancelled' }, '/orders/order-1'],
  [{ type: 'message' }, '/orders/order-1/chat'],
  [{ type: 'review', refId: 'review-1' }, '/reviews?reviewId=review-1'],
  [{ type: 'payout', statementMonth: '2026-12' }, '/finance?month=2026-12'],
] as const)('a tap on %j opens %s and marks it read', async (overrides, expectedUrl) => {
  mockInbox([buildNotification(overrides)]);
  const app = await renderApp('/');
  await pressControl(/^Notifications/);

  await pressControl(/Alert title/);

  expect(app.getPathnameWithParams()).toBe(expectedUrl);
  expect(getRequestBodies('post', '/notifications/notification-1/read')).toHaveLength(1);
});

test('a message on another screen plays a sound', async () => {
  await renderApp('/store');

  await receiveFrame(messageFrame);

  expect(testAdapters.sound.playSound).toHaveBeenCalledWith('update');
});

test('a message on another screen offers its chat', async () => {
  const app = await renderApp('/store');

  await receiveFrame(messageFrame);
  await pressControl('View');

  expect(app.getPathname()).toBe('/orders/order-1/chat');
});

test('a message in the open chat is not announced', async () => {
  await renderApp('/orders/order-1/chat');

  await receiveFrame(messageFrame);

  expect(screen.queryByText('Alert title')).toBeNull();
});
