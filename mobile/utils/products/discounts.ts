import type { DiscountState, DiscountType } from '@jaras/api-client';
import BigNumber from 'bignumber.js';

import { t } from '@/services/i18n';
import { formatShortDate } from '@/utils/dateFormat';
import { parseAmount } from '@/utils/typedInput';

const MAX_DISCOUNT_PERCENT = 90;

export interface Discount {
  price: string;
  discountType: DiscountType;
  discountValue: string;
}

/** Inclusive `YYYY-MM-DD` dates in the store's time zone. */
export interface DiscountPeriod {
  discountStart: string | null;
  discountEnd: string | null;
}

type PeriodState = Exclude<DiscountState, 'none'>;

/** Returns the unit price while `discount` is running. */
function calculateDiscountedPrice({ price, discountType, discountValue }: Discount): string {
  const reductionByType = {
    none: 0,
    percent: new BigNumber(price).times(discountValue).shiftedBy(-2),
    fixed: discountValue,
  };
  return new BigNumber(price)
    .minus(reductionByType[discountType])
    .toFixed(2, BigNumber.ROUND_HALF_UP);
}

/** Returns the translated reason why the server would refuse the discount, if it would. */
export function getDiscountError({
  price,
  discountType,
  discountValue,
}: Discount): string | undefined {
  const value = new BigNumber(discountValue);
  if (discountType === 'percent' && value.gt(MAX_DISCOUNT_PERCENT)) {
    return t('errors.discount_percent_too_high');
  }
  if (discountType === 'fixed' && value.gte(price)) {
    return t('errors.discount_not_below_price');
  }
  return undefined;
}

/** Returns the prices for amounts as typed, or undefined unless they make a valid discount. */
export function previewPrices(
  typed: Discount,
): { price: string; discountedPrice: string } | undefined {
  const price = parseAmount(typed.price);
  const value = parseAmount(typed.discountValue);
  if ('problem' in price || 'problem' in value || new BigNumber(value.amount).isZero()) {
    return undefined;
  }
  const discount = { ...typed, price: price.amount, discountValue: value.amount };
  return getDiscountError(discount)
    ? undefined
    : { price: price.amount, discountedPrice: calculateDiscountedPrice(discount) };
}

export function getPeriodState(
  { discountStart, discountEnd }: DiscountPeriod,
  today: string,
): PeriodState {
  if (discountStart && today < discountStart) return 'scheduled';
  if (discountEnd && today > discountEnd) return 'over';
  return 'running';
}

/** `Starts 3 Feb`, `Until the end of 9 Feb`, `Ended 9 Feb` or `Until you remove it`. */
export function describePeriod(
  period: DiscountPeriod,
  state: PeriodState,
  timeZone: string,
): string {
  const date = state === 'scheduled' ? period.discountStart : period.discountEnd;
  return date
    ? t(`products.discount.period.${state}`, { date: formatShortDate(date, timeZone) })
    : t('products.discount.period.unlimited');
}
