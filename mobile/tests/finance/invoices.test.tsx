import { screen } from '@testing-library/react-native';

import { testAdapters } from '../support/adapters';
import { api, buildPage } from '../support/api';
import { buildInvoice, INVOICES_URL, mockFinanceRoutes } from '../support/finance';
import { advanceTime, pressControl, renderApp, setNetworkState } from '../support/renderApp';

const INVOICES_ROUTE = '/finance?section=invoices';
const SHARE_LABEL = 'Share invoice INV-000003';
const { shareRemoteFile } = testAdapters.files;

beforeEach(mockFinanceRoutes);

test('an invoice shows its month and commission', async () => {
  await renderApp(INVOICES_ROUTE);

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
  expect(screen.getByText('SAR 6,120.40')).toBeOnTheScreen();
});

test("an invoice's PDF is downloaded with the session's token", async () => {
  await renderApp(INVOICES_ROUTE);

  await pressControl(SHARE_LABEL);

  expect(shareRemoteFile).toHaveBeenCalledWith({
    url: 'https://api.example.com/invoices/invoice-1/pdf',
    headers: { Authorization: 'Bearer token-1' },
    fileName: 'INV-000003.pdf',
    mimeType: 'application/pdf',
  });
});

test('a failed download offers a retry', async () => {
  shareRemoteFile.mockRejectedValueOnce(new Error('Download failed with status=503'));
  await renderApp(INVOICES_ROUTE);
  await pressControl(SHARE_LABEL);
  expect(screen.getByText("Couldn't download the invoice.")).toBeOnTheScreen();

  await pressControl('Try again');

  expect(shareRemoteFile).toHaveBeenCalledTimes(2);
});

test('sharing is disabled until the PDF is rendered', async () => {
  api.onGet(INVOICES_URL).reply(200, buildPage([buildInvoice({ isPdfReady: false })]));
  await renderApp(INVOICES_ROUTE);
  expect(screen.getByRole('button', { name: SHARE_LABEL })).toBeDisabled();

  mockFinanceRoutes();
  await advanceTime(16_000);

  expect(screen.getByRole('button', { name: SHARE_LABEL })).toBeEnabled();
});

test('sharing is disabled while offline', async () => {
  await renderApp(INVOICES_ROUTE);

  await setNetworkState(false);

  expect(screen.getByRole('button', { name: SHARE_LABEL })).toBeDisabled();
});
