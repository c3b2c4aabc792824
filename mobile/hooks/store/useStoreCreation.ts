import {
  createStore,
  getAccount,
  getGetAccountQueryKey,
  type RequestFailure,
  type StoreCreate,
  type StoreRead,
  updateStore,
} from '@jaras/api-client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { queryClient } from '@/services/queryClient';
import { showSuccessMessage } from '@/stores/snackbar';

/** Creates a store and reloads the account. A retry after a lost response creates no duplicate. */
export function useStoreCreation(): UseMutationResult<StoreRead, RequestFailure, StoreCreate> {
  const { memberships } = useAccount();
  const [initialStoreIds] = useState(() => memberships.map(({ storeId }) => storeId));
  const submittedNamesRef = useRef(new Set<string>());

  async function findCreatedStoreId(): Promise<string | undefined> {
    const submittedNames = submittedNamesRef.current;
    if (submittedNames.size === 0) {
      return undefined;
    }
    return (await getAccount()).memberships.find(
      ({ role, storeId, storeName }) =>
        role === 'owner' && submittedNames.has(storeName) && !initialStoreIds.includes(storeId),
    )?.storeId;
  }

  return useMutation({
    async mutationFn(details) {
      const storeId = await findCreatedStoreId();
      submittedNamesRef.current.add(details.name);
      const store = await (storeId ? updateStore(storeId, details) : createStore(details));
      queryClient.setQueryData(getGetAccountQueryKey(), await getAccount());
      return store;
    },
    onSuccess: () => showSuccessMessage(t('store.create.created')),
  });
}
