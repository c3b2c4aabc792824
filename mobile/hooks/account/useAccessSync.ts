import type { AccountMembership } from '@jaras/api-client';
import type { QueryFilters } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAccount } from '@/context/AccountContext';
import { eraseCachedFiles } from '@/services/cachedFiles';
import { queryClient } from '@/services/queryClient';
import { useConfirmationStore } from '@/stores/confirmation';
import { showErrorMessage } from '@/stores/snackbar';
import {
  type AccessLoss,
  describeAccessLoss,
  findAccessLosses,
  getVoluntaryLossKey,
} from '@/utils/account/accessLoss';
import { canReadQuery, isFilteredByPermissions } from '@/utils/account/queryAccess';

const STORE_INDEPENDENT_PATH = /^\/(account|create-store|join-store)/;
const FILTERED_QUERIES: QueryFilters = {
  predicate: ({ queryKey }) => isFilteredByPermissions(queryKey),
};

/** The persister observes the cache, so this erases the copy on disk too. */
function removeForbiddenQueries(memberships: AccountMembership[]): void {
  queryClient.removeQueries({
    predicate: ({ queryKey, state }) => !canReadQuery(memberships, queryKey, state.data),
  });
}

function isVoluntaryLoss({ kind, membership }: AccessLoss): boolean {
  return queryClient
    .getMutationCache()
    .findAll({ mutationKey: getVoluntaryLossKey(kind, membership.id) })
    .some(({ state }) => state.status !== 'error');
}

function handleAccessLosses(losses: AccessLoss[]): void {
  useConfirmationStore.getState().pending?.resolve(false);
  void queryClient.resetQueries(FILTERED_QUERIES);
  const lostPermissions = losses.flatMap((loss) => loss.lostPermissions);
  // Chat photos, tickets, statements and invoices are files, outside the query cache.
  if (lostPermissions.includes('orders') || lostPermissions.includes('finance')) {
    void eraseCachedFiles();
  }
  const messages = losses.filter((loss) => !isVoluntaryLoss(loss)).map(describeAccessLoss);
  if (messages.length > 0) {
    showErrorMessage(messages.join('\n'));
  }
}

/** Applies each change of the user's memberships, whether a frame or any other refetch found it. */
export function useAccessSync(): void {
  const account = useAccount();
  const pathname = usePathname();
  const previousAccountRef = useRef(account);

  const closeStoreScreens = useEffectEvent(() => {
    // The route guards close them only if no other store takes over.
    if (account.activeMembership && !STORE_INDEPENDENT_PATH.test(pathname)) {
      router.dismissTo('/');
    }
  });

  useEffect(() => {
    const previousAccount = previousAccountRef.current;
    previousAccountRef.current = account;
    // On mount too: the app can be killed between saving the account and saving this removal.
    removeForbiddenQueries(account.memberships);

    const losses = findAccessLosses(previousAccount.memberships, account.memberships);
    const gains = findAccessLosses(account.memberships, previousAccount.memberships);
    if (losses.length > 0) {
      handleAccessLosses(losses);
    } else if (gains.length > 0) {
      void queryClient.invalidateQueries(FILTERED_QUERIES);
    }
    const previousStoreId = previousAccount.activeMembership?.storeId;
    if (
      previousStoreId &&
      !account.memberships.some(({ storeId }) => storeId === previousStoreId)
    ) {
      closeStoreScreens();
    }
  }, [account]);
}
