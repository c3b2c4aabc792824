import { markNotificationRead } from '@jaras/api-client';
import { useMutation } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { useAlertStore } from '@/stores/alerts';
import { selectStore } from '@/stores/preferences';
import { showErrorMessage } from '@/stores/snackbar';
import { type AlertTarget, getAlertRoute } from '@/utils/alerts/alertTargets';

import { refetchInbox } from './useNotificationInbox';

async function markTargetRead({ notificationId, storeId }: AlertTarget): Promise<void> {
  if (notificationId) {
    await markNotificationRead(notificationId);
    await refetchInbox(storeId);
  }
}

/** Opens the pending alert target, one step a render, because routes depend on the active store. */
export function useAlertNavigation(): void {
  const { memberships, activeMembership } = useAccount();
  const activeStoreId = activeMembership?.storeId;
  const pendingTarget = useAlertStore((state) => state.pendingTarget);
  const pathname = usePathname();
  // After a failure the notification stays unread, which needs no message.
  const markRead = useMutation({ mutationFn: markTargetRead, meta: { handlesError: true } });

  const advanceNavigation = useEffectEvent((target: AlertTarget) => {
    const { href, permission } = getAlertRoute(target);
    const membership = memberships.find(({ storeId }) => storeId === target.storeId);
    const isOtherStore = target.storeId !== activeStoreId;
    const isTabRoute = permission !== 'orders';

    if (!membership?.permissions.includes(permission)) {
      useAlertStore.setState({ pendingTarget: null });
      showErrorMessage(t('alerts.inbox.noAccess'));
    } else if ((isOtherStore || isTabRoute) && router.canDismiss()) {
      // A form left open would save to the other store. One with unsaved changes asks first.
      router.dismissAll();
    } else if (isOtherStore) {
      selectStore(target.storeId);
    } else {
      useAlertStore.setState({ pendingTarget: null });
      router.navigate(href);
      markRead.mutate(target);
    }
  });
  useEffect(() => {
    if (pendingTarget) advanceNavigation(pendingTarget);
  }, [pendingTarget, activeStoreId, pathname]);
}
