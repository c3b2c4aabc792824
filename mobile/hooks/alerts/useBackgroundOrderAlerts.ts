import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { getAdapters } from '@/adapters';
import { useAccount } from '@/context/AccountContext';
import { useServerFrame } from '@/hooks/useServerFrame';
import { t } from '@/services/i18n';
import type { AlarmOrder } from '@/utils/alerts/unansweredOrders';
import { formatOrderNumber } from '@/utils/numberFormat';

import { useHasRemotePush } from './usePushRegistration';
import { subscribeToUnansweredOrders } from './useUnansweredOrders';

type OrderAlert = Record<'storeId' | 'refId' | 'title' | 'body', string>;

/** Stands in for remote push while the app still runs in the background. */
export function useBackgroundOrderAlerts(): void {
  const hasRemotePush = useHasRemotePush();
  const { memberships } = useAccount();

  function showOrderAlert({ storeId, refId, title, body }: OrderAlert): void {
    if (!hasRemotePush && !focusManager.isFocused()) {
      const data = { type: 'new_order', storeId, refId };
      void getAdapters().push.showLocalAlert({ id: refId, title, body, data });
    }
  }

  const handleNewOrder = useEffectEvent(({ id, storeId, number }: AlarmOrder) =>
    showOrderAlert({
      storeId,
      refId: id,
      title: t('alerts.banner.newOrder', { number: formatOrderNumber(number) }),
      body: memberships.find((membership) => membership.storeId === storeId)?.storeName ?? '',
    }),
  );
  useEffect(() => {
    let knownOrderIds = new Set<string>();
    return subscribeToUnansweredOrders((orders) => {
      orders.filter(({ id }) => !knownOrderIds.has(id)).forEach((order) => handleNewOrder(order));
      knownOrderIds = new Set(orders.map(({ id }) => id));
    });
  }, []);
  useServerFrame('notification', (notification) => {
    if (notification.isReminder) showOrderAlert(notification);
  });
}
