import type { StoreRead, StoreUpdate } from '@jaras/api-client';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { t } from '@/services/i18n';
import { showSuccessMessage } from '@/stores/snackbar';
import { pickChanges } from '@/utils/changes';

import { useStoreUpdate } from './useStore';

interface StoreFormSubmission {
  isSaving: boolean;
  saveValues: (values: StoreUpdate) => void;
}

/** Saves the values that differ from `store`, then closes the screen. Guards unsaved changes. */
export function useStoreFormSubmission(store: StoreRead, dirtyFields: object): StoreFormSubmission {
  const { mutate, isPending } = useStoreUpdate();
  const { closeScreen } = useDiscardGuard(Object.keys(dirtyFields).length > 0);
  return {
    isSaving: isPending,
    saveValues: (values) =>
      mutate(pickChanges(values, store), {
        onSuccess() {
          showSuccessMessage(t('common.saved'));
          closeScreen();
        },
      }),
  };
}
