import { zodResolver } from '@hookform/resolvers/zod';
import { registerUser } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { AuthFrame } from '@/components/auth/AuthFrame';
import { CredentialFields } from '@/components/auth/CredentialFields';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { useSessionStart } from '@/hooks/account/useSessionStart';
import { getLanguage, t } from '@/services/i18n';
import { registrationSchema } from '@/utils/auth/schemas';

export default function CreateAccountScreen(): ReactNode {
  const sessionStart = useSessionStart(registerUser);
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const submitForm = form.handleSubmit((registration) =>
    sessionStart.mutate({ ...registration, language: getLanguage() }),
  );

  return (
    <AuthFrame title={t('auth.createAccount.title')} subtitle={t('auth.createAccount.subtitle')}>
      <FormProvider {...form}>
        <CredentialFields isNewAccount onSubmit={submitForm} />
      </FormProvider>
      <ErrorNotice error={sessionStart.error} />
      <Button
        size="main"
        label={t('auth.createAccount.submit')}
        isLoading={sessionStart.isPending}
        onPress={submitForm}
      />
    </AuthFrame>
  );
}
