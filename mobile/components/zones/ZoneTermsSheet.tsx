import type { StoreRead } from '@jaras/api-client';
import BigNumber from 'bignumber.js';
import type { ReactNode } from 'react';

import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { t } from '@/services/i18n';
import { formatMoney, getCurrencySymbol } from '@/utils/numberFormat';
import type { ZoneTermsForm } from '@/utils/zones/terms';

interface ZoneTermsSheetProps {
  store: StoreRead;
  form: ZoneTermsForm;
  isSaving: boolean;
  onSave: () => void;
  onClose: () => void;
}

export function ZoneTermsSheet({
  store: { currency, selfDeliveryMinOrder },
  form: { control, setFocus },
  isSaving,
  onSave,
  onClose,
}: ZoneTermsSheetProps): ReactNode {
  const minOrderHint = new BigNumber(selfDeliveryMinOrder).isZero()
    ? t('zones.form.noMinOrderHint')
    : t('zones.form.storeMinOrderHint', { amount: formatMoney(selfDeliveryMinOrder, currency) });
  return (
    <Sheet
      title={t('zones.form.title')}
      onClose={onClose}
      footer={<SubmitButton label={t('zones.form.save')} isLoading={isSaving} onPress={onSave} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('zones.form.name')}
        placeholder={t('zones.form.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('fee')}
      />
      <FormTextField
        control={control}
        name="fee"
        label={t('zones.form.fee')}
        hint={t('zones.form.feeHint')}
        unit={getCurrencySymbol(currency)}
        keyboardType="decimal-pad"
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="minOrder"
        label={t('store.fulfilment.minOrder')}
        hint={minOrderHint}
        unit={getCurrencySymbol(currency)}
        keyboardType="decimal-pad"
        selectTextOnFocus
      />
    </Sheet>
  );
}
