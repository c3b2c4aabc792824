import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import type { z } from 'zod';

import { FormEmailField, FormPasswordField, FormTextField } from '@/components/ui/FormTextField';
import { t } from '@/services/i18n';
import type { registrationSchema } from '@/utils/auth/schemas';

interface CredentialFieldsProps {
  /** Adds the name field, and asks for a new password. */
  isNewAccount?: boolean;
  onSubmit: () => void;
}

/** The e-mail and password fields of the surrounding `FormProvider`. */
export function CredentialFields({ isNewAccount, onSubmit }: CredentialFieldsProps): ReactNode {
  const { control, setFocus } = useFormContext<z.input<typeof registrationSchema>>();
  return (
    <>
      {isNewAccount && (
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
      )}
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
        hint={isNewAccount ? t('validation.password') : undefined}
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
