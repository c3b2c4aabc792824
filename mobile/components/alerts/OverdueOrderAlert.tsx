import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';

import { getAdapters } from '@/adapters';
import { useOpenOrders } from '@/hooks/orders/useOpenOrders';
import { useServerTime } from '@/hooks/useServerTime';
import { isOverdue } from '@/utils/orders/timing';

/** Plays one short sound and a haptic when a preparing order goes from on time to overdue. */
export function OverdueOrderAlert(): ReactNode {
  const openOrders = useOpenOrders().data;
  const preparingOrders = useMemo(
    () => openOrders?.filter(({ stage }) => stage === 'preparing') ?? [],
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
    if (onTimeIdsRef.current.some((id) => overdueIds.has(id))) {
      getAdapters().sound.playSound('overdue');
      void notificationAsync(NotificationFeedbackType.Warning);
    }
    onTimeIdsRef.current = preparingOrders.map(({ id }) => id).filter((id) => !overdueIds.has(id));
  }, [preparingOrders, joinedOverdueIds]);
  return null;
}
