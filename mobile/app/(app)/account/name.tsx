import { zodResolver } from '@hookform/resolvers/zod';
import { getGetAccountQueryKey, useUpdateAccount } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Screen } from '@/components/shell/Screen';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useAccount } from '@/context/AccountContext';
import { refetchTeam } from '@/hooks/team/useTeamSync';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { t } from '@/services/i18n';
import { queryClient } from '@/services/queryClient';
import { showSuccessMessage } from '@/stores/snackbar';
import { registrationSchema } from '@/utils/auth/schemas';

const nameSchema = registrationSchema.pick({ displayName: true });

export default function NameChangeScreen(): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { displayName: useAccount().user.displayName },
  });
  const { closeScreen } = useDiscardGuard(formState.isDirty);
  const update = useUpdateAccount({
    mutation: {
      onSuccess(account) {
        queryClient.setQueryData(getGetAccountQueryKey(), account);
        account.memberships.forEach(({ storeId }) => refetchTeam(storeId));
        showSuccessMessage(t('common.saved'));
      },
    },
  });
  const submitForm = handleSubmit((data) => update.mutate({ data }, { onSuccess: closeScreen }));

  return (
    <Screen title={t('account.name.title')}>
      <ScrollBody
        footer={
          <SubmitButton
            label={t('common.save')}
            isLoading={update.isPending}
            onPress={submitForm}
          />
        }
      >
        <FormTextField
          control={control}
          name="displayName"
          label={t('auth.name')}
          hint={t('account.name.hint')}
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      </ScrollBody>
    </Screen>
  );
}
