/** An order is cached in up to three kinds of query: its detail, the open list and paged lists. */
import {
  getGetOrderQueryKey,
  getListOrdersQueryKey,
  type OrderDetail,
  type OrderPage,
  type OrderRead,
} from '@jaras/api-client';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { queryClient } from '@/services/queryClient';
import { mergeOpenOrder } from '@/utils/orders/openOrders';
import { flattenPages } from '@/utils/pagination';

type OrderListener = (order: OrderRead, isChanged: boolean) => void;

const orderListeners = new Set<OrderListener>();

export function getOpenOrdersKey(storeId: string): QueryKey {
  return getListOrdersQueryKey(storeId, { tab: 'open' });
}

/** The key prefix of the store's Completed lists and search results. */
export function getOrderPagesKey(storeId: string): QueryKey {
  return [...getListOrdersQueryKey(storeId), 'pages'];
}

export function findPagedOrder(storeId: string, orderId: string): OrderRead | undefined {
  return queryClient
    .getQueriesData<InfiniteData<OrderPage>>({ queryKey: getOrderPagesKey(storeId) })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find(({ id }) => id === orderId);
}

/** Calls `listener` for each order that `cacheOrder` accepts. Returns the unsubscribe function. */
export function subscribeToOrders(listener: OrderListener): () => void {
  orderListeners.add(listener);
  return () => {
    orderListeners.delete(listener);
  };
}

/** The response of `fetchList` can predate orders cached meanwhile, so those are merged into it. */
export async function fetchAndMergeOrders<Entry>(
  fetchList: () => Promise<Entry[]>,
  mergeOrder: (entries: Entry[], order: OrderRead) => Entry[],
): Promise<Entry[]> {
  const concurrentUpdates: OrderRead[] = [];
  const unsubscribe = subscribeToOrders((order) => concurrentUpdates.push(order));
  try {
    const entries = await fetchList();
    return concurrentUpdates.reduce(mergeOrder, entries);
  } finally {
    unsubscribe();
  }
}

/**
 * Caches the order of a frame or response, unless a later version is cached, and returns the
 * later of the two. The detail of a closed order keeps a late response from reopening it.
 */
export function cacheOrder(detail: OrderDetail): OrderDetail {
  const { events, ...order } = detail;
  const detailKey = getGetOrderQueryKey(order.id);
  const cachedDetail = queryClient.getQueryData<OrderDetail>(detailKey);
  if (cachedDetail && cachedDetail.version > order.version) {
    return cachedDetail;
  }
  const openOrdersKey = getOpenOrdersKey(order.storeId);
  const openOrdersState = queryClient.getQueryState<OrderRead[]>(openOrdersKey);
  const previous =
    cachedDetail ??
    openOrdersState?.data?.find(({ id }) => id === order.id) ??
    findPagedOrder(order.storeId, order.id);

  queryClient.setQueryData(detailKey, detail);
  if (openOrdersState?.data) {
    queryClient.setQueryData(openOrdersKey, mergeOpenOrder(openOrdersState.data, order), {
      // One order does not make the list fresh: an invalidated list may lack other orders.
      updatedAt: openOrdersState.isInvalidated ? 0 : openOrdersState.dataUpdatedAt,
    });
  }
  const isChanged =
    previous?.version !== order.version || previous.unreadMessageCount !== order.unreadMessageCount;
  orderListeners.forEach((listener) => listener(order, isChanged));
  return detail;
}
