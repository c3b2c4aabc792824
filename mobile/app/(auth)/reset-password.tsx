import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NewPasswordForm } from '@/components/auth/NewPasswordForm';
import { ResetCodeRequestForm } from '@/components/auth/ResetCodeRequestForm';

export default function PasswordResetScreen(): ReactNode {
  const params = useLocalSearchParams<{ email?: string }>();
  const [{ email, isCodeSent }, setStep] = useState({
    email: params.email ?? '',
    isCodeSent: false,
  });
  return isCodeSent ? (
    <NewPasswordForm email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
  ) : (
    <ResetCodeRequestForm
      initialEmail={email}
      onCodeSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
    />
  );
}
