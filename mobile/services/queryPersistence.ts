import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { queryClient } from '@/services/queryClient';

/** Increment when the shape of a persisted response changes. The cache is then refetched. */
const CACHE_VERSION = 1;
const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** Spread into the options of a query that must be readable offline. */
export const PERSISTED_QUERY = { gcTime: MAX_AGE_MS, meta: { isPersisted: true } };
/** The same, for a query that must also stay current while the WebSocket is down. */
export const PERSISTED_POLLED_QUERY = {
  gcTime: MAX_AGE_MS,
  meta: { isPersisted: true, isPolled: true },
};

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'jaras/query-cache' });
let stopPersistence: (() => void) | undefined;

/** Loads the saved queries of `userId` and saves every later change. */
export async function startQueryPersistence(userId: string): Promise<void> {
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: `${CACHE_VERSION}:${userId}`,
    maxAge: MAX_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: MAX_AGE_MS } } },
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  });
  stopPersistence = unsubscribe;
  await restoration;
  await queryClient.invalidateQueries();
}

export async function eraseQueryCache(): Promise<void> {
  stopPersistence?.();
  queryClient.clear();
  await persister.removeClient();
}
