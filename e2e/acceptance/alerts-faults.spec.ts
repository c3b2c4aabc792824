import { httpClient } from '@jaras/api-client';
import type { Page } from '@playwright/test';

import { createCustomer, createOwner, type Member, submitOrder } from '../support/actors';
import { expectAlarm, locateOrderTitle } from '../support/alerts';
import { API_PORT, API_URL } from '../support/environment';
import { test as base, expect } from '../support/fixtures';
import { getScratchDatabaseUrl, startServer, terminateListeners } from '../support/serverProcesses';

const CUSTOMER_SERVER_PORT = API_PORT + 2;
const PHONE_SERVER_PORT = API_PORT + 3;
const BATCH_SIZE = 4;
const ORDER_COUNT = 3 * BATCH_SIZE;

interface Deployment {
  databaseUrl: string;
  killPhoneServer: () => Promise<void>;
  restartPhoneServer: () => Promise<void>;
}

/** Two servers on one database, so that customers keep ordering while the phone's server is down. */
const test = base.extend<{ deployment: Deployment }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring
  async deployment({}, provide) {
    const databaseUrl = getScratchDatabaseUrl(CUSTOMER_SERVER_PORT);
    const startPhoneServer = () =>
      startServer(['jaras_dev', 'serve', `--port=${PHONE_SERVER_PORT}`], {
        environment: { DATABASE_URL: databaseUrl },
      });
    const customerServer = await startServer([
      'jaras_dev',
      'serve-scratch',
      `--port=${CUSTOMER_SERVER_PORT}`,
    ]);
    try {
      let phoneServer = await startPhoneServer();
      httpClient.defaults.baseURL = customerServer.url;
      await provide({
        databaseUrl,
        killPhoneServer: () => phoneServer.stop('SIGKILL'),
        async restartPhoneServer() {
          phoneServer = await startPhoneServer();
        },
      });
      await phoneServer.stop();
    } finally {
      httpClient.defaults.baseURL = API_URL;
      await customerServer.stop();
    }
  },
});

// The viewport is tall enough for the list to render every card.
test.use({
  apiUrl: `http://127.0.0.1:${PHONE_SERVER_PORT}`,
  viewport: { width: 390, height: 3200 },
});

async function submitOrderBatch(owner: Member) {
  const customer = await createCustomer();
  for (let index = 0; index < BATCH_SIZE; index += 1) {
    await submitOrder(customer, owner);
  }
}

async function waitForFirstFrame(page: Page) {
  await new Promise((resolve) =>
    page.on('websocket', (socket) => socket.on('framereceived', resolve)),
  );
}

async function expectEveryOrder(page: Page) {
  await expect(page.getByText(`${ORDER_COUNT} new orders`)).toBeVisible();
  for (let number = 1; number <= ORDER_COUNT; number += 1) {
    await expect(locateOrderTitle(page, { number })).toHaveCount(1);
  }
  await expectAlarm(page, true);
}

test('killing the server during a stream of orders loses none', async ({
  deployment,
  openApp,
  page,
}) => {
  const owner = await createOwner();
  await Promise.all([waitForFirstFrame(page), openApp(owner)]);

  await submitOrderBatch(owner);
  await Promise.all([deployment.killPhoneServer(), submitOrderBatch(owner)]);
  await expect(page.getByText("You're offline")).toBeVisible();
  await deployment.restartPhoneServer();
  await submitOrderBatch(owner);

  await expectEveryOrder(page);
});

test('killing the LISTEN connection during a stream of orders loses none', async ({
  deployment,
  openApp,
  page,
}) => {
  const owner = await createOwner();
  await Promise.all([waitForFirstFrame(page), openApp(owner)]);

  await submitOrderBatch(owner);
  expect(terminateListeners(deployment.databaseUrl)).toBe(2);
  await Promise.all([waitForFirstFrame(page), submitOrderBatch(owner)]);
  await submitOrderBatch(owner);

  await expectEveryOrder(page);
});
