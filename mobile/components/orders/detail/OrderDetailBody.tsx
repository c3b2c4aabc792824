import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { CachedOrder } from '@/hooks/orders/useOrder';
import { useStageChangeNotice } from '@/hooks/orders/useStageChangeNotice';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';

import { OrderActions } from '../OrderActions';
import { FulfilmentCard } from './FulfilmentCard';
import { ItemsCard } from './ItemsCard';
import { StatusCard } from './StatusCard';
import { TimelineCard } from './TimelineCard';
import { useOrderSheet } from '../sheets/useOrderSheet';

interface OrderDetailBodyProps {
  order: CachedOrder;
  onRefresh: () => Promise<unknown>;
}

export function OrderDetailBody({ order, onRefresh }: OrderDetailBodyProps): ReactNode {
  const { sheet, openSheet } = useOrderSheet();
  const isOffline = useIsOffline();
  useStageChangeNotice(order);
  const isOpen = order.closedAt === null;
  return (
    <>
      <ScrollBody
        onRefresh={onRefresh}
        footer={isOpen && <OrderActions order={order} placement="detail" onOpenSheet={openSheet} />}
      >
        <StatusCard order={order} />
        <ItemsCard order={order} onOpenSheet={openSheet} />
        <FulfilmentCard order={order} />
        <TimelineCard order={order} />
        {isOpen && order.stage !== 'new' && (
          <Button
            variant="dangerOutline"
            icon="x-circle"
            label={t('orders.reason.cancelled.submit')}
            isDisabled={isOffline}
            onPress={() => openSheet({ type: 'reason', order })}
          />
        )}
      </ScrollBody>
      {sheet}
    </>
  );
}
