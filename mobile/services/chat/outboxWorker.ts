import { type FailureCode, RequestFailure } from '@jaras/api-client';

import { type QueuedMessage, updateQueuedMessage, useChatOutboxStore } from '@/stores/chatOutbox';
import { getRetryDelay, shouldRetryDelivery } from '@/utils/chat/retryPolicy';

import { refetchConversation } from './conversationCache';
import { deliverMessage } from './delivery';

function getPendingMessages(userId: string): QueuedMessage[] {
  const { messages } = useChatOutboxStore.getState();
  return messages.filter((message) => message.userId === userId && !message.failureCode);
}

function getFailureCode(error: unknown): FailureCode {
  return error instanceof RequestFailure ? error.code : 'internal_error';
}

/**
 * Delivers the pending messages of `userId` until the returned function is called. Each order's
 * messages go one at a time; orders do not wait for one another.
 */
export function startOutboxWorker(
  userId: string,
  onFailure: (message: QueuedMessage) => void,
): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  const busyOrderIds = new Set<string>();
  const failureCountsByClientId = new Map<string, number>();

  async function handleFailure(message: QueuedMessage, code: FailureCode): Promise<void> {
    const { clientId, orderId } = message;
    const failureCount = (failureCountsByClientId.get(clientId) ?? 0) + 1;
    failureCountsByClientId.set(clientId, failureCount);
    // The server deletes an upload that no message has used for a day.
    if (code === 'unknown_upload') updateQueuedMessage(clientId, { imageUrl: undefined });
    if (code === 'chat_closed') void refetchConversation(orderId);

    if (shouldRetryDelivery(message, code, failureCount)) {
      await new Promise((resolve) => setTimeout(resolve, getRetryDelay(failureCount)));
    } else {
      updateQueuedMessage(clientId, { failureCode: code });
      onFailure(message);
    }
  }

  async function processMessage(message: QueuedMessage): Promise<void> {
    busyOrderIds.add(message.orderId);
    try {
      await deliverMessage(message, signal);
    } catch (error) {
      if (!signal.aborted) await handleFailure(message, getFailureCode(error));
    }
    busyOrderIds.delete(message.orderId);
    processQueue();
  }

  function processQueue(): void {
    for (const message of getPendingMessages(userId)) {
      if (!signal.aborted && !busyOrderIds.has(message.orderId)) {
        void processMessage(message);
      }
    }
  }

  const unsubscribe = useChatOutboxStore.subscribe(processQueue);
  processQueue();
  return () => {
    unsubscribe();
    controller.abort();
  };
}
