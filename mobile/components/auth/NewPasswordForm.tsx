import { zodResolver } from '@hookform/resolvers/zod';
import { resetPassword, useRequestResetCode } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormPasswordField } from '@/components/ui/FormTextField';
import { ErrorNotice } from '@/components/ui/Notice';
import { useSessionStart } from '@/hooks/account/useSessionStart';
import { t } from '@/services/i18n';
import { showSuccessMessage } from '@/stores/snackbar';
import { codeSchema } from '@/utils/auth/codes';
import { newPasswordSchema } from '@/utils/fieldSchemas';

import { AuthFrame } from './AuthFrame';
import { FormCodeField } from './FormCodeField';

const resetSchema = z.object({ code: codeSchema, newPassword: newPasswordSchema });

interface NewPasswordFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function NewPasswordForm({ email, onChangeEmail }: NewPasswordFormProps): ReactNode {
  const sessionStart = useSessionStart(resetPassword);
  const { control, handleSubmit, resetField } = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { code: '', newPassword: '' },
  });
  const codeRequest = useRequestResetCode({
    mutation: {
      onSuccess() {
        // The server accepts only the latest code.
        resetField('code');
        sessionStart.reset();
        showSuccessMessage(t('auth.reset.resent'));
      },
    },
  });
  const submitForm = handleSubmit((fields) => sessionStart.mutate({ ...fields, email }));

  return (
    <AuthFrame title={t('auth.reset.title')} subtitle={t('auth.reset.subtitle', { email })}>
      <FormCodeField control={control} name="code" kind="reset" />
      <FormPasswordField
        control={control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('validation.password')}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={sessionStart.error} />
      <Button
        size="main"
        label={t('auth.reset.submit')}
        isLoading={sessionStart.isPending}
        onPress={submitForm}
      />
      <Button
        variant="outline"
        icon="refresh-cw"
        label={t('auth.reset.resend')}
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate({ data: { email } })}
      />
      <Button variant="link" label={t('auth.reset.changeEmail')} onPress={onChangeEmail} />
    </AuthFrame>
  );
}
