import type { RequestFailure } from '@jaras/api-client';
import { MutationCache, QueryClient } from '@tanstack/react-query';

import { showErrorMessage } from '@/stores/snackbar';
import { describeError } from '@/utils/errorMessages';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: RequestFailure;
    queryMeta: {
      /** Saved on the phone, so that it is readable offline and at start-up. */
      isPersisted?: boolean;
      /** Refetched on an interval while the WebSocket is down. */
      isPolled?: boolean;
    };
    mutationMeta: {
      /** The caller shows the failure itself, so no snackbar does. */
      handlesError?: boolean;
    };
  }
}

const MAX_RETRY_COUNT = 1;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Frames keep the cache current, and each reconnection invalidates all of it.
      staleTime: 30_000,
      refetchOnWindowFocus: 'always',
      // A timeout is not retried: the user has already waited, and is offered a retry.
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT && error.isTransient && error.code !== 'timeout',
    },
    // A write fails at once while offline. Sent minutes later, it could act on outdated facts.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onError(error, _variables, _context, mutation) {
      if (!mutation.meta?.handlesError) {
        showErrorMessage(describeError(error));
      }
    },
  }),
});
