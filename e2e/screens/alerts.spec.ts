import * as api from '@jaras/api-client';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { AlertPermission } from '@/adapters/push';

import { PREVIEW_STORAGE_KEYS } from '../../dev/preview/storageKeys';
import { createCustomer, createOwner, marketplaceRequest, submitOrder } from '../support/actors';
import { expectAlarm } from '../support/alerts';
import { captureScreen } from '../support/captureScreen';
import { createConversation } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { submitReview } from '../support/reviews';

async function reloadWithPermission(page: Page, permission: AlertPermission, path: string) {
  const entries = { [PREVIEW_STORAGE_KEYS.alertPermission]: permission };
  await page.evaluate((values) => void Object.assign(localStorage, values), entries);
  await page.goto(path);
}

test('notifications', async ({ openApp, context, language, t }) => {
  const { owner, customer, sendAsCustomer } = await createConversation('Abdulrahman-Abdulaziz Ali');
  await api.updateAccount({ language }, owner.request);
  const payout = { type: 'payout', amount: '-128450.75', requestId: randomUUID() } as const;
  await api.createLedgerEntry(owner.storeId, payout, marketplaceRequest);
  await submitReview(owner, { rating: 5, comment: 'ألذ شاورما في الرياض، والتوصيل سريع.' });
  await api.cancelCustomerOrder((await submitOrder(customer, owner)).id, customer.request);
  const page = await openApp(owner, '/notifications');
  await expect(page.getByText(t('alerts.inbox.unreadCount', { count: 4 }))).toBeVisible();

  await sendAsCustomer(
    'Please leave out the pickles, and call when you reach the gate. '.repeat(3),
  );
  await expect(page.getByText(t('alerts.inbox.unreadCount', { count: 5 }))).toBeVisible();
  await captureScreen(page, 'notifications');

  await context.setOffline(true);
  await captureScreen(page, 'notifications-offline');
});

test('no notifications', async ({ openApp, page, t }) => {
  await page.route('**/stores/*/notifications', (route) => route.fulfill({ status: 503 }));
  await openApp(await createOwner(), '/notifications');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'notifications-error');

  await page.unrouteAll();
  await expect(page.getByText(t('alerts.inbox.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'notifications-empty');
});

test('new-order banner and permission notices', async ({ openApp, t }) => {
  const [owner, customer] = await Promise.all([createOwner(), createCustomer()]);
  const otherOwner = await createOwner({ name: 'Al Nakheel Speciality Coffee and Bakery' });
  const invite = await api.createInvite(
    otherOwner.storeId,
    { permissions: ['orders'] },
    otherOwner.request,
  );
  await api.redeemInvite({ code: invite.code }, owner.request);
  await submitOrder(customer, otherOwner);
  const page = await openApp(owner);
  await reloadWithPermission(page, 'undetermined', '/');
  await expectAlarm(page, true);
  await captureScreen(page, 'alerts-other-store');

  await submitOrder(customer, owner);
  await reloadWithPermission(page, 'denied', '/');
  await page.getByRole('button', { name: t('alerts.banner.mute'), exact: true }).click();
  await captureScreen(page, 'alerts-muted');
});

test('alert check', async ({ openApp, context, t }) => {
  const page = await openApp(await createOwner(), '/account/alerts');
  await expect(page.getByText(t('alerts.check.connection.live.detail'))).toBeVisible();
  await expect(page.getByText(t('alerts.check.push.noGateway.detail'))).toBeVisible();
  await captureScreen(page, 'alert-check');

  await page.route('**/me/push-status', (route) => route.fulfill({ status: 503 }));
  await reloadWithPermission(page, 'denied', '/account/alerts');
  await expect(page.getByText(t('alerts.check.push.unknown.detail'))).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'alert-check-failing');
});

test('error screen', async ({ openApp, page, t }) => {
  await page.addInitScript(() => Object.assign(window, { reportError: console.info }));
  await page.route('**/me', (route) => route.fulfill({ json: { memberships: 'malformed' } }));
  await openApp(await createOwner());
  await expect(page.getByText(t('alerts.crash.title'))).toBeVisible();
  await captureScreen(page, 'crash');
});
