import type { OrderRead, PrepSuggestion } from '@jaras/api-client';

import { t } from '@/services/i18n';
import { isolateLtr, joinList, joinParts } from '@/utils/bidi';
import { formatClockTime, formatPastInstant } from '@/utils/dateFormat';
import { formatOrderNumber } from '@/utils/numberFormat';

import { formatMinutes } from './timing';

const MILESTONE_FIELDS = {
  new: 'createdAt',
  preparing: 'readyBy',
  ready: 'readyAt',
  out_for_delivery: 'estimatedDeliveryAt',
} as const;

/** `#1048 · Layla`. */
export function formatOrderTitle({ number, customerName }: OrderRead): string {
  return joinParts(formatOrderNumber(number), customerName);
}

/** The clock time that matters at the order's stage, such as `Ready by 8:42 PM`. */
export function formatMilestone(order: OrderRead, timeZone: string): string {
  const { stage } = order;
  if (
    stage === 'new' ||
    stage === 'preparing' ||
    stage === 'ready' ||
    stage === 'out_for_delivery'
  ) {
    const time = formatClockTime(order[MILESTONE_FIELDS[stage]] ?? order.updatedAt, timeZone);
    return t(`orders.milestones.${stage}`, { time });
  }
  return formatPastInstant(order.closedAt ?? order.updatedAt, timeZone);
}

/** The label of a button that lowers an item to `qty`. */
export function formatReduction(qty: number): string {
  return qty === 0 ? t('orderDetail.item.remove') : t('orderDetail.item.reduce', { qty });
}

/** `+5`, `−5` or `0`. */
export function formatSignedNumber(value: number): string {
  return isolateLtr(value > 0 ? `+${value}` : String(value).replace('-', '−'));
}

/** One sentence that names each part of the suggested minutes. */
export function explainSuggestion(suggestion: PrepSuggestion): string {
  const { usesHistory, baseMinutes, preparingCount, busyMinutes } = suggestion;
  const clauses = [
    t(usesHistory ? 'orders.accept.history' : 'orders.accept.default', {
      duration: formatMinutes(baseMinutes),
    }),
    preparingCount > 0 && t('orders.accept.load', { count: preparingCount }),
    busyMinutes > 0 && t('orders.accept.busy', { duration: formatMinutes(busyMinutes) }),
  ];
  return `${joinList(clauses.filter((clause) => clause !== false))}.`;
}

/** The text for the driver. The coordinates have their own line, to be pasted into a map. */
export function formatDeliveryDetails(order: OrderRead): string {
  const { addressText, lat, lng, notes } = order;
  const coordinates = lat !== null && lng !== null && `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return [formatOrderTitle(order), addressText, coordinates, notes].filter(Boolean).join('\n');
}
