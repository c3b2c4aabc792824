import type { ReactNode } from 'react';

import { NotificationBell } from '@/components/alerts/NotificationBell';
import { StoreStatusControl } from '@/components/hours/StoreStatusControl';
import { Screen } from '@/components/shell/Screen';
import { AccountRow } from '@/components/storeMenu/AccountRow';
import { SettingsRows } from '@/components/storeMenu/SettingsRows';
import { StoreHero } from '@/components/storeMenu/StoreHero';
import { TeamRow } from '@/components/storeMenu/TeamRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';

export default function StoreMenuScreen(): ReactNode {
  const { role, permissions } = useMembership();
  const canEditSettings = permissions.includes('settings');
  return (
    <Screen title={t('common.tabs.store')} leading={null} actions={<NotificationBell />}>
      <ScrollBody>
        <StoreHero />
        {(canEditSettings || permissions.includes('orders')) && <StoreStatusControl />}
        {canEditSettings && <SettingsRows />}
        {role === 'owner' && <TeamRow />}
        <AccountRow />
      </ScrollBody>
    </Screen>
  );
}
