import type { OrderRead } from '@jaras/api-client';

export interface ItemTotal {
  productId: string;
  name: string;
  qty: number;
  lines: { orderNumber: number; qty: number; note: string }[];
}

/** The total quantity of each product across `orders`, largest first. */
export function sumItemQuantities(orders: OrderRead[]): ItemTotal[] {
  const totalsByProductId = new Map<string, ItemTotal>();
  for (const { number, items } of orders) {
    for (const { productId, nameSnapshot, qty, note } of items) {
      const total = totalsByProductId.get(productId) ?? {
        productId,
        name: nameSnapshot,
        qty: 0,
        lines: [],
      };
      total.qty += qty;
      total.lines.push({ orderNumber: number, qty, note });
      totalsByProductId.set(productId, total);
    }
  }
  return [...totalsByProductId.values()].sort((a, b) => b.qty - a.qty);
}
