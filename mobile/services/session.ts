import { getAccount, getGetAccountQueryKey, signOut } from '@jaras/api-client';
import { MutationObserver, noop } from '@tanstack/react-query';

import { getAdapters } from '@/adapters';
import { eraseCachedFiles } from '@/services/cachedFiles';
import { t } from '@/services/i18n';
import { queryClient } from '@/services/queryClient';
import { eraseQueryCache, startQueryPersistence } from '@/services/queryPersistence';
import { useConfirmationStore } from '@/stores/confirmation';
import { usePreferencesStore } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';
import { showErrorMessage } from '@/stores/snackbar';

export function createBearerHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/**
 * Revokes `token` once the server is reachable, which also stops this phone's push alerts.
 * Until then `token` stays stored without a `userId`, so that a restart resumes the revocation.
 */
async function revokeToken(token: string): Promise<void> {
  const revocation = new MutationObserver(queryClient, {
    mutationFn: () => signOut({ headers: createBearerHeaders(token) }),
    networkMode: 'online',
    retry: (_failureCount, error) => error.isTransient,
    meta: { handlesError: true },
  });
  // The server refuses only a token that is already invalid.
  await revocation.mutate().catch(noop);
  const { tokenStorage } = getAdapters();
  if ((await tokenStorage.loadToken()) === token) {
    await tokenStorage.deleteToken();
  }
}

/** Returns the app to Sign in and erases the user's cached data. */
async function clearSessionState(): Promise<void> {
  useConfirmationStore.getState().pending?.resolve(false);
  useSessionStore.setState({ session: null });
  await usePreferencesStore.setState({ userId: null });
  await Promise.all([eraseQueryCache(), eraseCachedFiles()]);
}

/** Resumes the stored session without a request, so that the app also starts offline. */
export async function restoreSession(): Promise<void> {
  const token = await getAdapters().tokenStorage.loadToken();
  const { userId } = usePreferencesStore.getState();
  if (token && userId) {
    await startQueryPersistence(userId);
    useSessionStore.setState({ session: { token, userId } });
  } else if (token) {
    void revokeToken(token);
  }
}

export async function startSession(token: string): Promise<void> {
  const account = await getAccount({ headers: createBearerHeaders(token) });
  const userId = account.user.id;
  await getAdapters().tokenStorage.saveToken(token);
  await usePreferencesStore.setState({ userId });
  await startQueryPersistence(userId);
  queryClient.setQueryData(getGetAccountQueryKey(), account);
  useSessionStore.setState({ session: { token, userId } });
}

/** Ends a session whose token the server has refused. */
export async function endSession(): Promise<void> {
  showErrorMessage(t('errors.unauthenticated'));
  await clearSessionState();
  await getAdapters().tokenStorage.deleteToken();
}

/** Signs out at the user's request, without waiting for the server. */
export async function revokeSession(): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session) {
    await clearSessionState();
    void revokeToken(session.token);
  }
}
