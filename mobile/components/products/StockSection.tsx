import type { ProductRead } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ToggleRow } from '@/components/ui/Toggle';
import { useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { describeUnavailability } from '@/utils/products/availability';
import type { ProductForm } from '@/utils/products/productForm';

interface StockSectionProps {
  form: ProductForm;
  product: ProductRead | undefined;
}

export function StockSection({ form: { control }, product }: StockSectionProps): ReactNode {
  const { storeTimezone } = useMembership();
  const { value: isAvailable, onChange: setIsAvailable } = useController({
    control,
    name: 'available',
  }).field;
  const { value: isTracked, onChange: setIsTracked } = useController({
    control,
    name: 'trackStock',
  }).field;
  const { reservedQty = 0, unavailableUntil = null } = product ?? {};
  return (
    <>
      <SectionHeading title={t('products.editor.stock')} />
      <Card>
        <ToggleRow
          label={t('products.availability.available')}
          hint={
            isAvailable
              ? t('products.availability.availableHint')
              : describeUnavailability(unavailableUntil, storeTimezone)
          }
          value={isAvailable}
          onChange={setIsAvailable}
        />
        <Divider />
        <ToggleRow
          label={t('products.stock.track')}
          hint={t('products.stock.trackHint')}
          value={isTracked}
          onChange={setIsTracked}
        />
        {isTracked && (
          <FormTextField
            control={control}
            name="stockQty"
            label={t('products.stock.quantity')}
            keyboardType="number-pad"
            selectTextOnFocus
          />
        )}
        {isTracked && reservedQty > 0 && (
          <Notice
            tone="blue"
            icon="lock"
            message={t('products.stock.reservedNotice', { count: reservedQty })}
          />
        )}
      </Card>
    </>
  );
}
