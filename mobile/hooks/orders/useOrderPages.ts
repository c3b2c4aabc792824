import { listOrders, type ListOrdersParams, type OrderRead } from '@jaras/api-client';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useMembership } from '@/context/AccountContext';
import { PERSISTED_POLLED_QUERY } from '@/services/queryPersistence';
import { CURSOR_PAGINATION, flattenPages } from '@/utils/pagination';

import { getOrderPagesKey } from './orderCache';

type OrderFilter = Pick<ListOrdersParams, 'tab' | 'outcome' | 'search'>;

/** The orders that match `filter`, newest first. Only the whole Completed list is persisted. */
export function useOrderPages(filter: OrderFilter): UseInfiniteQueryResult<OrderRead[]> {
  const { storeId } = useMembership();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    ...(filter.tab === 'closed' && !filter.outcome && PERSISTED_POLLED_QUERY),
    queryKey: [...getOrderPagesKey(storeId), filter],
    queryFn: ({ pageParam, signal }) =>
      listOrders(storeId, { ...filter, cursor: pageParam }, undefined, signal),
    select: flattenPages<OrderRead>,
  });
}
