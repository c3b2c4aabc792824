import * as api from '@jaras/api-client';
import type { Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import {
  addProduct,
  createCustomer,
  createOwner,
  type Member,
  submitOrder,
} from '../support/actors';
import { clickButton, openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { acceptOrderByApi } from '../support/orders';
import { getPicturePath } from '../support/photos';
import { addCategories, addProductPhotos, dragCategory } from '../support/products';

async function sellOneUnit(owner: Member, productId: string) {
  const order = await submitOrder(await createCustomer(), owner, {
    items: [{ productId, qty: 1 }],
  });
  await acceptOrderByApi(owner, order.id);
}

async function saveProduct(page: Page) {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Product saved')).toBeVisible();
}

async function loadCategoryNames(owner: Member) {
  const { items } = await api.listCategories(owner.storeId, {}, owner.request);
  return items.map(({ name }) => name);
}

/** Random pixels, which PNG cannot compress. */
async function createNoisePng(page: Page) {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 1600 });
    const pixels = new Uint8ClampedArray(1600 * 1600 * 4).map(() => Math.random() * 255);
    canvas.getContext('2d')!.putImageData(new ImageData(pixels, 1600), 0, 0);
    return canvas.toDataURL().split(',')[1]!;
  });
  return Buffer.from(base64, 'base64');
}

test('acceptance 6: sold out', async ({ openApp }) => {
  const owner = await createOwner();
  const product = await addProduct(owner, { trackStock: true, stockQty: 1 });
  const page = await openApp(owner, '/products');
  await expect(page.getByText('Running low')).toBeVisible();

  await sellOneUnit(owner, product.id);

  await expect(page.getByRole('radio', { name: 'Sold out 1' })).toBeVisible();
  await expect(page.getByText('Sold out', { exact: true })).toBeVisible();
});

test('acceptance 7: discount', async ({ openApp }) => {
  const owner = await createOwner();
  const product = await addProduct(owner, { price: '50' });
  const page = await openApp(owner, '/products');
  await page.getByText(product.name).click();
  await openTab(page, 'Percent');

  await page.getByLabel('Percent off').fill('95');
  await clickButton(page, 'Save');
  await expect(page.getByText('The discount can be 90% at most.')).toBeVisible();
  expect((await api.getProduct(product.id, owner.request)).discountType).toBe('none');

  await page.getByLabel('Percent off').fill('20');
  await expect(page.getByText('SAR 40.00')).toBeVisible();
  await saveProduct(page);
  await expect(page.getByRole('button', { name: `${product.name} SAR 40.00` })).toBeVisible();
});

test('saving a description does not restore the stock that the editor opened with', async ({
  openApp,
}) => {
  const owner = await createOwner();
  const product = await addProduct(owner, { trackStock: true, stockQty: 2 });
  const page = await openApp(owner, `/catalog/${product.id}`);
  await page.getByLabel('Description').fill('With pickles');

  await sellOneUnit(owner, product.id);
  await saveProduct(page);

  expect(await api.getProduct(product.id, owner.request)).toMatchObject({
    description: 'With pickles',
    stockQty: 1,
  });
});

test('quick stock taps and the availability switch reach another phone', async ({
  openApp,
  openSecondDevice,
}) => {
  const owner = await createOwner();
  const product = await addProduct(owner, { trackStock: true, stockQty: 60 });
  const page = await openApp(owner, '/products');
  const secondPage = await openSecondDevice(owner, '/products');
  await expect(secondPage.getByRole('switch')).toBeChecked();

  await page.getByRole('button', { name: 'Increase stock' }).click({ clickCount: 9 });
  await page.getByRole('button', { name: 'Decrease stock' }).click({ clickCount: 2 });
  await page.getByRole('switch').click();
  await clickButton(page, 'For the rest of today');

  await expect(secondPage.getByText('Back tomorrow at 12:00 AM')).toBeVisible();
  await expect(secondPage.getByText('67', { exact: true })).toBeVisible();
  expect((await api.getProduct(product.id, owner.request)).stockQty).toBe(67);
});

test('a failed image upload keeps the form and succeeds on retry', async ({ openApp, t }) => {
  const owner = await createOwner();
  const product = await addProduct(owner);
  const page = await openApp(owner, `/catalog/${product.id}`);
  await page.getByLabel('Description').fill('With pickles');
  await page.route('**/media', (route) => route.abort(), { times: 1 });

  await addProductPhotos(page, t, [getPicturePath('chicken-wrap')]);
  await clickButton(page, 'Retry upload');
  await saveProduct(page);

  expect(await api.getProduct(product.id, owner.request)).toMatchObject({
    description: 'With pickles',
    imageUrls: [expect.stringContaining('/media/')],
  });
});

test('a PNG over 5 MB is shrunk and accepted', async ({ openApp, t }) => {
  const owner = await createOwner();
  const page = await openApp(owner, '/catalog/new');
  const content = await createNoisePng(page);
  const filePath = test.info().outputPath('noise.png');
  await writeFile(filePath, content);
  expect(content.length).toBeGreaterThan(5 * 1024 * 1024);

  await addProductPhotos(page, t, [filePath]);

  await expect(page.getByText('Cover')).toBeVisible();
});

test('a dragged category keeps its new position', async ({ openApp }) => {
  const owner = await createOwner();
  const [wrapsId] = await addCategories(owner, ['Wraps', 'Sides', 'Drinks', 'Sweets']);
  const page = await openApp(owner, '/catalog/categories');

  await dragCategory(page, wrapsId!, 150);
  await page.mouse.up();

  await expect.poll(() => loadCategoryNames(owner)).toEqual(['Sides', 'Drinks', 'Wraps', 'Sweets']);
});

test('a category held at the bottom edge scrolls a long list', async ({ openApp }) => {
  const owner = await createOwner();
  const names = Array.from({ length: 20 }, (_, index) => `Aisle ${index}`);
  const [firstId] = await addCategories(owner, names);
  const page = await openApp(owner, '/catalog/categories');
  const getTop = async (name: string) => (await page.getByText(name).boundingBox())!.y;

  await dragCategory(page, firstId!, 720);
  await expect.poll(async () => (await getTop('Aisle 0')) > (await getTop('Aisle 19'))).toBe(true);
  await page.mouse.up();

  await expect.poll(() => loadCategoryNames(owner)).toEqual([...names.slice(1), 'Aisle 0']);
});
