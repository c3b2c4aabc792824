import {
  getGetAvailabilityQueryKey,
  getGetWeeklyHoursQueryKey,
  getListSpecialHoursQueryKey,
} from '@jaras/api-client';

import { queryClient } from '@/services/queryClient';

/** Invalidates the availability and the hours that the server computes it from. */
export async function refetchSchedule(storeId: string): Promise<void> {
  const queryKeys = [
    getGetAvailabilityQueryKey(storeId),
    getGetWeeklyHoursQueryKey(storeId),
    getListSpecialHoursQueryKey(storeId),
  ];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
