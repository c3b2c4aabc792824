import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { t } from '@/services/i18n';
import { requestConfirmation } from '@/stores/confirmation';
import { navigateBack } from '@/utils/navigation';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    isDestructive: true,
  });
}

/** Asks before the screen closes with unsaved changes. `closeScreen` leaves without asking. */
export function useDiscardGuard(hasUnsavedChanges: boolean): { closeScreen: () => void } {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isClosingRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return {
    closeScreen() {
      isClosingRef.current = true;
      navigateBack();
    },
  };
}
