import * as api from '@jaras/api-client';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createCustomer, createOwner, signInDemoOwner, submitOrder } from '../support/actors';
import { captureScreen } from '../support/captureScreen';
import { openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { acceptOrderByApi, createLongOrder } from '../support/orders';

const CARD_TITLE = /#\d+\W* · /;

function clickFirstButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

test('order tabs of a busy store', async ({ openApp, t }) => {
  const page = await openApp(await signInDemoOwner());
  const closeButton = page.getByRole('button', { name: t('common.close'), exact: true });
  await expect(page.getByText(CARD_TITLE).first()).toBeVisible();
  await captureScreen(page, 'orders-new');

  await clickFirstButton(page, t('orders.actions.chooseTime'));
  await captureScreen(page, 'orders-accept');
  await page.getByRole('radio', { name: t('orders.accept.other') }).click();
  await page.getByRole('combobox').selectOption('117');
  await captureScreen(page, 'orders-accept-picker');
  await closeButton.click();

  await openTab(page, t('orders.stages.preparing'));
  await captureScreen(page, 'orders-preparing');
  await clickFirstButton(page, t('orders.itemTotals.title'));
  await captureScreen(page, 'orders-item-totals');
  await closeButton.click();

  await openTab(page, t('orders.stages.ready'));
  await captureScreen(page, 'orders-ready');
  await openTab(page, t('orders.closedTab'));
  await expect(page.getByText(CARD_TITLE).first()).toBeVisible();
  await captureScreen(page, 'orders-completed');

  await clickFirstButton(page, t('orders.search.title'));
  await expect(page.getByRole('button', { name: CARD_TITLE }).first()).toBeVisible();
  await captureScreen(page, 'orders-search');
  await page.getByRole('textbox').fill('999999');
  await expect(page.getByText(t('orders.search.noMatchTitle'))).toBeVisible();
  await captureScreen(page, 'orders-search-empty');
});

test('orders after an error, and empty', async ({ openApp, page, t }) => {
  await page.route('**/stores/*/orders?*', (route) =>
    route.fulfill({ status: 503, headers: { 'access-control-allow-origin': '*' } }),
  );
  await openApp(await createOwner());
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'orders-error');

  await page.unrouteAll();
  await clickFirstButton(page, t('common.retry'));
  await expect(page.getByText(t('orders.empty.title'))).toBeVisible();
  await captureScreen(page, 'orders-empty');
});

test('a long new order', async ({ openApp, t }) => {
  const { owner, platter } = await createLongOrder();
  await api.updateProduct(platter.id, { stockQty: 8 }, owner.request);
  const page = await openApp(owner);
  await expect(page.getByText(CARD_TITLE)).toBeVisible();
  await captureScreen(page, 'orders-long');

  await clickFirstButton(page, t('orders.actions.accept', { duration: '' }));
  await expect(page.getByText(t('orders.shortage.title'))).toBeVisible();
  await captureScreen(page, 'orders-shortage');
  await clickFirstButton(page, t('orders.actions.reject'));
  await clickFirstButton(page, t('orders.reason.rejected.submit'));
  await captureScreen(page, 'orders-reject');
  await clickFirstButton(page, t('common.close'));

  await page.context().setOffline(true);
  await captureScreen(page, 'orders-offline');
  await clickFirstButton(page, CARD_TITLE);
  await captureScreen(page, 'order-offline');
});

test('order detail', async ({ openApp, t }) => {
  const { owner, order, platter } = await createLongOrder();
  await acceptOrderByApi(owner, order.id);
  const page = await openApp(owner, `/orders/${order.id}`);
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(page, 'order-preparing');

  await clickFirstButton(page, t('orderDetail.changeTime.title'));
  await captureScreen(page, 'order-change-time');
  await clickFirstButton(page, t('orderDetail.changeTime.submit'));
  await clickFirstButton(page, t('orderDetail.item.edit', { name: platter.name }));
  await captureScreen(page, 'order-item');
  await clickFirstButton(page, t('orderDetail.item.reduce', { qty: 11 }));
  await clickFirstButton(page, t('orders.actions.ready'));

  const cancelButton = page.getByRole('button', { name: t('orders.reason.cancelled.submit') });
  await expect(page.getByRole('button', { name: t('orders.actions.undoReady') })).toBeEnabled();
  await cancelButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-timeline');
  await cancelButton.click();
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'order-cancel');
  await cancelButton.click();
  await page.getByText(t('orders.stages.cancelled'), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-cancelled');
});

test('orders that are late and due soon', async ({ openApp, page, t }) => {
  await page.route(/\/orders\?.*tab=open/, async (route) => {
    const response = await route.fetch();
    const json: api.OrderPage = await response.json();
    const [lateOrder, dueOrder] = json.items.filter(({ stage }) => stage === 'preparing');
    lateOrder.readyBy = new Date(Date.now() - 11 * 60_000).toISOString();
    dueOrder.readyBy = new Date(Date.now() + 2 * 60_000).toISOString();
    await route.fulfill({ response, json });
  });
  await openApp(await signInDemoOwner());
  await openTab(page, t('orders.stages.preparing'));
  await expect(page.getByText(CARD_TITLE).first()).toBeVisible();
  await captureScreen(page, 'orders-late');

  await clickFirstButton(page, CARD_TITLE);
  await captureScreen(page, 'order-late');
  await clickFirstButton(page, t('orderDetail.changeTime.title'));
  await captureScreen(page, 'order-late-change-time');
});

test('an order that fails to load', async ({ openApp, t }) => {
  const page = await openApp(await createOwner(), `/orders/${randomUUID()}`);
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'order-error');
});

test('the last item of an order', async ({ openApp, t }) => {
  const owner = await createOwner();
  const { id, items } = await submitOrder(await createCustomer(), owner);
  const page = await openApp(owner, `/orders/${id}`);
  await expect(page.getByText(t('orderDetail.pickup'))).toBeVisible();
  await captureScreen(page, 'order-new');

  await clickFirstButton(page, t('orderDetail.item.edit', { name: items[0].nameSnapshot }));
  await captureScreen(page, 'order-last-item');
});
