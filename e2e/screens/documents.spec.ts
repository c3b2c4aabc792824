import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { clickButton } from '../support/controls';
import { downloadFile, loadInvoicedMonth } from '../support/finance';
import { test } from '../support/fixtures';
import { acceptOrderByApi, createLongOrder } from '../support/orders';

// In CSS pixels, at 96 an inch.
const RECEIPT_SIZE = { width: 302, height: 760 };
const A4_SIZE = { width: 794, height: 1123 };

/** Opens the document that `buttonName` downloads, in a page of `size`. */
async function openDocument(page: Page, buttonName: string, size: typeof A4_SIZE) {
  const { content } = await downloadFile(page, buttonName);
  const documentPage = await page.context().newPage();
  await documentPage.setViewportSize(size);
  await documentPage.setContent(content);
  return documentPage;
}

test('order ticket', async ({ openApp, t }) => {
  const { owner, order } = await createLongOrder();
  await acceptOrderByApi(owner, order.id);
  const page = await openApp(owner, `/orders/${order.id}`);
  await clickButton(page, t('orderDetail.ticket.title'));
  await captureScreen(page, 'order-ticket');

  const ticketPage = await openDocument(page, t('orderDetail.ticket.printHint'), RECEIPT_SIZE);
  await captureScreen(ticketPage, 'document-ticket');
});

test('statement', async ({ openApp, t }) => {
  const { owner, month } = await loadInvoicedMonth();
  const page = await openApp(owner, `/finance?month=${month}`);
  await clickButton(page, t('finance.statement.share'));

  const statementPage = await openDocument(page, t('finance.statement.pdfHint'), A4_SIZE);
  await captureScreen(statementPage, 'document-statement');
});
