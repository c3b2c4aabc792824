import { suggestInterval } from '@/utils/hours/dayDraft';
import { getOpenRanges } from '@/utils/hours/intervals';
import { findSpecialOverlaps, findWeeklyOverlaps, type Overlaps } from '@/utils/hours/overlaps';
import { describeOverlap } from '@/utils/hours/scheduleText';

import { buildIntervals, buildWeek } from '../support/hours';

const [SUNDAY, MONDAY, SATURDAY] = [0, 1, 6];

function getMessages(overlaps: Overlaps) {
  return overlaps.map((overlap) => overlap && describeOverlap(overlap).replace(/\s/g, ' '));
}

function validateDays(hours: string, weekdays: number[], week = buildWeek()) {
  return getMessages(findWeeklyOverlaps(buildIntervals(hours), weekdays, week));
}

describe('open ranges', () => {
  test('an overnight interval is clipped at midnight', () => {
    expect(getOpenRanges(buildIntervals('18:00-02:00'), [])).toEqual([{ start: 1080, end: 1440 }]);
  });

  test("a closed day includes the previous day's overnight minutes", () => {
    expect(getOpenRanges([], buildIntervals('18:00-02:00'))).toEqual([{ start: 0, end: 120 }]);
  });

  test('closing at midnight adds no range to the next day', () => {
    expect(getOpenRanges([], buildIntervals('18:00-00:00'))).toEqual([]);
  });
});

describe('suggested interval', () => {
  test('opens an hour after the last closing', () => {
    expect(suggestInterval(buildIntervals('08:00-11:30'))).toEqual({
      opens: '12:30',
      closes: '15:30',
    });
  });

  test('precedes an overnight interval', () => {
    expect(suggestInterval(buildIntervals('18:00-02:00'))).toEqual({
      opens: '14:00',
      closes: '17:00',
    });
  });
});

describe('weekly overlaps', () => {
  test('adjacent intervals are valid', () => {
    expect(validateDays('09:00-13:00 13:00-09:00', [MONDAY])).toEqual([undefined, undefined]);
  });

  test('an overlap within a day is reported on the interval added later', () => {
    expect(validateDays('12:00-15:00 09:00-13:00', [MONDAY])).toEqual([
      undefined,
      'These hours overlap 12:00 PM – 3:00 PM.',
    ]);
  });

  test("Saturday's overnight interval is compared with Sunday", () => {
    expect(validateDays('18:00-09:01', [SATURDAY])).toEqual([
      'Sunday opens at 9:00 AM. Close by then.',
    ]);
  });

  test("Sunday's opening is compared with Saturday's overnight interval", () => {
    expect(validateDays('01:00-10:00', [SUNDAY], buildWeek('18:00-02:00'))).toEqual([
      "Saturday's hours run until 2:00 AM. Open then or later.",
    ]);
  });

  test('the hours that a copy replaces are ignored', () => {
    expect(validateDays('18:00-02:00', [0, 1, 2, 3, 4, 5, 6], buildWeek('00:00-00:00'))).toEqual([
      undefined,
    ]);
  });

  test('an interval is compared with its copy on the next day', () => {
    expect(validateDays('01:00-05:00 18:00-02:00', [SUNDAY, MONDAY])).toEqual([
      undefined,
      'Monday opens at 1:00 AM. Close by then.',
    ]);
  });
});

describe('special hours overlaps', () => {
  const intervals = buildIntervals('01:00-05:00 18:00-02:00');

  test('a single date does not repeat', () => {
    expect(findSpecialOverlaps(intervals, '2027-02-08', '2027-02-08')).toEqual([
      undefined,
      undefined,
    ]);
  });

  test('a date range repeats on the next date', () => {
    expect(getMessages(findSpecialOverlaps(intervals, '2027-02-08', '2027-02-09'))).toEqual([
      undefined,
      'The next day opens at 1:00 AM. Close by then.',
    ]);
  });
});
