import { t } from '@/services/i18n';
import { formatCalendarDate, formatTimeOfDay } from '@/utils/dateFormat';
import { getWallClock, type Instant } from '@/utils/storeTime';

/** `3 January 2027, 8:42 PM`. Never relative, because a document is read on later days. */
export function formatTimestamp(instant: Instant, timeZone: string): string {
  const { date, time } = getWallClock(instant, timeZone);
  return t('common.time.dateAndTime', {
    date: formatCalendarDate(date, 'd MMMM yyyy'),
    time: formatTimeOfDay(time),
  });
}
