import type { MessageRead } from '@jaras/api-client';

import type { QueuedMessage } from '@/stores/chatOutbox';
import { getToday } from '@/utils/dateFormat';
import { getWallClock } from '@/utils/storeTime';

export type ChatMessage = MessageRead | QueuedMessage;

export type ChatRow =
  | { type: 'day'; key: string; date: string }
  | { type: 'message'; key: string; message: ChatMessage };

export function isQueuedMessage(message: ChatMessage): message is QueuedMessage {
  return !('id' in message);
}

export function isStoreMessage(message: ChatMessage): boolean {
  return isQueuedMessage(message) || message.senderType === 'store';
}

/** Lists `storedMessages`, then the undelivered `queuedMessages`, with a row before each day. */
export function buildChatRows(
  storedMessages: MessageRead[],
  queuedMessages: QueuedMessage[],
  timeZone: string,
): ChatRow[] {
  const rowsByKey = new Map<string, ChatRow>();
  for (const message of [...storedMessages, ...queuedMessages]) {
    const [senderId, date] = isQueuedMessage(message)
      ? [message.userId, getToday(timeZone)]
      : [message.senderId, getWallClock(message.sentAt, timeZone).date];
    // A message keeps this key on delivery. After a lost acknowledgement it is in both lists.
    const key = `${senderId}/${message.clientId}`;
    if (!rowsByKey.has(key)) {
      rowsByKey.set(date, { type: 'day', key: date, date });
      rowsByKey.set(key, { type: 'message', key, message });
    }
  }
  return [...rowsByKey.values()];
}
