import * as api from '@jaras/api-client';
import type { Page } from '@playwright/test';

import { PREVIEW_STORAGE_KEYS } from '../../dev/preview/storageKeys';
import { createCustomer, createOwner, submitOrder } from '../support/actors';
import { captureScreen } from '../support/captureScreen';
import { createConversation } from '../support/chat';
import { clickButton } from '../support/controls';
import { recordLedgerEntry } from '../support/finance';
import { expect, test } from '../support/fixtures';
import { submitReview } from '../support/reviews';

async function reloadWithPermission(page: Page, permission: 'undetermined' | 'denied') {
  await page.evaluate((entries) => Object.assign(localStorage, entries), {
    [PREVIEW_STORAGE_KEYS.alertPermission]: permission,
  });
  await page.reload();
}

test('notifications of every type', async ({ openApp, context, language, t }) => {
  const { owner, customer, sendAsCustomer } = await createConversation(
    'Abdulrahman-Abdulaziz-Abdullatif Hassan',
  );
  await api.updateAccount({ language }, owner.request);
  await submitReview(owner, { rating: 2, comment: 'وصل الطلب باردًا.' }, 'نورة');
  await recordLedgerEntry(owner, 'adjustment', '200000.00');
  await recordLedgerEntry(owner, 'payout', '-123456.78');
  await api.markAllNotificationsRead(owner.storeId, owner.request);
  await api.cancelCustomerOrder((await submitOrder(customer, owner)).id, customer.request);
  await submitOrder(await createCustomer('خالد'), owner);
  const page = await openApp(owner, '/reviews');
  await expect(page.getByText(t('alerts.banner.newOrders', { count: 2 }))).toBeVisible();

  await sendAsCustomer('Please make sure there is no sesame in either wrap. '.repeat(4));
  await expect(page.getByText(t('alerts.inbox.view'), { exact: true })).toBeVisible();
  await captureScreen(page, 'alerts-banner');

  await clickButton(page, t('alerts.banner.mute'));
  await clickButton(page, t('alerts.inbox.title'));
  await page.reload();
  await expect(page.getByText(t('alerts.inbox.markAllRead'))).toBeVisible();
  await captureScreen(page, 'alerts-inbox');

  await context.setOffline(true);
  await page.getByText(t('alerts.inbox.markAllRead')).hover({ force: true });
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'alerts-inbox-offline');
});

test('notifications after an error, and empty', async ({ openApp, page, t }) => {
  await page.route('**/stores/*/notifications*', (route) => route.fulfill({ status: 503 }));
  await openApp(await createOwner(), '/notifications');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'alerts-inbox-error');

  await page.unrouteAll();
  await clickButton(page, t('common.retry'));
  await expect(page.getByText(t('alerts.inbox.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'alerts-inbox-empty');
});

test('the notification permission on Orders', async ({ openApp, t }) => {
  const owner = await createOwner();
  await submitOrder(await createCustomer(), owner);
  const page = await openApp(owner);

  for (const permission of ['undetermined', 'denied'] as const) {
    await reloadWithPermission(page, permission);
    await expect(page.getByText(t(`alerts.permission.${permission}.title`))).toBeVisible();
    await expect(page.getByText(t('orders.actions.reject'))).toBeVisible();
    await captureScreen(page, `alerts-permission-${permission}`);
  }
});

test('alert check', async ({ openApp, context, t }) => {
  const page = await openApp(await createOwner(), '/account/alerts');
  await expect(page.getByText(t('alerts.check.connection.live.detail'))).toBeVisible();
  await captureScreen(page, 'alerts-check');

  await reloadWithPermission(page, 'denied');
  await expect(page.getByText(t('alerts.check.push.title'))).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'alerts-check-offline');
});
