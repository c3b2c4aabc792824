import { useMarkMessagesRead } from '@jaras/api-client';
import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsOffline } from '@/stores/connectivity';

const MAX_RETRY_COUNT = 3;

/** Marks the messages up to `lastMessageId` as read, while the screen is in the foreground. */
export function useReadReceipt(orderId: string, lastMessageId: string | undefined): void {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOffline = useIsOffline();
  const { mutate } = useMarkMessagesRead({
    mutation: {
      meta: { handlesError: true },
      retry: (failureCount, error) => error.isTransient && failureCount < MAX_RETRY_COUNT,
    },
  });

  const canSendReceipt = isScreenFocused && isAppFocused && !isOffline;
  useEffect(() => {
    if (canSendReceipt && lastMessageId) {
      mutate({ orderId, data: { lastMessageId } });
    }
  }, [canSendReceipt, orderId, lastMessageId, mutate]);
}
