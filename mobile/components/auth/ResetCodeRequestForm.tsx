import { zodResolver } from '@hookform/resolvers/zod';
import { useRequestResetCode } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormEmailField } from '@/components/ui/FormTextField';
import { ErrorNotice } from '@/components/ui/Notice';
import { t } from '@/services/i18n';
import { recipientSchema } from '@/utils/auth/schemas';

import { AuthFrame } from './AuthFrame';

interface ResetCodeRequestFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function ResetCodeRequestForm({
  initialEmail,
  onCodeSent,
}: ResetCodeRequestFormProps): ReactNode {
  const codeRequest = useRequestResetCode({
    mutation: { meta: { handlesError: true }, onSuccess: (_, { data }) => onCodeSent(data.email) },
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(recipientSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit((data) => codeRequest.mutate({ data }));

  return (
    <AuthFrame title={t('auth.resetRequest.title')} subtitle={t('auth.resetRequest.subtitle')}>
      <FormEmailField
        control={control}
        name="email"
        label={t('auth.email')}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={codeRequest.error} />
      <Button
        size="main"
        label={t('auth.resetRequest.submit')}
        isLoading={codeRequest.isPending}
        onPress={submitForm}
      />
    </AuthFrame>
  );
}
