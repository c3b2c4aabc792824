import { useEffect } from 'react';

import { getAdapters } from '@/adapters';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useServerFrame } from '@/hooks/useServerFrame';
import { unmuteAlarm, useAlertStore } from '@/stores/alerts';

import { useAreUnansweredOrdersCurrent, useUnansweredOrders } from './useUnansweredOrders';

// The interval of the server's repeat alert, whose frame is lost while the WebSocket is down.
const MAX_MUTE_DURATION_MS = 10 * 60_000;

/** Ends muting at the next new order or repeat alert. */
function useMuteExpiry(): void {
  const mutedOrderIds = useAlertStore((state) => state.mutedOrderIds);
  const hasUnmutedOrder = useUnansweredOrders().some(({ id }) => !mutedOrderIds?.includes(id));

  useEffect(() => {
    if (mutedOrderIds) {
      const timer = setTimeout(unmuteAlarm, hasUnmutedOrder ? 0 : MAX_MUTE_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [mutedOrderIds, hasUnmutedOrder]);
  useServerFrame('notification', ({ isReminder }) => {
    if (isReminder) unmuteAlarm();
  });
}

/** Sounds the alarm while an order is unanswered. In the background, notifications take over. */
export function useOrderAlarm(): void {
  useMuteExpiry();
  const hasOrders = useUnansweredOrders().length > 0;
  const areOrdersCurrent = useAreUnansweredOrdersCurrent();
  const isMuted = useAlertStore((state) => state.mutedOrderIds !== null);
  const isForeground = useIsForeground();
  const isAlarmOn = hasOrders && areOrdersCurrent && !isMuted && isForeground;

  useEffect(() => {
    if (isAlarmOn) {
      return getAdapters().sound.startAlarm();
    }
  }, [isAlarmOn]);
}
