import * as api from '@jaras/api-client';
import type { Locator } from '@playwright/test';

import { getWallClock } from '@/utils/storeTime';

import type { Member } from './actors';

const HOUR_MS = 60 * 60 * 1000;

/** The date and time in Riyadh, `hourOffset` hours from now. */
export function getStoreClock(hourOffset = 0) {
  return getWallClock(Date.now() + hourOffset * HOUR_MS, 'Asia/Riyadh');
}

/** Parses `09:00-13:00 18:00-02:00`. An empty `text` is a closed day. */
export function parseDayHours(text: string) {
  const intervals = [...text.matchAll(/(\S+)-(\S+)/g)].map(([, opens, closes]) => ({
    opens,
    closes,
    overnight: closes <= opens,
  }));
  return { intervals, closedAllDay: intervals.length === 0 };
}

/** `dayTexts` starts on Sunday. */
export function saveWeek(owner: Member, dayTexts: string[]) {
  const days = dayTexts.map((text, weekday) => ({ weekday, ...parseDayHours(text) }));
  return api.updateWeeklyHours(owner.storeId, { days }, owner.request);
}

/** Opens the picker of a date or time `field` and confirms `value`. */
export async function pickValue(field: Locator, value: string) {
  await field.click();
  const dialog = field.page().getByRole('dialog');
  await dialog.locator('input').fill(value);
  await dialog.getByRole('button').click();
}
