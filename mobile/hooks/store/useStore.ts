import {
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
import { refetchAccount } from '@/hooks/account/refetchAccount';
import { useServerFrame } from '@/hooks/useServerFrame';
import { queryClient } from '@/services/queryClient';
import { PERSISTED_QUERY } from '@/services/queryPersistence';

import { refetchSetupProgress } from './useSetupProgress';

export function useStore(): UseQueryResult<StoreRead> {
  return useQuery({ ...getGetStoreQueryOptions(useMembership().storeId), ...PERSISTED_QUERY });
}

export async function saveStoreChanges(storeId: string, changes: StoreUpdate): Promise<StoreRead> {
  const store = await updateStore(storeId, changes);
  queryClient.setQueryData(getGetStoreQueryKey(storeId), store);
  void refetchAccount();
  return store;
}

export function useStoreUpdate(): UseMutationResult<StoreRead, RequestFailure, StoreUpdate> {
  const { storeId } = useMembership();
  return useMutation({ mutationFn: (changes) => saveStoreChanges(storeId, changes) });
}

export function useStoreSync(): void {
  useServerFrame('store.updated', ({ storeId }) => {
    void queryClient.invalidateQueries({ queryKey: getGetStoreQueryKey(storeId) });
    void refetchAccount();
  });
  useServerFrame('store.updated', refetchSetupProgress);
  useServerFrame('products.updated', refetchSetupProgress);
  useServerFrame('order.new', refetchSetupProgress);
}
