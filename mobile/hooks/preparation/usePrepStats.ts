import { getGetPrepStatsQueryOptions, type PrepStats } from '@jaras/api-client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useMembership } from '@/context/AccountContext';
import { PERSISTED_QUERY } from '@/services/queryPersistence';

export function usePrepStats(): UseQueryResult<PrepStats> {
  return useQuery({ ...getGetPrepStatsQueryOptions(useMembership().storeId), ...PERSISTED_QUERY });
}
