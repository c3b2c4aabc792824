import { useServerFrame } from '@/hooks/useServerFrame';

import { invalidateFinanceQueries } from './useFinanceQueries';
import { useThrottledStoreCallback } from './useThrottledStoreCallback';

const REFETCH_THROTTLE_MS = 2000;

export function useFinanceSync(): void {
  const scheduleRefetch = useThrottledStoreCallback(invalidateFinanceQueries, REFETCH_THROTTLE_MS);
  useServerFrame('order.updated', ({ storeId, status }) => {
    if (status === 'completed') scheduleRefetch(storeId);
  });
  useServerFrame('notification', ({ storeId, type }) => {
    if (type === 'payout') scheduleRefetch(storeId);
  });
}
