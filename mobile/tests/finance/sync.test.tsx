import { screen } from '@testing-library/react-native';

import { STORE_ID } from '../support/account';
import { api } from '../support/api';
import {
  BALANCE_URL,
  buildBalance,
  LEDGER_URL,
  listRequestParams,
  mockFinanceRoutes,
  STATEMENT_URL,
} from '../support/finance';
import { advanceTime, pressControl, receiveFrame, renderApp } from '../support/renderApp';

const THROTTLE_MS = 2000;

async function receiveLedgerFrames(frameCount: number, storeId = STORE_ID) {
  for (let index = 0; index < frameCount; index += 1) {
    await receiveFrame({ type: 'ledger.updated', data: { storeId } });
  }
  await advanceTime(THROTTLE_MS);
}

beforeEach(async () => {
  mockFinanceRoutes();
  await renderApp('/finance');
  api.resetHistory();
  api.onGet(BALANCE_URL).reply(200, buildBalance({ balance: '9000.00' }));
});

test('a burst of 20 frames refetches each query once', async () => {
  await receiveLedgerFrames(20);

  expect(screen.getByText('9,000.00')).toBeOnTheScreen();
  for (const url of [BALANCE_URL, STATEMENT_URL, LEDGER_URL]) {
    expect(listRequestParams(url)).toHaveLength(1);
  }
});

test("another store's frame refetches nothing", async () => {
  await receiveLedgerFrames(1, 'store-2');

  expect(listRequestParams(BALANCE_URL)).toHaveLength(0);
});

test('the hidden tab refetches only when it shows again', async () => {
  await pressControl('Reviews', 'tab');
  await receiveLedgerFrames(1);
  expect(listRequestParams(BALANCE_URL)).toHaveLength(0);

  await pressControl('Finance', 'tab');

  expect(screen.getByText('9,000.00')).toBeOnTheScreen();
});
