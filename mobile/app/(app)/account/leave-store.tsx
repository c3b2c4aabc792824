import type { ReactNode } from 'react';

import { StoreExitCard } from '@/components/account/StoreExitCard';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAccount } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { navigateBack } from '@/utils/navigation';

export default function StoreExitScreen(): ReactNode {
  const { memberships } = useAccount();
  return (
    <Screen title={t('account.storeExit.title')}>
      <ScrollBody>
        {memberships.some(({ role }) => role === 'owner') && (
          <Notice tone="blue" icon="info" message={t('account.storeExit.ownerHint')} />
        )}
        {memberships.map((membership) => (
          <StoreExitCard key={membership.id} membership={membership} />
        ))}
        {memberships.length === 0 && (
          <EmptyState
            icon="home"
            title={t('account.storeExit.empty')}
            hint={t('account.stores.empty')}
            action={{ label: t('common.done'), onPress: navigateBack }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
