import type { WeekdayHoursRead } from '@jaras/api-client';

import { getMinuteRange, type Interval } from './intervals';
import { getWeekdayIntervals, shiftWeekday } from './weekdays';

/** The interval that an edited interval overlaps. */
export interface Overlap {
  interval: Interval;
  /** Its day, relative to the edited day. */
  dayOffset: -1 | 0 | 1;
  /** Set for another day of the weekly hours. */
  weekday?: number;
}

/** One element for each edited interval; undefined where it overlaps nothing. */
export type Overlaps = (Overlap | undefined)[];

function findOverlaps(intervals: Interval[], adjacentIntervals: Overlap[]): Overlaps {
  return intervals.map((editedInterval, index) => {
    const { start, end } = getMinuteRange(editedInterval);
    // Within a day, the overlap is reported on the interval that was added later.
    const precedingIntervals = intervals
      .slice(0, index)
      .map((interval): Overlap => ({ interval, dayOffset: 0 }));
    return [...precedingIntervals, ...adjacentIntervals].find(({ interval, dayOffset }) => {
      const other = getMinuteRange(interval, dayOffset);
      return start < other.end && other.start < end;
    });
  });
}

/** Validates `intervals` as the new hours of each of `weekdays` in `week`. */
export function findWeeklyOverlaps(
  intervals: Interval[],
  weekdays: number[],
  week: WeekdayHoursRead[],
): Overlaps {
  function listAdjacentIntervals(editedWeekday: number, dayOffset: -1 | 1): Overlap[] {
    const weekday = shiftWeekday(editedWeekday, dayOffset);
    const isEdited = weekdays.includes(weekday);
    // Between two edited days, the overlap is reported only on the overnight interval.
    if (isEdited && dayOffset === -1) return [];
    const dayIntervals = isEdited ? intervals : getWeekdayIntervals(week, weekday);
    return dayIntervals.map((interval) => ({ interval, dayOffset, weekday }));
  }

  return findOverlaps(
    intervals,
    weekdays.flatMap((weekday) => [
      ...listAdjacentIntervals(weekday, -1),
      ...listAdjacentIntervals(weekday, 1),
    ]),
  );
}

/** Validates `intervals` as the hours of every date from `startDate` through `endDate`. */
export function findSpecialOverlaps(
  intervals: Interval[],
  startDate: string,
  endDate: string,
): Overlaps {
  const nextDayIntervals = startDate < endDate ? intervals : [];
  return findOverlaps(
    intervals,
    nextDayIntervals.map((interval) => ({ interval, dayOffset: 1 })),
  );
}
