import { zodResolver } from '@hookform/resolvers/zod';
import type { InviteRead } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormEmailField } from '@/components/ui/FormTextField';
import { useInviteEmail } from '@/hooks/team/useInvites';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';
import { recipientSchema } from '@/utils/auth/schemas';

export function InviteEmailForm({ invite }: { invite: InviteRead }): ReactNode {
  const isOffline = useIsOffline();
  const delivery = useInviteEmail(invite);
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(recipientSchema),
    defaultValues: { email: '' },
  });
  useDiscardGuard(formState.isDirty);

  return (
    <Card>
      <FormEmailField
        control={control}
        name="email"
        label={t('team.invite.recipient')}
        hint={invite.email ? t('team.invite.lastRecipient', { email: invite.email }) : undefined}
        autoComplete="off"
      />
      <Button
        variant="secondary"
        icon="send"
        label={t('team.invite.sendEmail')}
        isDisabled={isOffline}
        isLoading={delivery.isPending}
        onPress={handleSubmit((recipient) =>
          delivery.mutate(recipient, { onSuccess: () => reset() }),
        )}
      />
    </Card>
  );
}
