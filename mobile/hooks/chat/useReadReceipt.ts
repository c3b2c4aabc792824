import { useMarkMessagesRead } from '@jaras/api-client';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOffline } from '@/stores/connectivity';

const MAX_RETRY_COUNT = 3;

/** Marks the messages up to `lastMessageId` as read, while the screen is in the foreground. */
export function useReadReceipt(orderId: string, lastMessageId: string | undefined): void {
  const isScreenFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const { mutate } = useMarkMessagesRead({
    mutation: {
      meta: { handlesError: true },
      retry: (failureCount, error) => error.isTransient && failureCount < MAX_RETRY_COUNT,
    },
  });

  const canSendReceipt = isScreenFocused && isForeground && !isOffline;
  useEffect(() => {
    if (canSendReceipt && lastMessageId) {
      mutate({ orderId, data: { lastMessageId } });
    }
  }, [canSendReceipt, orderId, lastMessageId, mutate]);
}
