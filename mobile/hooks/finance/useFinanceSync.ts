import { useServerFrame } from '@/hooks/useServerFrame';
import { useThrottledStoreCallback } from '@/hooks/useThrottledStoreCallback';

import { invalidateFinanceQueries } from './useFinanceQueries';

const REFETCH_THROTTLE_MS = 2000;

export function useFinanceSync(): void {
  const scheduleRefetch = useThrottledStoreCallback(invalidateFinanceQueries, REFETCH_THROTTLE_MS);
  useServerFrame('ledger.updated', ({ storeId }) => scheduleRefetch(storeId));
}
