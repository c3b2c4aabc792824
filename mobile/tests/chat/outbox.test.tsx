import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { startSession } from '@/services/session';
import {
  countUnsentMessages,
  discardUnsentMessages,
  useChatOutboxStore,
} from '@/stores/chatOutbox';

import { buildAccount, buildMembership, STORE_ID, USER_ID } from '../support/account';
import { testAdapters } from '../support/adapters';
import { api, buildErrorBody, getRequestBodies } from '../support/api';
import {
  acknowledgeLastMessage,
  buildOwnMessage,
  buildQueuedMessage,
  CHAT_PATH,
  getSocketMessages,
  MESSAGES_URL,
  mockConversation,
  refuseLastMessage,
  setOutbox,
  submitMessage,
} from '../support/chat';
import {
  advanceTime,
  pressControl,
  receiveFrame,
  renderApp,
  setNetworkState,
  settleRequests,
} from '../support/renderApp';

function getSocketTexts() {
  return getSocketMessages().map(({ text }) => text);
}

function acceptPostedMessages() {
  api.onPost(MESSAGES_URL).reply(({ data }) => [200, buildOwnMessage(1, JSON.parse(data))]);
}

beforeEach(() => {
  setOutbox();
  mockConversation();
});

test('a message is pending until the server acknowledges it', async () => {
  await renderApp(CHAT_PATH);
  await submitMessage('On the way');
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  await acknowledgeLastMessage();

  expect(screen.getByText('12:00 PM · Sent')).toBeOnTheScreen();
  expect(countUnsentMessages(USER_ID)).toBe(0);
  expect(getRequestBodies('post', MESSAGES_URL)).toEqual([]);
});

test('messages written offline go out one at a time, in order', async () => {
  await renderApp(CHAT_PATH);
  await setNetworkState(false);
  await submitMessage('First');
  await submitMessage('Second');
  expect(screen.getAllByText('Pending')).toHaveLength(2);

  await setNetworkState(true);
  expect(getSocketTexts()).toEqual(['First']);
  await acknowledgeLastMessage();

  expect(getSocketTexts()).toEqual(['First', 'Second']);
});

test("an unacknowledged message does not delay another order's", async () => {
  setOutbox([
    buildQueuedMessage({ text: 'First order' }),
    buildQueuedMessage({ orderId: 'order-2', clientId: 'queued-2', text: 'Second order' }),
  ]);

  await renderApp('/reviews');

  expect(getSocketTexts()).toEqual(['First order', 'Second order']);
});

test('a message goes by POST while the socket is down', async () => {
  acceptPostedMessages();
  await renderApp(CHAT_PATH, { isSocketOpen: false });

  await submitMessage('On the way');

  expect(getRequestBodies('post', MESSAGES_URL)).toMatchObject([{ text: 'On the way' }]);
  expect(screen.getByText('12:00 PM · Sent')).toBeOnTheScreen();
});

test('a lost acknowledgement leads to a POST with the same clientId', async () => {
  acceptPostedMessages();
  setOutbox([buildQueuedMessage()]);
  await renderApp(CHAT_PATH);

  await advanceTime(6000);

  expect(getSocketMessages()).toMatchObject([{ clientId: 'queued-1' }]);
  expect(getRequestBodies('post', MESSAGES_URL)).toMatchObject([{ clientId: 'queued-1' }]);
  expect(countUnsentMessages(USER_ID)).toBe(0);
});

test('service_unavailable keeps the message pending and resends it', async () => {
  setOutbox([buildQueuedMessage()]);
  await renderApp(CHAT_PATH);

  await refuseLastMessage(503, 'service_unavailable');
  await advanceTime(1000);

  expect(getSocketMessages()).toMatchObject([{ clientId: 'queued-1' }, { clientId: 'queued-1' }]);
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('a message refused by a closed chat keeps its text and offers no retry', async () => {
  await renderApp(CHAT_PATH);
  await submitMessage('On the way');
  mockConversation([], { closesAt: '2027-01-11T08:00:00Z' });

  await refuseLastMessage(409, 'chat_closed');

  expect(screen.getByText('On the way')).toBeOnTheScreen();
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  expect(screen.getByText('This chat is closed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('a failed message does not block later ones', async () => {
  setOutbox([buildQueuedMessage({ failureCode: 'internal_error' })]);
  await renderApp(CHAT_PATH);

  await submitMessage('Second');

  expect(getSocketTexts()).toEqual(['Second']);
});

test('retrying a failed message reuses its clientId', async () => {
  setOutbox([buildQueuedMessage({ failureCode: 'internal_error' })]);
  await renderApp(CHAT_PATH);

  await pressControl('Try again');

  expect(getSocketMessages()).toMatchObject([{ clientId: 'queued-1' }]);
});

test('a failed message is deleted only after confirmation', async () => {
  setOutbox([buildQueuedMessage({ failureCode: 'internal_error' })]);
  await renderApp(CHAT_PATH);

  await pressControl('Delete');
  expect(countUnsentMessages(USER_ID)).toBe(1);
  await pressControl('Delete');

  expect(countUnsentMessages(USER_ID)).toBe(0);
});

test('a failure on another screen is reported with a link to the chat', async () => {
  setOutbox([buildQueuedMessage()]);
  const app = await renderApp('/reviews');

  await refuseLastMessage(409, 'chat_closed');
  await pressControl('Open chat');

  expect(app.getPathname()).toBe(CHAT_PATH);
});

test('a message stored by version 1 of the outbox is sent after a restart', async () => {
  const message = {
    userId: USER_ID,
    storeId: STORE_ID,
    orderId: 'order-1',
    clientId: 'stored-1',
    text: 'Stored',
  };
  const storedOutbox = { version: 1, state: { messages: [message], drafts: [] } };
  await AsyncStorage.setItem('jaras/chat-outbox', JSON.stringify(storedOutbox));

  await useChatOutboxStore.persist.rehydrate();
  await renderApp('/reviews');

  expect(getSocketTexts()).toEqual(['Stored']);
});

test('a message survives a 401 and is sent after the next sign-in', async () => {
  api.onPost(MESSAGES_URL).reply(401, buildErrorBody('unauthenticated'));
  const app = await renderApp(CHAT_PATH, { isSocketOpen: false });
  await submitMessage('On the way');
  expect(app.getPathname()).toBe('/sign-in');
  expect(countUnsentMessages(USER_ID)).toBe(1);

  acceptPostedMessages();
  act(() => void startSession('token-2'));
  await settleRequests();

  expect(countUnsentMessages(USER_ID)).toBe(0);
});

test("another user's message is neither shown nor sent", async () => {
  setOutbox([buildQueuedMessage({ userId: 'user-2' })]);

  await renderApp(CHAT_PATH);

  expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  expect(getSocketMessages()).toEqual([]);
});

test('the messages of a store that the user has left are deleted at start-up', async () => {
  const keptMessage = buildQueuedMessage();
  setOutbox([keptMessage, buildQueuedMessage({ storeId: 'former-store', clientId: 'queued-2' })]);

  await renderApp('/reviews');

  expect(useChatOutboxStore.getState().messages).toEqual([keptMessage]);
});

test('losing the orders permission deletes unsent messages and drafts', async () => {
  await renderApp(CHAT_PATH);
  await submitMessage('On the way');
  fireEvent.changeText(screen.getByLabelText('Message'), 'One more thing');
  const membership = buildMembership({ role: 'staff', permissions: ['reviews'] });
  api.onGet('/me').reply(200, buildAccount([membership]));

  await receiveFrame({ type: 'membership.updated', data: { userId: USER_ID } });

  expect(useChatOutboxStore.getState()).toEqual({ messages: [], drafts: [] });
});

test("discarding removes only that user's messages and photos", () => {
  setOutbox([
    buildQueuedMessage({ photoFileName: 'own.jpg' }),
    buildQueuedMessage({ userId: 'user-2', clientId: 'queued-2', photoFileName: 'other.jpg' }),
  ]);

  discardUnsentMessages(USER_ID);

  expect([USER_ID, 'user-2'].map(countUnsentMessages)).toEqual([0, 1]);
  expect(testAdapters.files.deleteStoredFile.mock.calls).toEqual([['own.jpg']]);
});
