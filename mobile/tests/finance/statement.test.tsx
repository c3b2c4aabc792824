import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildMembership } from '../support/account';
import { testAdapters } from '../support/adapters';
import { api, buildPage } from '../support/api';
import {
  BALANCE_URL,
  buildBalance,
  buildLedgerEntry,
  buildStatement,
  LEDGER_URL,
  listRequestParams,
  mockFinanceRoutes,
  STATEMENT_URL,
  ZERO_TOTALS,
} from '../support/finance';
import { pressControl, renderApp, setNetworkState, settleRequests } from '../support/renderApp';

beforeEach(mockFinanceRoutes);

test("the balance shows the last payout on its date in the store's time zone", async () => {
  await renderApp('/finance');

  expect(screen.getByTestId('balance')).toHaveTextContent(/8,412\.60/);
  expect(screen.getByText('Last payout SAR 11,950.00 on 3 Jan')).toBeOnTheScreen();
});

test('the statement lists the terms of its closing balance in order', async () => {
  await renderApp('/finance');

  expect(screen.root).toHaveTextContent(
    /Opening balance19,244\.00Sales1,204\.00Commission−120\.40Payouts−11,950\.00Adjustments35\.00Closing balanceSAR 8,412\.60/,
  );
});

test('a store without entries has one empty month', async () => {
  api.onGet(BALANCE_URL).reply(200, buildBalance({ firstMonth: null, lastPayout: null }));
  api.onGet(LEDGER_URL).reply(200, buildPage([]));
  await renderApp('/finance');

  expect(screen.getByText('No payouts yet')).toBeOnTheScreen();
  expect(screen.getByText('No activity this month')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test.each([
  ['0.00', 0],
  ['40.00', 1],
])('a month without entries and a balance of %s has %i closing rows', async (balance, rowCount) => {
  const balances = { openingBalance: balance, closingBalance: balance };
  api
    .onGet(STATEMENT_URL)
    .reply(200, { ...buildStatement(), ...ZERO_TOTALS, ...balances, days: [] });
  await renderApp('/finance');

  expect(screen.queryAllByText('Closing balance')).toHaveLength(rowCount);
});

test('the previous month loads its own statement and entries', async () => {
  await renderApp('/finance');

  await pressControl('Previous month');

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
  expect(listRequestParams(STATEMENT_URL).at(-1)).toEqual({ month: '2026-12' });
  expect(listRequestParams(LEDGER_URL).at(-1)).toEqual({ month: '2026-12' });
});

test('the month sheet selects any month since the first entry', async () => {
  await renderApp('/finance');
  await pressControl('January 2027');
  expect(screen.getAllByRole('radio')).toHaveLength(3);

  await pressControl('November 2026', 'radio');

  expect(listRequestParams(STATEMENT_URL).at(-1)).toEqual({ month: '2026-11' });
});

test('a link to a month leaves the invoices for that statement', async () => {
  await renderApp('/finance');
  await pressControl('Invoices', 'tab');

  act(() => router.navigate('/finance?month=2026-11'));
  await settleRequests();

  expect(screen.getByRole('button', { name: 'November 2026' })).toBeOnTheScreen();
});

test.each(['2026-13', '2031-01', 'null'])('month=%s opens the current month', async (month) => {
  await renderApp(`/finance?month=${month}`);

  expect(screen.getByText('January 2027')).toBeOnTheScreen();
});

test('pressing a bar shows the figures of its day', async () => {
  await renderApp('/finance');
  expect(screen.getByText('1 Jan · 12 orders · SAR 1,204.00')).toBeOnTheScreen();

  await pressControl(/^2 Jan/);

  expect(screen.getByText('2 Jan · 0 orders · SAR 0.00')).toBeOnTheScreen();
});

test('the end of the entries loads the next page', async () => {
  const payout = buildLedgerEntry({
    id: 'entry-2',
    type: 'payout',
    amount: '-500.00',
    orderId: null,
    orderNumber: null,
  });
  api
    .onGet(LEDGER_URL)
    .reply(({ params }) => [
      200,
      params.cursor ? buildPage([payout]) : buildPage([buildLedgerEntry()], 'cursor-1'),
    ]);
  await renderApp('/finance');

  fireEvent(screen.getByText('+61.00'), 'endReached');
  await settleRequests();

  expect(screen.getByText('−500.00')).toBeOnTheScreen();
});

test('an entry opens its order', async () => {
  const app = await renderApp('/finance');

  await pressControl(/Sale · #991/);

  expect(app.getPathname()).toBe('/orders/order-1');
});

test('an entry is not a button without the orders permission', async () => {
  await renderApp('/finance', { memberships: [buildMembership({ permissions: ['finance'] })] });

  expect(screen.getByText('Sale · #991')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Sale · #991/ })).toBeNull();
});

test.each([[[BALANCE_URL]], [[LEDGER_URL]], [[STATEMENT_URL, LEDGER_URL]]])(
  'one retry recovers from timeouts of %j',
  async (urls) => {
    urls.forEach((url) => api.onGet(url).timeout());
    await renderApp('/finance');
    mockFinanceRoutes();

    await pressControl('Try again');

    expect(screen.getByText('Sale · #991')).toBeOnTheScreen();
  },
);

test('the PDF of the month on screen is shared while offline', async () => {
  await renderApp('/finance?month=2026-12');
  await setNetworkState(false);

  await pressControl('Share statement');
  await pressControl(/PDF summary/);

  expect(testAdapters.files.shareDocumentAsPdf).toHaveBeenCalledWith(
    { html: expect.stringContaining('December 2026'), pageSize: { width: 595, height: 842 } },
    'statement-2026-12.pdf',
  );
});

test("the CSV of the month on screen is downloaded with the session's token", async () => {
  await renderApp('/finance?month=2026-12');

  await pressControl('Share statement');
  await pressControl(/CSV for Excel/);

  expect(testAdapters.files.shareRemoteFile).toHaveBeenCalledWith({
    url: 'https://api.example.com/stores/store-1/statement.csv?month=2026-12',
    headers: { Authorization: 'Bearer token-1' },
    fileName: 'statement-2026-12.csv',
    mimeType: 'text/csv',
  });
});
