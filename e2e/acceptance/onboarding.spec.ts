import { listProducts } from '@jaras/api-client';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  createCustomer,
  createEmailAddress,
  PASSWORD,
  signInMember,
  submitOrder,
} from '../support/actors';
import { clickButton, openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { drawTriangleZone, tapMap } from '../support/zones';

/** Registers `email` on Create account, and creates a store in Riyadh. */
async function registerOwner(page: Page, t: TFunction, email: string) {
  await page.getByRole('textbox', { name: t('auth.name') }).fill('Huda');
  await page.getByRole('textbox', { name: t('auth.email') }).fill(email);
  await page.getByRole('textbox', { name: t('auth.password') }).fill(PASSWORD);
  await clickButton(page, t('auth.createAccount.submit'));

  await page.getByLabel('Store name').fill('Bayt Al Shawarma');
  await page.getByLabel('Phone').fill('+966 11 555 0100');
  await clickButton(page, 'Category');
  await page.getByRole('radio', { name: 'Restaurant' }).click();
  await page.getByLabel('Address').fill('Al Olaya, Riyadh');
  await clickButton(page, 'Time zone: New York');
  await page.getByLabel('Search by city or country').fill('saudi');
  await page.getByRole('radio', { name: 'Riyadh' }).click();
  await clickButton(page, 'Set the pin on the map');
  await tapMap(page.getByLabel(t('store.pin.map')), [20, 20]);
  await clickButton(page, 'Confirm location');
  await clickButton(page, 'Create store');
  await expect(page).toHaveURL('/');
}

test('acceptance 1: new store', async ({ openApp, t }) => {
  const page = await openApp(null, '/create-account');

  await registerOwner(page, t, createEmailAddress());

  await expect(page.getByText('No orders yet')).toBeVisible();
  for (const tabName of ['New', 'Preparing', 'Ready', 'Completed']) {
    await expect(page.getByRole('tab', { name: `${tabName} (0)` })).toBeVisible();
  }
  await expect(page.getByText('Get your store ready')).toBeVisible();
});

test("a new owner's first day, from registration to closing", async ({ openApp, t }) => {
  test.slow();
  const email = createEmailAddress();
  const page = await openApp(null, '/create-account');
  await registerOwner(page, t, email);
  const [owner, customer] = await Promise.all([signInMember(email), createCustomer()]);

  await test.step('the checklist sets the hours', async () => {
    await clickButton(page, 'Set your working hours');
    await openTab(page, 'All day');
    await clickButton(page, 'Save for 7 days');
    await expect(page.getByLabel('Set your working hours: done')).toBeVisible();
  });

  await test.step('the checklist adds a product', async () => {
    await clickButton(page, 'Add your first product');
    await page.getByLabel('Product name').fill('Falafel wrap');
    await page.getByLabel('Price', { exact: true }).fill('14');
    await clickButton(page, 'Save');
    await expect(page.getByLabel('Add your first product: done')).toBeVisible();
  });

  await test.step('the checklist adds a zone', async () => {
    await clickButton(page, 'Draw a delivery zone');
    await drawTriangleZone(page, t, 'Al Olaya');
    await clickButton(page, 'Save zone');
    await expect(page.getByText('Zone saved')).toBeVisible();
  });

  await test.step('the first order is completed', async () => {
    const [product] = (await listProducts(owner.storeId, {}, owner.request)).items;
    await submitOrder(customer, owner, { items: [{ productId: product.id, qty: 2 }] });
    await clickButton(page, /^Accept/);
    await openTab(page, 'Preparing (1)');
    await clickButton(page, 'Mark ready');
    await openTab(page, 'Ready (1)');
    await clickButton(page, 'Picked up');
    await expect(page.getByRole('tab', { name: 'Completed (1)' })).toBeVisible();
  });

  await test.step('closing refuses the next order', async () => {
    await clickButton(page, 'Store status: Open');
    await clickButton(page, 'Closed, Rest of today');
    await expect(page.getByLabel('Store status: Closed')).toBeVisible();
    await expect(submitOrder(customer, owner)).rejects.toMatchObject({ code: 'store_closed' });
  });
});
