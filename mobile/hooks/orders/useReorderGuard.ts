import type { OrderRead } from '@jaras/api-client';
import { useLayoutEffect, useRef, useState } from 'react';

import { findFirstMovedIndex } from '@/utils/orders/openOrders';
import { TAP_GUARD_MS } from '@/utils/orders/timing';

/**
 * The index from which the cards of `orders` have just moved, or Infinity. A tap on one of them
 * was aimed at whatever was there before.
 */
export function useReorderGuard(orders: OrderRead[] | undefined): number {
  const previousOrdersRef = useRef(orders);
  const [movedIndexes, setMovedIndexes] = useState<number[]>([]);
  useLayoutEffect(() => {
    const previousOrders = previousOrdersRef.current;
    previousOrdersRef.current = orders;
    const movedIndex = previousOrders && orders ? findFirstMovedIndex(previousOrders, orders) : -1;
    if (movedIndex >= 0) {
      setMovedIndexes((indexes) => [...indexes, movedIndex]);
      // Each move expires separately, so arrivals at the end never keep the first cards blocked.
      setTimeout(() => setMovedIndexes((indexes) => indexes.slice(1)), TAP_GUARD_MS);
    }
  }, [orders]);
  return Math.min(...movedIndexes);
}
