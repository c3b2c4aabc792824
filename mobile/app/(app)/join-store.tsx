import { zodResolver } from '@hookform/resolvers/zod';
import { useRedeemInvite } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormCodeField } from '@/components/auth/FormCodeField';
import { Screen } from '@/components/shell/Screen';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { refetchAccount } from '@/hooks/account/refetchAccount';
import { useStoreEntry } from '@/hooks/account/useStoreEntry';
import { t } from '@/services/i18n';
import { codeSchema } from '@/utils/auth/codes';

const redemptionSchema = z.object({ code: codeSchema });

export default function JoinStoreScreen(): ReactNode {
  const redemption = useRedeemInvite({
    mutation: { meta: { handlesError: true }, onSuccess: refetchAccount },
  });
  useStoreEntry(redemption.data?.storeId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(redemptionSchema),
    defaultValues: { code: '' },
  });

  return (
    <Screen title={t('account.stores.join')}>
      <ScrollBody
        footer={
          <SubmitButton
            label={t('auth.invite.submit')}
            isLoading={redemption.isPending}
            onPress={handleSubmit((data) => redemption.mutate({ data }))}
          />
        }
      >
        <Card>
          <ListRow
            title={t('auth.invite.title')}
            subtitle={t('auth.invite.subtitle')}
            leading={<IconTile icon="key" tone="amber" />}
          />
          <FormCodeField control={control} name="code" kind="invite" />
        </Card>
        <ErrorNotice error={redemption.error} />
      </ScrollBody>
    </Screen>
  );
}
