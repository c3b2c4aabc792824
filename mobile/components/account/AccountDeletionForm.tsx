import { zodResolver } from '@hookform/resolvers/zod';
import { useDeleteAccount } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormPasswordField } from '@/components/ui/FormTextField';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { refetchAccount } from '@/hooks/account/refetchAccount';
import { useSignOut } from '@/hooks/account/useSignOut';
import { t } from '@/services/i18n';
import { requestConfirmation } from '@/stores/confirmation';
import { showSuccessMessage } from '@/stores/snackbar';
import { credentialsSchema } from '@/utils/auth/schemas';
import { describeError } from '@/utils/errorMessages';

const deletionSchema = credentialsSchema.pick({ password: true });

export function AccountDeletionForm(): ReactNode {
  const { signOutUser } = useSignOut();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(deletionSchema),
    defaultValues: { password: '' },
  });
  const deletion = useDeleteAccount({
    mutation: {
      meta: { handlesError: true },
      async onSuccess() {
        await signOutUser();
        showSuccessMessage(t('account.deletion.done'));
      },
      onError(error) {
        if (error.code === 'wrong_password')
          setError('password', { message: describeError(error) });
        // The screen lists blocking stores from the account, which lacks those in `details.stores`.
        if (error.code === 'account_owns_stores') void refetchAccount();
      },
    },
  });
  const submitForm = handleSubmit(async (data) => {
    const isConfirmed = await requestConfirmation({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.irreversible'),
      confirmLabel: t('account.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ data });
  });

  return (
    <ScrollBody
      footer={
        <SubmitButton
          variant="danger"
          label={t('account.deletion.title')}
          isLoading={deletion.isPending}
          onPress={submitForm}
        />
      }
    >
      <Notice
        tone="red"
        icon="alert-triangle"
        title={t('account.deletion.irreversible')}
        message={t('account.deletion.consequences')}
      />
      <FormPasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('account.deletion.passwordHint')}
        autoComplete="current-password"
      />
      {deletion.error?.code !== 'wrong_password' && <ErrorNotice error={deletion.error} />}
    </ScrollBody>
  );
}
