import type { ReactNode } from 'react';

import { AccountDeletionForm } from '@/components/account/AccountDeletionForm';
import { StoreExitCard } from '@/components/account/StoreExitCard';
import { Screen } from '@/components/shell/Screen';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAccount } from '@/context/AccountContext';
import { t } from '@/services/i18n';

export default function AccountDeletionScreen(): ReactNode {
  const ownerMemberships = useAccount().memberships.filter(({ role }) => role === 'owner');
  return (
    <Screen title={t('account.deletion.title')}>
      {ownerMemberships.length === 0 ? (
        <AccountDeletionForm />
      ) : (
        <ScrollBody>
          <Notice
            tone="amber"
            icon="alert-triangle"
            title={t('account.deletion.blockedTitle', { count: ownerMemberships.length })}
            message={t('account.deletion.blockedMessage')}
          />
          {ownerMemberships.map((membership) => (
            <StoreExitCard key={membership.id} membership={membership} />
          ))}
        </ScrollBody>
      )}
    </Screen>
  );
}
