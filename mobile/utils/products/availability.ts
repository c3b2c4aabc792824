import { t } from '@/services/i18n';
import { formatFutureInstant } from '@/utils/dateFormat';

/** `Back tomorrow at 8:00 AM`, or `Unavailable` for a product that is off until switched on. */
export function describeUnavailability(unavailableUntil: string | null, timeZone: string): string {
  return unavailableUntil
    ? t('products.availability.back', { time: formatFutureInstant(unavailableUntil, timeZone) })
    : t('products.availability.unavailable');
}
