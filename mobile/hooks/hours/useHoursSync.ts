import { type AvailabilityRead, getGetAvailabilityQueryOptions } from '@jaras/api-client';
import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { useServerFrame } from '@/hooks/useServerFrame';
import { PERSISTED_POLLED_QUERY } from '@/services/queryPersistence';
import { getServerTime } from '@/services/serverClock';
import { getExpiryTimes } from '@/utils/hours/availability';

import { refetchSchedule } from './refetchSchedule';

// Spaces the retries while the cached response is stale and the refetch fails.
const MIN_REFETCH_DELAY_MS = 3000;
// `specialHoursName` and `restOfTodayEndsAt` can also change at the store's midnight.
const MAX_REFETCH_DELAY_MS = 15 * 60 * 1000;

function getRefetchDelay(availability: AvailabilityRead): number {
  const delayMs = Math.min(...getExpiryTimes(availability)) - getServerTime();
  return Math.min(MAX_REFETCH_DELAY_MS, Math.max(MIN_REFETCH_DELAY_MS, delayMs));
}

/** The server sends no frame when the store opens or closes by its hours, or a status ends. */
function useScheduledRefetch(): void {
  const storeId = useAccount().activeMembership?.storeId ?? '';
  useQuery({
    // The generated options disable the query for an empty `storeId`.
    ...getGetAvailabilityQueryOptions(storeId),
    ...PERSISTED_POLLED_QUERY,
    refetchInterval: ({ state }) => state.data && getRefetchDelay(state.data),
    notifyOnChangeProps: [],
  });
}

export function useHoursSync(): void {
  useScheduledRefetch();
  useServerFrame('store.updated', ({ storeId }) => void refetchSchedule(storeId));
}
