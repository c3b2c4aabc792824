import { listOrders, type OrderRead } from '@jaras/api-client';
import { replaceEqualDeep, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useMembership } from '@/context/AccountContext';
import { PERSISTED_POLLED_QUERY } from '@/services/queryPersistence';
import { mergeOpenOrder } from '@/utils/orders/openOrders';
import { fetchAllPages } from '@/utils/pagination';

import { getOpenOrdersKey, subscribeToOrders } from './orderCache';

/** The response may predate orders that are cached while it is in flight, so they are merged in. */
async function fetchOpenOrders(storeId: string, signal: AbortSignal): Promise<OrderRead[]> {
  const concurrentUpdates: OrderRead[] = [];
  const unsubscribe = subscribeToOrders((order) => {
    if (order.storeId === storeId) concurrentUpdates.push(order);
  });
  try {
    const orders = await fetchAllPages((page) =>
      listOrders(storeId, { ...page, tab: 'open' }, undefined, signal),
    );
    return concurrentUpdates.reduce(mergeOpenOrder, orders);
  } finally {
    unsubscribe();
  }
}

/** The default structural sharing pairs by index, so it would copy every order that has moved. */
function shareOrdersById(previous: unknown, next: unknown): OrderRead[] {
  const previousById = new Map(
    (previous as OrderRead[] | undefined)?.map((order) => [order.id, order]),
  );
  return (next as OrderRead[]).map((order) => replaceEqualDeep(previousById.get(order.id), order));
}

/** The new, preparing and ready orders of the active store, unsorted. */
export function useOpenOrders(): UseQueryResult<OrderRead[]> {
  const { storeId } = useMembership();
  return useQuery({
    ...PERSISTED_POLLED_QUERY,
    queryKey: getOpenOrdersKey(storeId),
    queryFn: ({ signal }) => fetchOpenOrders(storeId, signal),
    structuralSharing: shareOrdersById,
  });
}
