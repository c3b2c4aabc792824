import type { OrderRead } from '@jaras/api-client';

import { getWallClock } from '@/utils/storeTime';

/** Inserts the `YYYY-MM-DD` of each closing day in `timeZone` before that day's first order. */
export function insertDayHeadings(
  closedOrders: OrderRead[],
  timeZone: string,
): (OrderRead | string)[] {
  const dates = closedOrders.map(
    ({ closedAt, updatedAt }) => getWallClock(closedAt ?? updatedAt, timeZone).date,
  );
  return closedOrders.flatMap((order, index) => {
    const date = dates[index];
    return date && date !== dates[index - 1] ? [date, order] : [order];
  });
}
