import { zodResolver } from '@hookform/resolvers/zod';
import { useChangePassword } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Screen } from '@/components/shell/Screen';
import { FormPasswordField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { t } from '@/services/i18n';
import { showErrorMessage, showSuccessMessage } from '@/stores/snackbar';
import { describeError } from '@/utils/errorMessages';
import { currentPasswordSchema, newPasswordSchema } from '@/utils/fieldSchemas';

const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export default function PasswordChangeScreen(): ReactNode {
  const { control, handleSubmit, formState, setError, setFocus } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { closeScreen } = useDiscardGuard(formState.isDirty);
  const change = useChangePassword({
    mutation: {
      meta: { handlesError: true },
      onSuccess: () => showSuccessMessage(t('account.password.done')),
      onError(error) {
        if (error.code === 'wrong_password') {
          setError('currentPassword', { message: describeError(error) }, { shouldFocus: true });
        } else {
          showErrorMessage(describeError(error));
        }
      },
    },
  });

  return (
    <Screen title={t('account.password.title')}>
      <ScrollBody
        footer={
          <SubmitButton
            label={t('common.save')}
            isLoading={change.isPending}
            onPress={handleSubmit((data) => change.mutate({ data }, { onSuccess: closeScreen }))}
          />
        }
      >
        <FormPasswordField
          control={control}
          name="currentPassword"
          label={t('account.password.current')}
          autoComplete="current-password"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <FormPasswordField
          control={control}
          name="newPassword"
          label={t('auth.newPassword')}
          hint={t('validation.password')}
          autoComplete="new-password"
        />
        <Notice tone="blue" icon="info" message={t('account.password.otherDevices')} />
      </ScrollBody>
    </Screen>
  );
}
