import type { StoreRead } from '@jaras/api-client';
import { useState } from 'react';

import { useStoreUpdate } from '@/hooks/store/useStore';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { t } from '@/services/i18n';
import { showSuccessMessage } from '@/stores/snackbar';
import { pickChanges } from '@/utils/changes';

export type PrepSettings = Pick<
  StoreRead,
  'defaultPrepMinutes' | 'busyExtraMinutes' | 'autoRejectMinutes'
>;

interface PrepSettingsForm {
  settings: PrepSettings;
  hasChanges: boolean;
  isSaving: boolean;
  editSettings: (edit: Partial<PrepSettings>) => void;
  saveChanges: () => void;
}

/** Holds only the edited fields, so the others follow `store` and a save never reverts them. */
export function usePrepSettingsForm(store: PrepSettings): PrepSettingsForm {
  const storeUpdate = useStoreUpdate();
  const [changes, setChanges] = useState<Partial<PrepSettings>>({});
  const hasChanges = Object.keys(changes).length > 0;
  useDiscardGuard(hasChanges);

  function editSettings(edit: Partial<PrepSettings>): void {
    setChanges(pickChanges({ ...changes, ...edit }, store));
  }

  function saveChanges(): void {
    storeUpdate.mutate(changes, {
      onSuccess() {
        setChanges({});
        showSuccessMessage(t('common.saved'));
      },
    });
  }

  return {
    settings: { ...store, ...changes },
    hasChanges,
    isSaving: storeUpdate.isPending,
    editSettings,
    saveChanges,
  };
}
