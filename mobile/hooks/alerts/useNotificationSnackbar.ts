import { focusManager } from '@tanstack/react-query';
import { usePathname } from 'expo-router';

import { getAdapters } from '@/adapters';
import { useAccount } from '@/context/AccountContext';
import { useServerFrame } from '@/hooks/useServerFrame';
import { t } from '@/services/i18n';
import { openAlertTarget } from '@/stores/alerts';
import { showInfoMessage } from '@/stores/snackbar';
import { getAlertRoute, getNotificationTarget } from '@/utils/alerts/alertTargets';

/** Announces each alert that the screen does not already show. New orders have the alarm instead. */
export function useNotificationSnackbar(): void {
  const pathname = usePathname();
  const activeStoreId = useAccount().activeMembership?.storeId;
  useServerFrame('notification', (notification) => {
    const target = getNotificationTarget(notification);
    const isOnScreen =
      getAlertRoute(target).href === pathname ||
      (pathname === '/notifications' && target.storeId === activeStoreId);
    if (target.type !== 'new_order' && !isOnScreen && focusManager.isFocused()) {
      getAdapters().sound.playSound('update');
      showInfoMessage(notification.title, {
        label: t('alerts.inbox.view'),
        onPress: () => openAlertTarget(target),
      });
    }
  });
}
