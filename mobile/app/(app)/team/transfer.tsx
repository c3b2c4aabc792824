import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/shell/Screen';
import { OwnershipTransferForm } from '@/components/team/OwnershipTransferForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useMembership } from '@/context/AccountContext';
import { useMembers } from '@/hooks/team/useMembers';
import { t } from '@/services/i18n';

export default function OwnershipTransferScreen(): ReactNode {
  const { storeName } = useMembership();
  const membersQuery = useMembers();
  const candidates = membersQuery.data?.filter(({ role }) => role === 'staff');
  return (
    <Screen title={t('team.transfer.label')} subtitle={storeName}>
      {candidates?.length ? (
        <OwnershipTransferForm candidates={candidates} />
      ) : (
        <ScrollBody>
          {candidates ? (
            <EmptyState
              icon="users"
              tone="purple"
              title={t('team.empty.title')}
              hint={t('team.transfer.noCandidates')}
              action={{
                label: t('team.newInvite.title'),
                onPress: () => router.push('/team/invites/new'),
              }}
            />
          ) : (
            <QueryPlaceholder query={membersQuery} />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
