import type { OrderRead } from '@jaras/api-client';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';

import { getAdapters } from '@/adapters';
import { useOpenOrders } from '@/hooks/orders/useOpenOrders';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/services/i18n';
import { showInfoMessage } from '@/stores/snackbar';
import { formatOrderNumber } from '@/utils/numberFormat';
import { selectTabOrders } from '@/utils/orders/openOrders';
import { isOverdue } from '@/utils/orders/timing';

function announceOverdueOrder({ id, number }: OrderRead): void {
  getAdapters().sound.playSound('overdue');
  showInfoMessage(t('alerts.overdue', { number: formatOrderNumber(number) }), {
    label: t('alerts.inbox.view'),
    onPress: () => router.navigate(`/orders/${id}`),
  });
}

/** Announces, once, a preparing order of the active store that goes from on time to overdue. */
export function OverdueOrderAlert(): ReactNode {
  const openOrders = useOpenOrders().data;
  const preparingOrders = useMemo(
    () => selectTabOrders(openOrders ?? [], 'preparing'),
    [openOrders],
  );
  const joinedOverdueIds = useServerTime((now) =>
    preparingOrders
      .filter(({ readyBy }) => readyBy !== null && isOverdue(readyBy, now))
      .map(({ id }) => id)
      .join(),
  );
  const onTimeIdsRef = useRef<string[]>([]);

  useEffect(() => {
    const overdueIds = new Set(joinedOverdueIds.split(','));
    const newlyOverdueOrder = preparingOrders.find(
      ({ id }) => overdueIds.has(id) && onTimeIdsRef.current.includes(id),
    );
    if (newlyOverdueOrder) announceOverdueOrder(newlyOverdueOrder);
    onTimeIdsRef.current = preparingOrders.map(({ id }) => id).filter((id) => !overdueIds.has(id));
  }, [preparingOrders, joinedOverdueIds]);
  return null;
}
