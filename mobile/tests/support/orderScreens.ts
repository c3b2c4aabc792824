import type { OrderDetail, OrderEventRead, OrderStage, PrepSuggestion } from '@jaras/api-client';
import { screen } from '@testing-library/react-native';

import { STORE_ID } from './account';
import { api, buildPage } from './api';
import { NOW } from './appState';
import { buildOrder } from './orders';
import { pressControl, receiveFrame } from './renderApp';

export const ORDERS_URL = `/stores/${STORE_ID}/orders`;
export const TRANSITION_URL = '/orders/order-1/transition';
export const PREP_TIME_URL = '/orders/order-1/prep-time';
export const CONFLICT_MESSAGE = 'Order was updated elsewhere';

export const DELIVERY_FIELDS = {
  fulfilment: 'delivery',
  addressText: 'Al Olaya, building 12',
  zoneName: 'City centre',
  lat: 24.7,
  lng: 46.7,
} as const;

export function addMinutesToNow(minutes: number) {
  return new Date(Date.parse(NOW) + minutes * 60_000).toISOString();
}

const acceptedFields = {
  acceptedAt: NOW,
  prepMinutes: 20,
  readyBy: addMinutesToNow(20),
  prepSuggestion: null,
};
const readyFields = { ...acceptedFields, readyAt: NOW };
const FIELDS_BY_STAGE: Record<OrderStage, Partial<OrderDetail>> = {
  new: {},
  preparing: { ...acceptedFields, version: 2, status: 'preparing' },
  ready: { ...readyFields, version: 3, status: 'ready' },
  out_for_delivery: { ...readyFields, ...DELIVERY_FIELDS, version: 4, status: 'ready' },
  delivered: { ...readyFields, ...DELIVERY_FIELDS, version: 5, status: 'completed', closedAt: NOW },
  picked_up: { ...readyFields, version: 4, status: 'completed', closedAt: NOW },
  rejected: { version: 2, status: 'rejected', closedAt: NOW, prepSuggestion: null },
  cancelled: { version: 5, status: 'cancelled', closedAt: NOW, prepSuggestion: null },
};

/** The order of `buildOrder` once it has reached `stage`. */
export function buildOrderAt(stage: OrderStage, overrides: Partial<OrderDetail> = {}) {
  return buildOrder({ stage, ...FIELDS_BY_STAGE[stage], ...overrides });
}

/** Orders with the ids `order-1`, `order-2`, … and the numbers 1048, 1049, … */
export function buildOrderSeries(stage: OrderStage, length: number) {
  return Array.from({ length }, (_, index) =>
    buildOrderAt(stage, { id: `order-${index + 1}`, number: 1048 + index }),
  );
}

export function buildOrderEvent(overrides: Partial<OrderEventRead> = {}): OrderEventRead {
  return {
    id: 'event-1',
    orderId: 'order-1',
    type: 'transition',
    actor: 'staff',
    byUserId: 'user-1',
    byUserName: 'Huda',
    fromStatus: 'new',
    toStatus: 'preparing',
    details: { type: 'transition', prepMinutes: 20, reason: null },
    at: NOW,
    ...overrides,
  };
}

export function onOpenOrdersRequest(cursor?: string) {
  return api.onGet(ORDERS_URL, { params: { tab: 'open', limit: 100, cursor } });
}

/** Answers the open list, in pages of 100, and each order's detail. */
export function mockOrders(orders: OrderDetail[]) {
  const openOrders = orders
    .filter(({ closedAt }) => !closedAt)
    .map(({ events, ...order }) => order);
  onOpenOrdersRequest().reply(
    200,
    buildPage(openOrders.slice(0, 100), openOrders.length > 100 ? 'page-2' : null),
  );
  onOpenOrdersRequest('page-2').reply(200, buildPage(openOrders.slice(100)));
  orders.forEach((order) => api.onGet(`/orders/${order.id}`).reply(200, order));
}

export function mockSuggestions(suggestion: PrepSuggestion) {
  api
    .onGet(`/stores/${STORE_ID}/prep-suggestions`)
    .reply(200, { small: suggestion, medium: suggestion, large: suggestion });
}

/** A reply function that answers 200 with `body` after `delayMs`. */
export function createDelayedReply(body: unknown, delayMs: number) {
  return () =>
    new Promise<[number, unknown]>((resolve) => setTimeout(() => resolve([200, body]), delayMs));
}

export function receiveOrderUpdate(order: OrderDetail) {
  return receiveFrame({ type: 'order.updated', data: order });
}

export function selectOrderTab(label: string) {
  return pressControl(new RegExp(`^${label}`), 'tab');
}

/** Sorted, because FlashList's recycled rows are not in their visual order. */
export function getCardTitles() {
  return screen
    .queryAllByText(/^#\d+ · Layla$/)
    .map(({ props }) => props.children)
    .sort();
}
