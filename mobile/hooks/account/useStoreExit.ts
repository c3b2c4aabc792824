import { type AccountMembership, archiveStore, deleteMembership } from '@jaras/api-client';
import { useMutation } from '@tanstack/react-query';

import { t } from '@/services/i18n';
import { requestConfirmation } from '@/stores/confirmation';
import { showErrorMessage, showSuccessMessage } from '@/stores/snackbar';
import { getVoluntaryLossKey } from '@/utils/account/accessLoss';
import { describeError } from '@/utils/errorMessages';

import { refetchAccount } from './refetchAccount';
import { openStore } from './useStoreEntry';

interface StoreExit {
  action: 'archive' | 'leave';
  isPending: boolean;
  confirmExit: () => Promise<void>;
}

/** Ends the user's own `membership`: an owner archives the store, and staff leave it. */
export function useStoreExit({ id, role, storeId, storeName }: AccountMembership): StoreExit {
  const action = role === 'owner' ? 'archive' : 'leave';
  const { mutate, isPending } = useMutation({
    mutationKey: getVoluntaryLossKey('membership', id),
    mutationFn: () => (action === 'archive' ? archiveStore(storeId) : deleteMembership(id)),
    meta: { handlesError: true },
    onSuccess() {
      showSuccessMessage(t(`account.${action}.done`, { store: storeName }));
      return refetchAccount();
    },
    onError(error) {
      const ordersLink = { label: t('common.tabs.orders'), onPress: () => openStore(storeId) };
      showErrorMessage(
        describeError(error),
        error.code === 'store_has_open_orders' ? ordersLink : undefined,
      );
    },
  });

  async function confirmExit(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`account.${action}.title`, { store: storeName }),
      message: t(`account.${action}.message`),
      confirmLabel: t(`account.${action}.label`),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { action, isPending, confirmExit };
}
