import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useUnreadNotificationCount } from '@/hooks/alerts/useNotificationInbox';
import { t } from '@/services/i18n';

export function NotificationBell(): ReactNode {
  return (
    <IconButton
      icon="bell"
      variant="onDark"
      label={t('alerts.inbox.title')}
      badgeCount={useUnreadNotificationCount()}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
