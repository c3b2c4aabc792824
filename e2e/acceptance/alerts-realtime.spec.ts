/** The app's realtime client against the scripted WebSocket server. HTTP goes to the real server. */
import type { ServerFrame } from '@jaras/api-client';
import { randomUUID } from 'node:crypto';

import { createOwner, type Member } from '../support/actors';
import { test as base, expect } from '../support/fixtures';
import { startServer } from '../support/serverProcesses';

const ALERT_TITLE = 'Sent on the second connection';

const test = base.extend<{ playScript: (script: object[][]) => Promise<void> }>({
  async playScript({ page }, provide) {
    let stopServer: (() => Promise<void>) | undefined;
    await provide(async (script) => {
      const input = JSON.stringify(script);
      const server = await startServer(['jaras_dev.scripted_realtime', '-'], { input });
      stopServer = server.stop;
      await page.addInitScript((url) => {
        window.WebSocket = new Proxy(WebSocket, { construct: (Socket) => new Socket(url) });
      }, server.url);
    });
    await stopServer?.();
  },
});

function buildAlertFrame(owner: Member): ServerFrame {
  return {
    type: 'notification',
    data: {
      id: randomUUID(),
      storeId: owner.storeId,
      userId: owner.id,
      type: 'message',
      refId: randomUUID(),
      title: ALERT_TITLE,
      body: '',
      isReminder: false,
      statementMonth: null,
      readAt: null,
      createdAt: new Date().toISOString(),
    },
  };
}

for (const action of ['close', 'abort', 'stall']) {
  test(`the client reconnects after a scripted ${action}`, async ({ openApp, playScript }) => {
    const owner = await createOwner();
    await playScript([
      [{ action: 'wait', seconds: 5 }, { action }],
      [{ action: 'send', frame: buildAlertFrame(owner) }],
    ]);

    const page = await openApp(owner, '/account/alerts');

    await expect(page.getByText(ALERT_TITLE)).toBeVisible({ timeout: 60_000 });
    await expect(page.getByText('Live', { exact: true })).toBeVisible();
  });
}
