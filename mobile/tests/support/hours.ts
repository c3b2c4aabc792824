import type { AvailabilityRead, SpecialHoursRead, WeekdayHoursRead } from '@jaras/api-client';

import { buildStore, STORE_ID, STORE_URL } from './account';
import { api, buildPage } from './api';

/** Parses `09:00-13:00 18:00-02:00`. An empty `text` is a closed day. */
export function buildIntervals(text: string) {
  return [...text.matchAll(/(\S+)-(\S+)/g)].map(([, opens = '', closes = '']) => ({
    opens,
    closes,
    overnight: closes <= opens,
  }));
}

export function buildWeek(
  defaultHours = '09:00-22:00',
  hoursByWeekday: Record<number, string> = {},
): WeekdayHoursRead[] {
  return Array.from({ length: 7 }, (_, weekday) => {
    const intervals = buildIntervals(hoursByWeekday[weekday] ?? defaultHours);
    return { weekday, intervals, closedAllDay: intervals.length === 0 };
  });
}

/** A store that is open at `NOW`, and from 09:00 to 22:00 every day. */
export function buildAvailability(overrides: Partial<AvailabilityRead> = {}): AvailabilityRead {
  return {
    isOpen: true,
    closedReason: null,
    opensAt: null,
    closesAt: '2027-01-11T19:00:00Z',
    specialHoursName: null,
    status: 'open',
    statusUntil: null,
    restOfTodayEndsAt: '2027-01-12T06:00:00Z',
    ...overrides,
  };
}

export function buildClosedAvailability(overrides: Partial<AvailabilityRead> = {}) {
  return buildAvailability({
    isOpen: false,
    closedReason: 'outside_hours',
    closesAt: null,
    ...overrides,
  });
}

export function buildSpecialHours(overrides: Partial<SpecialHoursRead> = {}): SpecialHoursRead {
  return {
    id: 'special-1',
    storeId: STORE_ID,
    name: 'Ramadan',
    startDate: '2027-02-08',
    endDate: '2027-03-08',
    intervals: buildIntervals('17:00-03:00'),
    closedAllDay: false,
    ...overrides,
  };
}

/** Calling this again replaces every response. */
export function mockSchedule({
  availability = buildAvailability(),
  week = buildWeek(),
  specialHours = [] as SpecialHoursRead[],
} = {}) {
  api.onGet(STORE_URL).reply(200, buildStore());
  api.onGet(`${STORE_URL}/availability`).reply(200, availability);
  api.onGet(`${STORE_URL}/hours`).reply(200, { days: week });
  api.onGet(`${STORE_URL}/special-hours`).reply(200, buildPage(specialHours));
}
