import { zodResolver } from '@hookform/resolvers/zod';
import { registerUser } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { AuthFrame } from '@/components/auth/AuthFrame';
import { Button } from '@/components/ui/Button';
import { FormEmailField, FormPasswordField, FormTextField } from '@/components/ui/FormTextField';
import { ErrorNotice } from '@/components/ui/Notice';
import { useSessionStart } from '@/hooks/account/useSessionStart';
import { getLanguage, t } from '@/services/i18n';
import {
  createRequiredTextSchema,
  emailAddressSchema,
  newPasswordSchema,
} from '@/utils/fieldSchemas';

const registrationSchema = z.object({
  displayName: createRequiredTextSchema(80),
  email: emailAddressSchema,
  password: newPasswordSchema,
});

export default function CreateAccountScreen(): ReactNode {
  const sessionStart = useSessionStart(registerUser);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const submitForm = handleSubmit((registration) =>
    sessionStart.mutate({ ...registration, language: getLanguage() }),
  );

  return (
    <AuthFrame title={t('auth.createAccount.title')} subtitle={t('auth.createAccount.subtitle')}>
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.name')}
        icon="user"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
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
        hint={t('validation.password')}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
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
