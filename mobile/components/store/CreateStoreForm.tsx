import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { colors } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { useStoreEntry } from '@/hooks/account/useStoreEntry';
import { useStoreCreation } from '@/hooks/store/useStoreCreation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { t } from '@/services/i18n';
import { showErrorMessage } from '@/stores/snackbar';
import { getNewStoreValues, storeDetailsSchema } from '@/utils/store/detailsForm';
import { getCurrencyName, getTimeZoneCity, suggestCurrency } from '@/utils/store/regions';

import { RegionFields } from './RegionFields';
import { StoreDetailsFields } from './StoreDetailsFields';

export function CreateStoreForm(): ReactNode {
  const { activeMembership } = useAccount();
  const creation = useStoreCreation();
  const form = useForm({
    resolver: zodResolver(storeDetailsSchema),
    defaultValues: getNewStoreValues(),
  });
  const [timeZoneId, currency] = useWatch({
    control: form.control,
    name: ['timezone', 'currency'],
  });
  useDiscardGuard(form.formState.isDirty && !creation.isSuccess);
  useStoreEntry(creation.data?.id);

  function updateDefaultCurrency(selectedTimeZoneId: string): void {
    if (!form.getFieldState('currency').isTouched) {
      form.setValue('currency', suggestCurrency(selectedTimeZoneId, currency), {
        shouldValidate: true,
      });
    }
  }

  const submitForm = form.handleSubmit(
    (details) => creation.mutate(details),
    // The pin and the pickers take no focus, so their inline errors can be off screen.
    (errors) => {
      const isOnlyPinMissing = errors.pin && Object.keys(errors).length === 1;
      showErrorMessage(t(isOnlyPinMissing ? 'store.pin.required' : 'store.create.incomplete'));
    },
  );
  const footer = (
    <>
      {timeZoneId !== '' && currency !== '' && (
        <AppText variant="meta" color={colors.textMuted} isCentered numberOfLines={1}>
          {t('store.create.regionSummary', {
            city: getTimeZoneCity(timeZoneId),
            currency: getCurrencyName(currency),
          })}
        </AppText>
      )}
      <SubmitButton
        label={t('store.create.submit')}
        isLoading={creation.isPending || creation.isSuccess}
        onPress={submitForm}
      />
    </>
  );
  return (
    <ScrollBody footer={footer}>
      {!activeMembership && (
        <NavigationRow
          icon="users"
          tone="purple"
          title={t('store.create.join')}
          subtitle={t('store.create.joinHint')}
          onPress={() => router.push('/join-store')}
        />
      )}
      <StoreDetailsFields form={form} />
      <RegionFields form={form} onTimeZoneChange={updateDefaultCurrency} />
    </ScrollBody>
  );
}
