import {
  type OrderItemRead,
  UnavailablePeriod,
  useUpdateProductAvailability,
} from '@jaras/api-client';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { colors, sizes } from '@/constants/theme';
import { useHasPermission, useMembership } from '@/context/AccountContext';
import { useAvailability } from '@/hooks/hours/useAvailability';
import { useOrderChange } from '@/hooks/orders/useOrderChange';
import { t } from '@/services/i18n';
import { formatFutureInstant } from '@/utils/dateFormat';
import { formatOrderTitle, formatReduction } from '@/utils/orders/labels';
import { getRefusalStage } from '@/utils/orders/stages';

import type { OrderSheetProps } from './types';

const PERIOD_OPTIONS = [undefined, ...Object.values(UnavailablePeriod)];

interface AvailabilityOptionsProps {
  value: UnavailablePeriod | undefined;
  onChange: (period: UnavailablePeriod | undefined) => void;
}

function AvailabilityOptions({ value, onChange }: AvailabilityOptionsProps): ReactNode {
  const { storeTimezone } = useMembership();
  const endsAt = useAvailability().data?.restOfTodayEndsAt;
  const restOfTodayHint =
    endsAt &&
    t('orderDetail.item.availableAgain', { time: formatFutureInstant(endsAt, storeTimezone) });
  return (
    <>
      <SectionHeading title={t('orderDetail.item.availabilityTitle')} />
      {PERIOD_OPTIONS.map((period) => (
        <OptionRow
          key={period ?? 'unchanged'}
          label={t(`orderDetail.item.availability.${period ?? 'unchanged'}`)}
          hint={period === 'rest_of_today' ? restOfTodayHint : undefined}
          isSelected={period === value}
          onPress={() => onChange(period)}
        />
      ))}
    </>
  );
}

/** Lowers the quantity of `item`, or removes it. Removing the last one rejects or cancels `order`. */
export function ItemSheet({
  order,
  item,
  onClose,
  onOpenSheet,
}: OrderSheetProps & { item: OrderItemRead }): ReactNode {
  const canEditProducts = useHasPermission('products');
  const [qty, setQty] = useState(item.qty - 1);
  const [markUnavailable, setMarkUnavailable] = useState<UnavailablePeriod>();
  const { submitChange, buttonState } = useOrderChange(order, { onFinish: onClose });
  const availabilityUpdate = useUpdateProductAvailability();
  const isOrderEmptied = qty === 0 && order.items.length === 1;
  const refusal = {
    toStatus: getRefusalStage(order),
    reason: t('orders.reason.presets.outOfItem'),
  };

  function refuseOrder(): void {
    submitChange(refusal);
    if (markUnavailable) {
      const data = { available: false, restOfToday: markUnavailable === 'rest_of_today' };
      availabilityUpdate.mutate({ productId: item.productId, data });
    }
  }

  const footer = (
    <Button
      {...buttonState}
      size="main"
      variant={qty === 0 ? 'danger' : 'primary'}
      label={isOrderEmptied ? t(`orders.reason.${refusal.toStatus}.submit`) : formatReduction(qty)}
      onPress={
        isOrderEmptied ? refuseOrder : () => submitChange({ itemId: item.id, qty, markUnavailable })
      }
    />
  );
  return (
    <Sheet
      title={item.nameSnapshot}
      subtitle={formatOrderTitle(order)}
      onClose={onClose}
      footer={footer}
    >
      {item.qty > 1 && (
        <Stepper
          label={t('orderDetail.item.quantity')}
          value={qty}
          min={0}
          max={item.qty - 1}
          buttonSize={sizes.mainButton}
          onChange={setQty}
        >
          <AppText variant="display" isTabular>
            {qty}
          </AppText>
          <AppText variant="meta" color={colors.textMuted}>
            {t('orderDetail.item.orderedQty', { qty: item.qty })}
          </AppText>
        </Stepper>
      )}
      <Notice
        tone={isOrderEmptied ? 'amber' : 'blue'}
        icon="info"
        message={
          isOrderEmptied
            ? t('orderDetail.item.lastItemHint', { reason: refusal.reason })
            : t('orderDetail.item.hint')
        }
      />
      {canEditProducts && (
        <AvailabilityOptions value={markUnavailable} onChange={setMarkUnavailable} />
      )}
    </Sheet>
  );
}
