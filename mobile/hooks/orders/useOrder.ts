import {
  getGetOrderQueryKey,
  getOrder,
  type OrderDetail,
  type OrderEventRead,
  type OrderRead,
} from '@jaras/api-client';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useMembership } from '@/context/AccountContext';
import { queryClient } from '@/services/queryClient';

import { cacheOrder, findPagedOrder } from './orderCache';
import { useOpenOrders } from './useOpenOrders';

/** `events` is undefined while the order is known only from a list. */
export type CachedOrder = OrderRead & { events?: OrderEventRead[] };

interface OrderQuery extends Pick<UseQueryResult, 'error' | 'isPaused' | 'refetch'> {
  data: CachedOrder | undefined;
}

function getDetailOptions(orderId: string): UseQueryOptions<OrderDetail> {
  return {
    queryKey: getGetOrderQueryKey(orderId),
    queryFn: async ({ signal }) => cacheOrder(await getOrder(orderId, undefined, signal)),
    meta: { isPolled: true },
  };
}

/** Fetches the order into every cache. A request in flight may be outdated, so it restarts. */
export async function reloadOrder(orderId: string): Promise<void> {
  await queryClient.cancelQueries({ queryKey: getGetOrderQueryKey(orderId) });
  await queryClient.prefetchQuery({ ...getDetailOptions(orderId), staleTime: 0 });
}

/** One order. Until its detail loads, and offline, `data` comes from the cached lists. */
export function useOrder(orderId: string): OrderQuery {
  const { storeId } = useMembership();
  const { data: detail, error, isPaused, refetch } = useQuery(getDetailOptions(orderId));
  const openOrder = useOpenOrders().data?.find(({ id }) => id === orderId);
  const data = useMemo(() => {
    if (openOrder && openOrder.version >= (detail?.version ?? 0)) {
      return { ...openOrder, events: detail?.events };
    }
    return detail ?? findPagedOrder(storeId, orderId);
  }, [openOrder, detail, storeId, orderId]);
  return { data, error, isPaused, refetch };
}
