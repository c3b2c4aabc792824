import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';

import { t } from '@/services/i18n';
import { getServerTime } from '@/services/serverClock';
import { formatClockTime, formatFutureInstant } from '@/utils/dateFormat';

import type { Availability } from './availability';

/** Omits the date within 24 hours, where the time of day is unambiguous. */
export function formatEndTime(timestamp: string, timeZone: string): string {
  return Date.parse(timestamp) - getServerTime() < millisecondsInDay
    ? formatClockTime(timestamp, timeZone)
    : formatFutureInstant(timestamp, timeZone);
}

function describeClosure(reason: string, { opensAt }: Availability, timeZone: string): string {
  return opensAt
    ? t('hours.availability.opensAt', { reason, time: formatFutureInstant(opensAt, timeZone) })
    : reason;
}

/** What customers see: `Open until 2:00 AM` or `Closed, opens Sunday at 11:00 AM`. */
export function describeAvailability(availability: Availability, timeZone: string): string {
  const { isOpen, closesAt } = availability;
  if (!isOpen) {
    return describeClosure(t('hours.status.closed'), availability, timeZone);
  }
  if (closesAt === undefined) {
    return t('hours.status.open');
  }
  // A store that never closes by its weekly hours still has a `closesAt` for a distant holiday.
  return closesAt === null || Date.parse(closesAt) - getServerTime() > millisecondsInWeek
    ? t('hours.availability.alwaysOpen')
    : t('hours.availability.until.open', { time: formatEndTime(closesAt, timeZone) });
}

/** What staff need beside the status: when it ends, or why the hours override it. */
export function summarizeAvailability(availability: Availability, timeZone: string): string {
  const { isOpen, status, statusUntil, opensAt, specialHoursName } = availability;
  if (!isOpen && status !== 'closed') {
    const reason = specialHoursName ?? t('hours.availability.outsideHours');
    return describeClosure(reason, availability, timeZone);
  }
  if (status === 'open') {
    return describeAvailability(availability, timeZone);
  }
  // A closure that ends outside the hours lasts until the next opening.
  const endsAt = opensAt ?? statusUntil;
  return endsAt
    ? t(`hours.availability.until.${status}`, { time: formatEndTime(endsAt, timeZone) })
    : t(`hours.availability.untilChanged.${status}`);
}

/** Names what decides the availability now: the status, special hours or the weekly hours. */
export function explainAvailability({ isOpen, status, specialHoursName }: Availability): string {
  if (status === 'closed') return t('hours.reasons.statusClosed');
  if (specialHoursName) return t('hours.reasons.specialHours', { name: specialHoursName });
  return t(isOpen ? `hours.reasons.${status}` : 'hours.reasons.outsideHours');
}
