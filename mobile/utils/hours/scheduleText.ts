import { t } from '@/services/i18n';
import { formatShortDate, formatTimeOfDay } from '@/utils/dateFormat';

import { type Interval, isAllDay, isOvernight } from './intervals';
import type { Overlap } from './overlaps';
import { formatWeekday } from './weekdays';

export function formatTimeRange({ opens, closes }: Interval): string {
  return t('hours.range', { start: formatTimeOfDay(opens), end: formatTimeOfDay(closes) });
}

function formatInterval(interval: Interval): string {
  if (isAllDay(interval)) return t('hours.week.allDay');
  const range = formatTimeRange(interval);
  return isOvernight(interval) ? t('hours.week.overnight', { range }) : range;
}

/** One text for each interval, such as `11:00 AM – 2:00 AM next day`, or only `Closed`. */
export function formatDayHours(intervals: Interval[]): string[] {
  return intervals.length > 0 ? intervals.map(formatInterval) : [t('hours.day.modes.closed')];
}

export function formatDateRange(startDate: string, endDate: string, timeZone: string): string {
  const start = formatShortDate(startDate, timeZone);
  return startDate === endDate
    ? start
    : t('hours.range', { start, end: formatShortDate(endDate, timeZone) });
}

export function describeOverlap({ interval, dayOffset, weekday }: Overlap): string {
  if (dayOffset === 0) {
    return t('hours.overlap.sameDay', { range: formatTimeRange(interval) });
  }
  if (weekday === undefined) {
    return t('hours.overlap.nextDate', { time: formatTimeOfDay(interval.opens) });
  }
  const day = formatWeekday(weekday);
  if (dayOffset === -1) {
    return t('hours.overlap.previousDay', { day, time: formatTimeOfDay(interval.closes) });
  }
  return isAllDay(interval)
    ? t('hours.overlap.nextDayAllDay', { day })
    : t('hours.overlap.nextDay', { day, time: formatTimeOfDay(interval.opens) });
}
