import type { FailureCode } from '@jaras/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getAdapters } from '@/adapters';

/** Several users can share a phone, so everything in the outbox names its author. */
export interface ConversationKey {
  userId: string;
  storeId: string;
  orderId: string;
}

export interface MessageDraft extends ConversationKey {
  text: string;
  /** A file stored with `FileAdapter.storeFile`. */
  photoFileName?: string;
}

export interface QueuedMessage extends MessageDraft {
  clientId: string;
  /** The photo's path on the server, once it is uploaded. */
  imageUrl?: string;
  /** Set when delivery has stopped, until the user retries. */
  failureCode?: FailureCode;
}

interface ChatOutbox {
  /** In sending order. */
  messages: QueuedMessage[];
  drafts: MessageDraft[];
}

export const useChatOutboxStore = create<ChatOutbox>()(
  persist((): ChatOutbox => ({ messages: [], drafts: [] }), {
    name: 'jaras/chat-outbox',
    // A new version needs a `migrate` function; without one, zustand drops the stored messages.
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The fraction sent of each upload in progress, by `clientId`. */
export const useUploadProgressStore = create<Record<string, number | undefined>>(() => ({}));

export function isSameConversation(first: ConversationKey, second: ConversationKey): boolean {
  return first.userId === second.userId && first.orderId === second.orderId;
}

export function deletePhotoFile({ photoFileName }: MessageDraft): void {
  if (photoFileName) {
    getAdapters().files.deleteStoredFile(photoFileName);
  }
}

export function updateQueuedMessage(clientId: string, changes: Partial<QueuedMessage>): void {
  useChatOutboxStore.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.clientId === clientId ? { ...message, ...changes } : message,
    ),
  }));
}

export function retryQueuedMessage(clientId: string): void {
  updateQueuedMessage(clientId, { failureCode: undefined });
}

export function removeQueuedMessage(message: QueuedMessage): void {
  useChatOutboxStore.setState(({ messages }) => ({
    messages: messages.filter(({ clientId }) => clientId !== message.clientId),
  }));
  deletePhotoFile(message);
}

/** Counts the pending and failed messages of `userId`. */
export function countUnsentMessages(userId: string): number {
  const { messages } = useChatOutboxStore.getState();
  return messages.filter((message) => message.userId === userId).length;
}

/** Deletes the queued messages, drafts and photos of `userId`, except in `keptStoreIds`. */
export function discardUnsentMessages(userId: string, keptStoreIds: string[] = []): void {
  const isKept = (entry: MessageDraft): boolean =>
    entry.userId !== userId || keptStoreIds.includes(entry.storeId);
  const { messages, drafts } = useChatOutboxStore.getState();
  useChatOutboxStore.setState({ messages: messages.filter(isKept), drafts: drafts.filter(isKept) });
  [...messages, ...drafts].filter((entry) => !isKept(entry)).forEach(deletePhotoFile);
}
