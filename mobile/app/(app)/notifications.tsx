import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NotificationCard } from '@/components/alerts/NotificationCard';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryList } from '@/components/ui/QueryList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import {
  useMarkInboxRead,
  useNotificationList,
  useUnreadNotificationCount,
} from '@/hooks/alerts/useNotificationInbox';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';

function UnreadSummary(): ReactNode {
  const count = useUnreadNotificationCount();
  const markRead = useMarkInboxRead();
  const isOffline = useIsOffline();
  return (
    <SectionHeading
      title={count > 0 ? t('alerts.inbox.unreadCount', { count }) : t('alerts.inbox.allRead')}
      action={
        <Button
          variant="link"
          icon="check"
          label={t('alerts.inbox.markAllRead')}
          isDisabled={isOffline || count === 0}
          isLoading={markRead.isPending}
          onPress={markRead.mutate}
        />
      }
    />
  );
}

export default function NotificationInboxScreen(): ReactNode {
  const query = useNotificationList();
  return (
    <Screen
      title={t('alerts.inbox.title')}
      actions={
        <IconButton
          icon="sliders"
          variant="onDark"
          label={t('alerts.check.title')}
          onPress={() => router.navigate('/account/alerts')}
        />
      }
    >
      <QueryList
        query={query}
        items={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NotificationCard notification={item} />}
        ListHeaderComponent={query.data?.length ? UnreadSummary : null}
        emptyState={
          <EmptyState
            icon="bell"
            title={t('alerts.inbox.emptyTitle')}
            hint={t('alerts.inbox.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
