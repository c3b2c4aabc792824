import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { STORE_ID } from '../support/account';
import { api, buildPage, getRequestBodies } from '../support/api';
import { NOW } from '../support/appState';
import {
  buildMessage,
  buildOwnMessage,
  CHAT_PATH,
  MESSAGES_URL,
  mockConversation,
} from '../support/chat';
import { advanceTime, receiveFrame, renderApp, settleRequests } from '../support/renderApp';

function getReadReceipts() {
  return getRequestBodies('post', `${MESSAGES_URL}/read`);
}

function receiveUnreadMessage() {
  return receiveFrame({ type: 'message.new', data: buildMessage(2, { readAt: null }) });
}

beforeEach(() => {
  focusManager.setFocused(true);
  mockConversation([buildMessage(1)]);
});

test("a message shows its day and time in the store's time zone", async () => {
  mockConversation([buildMessage(1, { sentAt: '2027-01-09T21:30:00Z' })]);

  await renderApp(CHAT_PATH);

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  expect(screen.getByText('12:30 AM')).toBeOnTheScreen();
});

test.each(['en', 'ar'] as const)(
  'a bubble has the direction of its text in %s',
  async (language) => {
    mockConversation([buildMessage(1, { text: 'Thanks!' }), buildMessage(2, { text: 'ممتاز!' })]);

    await renderApp(CHAT_PATH, { language });

    expect(screen.getByText(/Thanks!/)).toHaveStyle({ direction: 'ltr', writingDirection: 'ltr' });
    expect(screen.getByText(/ممتاز!/)).toHaveStyle({ direction: 'rtl', writingDirection: 'rtl' });
  },
);

test('reaching the start of the list loads the older page', async () => {
  api
    .onGet(MESSAGES_URL)
    .reply(({ params }) => [
      200,
      params.cursor ? buildPage([buildMessage(1)]) : buildPage([buildMessage(2)], 'older'),
    ]);

  await renderApp(CHAT_PATH);
  await settleRequests();

  expect(screen.getByText('Text 1')).toBeOnTheScreen();
  expect(screen.getByText('Text 2')).toBeOnTheScreen();
});

test('a repeated frame shows one message', async () => {
  await renderApp(CHAT_PATH);

  await receiveUnreadMessage();
  await receiveUnreadMessage();

  expect(screen.getAllByText('Text 2')).toHaveLength(1);
});

test('a message that arrives during the first request is not lost', async () => {
  api
    .onGet(MESSAGES_URL)
    .reply(
      () =>
        new Promise((resolve) =>
          setTimeout(() => resolve([200, buildPage([buildMessage(1)])]), 1000),
        ),
    );
  await renderApp(CHAT_PATH);
  mockConversation([buildMessage(1), buildMessage(2)]);

  await receiveUnreadMessage();
  await advanceTime(1000);

  expect(screen.getByText('Text 2')).toBeOnTheScreen();
});

test('new messages are polled while the socket is down', async () => {
  await renderApp(CHAT_PATH, { isSocketOpen: false });
  mockConversation([buildMessage(1), buildMessage(2)]);

  await advanceTime(8000);

  expect(screen.getByText('Text 2')).toBeOnTheScreen();
});

test("the customer's read marker covers messages up to its sequence", async () => {
  mockConversation([buildOwnMessage(1), buildOwnMessage(2), buildOwnMessage(3)]);
  await renderApp(CHAT_PATH);

  await receiveFrame({
    type: 'message.read',
    data: {
      storeId: STORE_ID,
      orderId: 'order-1',
      readerType: 'customer',
      lastMessageId: 'message-2',
      lastSequence: 2,
      readAt: NOW,
    },
  });

  expect(screen.getAllByText('12:00 PM · Read')).toHaveLength(2);
  expect(screen.getAllByText('12:00 PM · Sent')).toHaveLength(1);
});

test('a message on screen is marked as read once', async () => {
  await renderApp(CHAT_PATH);

  await receiveUnreadMessage();

  expect(getReadReceipts()).toEqual([{ lastMessageId: 'message-2' }]);
});

test('a message is marked as read only when the app returns to the foreground', async () => {
  await renderApp(CHAT_PATH);
  act(() => focusManager.setFocused(false));
  await receiveUnreadMessage();
  expect(getReadReceipts()).toEqual([]);

  act(() => focusManager.setFocused(true));
  await settleRequests();

  expect(getReadReceipts()).toHaveLength(1);
});

test('a message stays unread while another screen covers the chat', async () => {
  await renderApp(CHAT_PATH);
  act(() => router.push('/reviews'));

  await receiveUnreadMessage();

  expect(getReadReceipts()).toEqual([]);
});

test('a message stays unread while the photo viewer covers the chat', async () => {
  mockConversation([buildMessage(1, { imageUrl: '/media/chat/photo.jpg' })]);
  await renderApp(CHAT_PATH);
  fireEvent.press(screen.getByRole('button', { name: 'View photo' }));

  await receiveUnreadMessage();

  expect(getReadReceipts()).toEqual([]);
});

test('a message stays unread, and is counted, while the list is scrolled back', async () => {
  await renderApp(CHAT_PATH);
  await advanceTime(1000);
  fireEvent.scroll(screen.getByTestId('message-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 0 },
      contentSize: { width: 390, height: 3000 },
      layoutMeasurement: { width: 390, height: 600 },
    },
  });

  await receiveUnreadMessage();

  expect(getReadReceipts()).toEqual([]);
  expect(screen.getByRole('button', { name: 'Go to the latest message (1)' })).toBeOnTheScreen();
});

test('at closesAt the reason replaces the input, and the history stays', async () => {
  mockConversation([buildMessage(1)], { closesAt: '2027-01-11T09:00:05Z' });
  await renderApp(CHAT_PATH);
  expect(screen.getByLabelText('Message')).toBeOnTheScreen();

  await advanceTime(6000);

  expect(screen.queryByLabelText('Message')).toBeNull();
  expect(screen.getByText('Chat ends 48 hours after the order closes.')).toBeOnTheScreen();
  expect(screen.getByText('Text 1')).toBeOnTheScreen();
});
