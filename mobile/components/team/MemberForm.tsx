import type { MembershipRead, Permission } from '@jaras/api-client';
import { type ReactNode, useState } from 'react';

import { ProfileHero } from '@/components/account/ProfileHero';
import { Button } from '@/components/ui/Button';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useMemberRemoval, usePermissionUpdate } from '@/hooks/team/useMembers';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { t } from '@/services/i18n';
import { requestConfirmation } from '@/stores/confirmation';
import { useIsOffline } from '@/stores/connectivity';

import { PermissionToggles } from './PermissionToggles';

export function MemberForm({ member }: { member: MembershipRead }): ReactNode {
  const isOffline = useIsOffline();
  const [editedPermissions, setEditedPermissions] = useState<Permission[]>();
  const permissions = editedPermissions ?? member.permissions;
  const hasChanges = permissions.join() !== member.permissions.join();
  const { closeScreen } = useDiscardGuard(hasChanges);
  const update = usePermissionUpdate(member);
  const removal = useMemberRemoval(member);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('team.removal.title', { name: member.displayName }),
      message: t('team.removal.message'),
      confirmLabel: t('team.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(undefined, { onSuccess: closeScreen });
  }

  return (
    <ScrollBody
      footer={
        <SubmitButton
          label={t('common.save')}
          isDisabled={!hasChanges}
          isLoading={update.isPending}
          onPress={() => update.mutate(permissions, { onSuccess: closeScreen })}
        />
      }
    >
      <ProfileHero name={member.displayName} subtitle={member.email} />
      <PermissionToggles permissions={permissions} onChange={setEditedPermissions} />
      <Button
        variant="dangerOutline"
        icon="user-x"
        label={t('team.removal.label')}
        isDisabled={isOffline}
        isLoading={removal.isPending}
        onPress={confirmRemoval}
      />
    </ScrollBody>
  );
}
