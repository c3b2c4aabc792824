import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useServerFrame } from '@/hooks/useServerFrame';
import { cacheReadMarker } from '@/services/chat/conversationCache';
import { receiveMessage } from '@/services/chat/delivery';
import { startOutboxWorker } from '@/services/chat/outboxWorker';
import { t } from '@/services/i18n';
import { discardUnsentMessages, useChatOutboxStore } from '@/stores/chatOutbox';
import { useIsOffline } from '@/stores/connectivity';
import { useSessionStore } from '@/stores/session';
import { showErrorMessage } from '@/stores/snackbar';

/** Without `orders` in a store, the user can neither send its messages nor open them to delete. */
function useOutboxCleanup(): void {
  const { user, memberships } = useAccount();
  const permittedStoreIds = memberships
    .filter(({ permissions }) => permissions.includes('orders'))
    .map(({ storeId }) => storeId);
  const hasForbiddenEntries = useChatOutboxStore(({ messages, drafts }) =>
    [...messages, ...drafts].some(
      ({ userId, storeId }) => userId === user.id && !permittedStoreIds.includes(storeId),
    ),
  );
  useEffect(() => {
    if (hasForbiddenEntries) discardUnsentMessages(user.id, permittedStoreIds);
  });
}

export function useChatSync(): void {
  useOutboxCleanup();
  const userId = useSessionStore((state) => state.session?.userId);
  const isOffline = useIsOffline();
  const pathname = usePathname();

  useServerFrame('message.new', receiveMessage);
  useServerFrame('message.read', cacheReadMarker);

  const reportFailure = useEffectEvent((orderId: string) => {
    const chatPath = `/orders/${orderId}/chat` as const;
    if (pathname !== chatPath) {
      showErrorMessage(t('chat.failure.snackbar'), {
        label: t('chat.failure.openChat'),
        onPress: () => router.push(chatPath),
      });
    }
  });
  useEffect(() => {
    if (userId && !isOffline) {
      return startOutboxWorker(userId, ({ orderId }) => reportFailure(orderId));
    }
  }, [userId, isOffline]);
}
