import type { IntervalRead } from '@jaras/api-client';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

/** Wall-clock times as `HH:MM`. */
export type Interval = Pick<IntervalRead, 'opens' | 'closes'>;

/** Minutes from a day's midnight; `end` is exclusive. */
export interface MinuteRange {
  start: number;
  end: number;
}

export const ALL_DAY_INTERVAL: Interval = { opens: '00:00', closes: '00:00' };

function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3, 5));
}

/** Returns `HH:MM`, wrapping `minutes` past midnight. */
export function serializeMinutes(minutes: number): string {
  const parts = [Math.floor((minutes % minutesInDay) / minutesInHour), minutes % minutesInHour];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

export function isOvernight({ opens, closes }: Interval): boolean {
  return closes <= opens;
}

export function isAllDay({ opens, closes }: Interval): boolean {
  return opens === ALL_DAY_INTERVAL.opens && closes === ALL_DAY_INTERVAL.closes;
}

/** `dayOffset` is the interval's day relative to the day that the range is measured from. */
export function getMinuteRange(interval: Interval, dayOffset = 0): MinuteRange {
  const closingDayOffset = dayOffset + (isOvernight(interval) ? 1 : 0);
  return {
    start: dayOffset * minutesInDay + parseMinutes(interval.opens),
    end: closingDayOffset * minutesInDay + parseMinutes(interval.closes),
  };
}

/** The open minutes of one calendar day, including the end of the previous day's overnight. */
export function getOpenRanges(intervals: Interval[], previousIntervals: Interval[]): MinuteRange[] {
  return [
    ...previousIntervals.map((interval) => getMinuteRange(interval, -1)),
    ...intervals.map((interval) => getMinuteRange(interval)),
  ]
    .map(({ start, end }) => ({ start: Math.max(0, start), end: Math.min(minutesInDay, end) }))
    .filter(({ start, end }) => start < end);
}
