import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, type QueryCacheNotifyEvent } from '@tanstack/react-query';
import {
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { queryClient } from '@/services/queryClient';
import { serializeQueryCache } from '@/services/querySerialization';

/** Increment when the shape of a persisted response changes. The cache is then refetched. */
const CACHE_VERSION = 1;
const STORAGE_KEY = 'jaras/query-cache';
const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const SAVE_DELAY_MS = 1000;

/** Spread into the options of a query that must be readable offline. */
export const PERSISTED_QUERY = { gcTime: MAX_AGE_MS, meta: { isPersisted: true } };
/** The same, for a query that must also stay current while the WebSocket is down. */
export const PERSISTED_POLLED_QUERY = {
  gcTime: MAX_AGE_MS,
  meta: { isPersisted: true, isPolled: true },
};

// Not the library's AsyncStorage persister: a write that it has throttled cannot be cancelled.
const persister: Persister = {
  persistClient: (client) => AsyncStorage.setItem(STORAGE_KEY, serializeQueryCache(client)),
  restoreClient: async () => JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null'),
  removeClient: () => AsyncStorage.removeItem(STORAGE_KEY),
};
let stopSaving: (() => void) | undefined;

/** The cache is a copy of server data, so the app runs on without it. */
function logCacheFailure(error: unknown): void {
  console.warn(`Cannot use the query cache at key=${STORAGE_KEY}`, error);
}

function isPersistedDataChange(event: QueryCacheNotifyEvent): boolean {
  const isDataChange =
    event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
  return isDataChange && event.query.meta?.isPersisted === true;
}

/** Saves at most once in `SAVE_DELAY_MS`. The returned function also cancels a scheduled save. */
function startSaving(buster: string): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function saveCache(): void {
    clearTimeout(timer);
    timer = undefined;
    persistQueryClientSave({
      queryClient,
      persister,
      buster,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ meta, state }) =>
          meta?.isPersisted === true && state.data !== undefined,
      },
    }).catch(logCacheFailure);
  }

  const unsubscribeCache = queryClient.getQueryCache().subscribe((event) => {
    if (isPersistedDataChange(event)) timer ??= setTimeout(saveCache, SAVE_DELAY_MS);
  });
  // In the background, the system can end the app before the timer fires.
  const unsubscribeFocus = focusManager.subscribe((isFocused) => {
    if (!isFocused && timer !== undefined) saveCache();
  });
  return () => {
    unsubscribeCache();
    unsubscribeFocus();
    clearTimeout(timer);
  };
}

/** Loads the saved queries of `userId` and saves every later change. */
export async function startQueryPersistence(userId: string): Promise<void> {
  const buster = `${CACHE_VERSION}:${userId}`;
  stopSaving?.();
  stopSaving = startSaving(buster);
  await persistQueryClientRestore({
    queryClient,
    persister,
    buster,
    maxAge: MAX_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: MAX_AGE_MS } } },
  }).catch(logCacheFailure);
  void queryClient.invalidateQueries();
}

export async function eraseQueryCache(): Promise<void> {
  stopSaving?.();
  queryClient.clear();
  await persister.removeClient();
}
