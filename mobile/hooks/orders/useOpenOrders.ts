import { listOrders, type OrderRead } from '@jaras/api-client';
import { replaceEqualDeep, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useMembership } from '@/context/AccountContext';
import { PERSISTED_POLLED_QUERY } from '@/services/queryPersistence';
import { mergeOpenOrder } from '@/utils/orders/openOrders';
import { fetchAllPages } from '@/utils/pagination';

import { fetchAndMergeOrders, getOpenOrdersKey } from './orderCache';

function fetchOpenOrders(storeId: string, signal: AbortSignal): Promise<OrderRead[]> {
  return fetchAndMergeOrders(
    () => fetchAllPages((page) => listOrders(storeId, { ...page, tab: 'open' }, undefined, signal)),
    (orders, order) => (order.storeId === storeId ? mergeOpenOrder(orders, order) : orders),
  );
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
