import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServerFrame } from '@/hooks/useServerFrame';
import { cacheReadMarker } from '@/services/chat/conversationCache';
import { receiveMessage } from '@/services/chat/delivery';
import { startOutboxWorker } from '@/services/chat/outboxWorker';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';
import { useSessionStore } from '@/stores/session';
import { showErrorMessage } from '@/stores/snackbar';

export function useChatSync(): void {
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
