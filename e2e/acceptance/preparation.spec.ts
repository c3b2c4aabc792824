import * as api from '@jaras/api-client';

import { createCustomer, createOwner, submitOrder } from '../support/actors';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('the usual and busy minutes change the suggestion', async ({ openApp }) => {
  const owner = await createOwner();
  await api.setStoreStatus(owner.storeId, { status: 'busy' }, owner.request);
  const page = await openApp(owner, '/settings/preparation');

  await clickButton(page, 'Increase Usual time');
  await clickButton(page, 'Increase Extra while busy');
  await clickButton(page, 'Save');

  await expect(page.getByText('Saved')).toBeVisible();
  const { small } = await api.getPrepSuggestions(owner.storeId, owner.request);
  expect(small).toMatchObject({ baseMinutes: 20, busyMinutes: 20, minutes: 40 });
});

test('automatic rejection gives a waiting order the full timeout', async ({ openApp }) => {
  const owner = await createOwner();
  const { id } = await submitOrder(await createCustomer(), owner);
  const page = await openApp(owner, '/settings/preparation');

  await page.getByRole('switch', { name: 'Reject unanswered orders' }).click();
  const saveTime = Date.now();
  await clickButton(page, 'Save');

  await expect(page.getByText('Saved')).toBeVisible();
  const { autoRejectAt } = await api.getOrder(id, owner.request);
  expect(Date.parse(autoRejectAt!) - saveTime).toBeGreaterThanOrEqual(20 * 60 * 1000);
});
