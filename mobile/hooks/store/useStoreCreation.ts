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
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { t } from '@/services/i18n';
import { queryClient } from '@/services/queryClient';
import { showSuccessMessage } from '@/stores/snackbar';
import { saveChanges } from '@/utils/changes';

/** Creates a store and reloads the account. A retry after a lost response creates no duplicate. */
export function useStoreCreation(): UseMutationResult<StoreRead, RequestFailure, StoreCreate> {
  const [requestId] = useState(randomUUID);

  return useMutation({
    async mutationFn(details) {
      const createdStore = await createStore({ ...details, requestId });
      const store = await saveChanges(details, createdStore, updateStore);
      queryClient.setQueryData(getGetAccountQueryKey(), await getAccount());
      return store;
    },
    onSuccess: () => showSuccessMessage(t('store.create.created')),
  });
}
