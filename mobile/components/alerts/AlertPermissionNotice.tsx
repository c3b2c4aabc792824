import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { requestAlertPermission, useAlertPermission } from '@/hooks/alerts/useAlertPermission';
import { t } from '@/services/i18n';

/** Asks for the notification permission, or warns that it is denied. Empty once it is granted. */
export function AlertPermissionNotice(): ReactNode {
  const permission = useAlertPermission();
  if (permission === undefined || permission === 'granted') {
    return null;
  }
  const isDenied = permission === 'denied';
  return (
    <Notice
      tone={isDenied ? 'red' : 'amber'}
      icon={isDenied ? 'bell-off' : 'bell'}
      title={t(`alerts.permission.${permission}.title`)}
      message={t(`alerts.permission.${permission}.message`)}
      onPress={() => requestAlertPermission(permission)}
    />
  );
}
