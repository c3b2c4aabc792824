import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/shell/Screen';
import { MemberCard } from '@/components/team/MemberCard';
import { PendingInvites } from '@/components/team/PendingInvites';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useMembership } from '@/context/AccountContext';
import { useInvites } from '@/hooks/team/useInvites';
import { useMembers } from '@/hooks/team/useMembers';
import { t } from '@/services/i18n';

export default function TeamScreen(): ReactNode {
  const { storeName } = useMembership();
  const membersQuery = useMembers();
  const invitesQuery = useInvites();
  const members = membersQuery.data;

  return (
    <Screen title={t('team.title')} subtitle={storeName}>
      <ScrollBody
        onRefresh={() => Promise.all([membersQuery.refetch(), invitesQuery.refetch()])}
        footer={
          <SubmitButton
            icon="user-plus"
            label={t('team.newInvite.title')}
            onPress={() => router.push('/team/invites/new')}
          />
        }
      >
        {members ? (
          <>
            <SectionHeading title={t('team.memberCount', { count: members.length })} />
            {members.map((member) => (
              <MemberCard key={member.id} member={member} />
            ))}
            <PendingInvites query={invitesQuery} />
            {members.length > 1 && (
              <Button
                variant="link"
                icon="repeat"
                label={t('team.transfer.label')}
                onPress={() => router.push('/team/transfer')}
              />
            )}
            {members.length === 1 && invitesQuery.data?.length === 0 && (
              <EmptyState
                icon="users"
                tone="purple"
                title={t('team.empty.title')}
                hint={t('team.empty.hint')}
              />
            )}
          </>
        ) : (
          <QueryPlaceholder query={membersQuery} />
        )}
      </ScrollBody>
    </Screen>
  );
}
