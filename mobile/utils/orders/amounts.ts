import type { OrderItemRead, OrderRead } from '@jaras/api-client';
import BigNumber from 'bignumber.js';

import { t } from '@/services/i18n';
import { formatAmount } from '@/utils/numberFormat';

/** The item's quantity at its list price. */
export function formatLineAmount({ unitPrice, qty }: OrderItemRead): string {
  return formatAmount(new BigNumber(unitPrice).times(qty));
}

/** The terms that add up to the order's total, without those that do not apply to it. */
export function listTotalTerms(order: OrderRead): { label: string; value: string }[] {
  const discount = new BigNumber(order.discount);
  const terms = [
    { field: 'subtotal', amount: order.subtotal, isApplicable: true },
    { field: 'discount', amount: discount.negated(), isApplicable: discount.gt(0) },
    {
      field: 'deliveryFee',
      amount: order.deliveryFee,
      isApplicable: order.fulfilment === 'delivery',
    },
  ] as const;
  return terms
    .filter(({ isApplicable }) => isApplicable)
    .map(({ field, amount }) => ({
      label: t(`orderDetail.totals.${field}`),
      value: formatAmount(amount),
    }));
}
