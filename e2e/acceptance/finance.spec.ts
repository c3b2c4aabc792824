import * as api from '@jaras/api-client';

import { createCustomer, createOwner, createStaff, submitOrder } from '../support/actors';
import { clickButton, openTab } from '../support/controls';
import { downloadFile, loadInvoicedMonth, recordLedgerEntry } from '../support/finance';
import { expect, test } from '../support/fixtures';
import { completePickupOrder } from '../support/orders';

test('acceptance 11: staff permissions', async ({ openApp }) => {
  const owner = await createOwner();
  const { storeId } = owner;
  await recordLedgerEntry(owner, 'adjustment', '75.00');
  const staff = await createStaff(owner, ['orders', 'products', 'settings', 'reviews']);

  const page = await openApp(staff, '/finance');

  await expect(page.getByRole('tab', { name: 'Reviews' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Finance' })).toBeHidden();
  await expect(page.getByTestId('balance')).toBeHidden();
  expect((await api.listLedgerEntries(storeId, {}, owner.request)).items).toHaveLength(1);
  expect((await api.listLedgerEntries(storeId, {}, staff.request)).items).toEqual([]);
  await expect(api.getBalance(storeId, staff.request)).rejects.toMatchObject({ status: 403 });
});

test('the figures follow a sale and a payout for a member with only finance', async ({
  openApp,
}) => {
  const owner = await createOwner();
  const order = await submitOrder(await createCustomer(), owner);
  const page = await openApp(await createStaff(owner, ['finance']), '/finance');
  const balance = page.getByTestId('balance');
  await expect(page.getByText('No activity this month')).toBeVisible();

  await completePickupOrder(owner, order.id);
  await expect(balance).toContainText('22.50');
  await expect(page.getByText(`Sale · #${order.number}`)).toBeVisible();

  await recordLedgerEntry(owner, 'payout', '-15.00');
  await expect(balance).toContainText('7.50');
  await expect(balance).toContainText('Last payout SAR 15.00');
});

test('the statement downloads as a document with the totals of its month', async ({ openApp }) => {
  const { owner, month } = await loadInvoicedMonth();
  const statement = await api.getStatement(owner.storeId, { month }, owner.request);
  const page = await openApp(owner, `/finance?month=${month}`);

  await clickButton(page, 'Share statement');
  const { fileName, content } = await downloadFile(page, 'PDF summary');

  expect(fileName).toContain(`statement-${month}.pdf`);
  for (const amount of [statement.openingBalance, statement.sales, statement.closingBalance]) {
    expect(content.replaceAll(',', '')).toContain(amount);
  }
});

test('the statement downloads as a CSV with every sale of its month', async ({ openApp }) => {
  const { owner, invoice, month } = await loadInvoicedMonth();
  const page = await openApp(owner, `/finance?month=${month}`);

  await clickButton(page, 'Share statement');
  const { fileName, content } = await downloadFile(page, 'CSV for Excel');

  expect(fileName).toBe(`statement-${month}.csv`);
  expect(content).toMatch(/^\uFEFF/);
  // The labels follow the shared owner's language, which a concurrent test can change.
  expect(content.match(/,(Sale|بيع),/g)).toHaveLength(invoice.orderCount);
});

test('an invoice downloads as a PDF', async ({ openApp }) => {
  const { owner, invoice } = await loadInvoicedMonth();
  const page = await openApp(owner, '/finance');

  await openTab(page, 'Invoices');
  const { fileName, content } = await downloadFile(page, `Share invoice ${invoice.number}`);

  expect(fileName).toBe(`${invoice.number}.pdf`);
  expect(content.slice(0, 5)).toBe('%PDF-');
});
