import { zodResolver } from '@hookform/resolvers/zod';
import type { StoreRead } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ScrollBody } from '@/components/ui/ScrollBody';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useSetupProgress } from '@/hooks/store/useSetupProgress';
import { useStoreFormSubmission } from '@/hooks/store/useStoreFormSubmission';
import { t } from '@/services/i18n';
import { getStoreDetailsValues, storeDetailsSchema } from '@/utils/store/detailsForm';

import { LogoEditor } from './LogoEditor';
import { RegionFields } from './RegionFields';
import { StoreDetailsFields } from './StoreDetailsFields';

export function ProfileForm({ store }: { store: StoreRead }): ReactNode {
  const form = useForm({
    resolver: zodResolver(storeDetailsSchema),
    values: getStoreDetailsValues(store),
    resetOptions: { keepDirtyValues: true },
  });
  const { isSaving, saveValues } = useStoreFormSubmission(store, form.formState.dirtyFields);
  const hasOrder = useSetupProgress().data?.hasOrder;
  const saveButton = (
    <SubmitButton
      label={t('common.save')}
      isLoading={isSaving}
      onPress={form.handleSubmit(saveValues)}
    />
  );
  return (
    <ScrollBody footer={saveButton}>
      <LogoEditor store={store} />
      <StoreDetailsFields form={form} />
      <RegionFields form={form} isCurrencyLocked={hasOrder} />
    </ScrollBody>
  );
}
