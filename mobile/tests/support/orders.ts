import type { OrderDetail, OrderItemRead, PrepSuggestion } from '@jaras/api-client';

import { STORE_ID } from './account';
import { NOW } from './appState';

export function buildSuggestion(overrides: Partial<PrepSuggestion> = {}): PrepSuggestion {
  return {
    minutes: 20,
    baseMinutes: 16,
    loadMinutes: 3,
    busyMinutes: 0,
    preparingCount: 3,
    sampleCount: 50,
    usesHistory: true,
    ...overrides,
  };
}

export function buildOrderItem(overrides: Partial<OrderItemRead> = {}): OrderItemRead {
  return {
    id: 'item-1',
    orderId: 'order-1',
    productId: 'product-1',
    nameSnapshot: 'Chicken shawarma',
    unitPrice: '25.00',
    unitDiscount: '0.00',
    qty: 2,
    note: '',
    ...overrides,
  };
}

/** A new pickup order, placed at `NOW`. */
export function buildOrder(overrides: Partial<OrderDetail> = {}): OrderDetail {
  return {
    id: 'order-1',
    storeId: STORE_ID,
    number: 1048,
    version: 1,
    customerName: 'Layla',
    customerPhoneMasked: '••• ••• 4821',
    fulfilment: 'pickup',
    addressText: null,
    lat: null,
    lng: null,
    zoneId: null,
    zoneName: null,
    notes: '',
    items: [buildOrderItem()],
    itemCount: 2,
    subtotal: '50.00',
    deliveryFee: '0.00',
    discount: '0.00',
    total: '50.00',
    currency: 'SAR',
    status: 'new',
    deliveryStatus: 'none',
    stage: 'new',
    rejectReason: null,
    prepMinutes: null,
    acceptedAt: null,
    readyBy: null,
    readyAt: null,
    estimatedDeliveryAt: null,
    closedAt: null,
    createdAt: NOW,
    updatedAt: NOW,
    size: 'small',
    promisedReadyBy: null,
    autoRejectAt: null,
    unreadMessageCount: 0,
    suggestedPrepMinutes: 20,
    prepSuggestion: buildSuggestion(),
    events: [],
    ...overrides,
  };
}
