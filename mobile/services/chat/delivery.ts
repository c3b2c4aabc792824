import { type MessageRead, type OutgoingMessage, sendMessage } from '@jaras/api-client';

import { getAdapters } from '@/adapters';
import { uploadImageFile } from '@/services/images';
import { realtimeConnection, subscribeToFrames } from '@/services/realtime';
import {
  type QueuedMessage,
  removeQueuedMessage,
  updateQueuedMessage,
  useChatOutboxStore,
  useUploadProgressStore,
} from '@/stores/chatOutbox';

import { cacheMessage } from './conversationCache';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

/** Adds a message that the server has stored to its conversation, and drops its queued copy. */
export function receiveMessage(message: MessageRead): void {
  cacheMessage(message);
  const queuedCopy = useChatOutboxStore
    .getState()
    .messages.find(({ clientId }) => clientId === message.clientId);
  if (queuedCopy) {
    removeQueuedMessage(queuedCopy);
  }
}

/** Resolves with undefined if the socket is closed, answers with an error, or does not answer. */
function sendOverSocket(message: OutgoingMessage): Promise<MessageRead | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishAttempt(), ACKNOWLEDGEMENT_TIMEOUT_MS);
    const unsubscribe = subscribeToFrames(({ type, data }) => {
      if (type === 'message.new' && data.clientId === message.clientId) finishAttempt(data);
      if (type === 'error' && data.clientId === message.clientId) finishAttempt();
    });
    function finishAttempt(storedMessage?: MessageRead): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(storedMessage);
    }
    if (!realtimeConnection.sendFrame({ type: 'message.send', data: message })) {
      finishAttempt();
    }
  });
}

/** Uploads the photo of `message`, if it has one that is not uploaded, and returns its path. */
async function resolveImageUrl(message: QueuedMessage): Promise<string | undefined> {
  const { clientId, orderId, photoFileName } = message;
  if (!photoFileName || message.imageUrl) {
    return message.imageUrl;
  }
  const setProgress = (fraction: number | undefined): void =>
    useUploadProgressStore.setState({ [clientId]: fraction });
  setProgress(0);
  try {
    const uri = getAdapters().files.getStoredFileUri(photoFileName);
    const imageUrl = await uploadImageFile(uri, { purpose: 'chat', orderId }, setProgress);
    updateQueuedMessage(clientId, { imageUrl });
    return imageUrl;
  } finally {
    setProgress(undefined);
  }
}

/**
 * Makes one attempt to deliver `message`: over the socket, and by POST unless that is acknowledged.
 * The server stores each `clientId` once, so a repeat is harmless.
 */
export async function deliverMessage(message: QueuedMessage, signal: AbortSignal): Promise<void> {
  const { orderId, clientId, text } = message;
  const content = { clientId, text: text || undefined, imageUrl: await resolveImageUrl(message) };
  // After an abort, the socket and the token may belong to another user.
  if (signal.aborted) return;
  const acknowledgedMessage = await sendOverSocket({ ...content, orderId });
  if (signal.aborted) return;
  receiveMessage(acknowledgedMessage ?? (await sendMessage(orderId, content)));
}
