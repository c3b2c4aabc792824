import type { Balance } from '@jaras/api-client';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatCalendarDate } from '@/utils/dateFormat';

/** Each `YYYY-MM` from the store's current month back to that of its first ledger entry. */
export function listStatementMonths({ firstMonth, currentMonth }: Balance): string[] {
  const interval = { start: parseISO(currentMonth), end: parseISO(firstMonth ?? currentMonth) };
  return eachMonthOfInterval(interval).map((date) => format(date, 'yyyy-MM'));
}

/** Formats `date` (`YYYY-MM` or `YYYY-MM-DD`) as `December 2026`. */
export function formatMonth(date: string): string {
  return formatCalendarDate(date, 'LLLL yyyy');
}
