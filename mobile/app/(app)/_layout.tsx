import { useGetAccount } from '@jaras/api-client';
import { Stack } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { LiveUpdates } from '@/components/shell/LiveUpdates';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { AccountContext } from '@/context/AccountContext';
import { useRealtimeConnection } from '@/hooks/useRealtimeConnection';
import { t } from '@/services/i18n';
import { PERSISTED_POLLED_QUERY } from '@/services/queryPersistence';
import { usePreferencesStore } from '@/stores/preferences';

export default function SignedInNavigator(): ReactNode {
  useRealtimeConnection();
  const accountQuery = useGetAccount({ query: PERSISTED_POLLED_QUERY });
  const activeStoreId = usePreferencesStore((state) => state.activeStoreId);
  const account = useMemo(() => {
    const memberships = accountQuery.data?.memberships ?? [];
    const activeMembership =
      memberships.find(({ storeId }) => storeId === activeStoreId) ?? memberships[0];
    return accountQuery.data && { ...accountQuery.data, activeMembership };
  }, [accountQuery.data, activeStoreId]);

  if (!account) {
    return (
      <>
        <ScreenHeader title={t('auth.brand.name')} leading={null} />
        <ScrollBody>
          <QueryPlaceholder query={accountQuery} />
        </ScrollBody>
      </>
    );
  }
  const { role, permissions = [] } = account.activeMembership ?? {};
  return (
    <AccountContext value={account}>
      <LiveUpdates />
      <ScreenStack>
        <Stack.Protected guard={role !== undefined}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="notifications" />
        </Stack.Protected>
        {/* The first screen that a user without a store may open, and so their home. */}
        <Stack.Screen name="create-store" />
        <Stack.Protected guard={permissions.includes('orders')}>
          <Stack.Screen name="orders" />
        </Stack.Protected>
        <Stack.Protected guard={permissions.includes('products')}>
          <Stack.Screen name="catalog" />
        </Stack.Protected>
        <Stack.Protected guard={permissions.includes('settings')}>
          <Stack.Screen name="settings" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'owner'}>
          <Stack.Screen name="team" />
        </Stack.Protected>
      </ScreenStack>
    </AccountContext>
  );
}
