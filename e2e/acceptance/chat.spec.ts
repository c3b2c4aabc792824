import * as api from '@jaras/api-client';

import { attachPhoto, createConversation, submitMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';

test('acceptance 8: chat photo', async ({ openApp, t }) => {
  const { owner, customer, chatPath, sendAsCustomer, listAsCustomer } = await createConversation();
  const page = await openApp(owner, chatPath);

  await attachPhoto(page, t);
  await submitMessage(page, t, '');

  await expect(page.getByText('· Sent')).toBeVisible();
  const [{ imageUrl }] = await listAsCustomer();
  const photo = await api.httpClient.get(imageUrl!, customer.request);
  expect(photo.headers['content-type']).toMatch(/^image\//);

  await sendAsCustomer('Looks great');
  await expect(page.getByText('Looks great')).toBeVisible({ timeout: 3000 });
});

test('acceptance 9: offline chat', async ({ openApp, context, t }) => {
  const { owner, chatPath, listAsCustomer } = await createConversation();
  const page = await openApp(owner, chatPath);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText(t('chat.offline'))).toBeVisible();

  await submitMessage(page, t, 'On the way');
  await expect(page.getByText('Pending')).toBeVisible();
  expect(await listAsCustomer()).toEqual([]);
  await context.setOffline(false);

  await expect(page.getByText('· Sent')).toBeVisible();
  await expect(page.getByText('On the way')).toHaveCount(1);
  expect(await listAsCustomer()).toMatchObject([{ text: 'On the way' }]);
});

test('queued messages survive a restart and go out in order', async ({ openApp, context, t }) => {
  const { owner, chatPath, listAsCustomer } = await createConversation();
  const page = await openApp(owner, chatPath);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await context.setOffline(true);
  await attachPhoto(page, t);
  await submitMessage(page, t, 'Packed');
  await submitMessage(page, t, 'On the way');
  await expect(page.getByText('Pending')).toHaveCount(2);

  await page.close();
  await context.setOffline(false);
  expect(await listAsCustomer()).toEqual([]);
  await (await context.newPage()).goto('/store');

  await expect.poll(listAsCustomer).toMatchObject([
    { text: 'Packed', imageUrl: expect.any(String) },
    { text: 'On the way', imageUrl: null },
  ]);
});

test('a message whose acknowledgement is lost is delivered once', async ({ openApp, page, t }) => {
  const { owner, chatPath, listAsCustomer } = await createConversation();
  const frameTypes: string[] = [];
  await page.routeWebSocket(/\/ws\?token=/, (socket) => {
    socket.connectToServer().onMessage((payload) => {
      const { type } = JSON.parse(String(payload));
      frameTypes.push(type);
      if (type !== 'message.new') socket.send(payload);
    });
  });
  await openApp(owner, chatPath);
  await expect.poll(() => frameTypes).toContain('pong');

  await submitMessage(page, t, 'On the way');

  await expect(page.getByText('· Sent')).toBeVisible();
  expect(frameTypes).toContain('message.new');
  expect(await listAsCustomer()).toHaveLength(1);
});

test('read receipts reach both sides', async ({ openApp }) => {
  const { owner, customer, order, chatPath, ...chat } = await createConversation();
  await chat.sendAsCustomer('No sesame please');
  const answer = await chat.sendAsStore('Of course');
  const page = await openApp(owner, chatPath);
  await expect(page.getByText('· Sent')).toBeVisible();

  await api.markCustomerMessagesRead(order.id, { lastMessageId: answer.id }, customer.request);

  await expect(page.getByText('· Read')).toBeVisible();
  await expect.poll(async () => (await chat.listAsCustomer())[0].readAt).not.toBeNull();
});

test('a long chat opens at its end and loads older pages on scroll', async ({ openApp, t }) => {
  const { owner, chatPath, sendAsCustomer } = await createConversation();
  for (let number = 1; number <= 70; number += 1) {
    await sendAsCustomer(`Note ${number}.`);
  }
  const page = await openApp(owner, chatPath);
  await expect(page.getByText('Note 70.')).toBeInViewport();

  await page.getByText('Note 70.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(page.getByText('Note 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });

  await submitMessage(page, t, 'Noted');
  await expect(page.getByText('Noted')).toBeInViewport();
});

test('the list stays at its end for a tall message and a shorter window', async ({ openApp }) => {
  const { owner, chatPath, sendAsCustomer } = await createConversation();
  for (let number = 1; number <= 20; number += 1) {
    await sendAsCustomer(`Note ${number}.${'\nMore'.repeat(number % 7)}`);
  }
  const page = await openApp(owner, chatPath);
  await expect(page.getByText('Note 20.')).toBeInViewport({ ratio: 1 });

  await sendAsCustomer(`Shopping list${'\nItem'.repeat(9)}`);
  await expect(page.getByText('Shopping list')).toBeInViewport({ ratio: 1 });

  // The height that remains above a keyboard.
  await page.setViewportSize({ width: 390, height: 520 });
  await expect(page.getByRole('textbox')).toBeInViewport();
  await expect(page.getByText('Shopping list')).toBeInViewport({ ratio: 1 });
});
