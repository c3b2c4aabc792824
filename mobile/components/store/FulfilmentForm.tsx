import { zodResolver } from '@hookform/resolvers/zod';
import type { StoreRead } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconTile } from '@/components/ui/IconTile';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { ToggleRow } from '@/components/ui/Toggle';
import { useStoreFormSubmission } from '@/hooks/store/useStoreFormSubmission';
import { t } from '@/services/i18n';
import { getCurrencySymbol } from '@/utils/numberFormat';
import { fulfilmentSchema, getFulfilmentValues } from '@/utils/store/fulfilment';

import { FulfilmentWarning } from './FulfilmentWarning';

export function FulfilmentForm({ store }: { store: StoreRead }): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(fulfilmentSchema),
    values: getFulfilmentValues(store),
    resetOptions: { keepDirtyValues: true },
  });
  const pickup = useController({ control, name: 'pickupEnabled' }).field;
  const delivery = useController({ control, name: 'selfDeliveryEnabled' }).field;
  const { isSaving, saveValues } = useStoreFormSubmission(store, formState.dirtyFields);
  const currencySymbol = getCurrencySymbol(store.currency);
  const saveButton = (
    <SubmitButton
      label={t('common.save')}
      isLoading={isSaving}
      onPress={handleSubmit(saveValues)}
    />
  );
  return (
    <ScrollBody footer={saveButton}>
      <FulfilmentWarning pickupEnabled={pickup.value} selfDeliveryEnabled={delivery.value} />
      <Card>
        <ToggleRow
          label={t('store.fulfilment.pickup')}
          hint={t('store.fulfilment.pickupHint')}
          leading={<IconTile icon="shopping-bag" tone="amber" />}
          value={pickup.value}
          onChange={pickup.onChange}
        />
        <Divider />
        <FormTextField
          control={control}
          name="pickupInstructions"
          label={t('store.fulfilment.instructions')}
          placeholder={t('store.fulfilment.instructionsPlaceholder')}
          multiline
        />
      </Card>
      <Card>
        <ToggleRow
          label={t('store.fulfilment.delivery')}
          hint={t('store.fulfilment.deliveryHint')}
          leading={<IconTile icon="truck" tone="blue" />}
          value={delivery.value}
          onChange={delivery.onChange}
        />
        <Divider />
        <FormTextField
          control={control}
          name="selfDeliveryFee"
          label={t('store.fulfilment.fee')}
          hint={t('store.fulfilment.feeHint')}
          unit={currencySymbol}
          keyboardType="decimal-pad"
        />
        <FormTextField
          control={control}
          name="selfDeliveryMinOrder"
          label={t('store.fulfilment.minOrder')}
          hint={t('store.fulfilment.minOrderHint')}
          unit={currencySymbol}
          keyboardType="decimal-pad"
        />
        <FormTextField
          control={control}
          name="selfDeliveryEtaMin"
          label={t('store.fulfilment.eta')}
          hint={t('store.fulfilment.etaHint')}
          unit={t('store.fulfilment.etaUnit')}
          keyboardType="number-pad"
        />
      </Card>
    </ScrollBody>
  );
}
