import { zodResolver } from '@hookform/resolvers/zod';
import { type InviteRedemption, type RedeemedInvite, redeemInvite } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { AuthFrame } from '@/components/auth/AuthFrame';
import { CredentialFields } from '@/components/auth/CredentialFields';
import { FormCodeField } from '@/components/auth/FormCodeField';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { ToggleRow } from '@/components/ui/Toggle';
import { useSessionStart } from '@/hooks/account/useSessionStart';
import { getLanguage, t } from '@/services/i18n';
import { selectStore } from '@/stores/preferences';
import { codeSchema } from '@/utils/auth/codes';
import { credentialsSchema, registrationSchema } from '@/utils/auth/schemas';

const redemptionSchema = z.discriminatedUnion('hasAccount', [
  registrationSchema.extend({ code: codeSchema, hasAccount: z.literal(false) }),
  credentialsSchema.extend({ code: codeSchema, hasAccount: z.literal(true) }),
]);

async function joinInvitingStore(redemption: InviteRedemption): Promise<RedeemedInvite> {
  const redeemedInvite = await redeemInvite(redemption);
  selectStore(redeemedInvite.storeId);
  return redeemedInvite;
}

export default function RedeemInviteScreen(): ReactNode {
  const sessionStart = useSessionStart(joinInvitingStore);
  const form = useForm({
    resolver: zodResolver(redemptionSchema),
    defaultValues: { code: '', hasAccount: false, displayName: '', email: '', password: '' },
  });
  const hasAccount = useWatch({ control: form.control, name: 'hasAccount' });

  function setHasAccount(value: boolean): void {
    form.setValue('hasAccount', value);
    form.clearErrors('password');
    sessionStart.reset();
  }

  const submitForm = form.handleSubmit(({ hasAccount: isExistingAccount, ...redemption }) =>
    sessionStart.mutate(
      { ...redemption, language: getLanguage() },
      {
        onError({ code }) {
          // The server checks the password of a registered e-mail, and creates no account.
          if (code === 'invalid_credentials' && !isExistingAccount) {
            setHasAccount(true);
            form.setError('password', { message: t('auth.invite.emailRegistered') });
          }
        },
      },
    ),
  );

  return (
    <AuthFrame title={t('auth.invite.title')} subtitle={t('auth.invite.subtitle')}>
      <FormCodeField control={form.control} name="code" kind="invite" />
      <ToggleRow label={t('auth.invite.hasAccount')} value={hasAccount} onChange={setHasAccount} />
      <FormProvider {...form}>
        <CredentialFields isNewAccount={!hasAccount} onSubmit={submitForm} />
      </FormProvider>
      <ErrorNotice error={sessionStart.error} />
      <Button
        size="main"
        label={t('auth.invite.submit')}
        isLoading={sessionStart.isPending}
        onPress={submitForm}
      />
    </AuthFrame>
  );
}
