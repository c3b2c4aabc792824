import type { WeekdayHoursRead } from '@jaras/api-client';
import { daysInWeek } from 'date-fns/constants';
import { getCalendars, Weekday } from 'expo-localization';

import { formatCalendarDate } from '@/utils/dateFormat';

import type { Interval } from './intervals';

/** Weekday 0 is Sunday, as in the API. `dayOffset` is from -7 upwards. */
export function shiftWeekday(weekday: number, dayOffset: number): number {
  return (weekday + dayOffset + daysInWeek) % daysInWeek;
}

/** The seven weekdays, from the first weekday of the phone's locale. */
export function listWeekdays(): number[] {
  const firstWeekday = (getCalendars()[0].firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY;
  return Array.from({ length: daysInWeek }, (_, index) => shiftWeekday(firstWeekday, index));
}

export function formatWeekday(weekday: number): string {
  // 2023-01-01 is a Sunday.
  return formatCalendarDate(`2023-01-0${weekday + 1}`, 'EEEE');
}

export function getWeekdayIntervals(week: WeekdayHoursRead[], weekday: number): Interval[] {
  return week.find((day) => day.weekday === weekday)?.intervals ?? [];
}
