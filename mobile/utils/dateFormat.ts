import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';

import { isRtl, t } from '@/services/i18n';
import { getServerTime } from '@/services/serverClock';
import { getWallClock, type Instant } from '@/utils/storeTime';

/** Today's `YYYY-MM-DD` in `timeZone`, on the server's clock. */
export function getToday(timeZone: string): string {
  return getWallClock(getServerTime(), timeZone).date;
}

function countDaysFromToday(date: string, timeZone: string): number {
  return differenceInCalendarDays(parseISO(date), parseISO(getToday(timeZone)));
}

/** Formats `date` (`YYYY-MM-DD` or `YYYY-MM`) with a date-fns `pattern` in the app's language. */
export function formatCalendarDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern, { locale: isRtl() ? ar : enUS });
}

/** `3 Jan`, with the year unless it is the current one. */
export function formatShortDate(date: string, timeZone: string): string {
  const isCurrentYear = date.slice(0, 4) === getToday(timeZone).slice(0, 4);
  const pattern = isRtl() ? 'd MMMM' : 'd MMM';
  return formatCalendarDate(date, isCurrentYear ? pattern : `${pattern} yyyy`);
}

/** `Today`, `Yesterday` or `3 Jan`. */
export function formatRelativeDate(date: string, timeZone: string): string {
  const dayCount = countDaysFromToday(date, timeZone);
  if (dayCount === 0) return t('common.time.today');
  if (dayCount === -1) return t('common.time.yesterday');
  return formatShortDate(date, timeZone);
}

/** Formats `time` (`HH:MM`) as `8:42 PM`. */
export function formatTimeOfDay(time: string): string {
  const hour = Number(time.slice(0, 2));
  const period = t(hour < 12 ? 'common.time.am' : 'common.time.pm');
  return `${hour % 12 || 12}:${time.slice(3, 5)}\u00A0${period}`;
}

/** `8:42 PM`, in `timeZone`. */
export function formatClockTime(instant: Instant, timeZone: string): string {
  return formatTimeOfDay(getWallClock(instant, timeZone).time);
}

/** `Today, 8:42 PM` or `31 Dec, 10:48 PM`. */
export function formatPastInstant(instant: Instant, timeZone: string): string {
  const { date, time } = getWallClock(instant, timeZone);
  return t('common.time.dateAndTime', {
    date: formatRelativeDate(date, timeZone),
    time: formatTimeOfDay(time),
  });
}

/** For the middle of a sentence: `today at 9:00 PM`, `Sunday at 11:00 AM`, `8 Feb at 5:00 PM`. */
export function formatFutureInstant(instant: Instant, timeZone: string): string {
  const wallClock = getWallClock(instant, timeZone);
  const time = formatTimeOfDay(wallClock.time);
  const dayCount = countDaysFromToday(wallClock.date, timeZone);
  if (dayCount === 0) return t('common.time.todayAt', { time });
  if (dayCount === 1) return t('common.time.tomorrowAt', { time });
  const date =
    dayCount > 1 && dayCount < 7
      ? formatCalendarDate(wallClock.date, 'EEEE')
      : formatShortDate(wallClock.date, timeZone);
  return t('common.time.dateAt', { date, time });
}
