import { DiscountType } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { getCurrencySymbol } from '@/utils/numberFormat';
import type { ProductForm } from '@/utils/products/productForm';

import { DiscountFields } from './DiscountFields';

export function DiscountSection({ form }: { form: ProductForm }): ReactNode {
  const { control } = form;
  const currencySymbol = getCurrencySymbol(useMembership().storeCurrency);
  const { value: discountType, onChange } = useController({ control, name: 'discountType' }).field;
  const segments = Object.values(DiscountType).map((value) => ({
    value,
    label: t(`products.discount.types.${value}`),
  }));
  return (
    <>
      <SectionHeading title={t('products.discount.label')} />
      <SegmentedControl
        label={t('products.discount.label')}
        segments={segments}
        value={discountType}
        onChange={onChange}
      />
      {discountType !== 'none' && (
        <Card>
          <DiscountFields
            form={form}
            valueLabel={t(`products.discount.value.${discountType}`)}
            unit={discountType === 'percent' ? '%' : currencySymbol}
          />
        </Card>
      )}
    </>
  );
}
