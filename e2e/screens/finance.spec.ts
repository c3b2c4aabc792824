import { createOwner } from '../support/actors';
import { captureScreen } from '../support/captureScreen';
import { loadInvoicedMonth, recordLedgerEntry } from '../support/finance';
import { expect, test } from '../support/fixtures';

test('finance of a busy store', async ({ openApp, t }) => {
  const { owner, invoice, month } = await loadInvoicedMonth();
  const page = await openApp(owner, '/finance');
  const closingBalance = page.getByText(t('finance.totals.closingBalance'));
  await expect(closingBalance).toBeVisible();
  await captureScreen(page, 'finance');

  await page.getByRole('button', { name: t('finance.month.previous') }).click();
  await expect(page).toHaveURL(new RegExp(month));
  await closingBalance.hover();
  await page.mouse.wheel(0, 200);
  await captureScreen(page, 'finance-entries');

  await page.getByRole('button', { name: /^\S+ \d{4}$/ }).click();
  await captureScreen(page, 'finance-months');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('finance.statement.share') }).click();
  await captureScreen(page, 'finance-share');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.route('**/stores/*/invoices*', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.items[0].isPdfReady = false;
    await route.fulfill({ response, json });
  });
  await page.getByRole('tab', { name: t('finance.sections.invoices') }).click();
  await expect(page.getByText(invoice.number)).toBeVisible();
  await captureScreen(page, 'finance-invoices');
});

test('finance of a new store', async ({ openApp, context, page, t }) => {
  const owner = await createOwner({
    name: 'مطاعم ومخابز بيت الشاورما الشامية الأصيلة - فرع العليا',
  });
  await page.route('**/stores/*/{statement,ledger}*', (route) => route.fulfill({ status: 503 }));
  await openApp(owner, '/finance');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'finance-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('finance.statement.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'finance-empty');

  await recordLedgerEntry(owner, 'adjustment', '987654.32');
  await recordLedgerEntry(owner, 'adjustment', '987654.32');
  await recordLedgerEntry(owner, 'payout', '-123456.78');
  await expect(page.getByTestId('balance')).toContainText('1,851,851.86');
  // Removes the payout's snackbar from the capture.
  await page.reload();
  await expect(page.getByText('+987,654.32')).toHaveCount(2);
  await context.setOffline(true);
  await captureScreen(page, 'finance-large-offline');

  await context.setOffline(false);
  await page.getByRole('tab', { name: t('finance.sections.invoices') }).click();
  await expect(page.getByText(t('finance.invoices.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'finance-invoices-empty');
});
