import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/shell/Screen';
import { PermissionToggles } from '@/components/team/PermissionToggles';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useMembership } from '@/context/AccountContext';
import { useInviteCreation } from '@/hooks/team/useInvites';
import { t } from '@/services/i18n';
import { DEFAULT_INVITE_PERMISSIONS } from '@/utils/team/permissions';

export default function NewInviteScreen(): ReactNode {
  const { storeName } = useMembership();
  const [permissions, setPermissions] = useState(DEFAULT_INVITE_PERMISSIONS);
  const creation = useInviteCreation();

  function submitInvite(): void {
    creation.mutate(permissions, { onSuccess: ({ id }) => router.replace(`/team/invites/${id}`) });
  }

  return (
    <Screen title={t('team.newInvite.title')} subtitle={storeName}>
      <ScrollBody
        footer={
          <SubmitButton
            label={t('team.newInvite.submit')}
            isLoading={creation.isPending}
            onPress={submitInvite}
          />
        }
      >
        <PermissionToggles permissions={permissions} onChange={setPermissions} />
        <Notice tone="blue" icon="info" message={t('team.newInvite.hint')} />
      </ScrollBody>
    </Screen>
  );
}
