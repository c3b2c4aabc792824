import type { AvailabilityRead, StoreStatus } from '@jaras/api-client';

/** `opensAt` and `closesAt` are null for never, and undefined until the server supplies them. */
export type Availability = Omit<AvailabilityRead, 'opensAt' | 'closesAt' | 'closedReason'> &
  Partial<Pick<AvailabilityRead, 'opensAt' | 'closesAt'>>;

/** The times, in epoch milliseconds, at which `availability` becomes stale. */
export function getExpiryTimes(availability: AvailabilityRead): number[] {
  const { opensAt, closesAt, statusUntil, restOfTodayEndsAt } = availability;
  return [opensAt, closesAt, statusUntil, restOfTodayEndsAt].flatMap((timestamp) =>
    timestamp ? [Date.parse(timestamp)] : [],
  );
}

/** Applies the changes that `response` schedules at or before `now`, which needs no network. */
export function applyElapsedChanges(response: AvailabilityRead, now: number): Availability {
  const hasElapsed = (timestamp: string | null): boolean =>
    timestamp !== null && Date.parse(timestamp) <= now;
  const availability: Availability = { ...response };
  if (hasElapsed(response.statusUntil)) {
    availability.status = 'open';
    availability.statusUntil = null;
  }
  if (hasElapsed(response.opensAt) || hasElapsed(response.closesAt)) {
    availability.isOpen = !response.isOpen;
    availability.opensAt = undefined;
    availability.closesAt = undefined;
    availability.specialHoursName = null;
  }
  return availability;
}

/** The status as customers see it: `open` and `busy` never override the hours. */
export function getEffectiveStatus({ isOpen, status }: Availability): StoreStatus {
  return isOpen ? status : 'closed';
}
