import type { Tone } from '@/constants/theme';
import { t } from '@/services/i18n';

export const MINUTE_MS = 60_000;
/** How long a control ignores taps after it has moved or its action has changed. */
export const TAP_GUARD_MS = 600;
export const PREP_MINUTES = { min: 5, max: 120, step: 5 } as const;

const DUE_SOON_MS = 5 * MINUTE_MS;

export function getElapsedMinutes(since: string, now: number): number {
  return Math.max(0, Math.floor((now - Date.parse(since)) / MINUTE_MS));
}

export function getRemainingMinutes(deadline: string, now: number): number {
  return Math.max(0, Math.ceil((Date.parse(deadline) - now) / MINUTE_MS));
}

export function isOverdue(deadline: string, now: number): boolean {
  return now >= Date.parse(deadline);
}

export function getDeadlineTone(readyBy: string, now: number): Tone {
  if (isOverdue(readyBy, now)) return 'red';
  return isOverdue(readyBy, now + DUE_SOON_MS) ? 'amber' : 'blue';
}

/** The lowest whole number of steps, in minutes, that keeps `readyBy` in the future; at most 0. */
export function getMinDeltaMinutes(readyBy: string, now: number): number {
  const stepCount = Math.floor((Date.parse(readyBy) - now) / (PREP_MINUTES.step * MINUTE_MS));
  return stepCount > 0 ? -stepCount * PREP_MINUTES.step : 0;
}

/** The elapsed share of the preparation time, from 0 to 100. */
export function getProgressPercent(acceptedAt: string, readyBy: string, now: number): number {
  if (isOverdue(readyBy, now)) return 100;
  const start = Date.parse(acceptedAt);
  return Math.max(0, Math.floor((100 * (now - start)) / (Date.parse(readyBy) - start)));
}

/** `12 min`, or beyond the longest preparation time `2 h 5 min`. */
export function formatMinutes(minutes: number): string {
  return minutes <= PREP_MINUTES.max
    ? t('common.time.minutes', { count: minutes })
    : t('orders.time.hoursAndMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

/** `14 min left`, `Due now` or `2 min late`. */
export function formatDeadline(readyBy: string, now: number): string {
  if (!isOverdue(readyBy, now)) {
    return t('orders.time.left', { duration: formatMinutes(getRemainingMinutes(readyBy, now)) });
  }
  const lateMinutes = getElapsedMinutes(readyBy, now);
  return lateMinutes === 0
    ? t('orders.time.dueNow')
    : t('orders.time.late', { duration: formatMinutes(lateMinutes) });
}

/** The time to or since `readyBy`, as `14:20` or `1:05:00`. */
export function formatCountdown(readyBy: string, now: number): string {
  const totalSeconds = Math.round(Math.abs(Date.parse(readyBy) - now) / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const fields = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60];
  return (hours > 0 ? [hours, ...fields] : fields)
    .map((field, index) => String(field).padStart(index === 0 ? 1 : 2, '0'))
    .join(':');
}
