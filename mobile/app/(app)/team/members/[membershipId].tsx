import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/shell/Screen';
import { MemberForm } from '@/components/team/MemberForm';
import { TeamItemPlaceholder } from '@/components/team/TeamItemPlaceholder';
import { useMembers } from '@/hooks/team/useMembers';
import { t } from '@/services/i18n';

export default function MemberScreen(): ReactNode {
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  const membersQuery = useMembers();
  const member = membersQuery.data?.find(({ id, role }) => id === membershipId && role === 'staff');
  return (
    <Screen title={t('team.member.title')}>
      {member ? (
        <MemberForm member={member} />
      ) : (
        <TeamItemPlaceholder kind="member" query={membersQuery} />
      )}
    </Screen>
  );
}
