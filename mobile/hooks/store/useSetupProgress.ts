import {
  getGetSetupProgressQueryKey,
  getGetSetupProgressQueryOptions,
  type SetupProgress,
} from '@jaras/api-client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useMembership } from '@/context/AccountContext';
import { queryClient } from '@/services/queryClient';
import { PERSISTED_QUERY } from '@/services/queryPersistence';

export function useSetupProgress(): UseQueryResult<SetupProgress> {
  const { storeId } = useMembership();
  return useQuery({ ...getGetSetupProgressQueryOptions(storeId), ...PERSISTED_QUERY });
}

export function refetchSetupProgress({ storeId }: { storeId: string }): void {
  void queryClient.invalidateQueries({ queryKey: getGetSetupProgressQueryKey(storeId) });
}
