import type { PrepStats } from '@jaras/api-client';

import { t } from '@/services/i18n';
import { joinParts } from '@/utils/bidi';
import { formatPercent } from '@/utils/numberFormat';

/** `minutes` is null for a period without orders. */
export function formatAverageMinutes(minutes: number | null): string {
  return minutes === null ? '–' : t('common.time.minutes', { count: Math.round(minutes) });
}

/** `12 orders · 92% on time`, or `No orders`. */
export function describeOrderCount({
  orderCount,
  onTimeShare,
}: Pick<PrepStats, 'orderCount' | 'onTimeShare'>): string {
  if (onTimeShare === null) {
    return t('preparation.stats.noOrders');
  }
  return joinParts(
    t('preparation.stats.orders', { count: orderCount }),
    t('preparation.stats.onTimeShare', { share: formatPercent(onTimeShare) }),
  );
}
