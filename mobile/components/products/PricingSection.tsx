import { DiscountType } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { getCurrencySymbol } from '@/utils/numberFormat';
import type { ProductForm } from '@/utils/products/productForm';

import { DiscountFields } from './DiscountFields';

export function PricingSection({ form }: { form: ProductForm }): ReactNode {
  const { control } = form;
  const currencySymbol = getCurrencySymbol(useMembership().storeCurrency);
  const { value: discountType, onChange } = useController({ control, name: 'discountType' }).field;
  const segments = Object.values(DiscountType).map((value) => ({
    value,
    label: t(`products.discount.types.${value}`),
  }));
  return (
    <>
      <SectionHeading title={t('products.editor.pricing')} />
      <Card>
        <FormTextField
          control={control}
          name="price"
          label={t('products.editor.price')}
          keyboardType="decimal-pad"
          unit={currencySymbol}
        />
        <FieldFrame label={t('products.discount.label')}>
          <View style={styles.types}>
            <SegmentedControl
              label={t('products.discount.label')}
              segments={segments}
              value={discountType}
              onChange={onChange}
            />
          </View>
        </FieldFrame>
        {discountType !== 'none' && (
          <DiscountFields
            form={form}
            valueLabel={t(`products.discount.value.${discountType}`)}
            unit={discountType === 'percent' ? '%' : currencySymbol}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ types: { flex: 1, margin: 1 } });
