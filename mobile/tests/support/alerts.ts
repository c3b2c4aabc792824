import type { NotificationRead, OrderDetail, PushStatus } from '@jaras/api-client';
import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import type { AlertPermission, PushEvent } from '@/adapters/push';

import { buildMembership, STORE_ID, USER_ID } from './account';
import { testAdapters } from './adapters';
import { api, buildPage } from './api';
import { NOW } from './appState';
import { settleRequests } from './renderApp';

export const UNANSWERED_URL = '/me/unanswered-orders';
export const TWO_MEMBERSHIPS = [
  buildMembership(),
  buildMembership({ id: 'membership-2', storeId: 'store-2', storeName: 'Corner Cafe' }),
];

export function buildNotification(overrides: Partial<NotificationRead> = {}): NotificationRead {
  return {
    id: 'notification-1',
    storeId: STORE_ID,
    userId: USER_ID,
    type: 'new_order',
    refId: 'order-1',
    title: 'Alert title',
    body: 'Alert body',
    isReminder: false,
    statementMonth: null,
    readAt: null,
    createdAt: NOW,
    ...overrides,
  };
}

export function mockUnansweredOrders(orders: OrderDetail[]) {
  api.onGet(UNANSWERED_URL).reply(200, buildPage(orders));
}

export function mockPushStatus(overrides: Partial<PushStatus> = {}) {
  const status = { gatewayConfigured: true, tokenRegistered: true, ...overrides };
  api.onGet('/me/push-status').reply(200, status);
}

export function mockPermission(permission: AlertPermission) {
  testAdapters.push.getPermission.mockResolvedValue(permission);
}

export function resetPhoneState() {
  focusManager.setFocused(true);
  mockPermission('granted');
  mockUnansweredOrders([]);
}

export function countActiveAlarms() {
  const stopFunctions = testAdapters.sound.startAlarm.mock.results.map(({ value }) => value);
  return stopFunctions.filter((stopAlarm) => stopAlarm.mock.calls.length === 0).length;
}

export async function setForeground(isForeground: boolean) {
  act(() => focusManager.setFocused(isForeground));
  await settleRequests();
}

export async function emitPush(event: PushEvent) {
  act(() => testAdapters.push.onNotification.mock.lastCall![0](event));
  await settleRequests();
}
