import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  CHAT_PATH,
  getSocketMessages,
  mockConversation,
  setOutbox,
  submitMessage,
} from '../support/chat';
import { pressControl, renderApp, settleRequests } from '../support/renderApp';

beforeEach(() => {
  setOutbox();
  mockConversation();
});

test('sending trims the text and clears the input', async () => {
  await renderApp(CHAT_PATH);

  await submitMessage('  On the way\n');

  expect(getSocketMessages()).toMatchObject([{ orderId: 'order-1', text: 'On the way' }]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('blank text is not sent', async () => {
  await renderApp(CHAT_PATH);

  await submitMessage(' \n ');

  expect(getSocketMessages()).toEqual([]);
});

test('text over 1000 characters is kept and explained', async () => {
  const text = 'a'.repeat(1001);
  await renderApp(CHAT_PATH);

  await submitMessage(text);

  expect(getSocketMessages()).toEqual([]);
  expect(screen.getByText(/1001 of 1000 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
});

test('an emoji counts as one character', async () => {
  await renderApp(CHAT_PATH);

  await submitMessage('👍'.repeat(1000));

  expect(getSocketMessages()).toHaveLength(1);
});

test('a draft stays with its order after leaving the screen', async () => {
  await renderApp(CHAT_PATH);
  fireEvent.changeText(screen.getByLabelText('Message'), 'We are out of');

  act(() => router.replace('/orders/order-2/chat'));
  await settleRequests();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  act(() => router.replace(CHAT_PATH));
  await settleRequests();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('We are out of');
});

test.each([
  ['preparing', 'pickup', 'Running a bit late'],
  ['ready', 'pickup', 'Your order is ready'],
  ['ready', 'delivery', 'The driver leaves soon'],
  ['out_for_delivery', 'delivery', 'The driver has arrived'],
] as const)('a %s %s order offers "%s" as a draft', async (stage, fulfilment, reply) => {
  mockConversation([], { order: { stage, fulfilment } });
  await renderApp(CHAT_PATH);

  fireEvent.press(screen.getByRole('button', { name: reply }));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(reply);
});

test("the header's button opens the order", async () => {
  const app = await renderApp(CHAT_PATH);

  await pressControl('View order');

  expect(app.getPathname()).toBe('/orders/order-1');
});
