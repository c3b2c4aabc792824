import type { OrderRead } from '@jaras/api-client';

export type OpenTab = 'new' | 'preparing' | 'ready';

const SORT_FIELDS = { new: 'createdAt', preparing: 'readyBy', ready: 'readyAt' } as const;

/** Inserts, replaces or removes `order`, unless `openOrders` holds a later version of it. */
export function mergeOpenOrder(openOrders: OrderRead[], order: OrderRead): OrderRead[] {
  if (openOrders.some(({ id, version }) => id === order.id && version > order.version)) {
    return openOrders;
  }
  const otherOrders = openOrders.filter(({ id }) => id !== order.id);
  return order.closedAt ? otherOrders : [...otherOrders, order];
}

/** The orders of `tab`, most urgent first. */
export function selectTabOrders(openOrders: OrderRead[], tab: OpenTab): OrderRead[] {
  const getSortTime = (order: OrderRead): number =>
    Date.parse(order[SORT_FIELDS[tab]] ?? order.createdAt);
  return openOrders
    .filter(({ status }) => status === tab)
    .sort((a, b) => getSortTime(a) - getSortTime(b) || a.number - b.number);
}

/** The first index from which the cards of `next` may be displaced or replaced, or -1. */
export function findFirstMovedIndex(previous: OrderRead[], next: OrderRead[]): number {
  return next.findIndex(
    // A card's height depends on its items, so an item edit also displaces the cards beneath.
    ({ id, itemCount }, index) =>
      id !== previous[index]?.id || itemCount !== previous[index].itemCount,
  );
}
