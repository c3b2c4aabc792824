import { useKeepAwake } from 'expo-keep-awake';
import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { NotificationBell } from '@/components/alerts/NotificationBell';
import { StoreStatusPill } from '@/components/hours/StoreStatusPill';
import { OrderBoard } from '@/components/orders/list/OrderBoard';
import { Screen } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { useMembership } from '@/context/AccountContext';
import { useAvailabilitySummary } from '@/hooks/hours/useAvailability';
import { t } from '@/services/i18n';

function WakeLock(): ReactNode {
  // On Android, releasing the lock rejects if the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export default function OrderBoardScreen(): ReactNode {
  const { storeName } = useMembership();
  const availabilitySummary = useAvailabilitySummary();
  const isFocused = useIsFocused();
  return (
    <Screen
      title={storeName}
      subtitle={availabilitySummary}
      offlineMessage={t('orders.offline')}
      leading={<StoreStatusPill />}
      actions={
        <>
          <IconButton
            icon="search"
            variant="onDark"
            label={t('orders.search.title')}
            onPress={() => router.navigate('/orders/search')}
          />
          <NotificationBell />
        </>
      }
    >
      {isFocused && <WakeLock />}
      <OrderBoard />
    </Screen>
  );
}
