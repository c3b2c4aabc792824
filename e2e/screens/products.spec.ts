import * as api from '@jaras/api-client';
import type { Page } from '@playwright/test';

import {
  addProduct,
  createCustomer,
  createOwner,
  signInDemoOwner,
  submitOrder,
} from '../support/actors';
import { captureScreen } from '../support/captureScreen';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getPicturePath } from '../support/photos';
import { addCategories, addProductPhotos, dragCategory } from '../support/products';

const LONG_NAMES = {
  en: 'Family mixed grill platter with saffron rice, tannour bread and four sauces',
  ar: 'صحن مشاوي مشكلة عائلي مع أرز بالزعفران وخبز التنور وأربع صلصات',
};

async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('product list', async ({ openApp, t }) => {
  const page = await openApp(await signInDemoOwner(), '/products');
  await expect(page.getByText('Falafel wrap')).toBeVisible();
  await captureScreen(page, 'products');

  await page.getByRole('switch').first().click();
  await captureScreen(page, 'products-unavailable-sheet');
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();

  await page.context().setOffline(true);
  await page.getByRole('radio', { name: t('products.filters.on_offer') }).click();
  await captureScreen(page, 'products-offline');

  await page.getByLabel(t('products.search')).fill('pizza');
  await expect(page.getByText(t('products.noMatches.title'))).toBeVisible();
  await captureScreen(page, 'products-no-matches');
});

test('failed and empty catalog', async ({ openApp, page, t }) => {
  await page.route('**/products?*', (route) => route.fulfill({ status: 500, json: {} }));
  await openApp(await createOwner(), '/products');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'products-error');

  await page.unrouteAll();
  await clickButton(page, t('common.retry'));
  await expect(page.getByText(t('products.empty.title'))).toBeVisible();
  await captureScreen(page, 'products-empty');

  await clickButton(page, t('products.categories.title'));
  await captureScreen(page, 'categories-empty');
  await clickButton(page, t('common.back'));

  await clickButton(page, t('products.empty.action'));
  await clickButton(page, t('common.save'));
  await captureScreen(page, 'product-new-errors');

  await clickButton(page, `${t('products.editor.category')}:`);
  await captureScreen(page, 'product-category');
  await page.getByRole('radio', { name: t('products.uncategorised') }).click();

  await clickButton(page, t('common.photo.add'));
  await captureScreen(page, 'product-photo-source');
});

test('product editor', async ({ openApp, language, t }) => {
  const owner = await createOwner();
  const product = await addProduct(owner, {
    name: LONG_NAMES[language],
    price: '1250000.50',
    discountType: 'percent',
    discountValue: '12.5',
    discountEnd: '2099-12-31',
    trackStock: true,
    stockQty: 125000,
  });
  await submitOrder(await createCustomer(), owner, { items: [{ productId: product.id, qty: 3 }] });
  const { id: unavailableId } = await addProduct(owner);
  await api.updateProductAvailability(
    unavailableId,
    { available: false, restOfToday: true },
    owner.request,
  );
  const page = await openApp(owner, '/products');
  await expect(page.getByText(product.name)).toBeVisible();
  await captureScreen(page, 'products-long');

  await page.getByText(product.name).click();
  await addProductPhotos(page, t, ['mixed-grill', 'kabsa', 'hummus'].map(getPicturePath));
  await expect(page.getByText(t('products.images.cover'))).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.route('**/media', (route) => route.abort());
  await addProductPhotos(page, t, [getPicturePath('fries')]);
  await expect(page.getByRole('button', { name: t('common.photo.retryUpload') })).toBeVisible();
  await captureScreen(page, 'product-edit-photos');

  await scrollToHeading(page, t('products.discount.label'));
  await captureScreen(page, 'product-edit-discount');
  await scrollToHeading(page, t('products.editor.stock'));
  await captureScreen(page, 'product-edit-stock');
  await clickButton(page, t('products.editor.delete'));
  await captureScreen(page, 'product-delete');
});

test('categories', async ({ openApp, language, t }) => {
  const owner = await createOwner();
  const names = ['Wraps', LONG_NAMES[language].slice(0, 60), 'المشروبات', 'Desserts', 'Sides'];
  const [categoryId] = await addCategories(owner, names);
  await addProduct(owner, { categoryId });
  await addProduct(owner);
  const page = await openApp(owner, '/catalog/categories');
  await expect(page.getByText('Wraps')).toBeVisible();
  await captureScreen(page, 'categories');

  await dragCategory(page, categoryId!, 170);
  await captureScreen(page, 'categories-dragging');
  await page.mouse.up();

  await page.getByText('Wraps').click();
  await captureScreen(page, 'category-actions');
  await clickButton(page, t('products.categories.rename'));
  await page.getByRole('textbox').fill('Sides');
  await clickButton(page, t('common.save'));
  await expect(page.getByText(t('errors.category_name_taken'))).toBeVisible();
  await captureScreen(page, 'category-rename');
});
