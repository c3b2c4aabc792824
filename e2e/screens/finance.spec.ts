import { createOwner } from '../support/actors';
import { captureScreen } from '../support/captureScreen';
import { clickButton, openTab } from '../support/controls';
import { loadInvoicedMonth, recordLedgerEntry } from '../support/finance';
import { expect, test } from '../support/fixtures';

test('finance of a busy store', async ({ openApp, t }) => {
  const { owner, invoice, month } = await loadInvoicedMonth();
  const page = await openApp(owner, '/finance');
  const closingBalance = page.getByText(t('finance.totals.closingBalance'));
  await expect(closingBalance).toBeVisible();
  await captureScreen(page, 'finance');

  await clickButton(page, t('finance.month.previous'));
  await expect(page).toHaveURL(new RegExp(month));
  await closingBalance.hover();
  await page.mouse.wheel(0, 200);
  await captureScreen(page, 'finance-entries');

  await clickButton(page, /^\S+ \d{4}$/);
  await captureScreen(page, 'finance-months');
  await clickButton(page, t('common.close'));

  await clickButton(page, t('finance.statement.share'));
  await captureScreen(page, 'finance-share');
  await clickButton(page, t('common.close'));

  await page.route('**/stores/*/invoices*', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.items[0].isPdfReady = false;
    await route.fulfill({ response, json });
  });
  await openTab(page, t('finance.sections.invoices'));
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
  await clickButton(page, t('common.retry'));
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
  await openTab(page, t('finance.sections.invoices'));
  await expect(page.getByText(t('finance.invoices.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'finance-invoices-empty');
});
