import type { ErrorCode, MessageRead, OrderDetail, OutgoingMessage } from '@jaras/api-client';
import { fireEvent, screen } from '@testing-library/react-native';

import { type QueuedMessage, useChatOutboxStore } from '@/stores/chatOutbox';

import { STORE_ID, USER_ID } from './account';
import { api, buildErrorBody, buildPage } from './api';
import { NOW } from './appState';
import { buildOrder } from './orders';
import { pressControl, receiveFrame } from './renderApp';
import { FakeWebSocket } from './socket';

export const CHAT_PATH = '/orders/order-1/chat';
export const MESSAGES_URL = '/orders/order-1/messages';

/** A customer's message that the store has read. */
export function buildMessage(sequence: number, overrides: Partial<MessageRead> = {}): MessageRead {
  return {
    id: `message-${sequence}`,
    storeId: STORE_ID,
    orderId: 'order-1',
    sequence,
    senderType: 'customer',
    senderId: 'customer-1',
    clientId: `client-${sequence}`,
    text: `Text ${sequence}`,
    imageUrl: null,
    sentAt: NOW,
    readAt: NOW,
    ...overrides,
  };
}

/** The user's own message, unread by the customer. */
export function buildOwnMessage(sequence: number, overrides: Partial<MessageRead> = {}) {
  return buildMessage(sequence, {
    senderType: 'store',
    senderId: USER_ID,
    readAt: null,
    ...overrides,
  });
}

export function buildQueuedMessage(overrides: Partial<QueuedMessage> = {}): QueuedMessage {
  return {
    userId: USER_ID,
    storeId: STORE_ID,
    orderId: 'order-1',
    clientId: 'queued-1',
    text: 'On the way',
    ...overrides,
  };
}

export function setOutbox(messages: QueuedMessage[] = []) {
  useChatOutboxStore.setState({ messages, drafts: [] });
}

export function mockConversation(
  messages: MessageRead[] = [],
  { closesAt, order }: { closesAt?: string; order?: Partial<OrderDetail> } = {},
) {
  api.onGet('/orders/order-1').reply(200, buildOrder(order));
  api.onGet(MESSAGES_URL).reply(200, { ...buildPage(messages), closesAt: closesAt ?? null });
  api.onPost(`${MESSAGES_URL}/read`).reply(204);
}

export async function submitMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressControl('Send');
}

/** The data of the `message.send` frames on every socket so far. */
export function getSocketMessages(): OutgoingMessage[] {
  return FakeWebSocket.instances
    .flatMap((socket) => socket.sentFrames)
    .flatMap((frame) => (frame.type === 'message.send' ? [frame.data] : []));
}

export function acknowledgeLastMessage() {
  const messages = getSocketMessages();
  const data = buildOwnMessage(messages.length, messages.at(-1));
  return receiveFrame({ type: 'message.new', data });
}

/** Refuses the last message on the socket and by POST. */
export function refuseLastMessage(status: number, code: ErrorCode) {
  const { orderId, clientId } = getSocketMessages().at(-1)!;
  api.onPost(MESSAGES_URL).reply(status, buildErrorBody(code));
  return receiveFrame({
    type: 'error',
    data: { code, message: code, details: null, orderId, clientId },
  });
}
