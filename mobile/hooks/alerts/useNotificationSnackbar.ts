import { focusManager } from '@tanstack/react-query';
import { usePathname } from 'expo-router';

import { getAdapters } from '@/adapters';
import { useServerFrame } from '@/hooks/useServerFrame';
import { t } from '@/services/i18n';
import { openAlertTarget } from '@/stores/alerts';
import { showInfoMessage } from '@/stores/snackbar';
import { getAlertRoute, getNotificationTarget } from '@/utils/alerts/alertTargets';

/** Announces each alert whose subject is not on screen. New orders have the alarm instead. */
export function useNotificationSnackbar(): void {
  const pathname = usePathname();
  useServerFrame('notification', (notification) => {
    const target = getNotificationTarget(notification);
    const isOnScreen = getAlertRoute(target).href === pathname;
    if (target.type !== 'new_order' && !isOnScreen && focusManager.isFocused()) {
      getAdapters().sound.playSound('update');
      showInfoMessage(notification.title, {
        label: t('alerts.inbox.view'),
        onPress: () => openAlertTarget(target),
      });
    }
  });
}
