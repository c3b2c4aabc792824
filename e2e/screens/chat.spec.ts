import * as api from '@jaras/api-client';

import { captureScreen } from '../support/captureScreen';
import { attachPhoto, createConversation, submitMessage } from '../support/chat';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { acceptOrderByApi } from '../support/orders';

const MESSAGE_LIST_URL = /\/messages\?/;

test('conversation', async ({ openApp, context, t }) => {
  const { owner, customer, order, chatPath, ...chat } = await createConversation();
  await acceptOrderByApi(owner, order.id);
  const page = await openApp(owner, chatPath);
  await expect(page.getByText(t('chat.empty.open.title'))).toBeVisible();
  await captureScreen(page, 'chat-empty');

  await chat.sendAsCustomer('Please make sure there is no sesame in either wrap!');
  await attachPhoto(page, t);
  await captureScreen(page, 'chat-photo-draft');

  await submitMessage(page, t, 'We used this plain bread');
  await expect(page.getByText(`· ${t('chat.status.sent')}`)).toBeVisible();
  const { id } = await chat.sendAsCustomer('ممتاز، شكراً لكم. سأمر لاستلام الطلب بعد صلاة العشاء!');
  await api.markCustomerMessagesRead(order.id, { lastMessageId: id }, customer.request);
  await expect(page.getByText(`· ${t('chat.status.read')}`)).toBeVisible();
  await clickButton(page, t('chat.photo.open'));
  await captureScreen(page, 'chat-photo-viewer');
  await page.getByRole('dialog').dblclick();
  await captureScreen(page, 'chat-photo-zoomed');
  await clickButton(page, t('common.close'));

  await context.setOffline(true);
  await expect(page.getByText(t('chat.offline'))).toBeVisible();
  await submitMessage(page, t, t('chat.quickReplies.ready'));
  await expect(page.getByText(t('chat.status.pending'))).toBeInViewport();
  await captureScreen(page, 'chat-offline');
});

test('failures and a closed chat', async ({ openApp, page, t }) => {
  const { owner, chatPath, sendAsCustomer } = await createConversation(
    'Abdulrahman-Abdulaziz-Abdullatif Hassan',
  );
  await sendAsCustomer('+966 50 123 4821');
  await page.route(MESSAGE_LIST_URL, (route) => route.fulfill({ status: 503 }));
  await openApp(owner, chatPath);
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'chat-error');

  await page.unroute(MESSAGE_LIST_URL);
  await clickButton(page, t('common.retry'));
  await page.route('**/media', (route) => route.fulfill({ status: 503 }));
  await attachPhoto(page, t);
  await submitMessage(page, t, '');
  await expect(page.getByText(t('chat.status.failed'))).toBeVisible();
  await page.getByRole('textbox').fill(`${t('chat.quickReplies.runningLate')}. `.repeat(60));
  await captureScreen(page, 'chat-failed');

  await page.route(MESSAGE_LIST_URL, async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), closesAt: '2020-01-01T00:00:00Z' };
    await route.fulfill({ response, json });
  });
  await page.reload();
  await expect(page.getByText(t('chat.closed'))).toBeVisible();
  await captureScreen(page, 'chat-closed');
});
