import { type ReactNode, useState } from 'react';

import { AcceptSheet } from './AcceptSheet';
import { ChangeTimeSheet } from './ChangeTimeSheet';
import { ItemSheet } from './ItemSheet';
import { ReasonSheet } from './ReasonSheet';
import { ShortageSheet } from './ShortageSheet';
import type { OpenSheet, OrderSheetProps, SheetRequest } from './types';

function renderSheet(request: SheetRequest, props: OrderSheetProps): ReactNode {
  switch (request.type) {
    case 'accept':
      return <AcceptSheet {...props} />;
    case 'reason':
      return <ReasonSheet {...props} />;
    case 'changeTime':
      return <ChangeTimeSheet {...props} />;
    case 'item':
      return <ItemSheet {...props} item={request.item} />;
    case 'shortage':
      return <ShortageSheet {...props} acceptance={request.acceptance} />;
  }
}

/** A screen's one order sheet. It belongs to the screen, so it outlives the card that opened it. */
export function useOrderSheet(): { sheet: ReactNode; openSheet: OpenSheet } {
  const [request, setRequest] = useState<SheetRequest | null>(null);
  // A late response for a dismissed sheet must not close the next one.
  const closeSheet = (): void => setRequest((current) => (current === request ? null : current));
  return {
    sheet:
      request &&
      renderSheet(request, { order: request.order, onClose: closeSheet, onOpenSheet: setRequest }),
    openSheet: setRequest,
  };
}
