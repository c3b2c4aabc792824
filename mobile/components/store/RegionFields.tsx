import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { t } from '@/services/i18n';
import type { StoreDetailsForm } from '@/utils/store/detailsForm';
import {
  getCurrencyName,
  getTimeZoneCity,
  listCurrencyOptions,
  listTimeZoneOptions,
} from '@/utils/store/regions';

import { SearchSelectField } from './SearchSelectField';

interface RegionFieldsProps {
  form: StoreDetailsForm;
  isCurrencyLocked?: boolean;
  onTimeZoneChange?: (timeZoneId: string) => void;
}

/** The store's time zone and currency. Choosing a currency marks that field as touched. */
export function RegionFields({
  form: { control },
  isCurrencyLocked = false,
  onTimeZoneChange,
}: RegionFieldsProps): ReactNode {
  const timeZone = useController({ control, name: 'timezone' });
  const currency = useController({ control, name: 'currency' });
  return (
    <Card>
      <SearchSelectField
        label={t('store.region.timeZone')}
        hint={t('store.region.timeZoneHint')}
        searchLabel={t('store.region.searchTimeZones')}
        listOptions={listTimeZoneOptions}
        formatValue={getTimeZoneCity}
        value={timeZone.field.value}
        error={timeZone.fieldState.error?.message}
        onChange={(timeZoneId) => {
          timeZone.field.onChange(timeZoneId);
          onTimeZoneChange?.(timeZoneId);
        }}
      />
      <SearchSelectField
        label={t('store.region.currency')}
        hint={t('errors.currency_locked')}
        searchLabel={t('store.region.searchCurrencies')}
        listOptions={listCurrencyOptions}
        formatValue={getCurrencyName}
        value={currency.field.value}
        error={currency.fieldState.error?.message}
        isDisabled={isCurrencyLocked}
        onChange={(currencyCode) => {
          currency.field.onChange(currencyCode);
          currency.field.onBlur();
        }}
      />
    </Card>
  );
}
