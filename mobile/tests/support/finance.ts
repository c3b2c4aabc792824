import type {
  Balance,
  InvoiceRead,
  LedgerEntryRead,
  Statement,
  StatementDay,
} from '@jaras/api-client';

import { STORE_ID } from './account';
import { api, buildPage } from './api';
import { NOW } from './appState';

export const BALANCE_URL = `/stores/${STORE_ID}/balance`;
export const STATEMENT_URL = `/stores/${STORE_ID}/statement`;
export const LEDGER_URL = `/stores/${STORE_ID}/ledger`;
export const INVOICES_URL = `/stores/${STORE_ID}/invoices`;

export const ZERO_TOTALS = {
  orderCount: 0,
  sales: '0.00',
  commission: '0.00',
  payouts: '0.00',
  adjustments: '0.00',
};

export function buildBalance(overrides: Partial<Balance> = {}): Balance {
  return {
    balance: '8412.60',
    currency: 'SAR',
    lastPayout: { amount: '11950.00', at: '2027-01-02T22:00:00Z' },
    firstMonth: '2026-11',
    currentMonth: '2027-01',
    ...overrides,
  };
}

function buildDay(date: string, overrides: Partial<StatementDay> = {}): StatementDay {
  return { date, ...ZERO_TOTALS, ...overrides };
}

/** Sales on day 1, no entries on day 2, and a payout and an adjustment on day 3. */
export function buildStatement(month = '2027-01'): Statement {
  const orderTotals = { orderCount: 12, sales: '1204.00', commission: '-120.40' };
  const marketplaceTotals = { payouts: '-11950.00', adjustments: '35.00' };
  return {
    month,
    currency: 'SAR',
    openingBalance: '19244.00',
    ...orderTotals,
    ...marketplaceTotals,
    closingBalance: '8412.60',
    days: [
      buildDay(`${month}-01`, orderTotals),
      buildDay(`${month}-02`),
      buildDay(`${month}-03`, marketplaceTotals),
    ],
  };
}

export function buildLedgerEntry(overrides: Partial<LedgerEntryRead> = {}): LedgerEntryRead {
  return {
    id: 'entry-1',
    storeId: STORE_ID,
    type: 'sale',
    amount: '61.00',
    orderId: 'order-1',
    orderNumber: 991,
    at: NOW,
    ...overrides,
  };
}

export function buildInvoice(overrides: Partial<InvoiceRead> = {}): InvoiceRead {
  return {
    id: 'invoice-1',
    number: 'INV-000003',
    storeId: STORE_ID,
    periodStart: '2026-12-01',
    periodEnd: '2026-12-31',
    orderCount: 940,
    sales: '61204.00',
    total: '6120.40',
    currency: 'SAR',
    pdfUrl: '/invoices/invoice-1/pdf',
    isPdfReady: true,
    issuedAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

export function mockFinanceRoutes() {
  api.onGet(BALANCE_URL).reply(200, buildBalance());
  api.onGet(STATEMENT_URL).reply(({ params }) => [200, buildStatement(params.month)]);
  api.onGet(LEDGER_URL).reply(200, buildPage([buildLedgerEntry()]));
  api.onGet(INVOICES_URL).reply(200, buildPage([buildInvoice()]));
}

/** The query parameters of each GET request to `url` so far. */
export function listRequestParams(url: string) {
  return api.history.get.filter((request) => request.url === url).map(({ params }) => params);
}
