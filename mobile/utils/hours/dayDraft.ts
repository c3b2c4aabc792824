import type { WeekdayHoursInput } from '@jaras/api-client';
import { minutesInDay } from 'date-fns/constants';

import {
  ALL_DAY_INTERVAL,
  getMinuteRange,
  type Interval,
  isAllDay,
  isOvernight,
  serializeMinutes,
} from './intervals';

export const DAY_MODES = ['custom', 'allDay', 'closed'] as const;
export const MAX_INTERVAL_COUNT = 4;

const DEFAULT_GAP_MINUTES = 60;
const DEFAULT_INTERVAL_MINUTES = 180;

/** One day in an editor. `intervals` is kept in every mode, so switching modes loses no input. */
export interface DayDraft {
  mode: (typeof DAY_MODES)[number];
  intervals: Interval[];
}

export const DEFAULT_DRAFT: DayDraft = {
  mode: 'custom',
  intervals: [{ opens: '09:00', closes: '22:00' }],
};

export function createDraft(intervals: Interval[]): DayDraft {
  if (intervals.length === 0) return { ...DEFAULT_DRAFT, mode: 'closed' };
  if (intervals.some(isAllDay)) return { ...DEFAULT_DRAFT, mode: 'allDay' };
  return { mode: 'custom', intervals: intervals.map(({ opens, closes }) => ({ opens, closes })) };
}

export function getDraftIntervals({ mode, intervals }: DayDraft): Interval[] {
  return { custom: intervals, allDay: [ALL_DAY_INTERVAL], closed: [] }[mode];
}

/** A new interval after the last closing or, if that is past midnight, before the first opening. */
export function suggestInterval(intervals: Interval[]): Interval {
  const ranges = intervals.map((interval) => getMinuteRange(interval));
  const laterStart = Math.max(...ranges.map(({ end }) => end)) + DEFAULT_GAP_MINUTES;
  const earlierEnd = Math.min(...ranges.map(({ start }) => start)) - DEFAULT_GAP_MINUTES;
  const start =
    laterStart < minutesInDay ? laterStart : Math.max(0, earlierEnd - DEFAULT_INTERVAL_MINUTES);
  return {
    opens: serializeMinutes(start),
    closes: serializeMinutes(start + DEFAULT_INTERVAL_MINUTES),
  };
}

export function serializeDay(intervals: Interval[]): Omit<WeekdayHoursInput, 'weekday'> {
  return {
    closedAllDay: intervals.length === 0,
    intervals: intervals.map((interval) => ({ ...interval, overnight: isOvernight(interval) })),
  };
}
