import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/shell/Screen';
import { InviteDetails } from '@/components/team/InviteDetails';
import { TeamItemPlaceholder } from '@/components/team/TeamItemPlaceholder';
import { useInvites } from '@/hooks/team/useInvites';
import { t } from '@/services/i18n';

export default function InviteScreen(): ReactNode {
  const { inviteId } = useLocalSearchParams<{ inviteId: string }>();
  const invitesQuery = useInvites();
  const invite = invitesQuery.data?.find(({ id }) => id === inviteId);
  return (
    <Screen title={t('auth.code.invite')}>
      {invite ? (
        <InviteDetails invite={invite} />
      ) : (
        <TeamItemPlaceholder kind="invite" query={invitesQuery} />
      )}
    </Screen>
  );
}
