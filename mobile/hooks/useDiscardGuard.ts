import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { use, useRef, useState } from 'react';

import { AccountContext } from '@/context/AccountContext';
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

/** Whether the user has lost the store that was active when the screen opened. */
function useIsStoreRevoked(): boolean {
  const account = use(AccountContext);
  const [initialStoreId] = useState(account?.activeMembership?.storeId);
  return (
    initialStoreId !== undefined &&
    !account?.memberships.some(({ storeId }) => storeId === initialStoreId)
  );
}

/** Asks before the screen closes with unsaved changes. `closeScreen` leaves without asking. */
export function useDiscardGuard(hasUnsavedChanges: boolean): { closeScreen: () => void } {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);
  const isStoreRevoked = useIsStoreRevoked();

  // A form kept open after that would save to the store that became active.
  usePreventRemove(hasUnsavedChanges && !isStoreRevoked, async ({ data }) => {
    if (isClosingRef.current || (await confirmDiscard())) {
      // `dispatch` defaults `source` to this route, which a parent navigator would ignore.
      navigation.dispatch({ source: undefined, ...data.action });
    }
  });

  return {
    closeScreen() {
      isClosingRef.current = true;
      navigateBack();
    },
  };
}
