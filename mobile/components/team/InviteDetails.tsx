import type { InviteRead } from '@jaras/api-client';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useInviteRevocation } from '@/hooks/team/useInvites';
import { t } from '@/services/i18n';
import { requestConfirmation } from '@/stores/confirmation';
import { useIsOffline } from '@/stores/connectivity';
import { navigateBack } from '@/utils/navigation';

import { InviteCodeCard } from './InviteCodeCard';
import { InviteEmailForm } from './InviteEmailForm';
import { PermissionTags } from './PermissionTags';

export function InviteDetails({ invite }: { invite: InviteRead }): ReactNode {
  const isOffline = useIsOffline();
  const revocation = useInviteRevocation(invite);

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('team.revocation.title'),
      message: t('team.revocation.message', { code: invite.code }),
      confirmLabel: t('team.revocation.confirm'),
      cancelLabel: t('team.revocation.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate(undefined, { onSuccess: navigateBack });
  }

  return (
    <ScrollBody>
      <InviteCodeCard invite={invite} />
      <Notice tone="blue" icon="info" message={t('team.invite.instructions')} />
      <InviteEmailForm invite={invite} />
      <Card>
        <ListRow title={t('team.permissionsHeading')} />
        <PermissionTags permissions={invite.permissions} />
      </Card>
      <Button
        variant="dangerOutline"
        icon="slash"
        label={t('team.revocation.label')}
        isDisabled={isOffline}
        isLoading={revocation.isPending}
        onPress={confirmRevocation}
      />
    </ScrollBody>
  );
}
