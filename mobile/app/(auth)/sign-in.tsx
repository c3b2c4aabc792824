import { zodResolver } from '@hookform/resolvers/zod';
import { signIn } from '@jaras/api-client';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { AuthFrame } from '@/components/auth/AuthFrame';
import { Button } from '@/components/ui/Button';
import { FormEmailField, FormPasswordField } from '@/components/ui/FormTextField';
import { ErrorNotice } from '@/components/ui/Notice';
import { useSessionStart } from '@/hooks/account/useSessionStart';
import { t } from '@/services/i18n';
import { currentPasswordSchema, emailAddressSchema } from '@/utils/fieldSchemas';

const credentialsSchema = z.object({ email: emailAddressSchema, password: currentPasswordSchema });

export default function SignInScreen(): ReactNode {
  const sessionStart = useSessionStart(signIn);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit((credentials) => sessionStart.mutate(credentials));

  return (
    <AuthFrame isFirstScreen title={t('auth.signIn.title')} subtitle={t('auth.signIn.subtitle')}>
      <FormEmailField
        control={control}
        name="email"
        label={t('auth.email')}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormPasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={sessionStart.error} />
      <Button
        size="main"
        label={t('auth.signIn.submit')}
        isLoading={sessionStart.isPending}
        onPress={submitForm}
      />
      <Button
        variant="outline"
        label={t('auth.createAccount.submit')}
        onPress={() => router.push('/create-account')}
      />
    </AuthFrame>
  );
}
