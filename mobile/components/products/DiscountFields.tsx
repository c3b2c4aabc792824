import { type ReactNode, useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormTextField } from '@/components/ui/FormTextField';
import { t } from '@/services/i18n';
import type { ProductForm } from '@/utils/products/productForm';

import { DiscountPreview } from './DiscountPreview';

interface DiscountFieldsProps {
  form: ProductForm;
  valueLabel: string;
  unit: string;
}

export function DiscountFields({ form, valueLabel, unit }: DiscountFieldsProps): ReactNode {
  const { control, trigger } = form;
  const [price, discountType, discountValue] = useWatch({
    control,
    name: ['price', 'discountType', 'discountValue'],
  });
  const { value: discountStart, onChange: setStart } = useController({
    control,
    name: 'discountStart',
  }).field;
  const {
    field: { value: discountEnd, onChange: setEnd },
    fieldState: { error: endError },
  } = useController({ control, name: 'discountEnd' });

  // These rules span several fields, and the form revalidates only the field that changes.
  useEffect(() => {
    void trigger(discountValue === '' ? 'discountEnd' : ['discountValue', 'discountEnd']);
  }, [trigger, price, discountType, discountValue, discountStart, discountEnd]);

  return (
    <>
      <FormTextField
        control={control}
        name="discountValue"
        label={valueLabel}
        keyboardType="decimal-pad"
        unit={unit}
      />
      <DiscountPreview {...{ price, discountType, discountValue, discountStart, discountEnd }} />
      <DateTimeField
        mode="date"
        label={t('products.discount.start')}
        placeholder={t('products.discount.noStart')}
        value={discountStart}
        onChange={setStart}
        onClear={() => setStart(null)}
      />
      <DateTimeField
        mode="date"
        label={t('products.discount.end')}
        placeholder={t('products.discount.noEnd')}
        value={discountEnd}
        minimumDate={discountStart ?? undefined}
        error={endError?.message}
        onChange={setEnd}
        onClear={() => setEnd(null)}
      />
    </>
  );
}
