import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAccount } from '@/context/AccountContext';
import { selectStore } from '@/stores/preferences';

/** Makes `storeId` the active store and opens its first tab, with no screen to go back to. */
export function openStore(storeId: string): void {
  selectStore(storeId);
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.replace('/');
}

/** Opens the new store `storeId` once the account lists it; until then its routes are guarded. */
export function useStoreEntry(storeId: string | undefined): void {
  const isMember = useAccount().memberships.some((membership) => membership.storeId === storeId);
  useEffect(() => {
    if (storeId && isMember) {
      openStore(storeId);
    }
  }, [storeId, isMember]);
}
