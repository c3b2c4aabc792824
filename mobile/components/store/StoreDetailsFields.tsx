import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { t } from '@/services/i18n';
import { listCategoryOptions } from '@/utils/store/categories';
import type { StoreDetailsForm } from '@/utils/store/detailsForm';

import { PinField } from './PinField';

/** The store's name, phone, category, address and pin. */
export function StoreDetailsFields({ form }: { form: StoreDetailsForm }): ReactNode {
  const { control, setFocus } = form;
  const category = useController({ control, name: 'category' });
  const pin = useController({ control, name: 'pin' });
  const timeZoneId = useWatch({ control, name: 'timezone' });
  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('store.details.name')}
          autoCapitalize="words"
          textContentType="organizationName"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('phone')}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('store.details.phone')}
          keyboardType="phone-pad"
          autoComplete="tel"
          style={styles.phoneNumber}
        />
        <SelectField
          label={t('store.details.category')}
          options={listCategoryOptions(category.field.value)}
          value={category.field.value}
          error={category.fieldState.error?.message}
          onChange={category.field.onChange}
        />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="addressText"
          label={t('store.details.address')}
          placeholder={t('store.details.addressPlaceholder')}
          autoComplete="street-address"
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          style={styles.address}
        />
        <PinField
          value={pin.field.value}
          timeZoneId={timeZoneId}
          error={pin.fieldState.error?.message}
          onChange={pin.field.onChange}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // Right-to-left text would reverse the order of the number's digit groups.
  phoneNumber: { direction: 'ltr', writingDirection: 'ltr' },
  address: { minHeight: 64 },
});
