import type { OrderRead, UnansweredOrder } from '@jaras/api-client';

/** The fields that both the list of unanswered orders and an order frame have. */
export type AlarmOrder = Omit<UnansweredOrder, 'storeName'>;

/** Returns `orders`, oldest first, with `changedOrder` present only if it is still new. */
export function mergeUnansweredOrder(orders: AlarmOrder[], changedOrder: OrderRead): AlarmOrder[] {
  const { id, storeId, number, createdAt, stage } = changedOrder;
  const otherOrders = orders.filter((order) => order.id !== id);
  if (stage !== 'new') {
    return otherOrders;
  }
  return [...otherOrders, { id, storeId, number, createdAt }].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}
