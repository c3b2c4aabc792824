import type { OrderItemRead, OrderRead } from '@jaras/api-client';

import type { FailedAcceptance } from '@/hooks/orders/useOrderChange';

/** `order` is a snapshot, so a sheet sends the stage and `readyBy` that it opened with. */
export type SheetRequest = { order: OrderRead } & (
  | { type: 'accept' | 'reason' | 'changeTime' }
  | { type: 'item'; item: OrderItemRead }
  | { type: 'shortage'; acceptance: FailedAcceptance }
);

export type OpenSheet = (request: SheetRequest) => void;

export interface OrderSheetProps {
  order: OrderRead;
  onClose: () => void;
  /** Replaces this sheet with another. */
  onOpenSheet: OpenSheet;
}
