import type { OrderItemRead } from '@jaras/api-client';

/** An entry of `details.products` in an `insufficient_stock` error. */
export interface StockShortage {
  productId: string;
  name: string;
  requestedQty: number;
  availableQty: number;
}

/**
 * The next item edit that brings the order within the stock, or undefined if it already is.
 * A product can be on several lines; the last one is reduced first.
 */
export function findShortageFix(
  items: OrderItemRead[],
  { productId, availableQty }: StockShortage,
): { itemId: string; qty: number } | undefined {
  const lines = items.filter((item) => item.productId === productId);
  const excessQty = lines.reduce((sum, { qty }) => sum + qty, 0) - availableQty;
  const lastLine = lines.at(-1);
  return lastLine && excessQty > 0
    ? { itemId: lastLine.id, qty: Math.max(0, lastLine.qty - excessQty) }
    : undefined;
}
