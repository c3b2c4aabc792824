import { useAccount } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { revokeSession } from '@/services/session';
import { countUnsentMessages, discardUnsentMessages } from '@/stores/chatOutbox';
import { requestConfirmation } from '@/stores/confirmation';

interface SignOutActions {
  signOutUser: () => Promise<void>;
  /** Asks first if signing out would discard unsent chat messages. */
  requestSignOut: () => Promise<void>;
}

export function useSignOut(): SignOutActions {
  const userId = useAccount().user.id;

  async function signOutUser(): Promise<void> {
    discardUnsentMessages(userId);
    await revokeSession();
  }

  async function requestSignOut(): Promise<void> {
    const count = countUnsentMessages(userId);
    const isConfirmed =
      count === 0 ||
      (await requestConfirmation({
        title: t('account.signOut.unsentTitle', { count }),
        message: t('account.signOut.unsentMessage'),
        confirmLabel: t('account.signOut.confirm'),
        cancelLabel: t('account.signOut.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) await signOutUser();
  }

  return { signOutUser, requestSignOut };
}
