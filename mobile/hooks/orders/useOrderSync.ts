import {
  getGetOrderCountsQueryKey,
  getGetPrepSuggestionsQueryKey,
  getGetTodaySummaryQueryKey,
} from '@jaras/api-client';
import { useEffect } from 'react';

import { useServerFrame } from '@/hooks/useServerFrame';
import { useThrottledStoreCallback } from '@/hooks/useThrottledStoreCallback';
import { queryClient } from '@/services/queryClient';

import { cacheOrder, getOpenOrdersKey, getOrderPagesKey, subscribeToOrders } from './orderCache';
import { reloadOrder } from './useOrder';

const REFETCH_THROTTLE_MS = 1000;

/** Invalidates the queries that the server computes from many orders. */
function invalidateDerivedQueries(storeId: string): void {
  for (const queryKey of [
    getGetOrderCountsQueryKey(storeId),
    getGetTodaySummaryQueryKey(storeId),
    getGetPrepSuggestionsQueryKey(storeId),
    getOrderPagesKey(storeId),
  ]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function useOrderSync(): void {
  const scheduleRefetch = useThrottledStoreCallback(invalidateDerivedQueries, REFETCH_THROTTLE_MS);
  useEffect(
    () =>
      subscribeToOrders(({ storeId }, isChanged) => {
        if (isChanged) scheduleRefetch(storeId);
      }),
    [scheduleRefetch],
  );
  useServerFrame('order.new', cacheOrder);
  useServerFrame('order.updated', cacheOrder);
  // These two change `unreadMessageCount`, without an order frame.
  useServerFrame('message.new', ({ orderId, senderType }) => {
    if (senderType === 'customer') void reloadOrder(orderId);
  });
  useServerFrame('message.read', ({ orderId, readerType }) => {
    if (readerType === 'store') void reloadOrder(orderId);
  });
  // The store's settings and status determine `autoRejectAt` and the suggestions.
  useServerFrame('store.updated', ({ storeId }) => {
    void queryClient.invalidateQueries({ queryKey: getOpenOrdersKey(storeId) });
    invalidateDerivedQueries(storeId);
  });
}
