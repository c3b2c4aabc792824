import type { MembershipRead } from '@jaras/api-client';
import { type ReactNode, useState } from 'react';

import { StoreLogo } from '@/components/media/StoreLogo';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useMembership } from '@/context/AccountContext';
import { useOwnershipTransfer } from '@/hooks/team/useMembers';
import { t } from '@/services/i18n';
import { requestConfirmation } from '@/stores/confirmation';

export function OwnershipTransferForm({ candidates }: { candidates: MembershipRead[] }): ReactNode {
  const { storeName } = useMembership();
  const [successorId, setSuccessorId] = useState<string>();
  const successor = candidates.find(({ id }) => id === successorId);
  const transfer = useOwnershipTransfer();

  async function confirmTransfer({ id, displayName }: MembershipRead): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('team.transfer.title', { name: displayName, store: storeName }),
      message: t('team.transfer.message'),
      confirmLabel: t('team.transfer.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) transfer.mutate(id);
  }

  return (
    <ScrollBody
      footer={
        <SubmitButton
          label={t('team.transfer.label')}
          isDisabled={!successor}
          isLoading={transfer.isPending}
          onPress={() => successor && confirmTransfer(successor)}
        />
      }
    >
      <Notice tone="blue" icon="info" message={t('team.transfer.hint')} />
      <SectionHeading title={t('team.transfer.heading')} />
      {candidates.map(({ id, displayName, email }) => (
        <OptionRow
          key={id}
          label={displayName}
          hint={email}
          leading={<StoreLogo name={displayName} logoUrl={null} size={42} />}
          isSelected={id === successorId}
          onPress={() => setSuccessorId(id)}
        />
      ))}
    </ScrollBody>
  );
}
