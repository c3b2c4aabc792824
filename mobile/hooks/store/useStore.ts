import {
  getGetAccountQueryKey,
  getGetStoreQueryKey,
  getGetStoreQueryOptions,
  type RequestFailure,
  type StoreRead,
  type StoreUpdate,
  updateStore,
} from '@jaras/api-client';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useMembership } from '@/context/AccountContext';
import { useServerFrame } from '@/hooks/useServerFrame';
import { queryClient } from '@/services/queryClient';
import { PERSISTED_QUERY } from '@/services/queryPersistence';

import { refetchSetupProgress } from './useSetupProgress';

/** The account holds a copy of each store's name, logo, currency and time zone. */
function refetchAccount(): void {
  void queryClient.invalidateQueries({ queryKey: getGetAccountQueryKey() });
}

export function useStore(): UseQueryResult<StoreRead> {
  return useQuery({ ...getGetStoreQueryOptions(useMembership().storeId), ...PERSISTED_QUERY });
}

export async function saveStoreChanges(storeId: string, changes: StoreUpdate): Promise<StoreRead> {
  const store = await updateStore(storeId, changes);
  queryClient.setQueryData(getGetStoreQueryKey(storeId), store);
  refetchAccount();
  return store;
}

export function useStoreUpdate(): UseMutationResult<StoreRead, RequestFailure, StoreUpdate> {
  const { storeId } = useMembership();
  return useMutation({ mutationFn: (changes) => saveStoreChanges(storeId, changes) });
}

export function useStoreSync(): void {
  useServerFrame('store.updated', ({ storeId }) => {
    void queryClient.invalidateQueries({ queryKey: getGetStoreQueryKey(storeId) });
    refetchAccount();
  });
  useServerFrame('store.updated', refetchSetupProgress);
  useServerFrame('products.updated', refetchSetupProgress);
  useServerFrame('order.new', refetchSetupProgress);
}
