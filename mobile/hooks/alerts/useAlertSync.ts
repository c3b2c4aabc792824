import { useEffect } from 'react';

import { getAdapters } from '@/adapters';
import type { PushEvent } from '@/adapters/push';
import { useServerFrame } from '@/hooks/useServerFrame';
import { refetchPolledQueries } from '@/services/realtime/polling';
import { openAlertTarget, resetAlertState } from '@/stores/alerts';
import { parseAlertTarget } from '@/utils/alerts/alertTargets';

import { useAlertNavigation } from './useAlertNavigation';
import { useBackgroundOrderAlerts } from './useBackgroundOrderAlerts';
import { refetchInbox } from './useNotificationInbox';
import { useNotificationSnackbar } from './useNotificationSnackbar';
import { useOrderAlarm } from './useOrderAlarm';
import { usePushRegistration } from './usePushRegistration';
import { useUnansweredOrderSync } from './useUnansweredOrders';

function handlePushEvent({ action, data }: PushEvent): void {
  const target = parseAlertTarget(data);
  if (target && action === 'opened') {
    openAlertTarget(target);
  } else if (target) {
    // The push can arrive before the heartbeat detects a dead WebSocket.
    refetchPolledQueries();
  }
}

export function useAlertSync(): void {
  useUnansweredOrderSync();
  useOrderAlarm();
  useBackgroundOrderAlerts();
  useNotificationSnackbar();
  usePushRegistration();
  useAlertNavigation();
  useServerFrame('notification', ({ storeId }) => refetchInbox(storeId));
  useServerFrame('notification.read', ({ storeId }) => refetchInbox(storeId));
  useEffect(() => getAdapters().push.onNotification(handlePushEvent), []);
  useEffect(() => resetAlertState, []);
}
