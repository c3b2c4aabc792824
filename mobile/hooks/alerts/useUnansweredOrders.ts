import {
  getListUnansweredOrdersQueryKey,
  listUnansweredOrders,
  type OrderRead,
} from '@jaras/api-client';
import { matchQuery, queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchAndMergeOrders, subscribeToOrders } from '@/hooks/orders/orderCache';
import { useServerFrame } from '@/hooks/useServerFrame';
import { useServerTime } from '@/hooks/useServerTime';
import { queryClient } from '@/services/queryClient';
import { type AlarmOrder, mergeUnansweredOrder } from '@/utils/alerts/unansweredOrders';
import { fetchAllPages } from '@/utils/pagination';

// With an open WebSocket too, so that the age of the list shows whether it can be trusted.
const REFETCH_INTERVAL_MS = 30_000;
const MAX_DATA_AGE_MS = 3 * REFETCH_INTERVAL_MS;
const NO_ORDERS: AlarmOrder[] = [];

function fetchUnansweredOrders(signal: AbortSignal): Promise<AlarmOrder[]> {
  return fetchAndMergeOrders(
    () => fetchAllPages<AlarmOrder>((page) => listUnansweredOrders(page, undefined, signal)),
    mergeUnansweredOrder,
  );
}

// Never persisted: by the next start, another phone has usually answered these orders.
const UNANSWERED_QUERY = queryOptions({
  queryKey: getListUnansweredOrdersQueryKey(),
  queryFn: ({ signal }) => fetchUnansweredOrders(signal),
  meta: { isPolled: true },
});

/** The new orders of every store in which the user has `orders`, oldest first. */
export function useUnansweredOrders(): AlarmOrder[] {
  return useQuery(UNANSWERED_QUERY).data ?? NO_ORDERS;
}

/** False after a long time offline or suspended, until the server confirms the list again. */
export function useAreUnansweredOrdersCurrent(): boolean {
  const { dataUpdatedAt } = useQuery({ ...UNANSWERED_QUERY, refetchInterval: REFETCH_INTERVAL_MS });
  // `dataUpdatedAt` is on the phone's clock.
  return useServerTime(() => Date.now() - dataUpdatedAt < MAX_DATA_AGE_MS);
}

/** Unlike a hook, this needs no timer, and Android suspends timers in the background. */
export function subscribeToUnansweredOrders(listener: (orders: AlarmOrder[]) => void): () => void {
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'updated' && matchQuery(UNANSWERED_QUERY, query)) {
      listener(query.state.data ?? NO_ORDERS);
    }
  });
}

function applyOrderChange(order: OrderRead): void {
  queryClient.setQueryData(UNANSWERED_QUERY.queryKey, (orders = NO_ORDERS) =>
    mergeUnansweredOrder(orders, order),
  );
}

export function useUnansweredOrderSync(): void {
  useEffect(() => subscribeToOrders(applyOrderChange), []);
  useServerFrame('membership.updated', () => queryClient.invalidateQueries(UNANSWERED_QUERY));
}
