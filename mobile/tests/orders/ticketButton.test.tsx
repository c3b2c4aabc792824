import { screen } from '@testing-library/react-native';

import { testAdapters } from '../support/adapters';
import { api } from '../support/api';
import { buildOrder } from '../support/orders';
import { pressControl, renderApp, setNetworkState } from '../support/renderApp';

const { printDocument, shareDocumentAsPdf } = testAdapters.files;
const expectedTicket = expect.objectContaining({
  html: expect.stringMatching(/Bayt Al Shawarma[^]*#1048/),
});

beforeEach(async () => {
  api.onGet('/orders/order-1').reply(200, buildOrder());
  await renderApp('/orders/order-1');
  await pressControl('Order ticket');
});

test('the ticket prints while offline', async () => {
  await setNetworkState(false);

  await pressControl(/^Print/);

  expect(printDocument).toHaveBeenCalledWith(expectedTicket);
});

test('the ticket is shared as a PDF named after the order', async () => {
  await pressControl(/^Share as PDF/);

  expect(shareDocumentAsPdf).toHaveBeenCalledWith(expectedTicket, 'order-1048.pdf');
});

test('a print failure shows a message', async () => {
  printDocument.mockRejectedValueOnce(new Error('The print job failed'));

  await pressControl(/^Print/);

  expect(screen.getByText("Couldn't print or share the ticket.")).toBeOnTheScreen();
});
