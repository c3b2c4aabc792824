import { zodResolver } from '@hookform/resolvers/zod';
import { signIn } from '@jaras/api-client';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AuthFrame } from '@/components/auth/AuthFrame';
import { CredentialFields } from '@/components/auth/CredentialFields';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useSessionStart } from '@/hooks/account/useSessionStart';
import { t } from '@/services/i18n';
import { credentialsSchema } from '@/utils/auth/schemas';

export default function SignInScreen(): ReactNode {
  const sessionStart = useSessionStart(signIn);
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = form.handleSubmit((credentials) => sessionStart.mutate(credentials));

  return (
    <AuthFrame isFirstScreen title={t('auth.signIn.title')} subtitle={t('auth.signIn.subtitle')}>
      <FormProvider {...form}>
        <CredentialFields onSubmit={submitForm} />
      </FormProvider>
      <Button
        variant="link"
        label={t('auth.signIn.forgotPassword')}
        onPress={() =>
          router.push({ pathname: '/reset-password', params: { email: form.getValues('email') } })
        }
        style={[styles.link, styles.trailingLink]}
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
        icon="key"
        label={t('auth.signIn.useInvite')}
        onPress={() => router.push('/redeem-invite')}
      />
      <Button
        variant="link"
        label={t('auth.createAccount.submit')}
        onPress={() => router.push('/create-account')}
        style={styles.link}
      />
    </AuthFrame>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.tight },
  trailingLink: { alignSelf: 'flex-end', marginTop: -spacing.card },
});
