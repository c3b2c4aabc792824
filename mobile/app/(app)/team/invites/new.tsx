import type { Permission } from '@jaras/api-client';
import { randomUUID } from 'expo-crypto';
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
  const [requestId, setRequestId] = useState(randomUUID);
  const creation = useInviteCreation();

  function changePermissions(selectedPermissions: Permission[]): void {
    setPermissions(selectedPermissions);
    // An invite cannot be edited, and a replayed one would grant the earlier permissions.
    setRequestId(randomUUID());
  }

  function submitInvite(): void {
    creation.mutate(
      { permissions, requestId },
      { onSuccess: ({ id }) => router.replace(`/team/invites/${id}`) },
    );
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
        <PermissionToggles permissions={permissions} onChange={changePermissions} />
        <Notice tone="blue" icon="info" message={t('team.newInvite.hint')} />
      </ScrollBody>
    </Screen>
  );
}
