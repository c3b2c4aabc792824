import {
  getGetAccountQueryKey,
  getGetSetupProgressQueryKey,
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

/** The account holds a copy of each store's name, logo, currency and time zone. */
function refetchAccount(): void {
  void queryClient.invalidateQueries({ queryKey: getGetAccountQueryKey() });
}

function refetchSetupProgress({ storeId }: { storeId: string }): void {
  void queryClient.invalidateQueries({ queryKey: getGetSetupProgressQueryKey(storeId) });
}

export function useStore(): UseQueryResult<StoreRead> {
  return useQuery({ ...getGetStoreQueryOptions(useMembership().storeId), ...PERSISTED_QUERY });
}

export function useStoreUpdate(): UseMutationResult<StoreRead, RequestFailure, StoreUpdate> {
  const { storeId } = useMembership();
  return useMutation({
    mutationFn: (changes) => updateStore(storeId, changes),
    onSuccess(store) {
      queryClient.setQueryData(getGetStoreQueryKey(store.id), store);
      refetchAccount();
    },
  });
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
