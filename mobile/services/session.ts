import { getAccount, getGetAccountQueryKey } from '@jaras/api-client';

import { getAdapters } from '@/adapters';
import { queryClient } from '@/services/queryClient';
import { eraseQueryCache, startQueryPersistence } from '@/services/queryPersistence';
import { usePreferencesStore } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';

/** Resumes the stored session without a request, so that the app also starts offline. */
export async function restoreSession(): Promise<void> {
  const token = await getAdapters().tokenStorage.loadToken();
  const { userId } = usePreferencesStore.getState();
  if (token && userId) {
    await startQueryPersistence(userId);
    useSessionStore.setState({ session: { token, userId } });
  }
}

export async function startSession(token: string): Promise<void> {
  const account = await getAccount({ headers: { Authorization: `Bearer ${token}` } });
  const userId = account.user.id;
  await getAdapters().tokenStorage.saveToken(token);
  await usePreferencesStore.setState({ userId });
  await startQueryPersistence(userId);
  queryClient.setQueryData(getGetAccountQueryKey(), account);
  useSessionStore.setState({ session: { token, userId } });
}

/** Removes the session and its cached data from the phone, which returns the app to Sign in. */
export async function endSession(): Promise<void> {
  useSessionStore.setState({ session: null });
  await getAdapters().tokenStorage.deleteToken();
  await eraseQueryCache();
}
