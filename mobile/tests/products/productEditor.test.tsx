import { screen } from '@testing-library/react-native';

import { api, getRequestBodies } from '../support/api';
import { fillField, pickValue } from '../support/fields';
import {
  buildCategory,
  buildProduct,
  buildTrackedProduct,
  CATEGORIES_URL,
  mockCatalog,
  PRODUCT_URL,
  PRODUCTS_URL,
  receiveProductChange,
  receiveProductDeletion,
} from '../support/products';
import { pressControl, renderApp, setNetworkState } from '../support/renderApp';
import { expectReusedRequestId } from '../support/retries';

const DESCRIPTION_LABEL = 'Description (optional)';

async function openEditor(product = buildProduct()) {
  mockCatalog([product]);
  api.onPatch(PRODUCT_URL).reply(({ data }) => [200, { ...product, ...JSON.parse(data) }]);
  api
    .onPost(PRODUCTS_URL)
    .reply(({ data }) => [200, buildProduct({ id: 'new', ...JSON.parse(data) })]);
  const app = await renderApp('/products');
  await pressControl(/^Hummus/);
  return app;
}

async function fillNewProduct() {
  mockCatalog([]);
  const app = await renderApp('/products');
  await pressControl('Add product');
  await fillField('Product name', 'Hummus');
  await fillField('Price', '50');
  return app;
}

test('a new product needs only a name and a price', async () => {
  api.onPost(PRODUCTS_URL).reply(200, buildProduct());
  const app = await fillNewProduct();

  await pressControl('Save');

  expect(getRequestBodies('post', PRODUCTS_URL)).toMatchObject([
    { name: 'Hummus', price: '50.00' },
  ]);
  expect(app.getPathname()).toBe('/products');
  expect(screen.getByText('Hummus')).toBeOnTheScreen();
});

test('a retried creation reuses its requestId and keeps the edits made since', async () => {
  api.onPost(PRODUCTS_URL).timeoutOnce();
  api.onPost(PRODUCTS_URL).replyOnce(200, buildProduct());
  await fillNewProduct();
  await pressControl('Save');

  await fillField('Price', '55');
  await pressControl('Save');

  expectReusedRequestId(PRODUCTS_URL);
  expect(getRequestBodies('patch', PRODUCT_URL)).toEqual([{ price: '55.00' }]);
});

test('saving a description after a sale sends only the description', async () => {
  await openEditor(buildTrackedProduct(2));
  await fillField(DESCRIPTION_LABEL, 'With tahini');

  await receiveProductChange(buildTrackedProduct(1));
  expect(screen.getByLabelText('Quantity in stock')).toHaveDisplayValue('1');
  await pressControl('Save');

  expect(getRequestBodies('patch', PRODUCT_URL)).toEqual([{ description: 'With tahini' }]);
});

test('typed values survive several changes from the server', async () => {
  await openEditor(buildTrackedProduct(3));
  await fillField('Quantity in stock', '30');

  await receiveProductChange(buildTrackedProduct(2));
  await fillField('Price', '60');
  await receiveProductChange(buildTrackedProduct(1, { name: 'Hummus plate' }));
  await receiveProductChange(buildTrackedProduct(0, { name: 'Hummus bowl' }));
  await pressControl('Save');

  expect(getRequestBodies('patch', PRODUCT_URL)).toEqual([{ stockQty: 30, price: '60.00' }]);
});

test('reserved units are shown', async () => {
  await openEditor(buildTrackedProduct(9, { reservedQty: 2 }));

  expect(screen.getByText(/2 units are reserved by new orders/)).toBeOnTheScreen();
});

test('the discounted price previews while typing', async () => {
  await openEditor();

  await pressControl('Percent', 'tab');
  await fillField('Percent off', '20');

  expect(screen.getByText('SAR 40.00')).toBeOnTheScreen();
  expect(screen.getByText('Running')).toBeOnTheScreen();
});

test('lowering the price revalidates a fixed discount', async () => {
  await openEditor(buildProduct({ discountType: 'fixed', discountValue: '10.00' }));

  await fillField('Price', '10');

  expect(screen.getByText('The discount must be less than the price.')).toBeOnTheScreen();
});

test.each([
  [/^First day/, '2027-01-12', 'Scheduled'],
  [/^Last day/, '2027-01-10', 'Ended'],
])('a discount with %s set to %s is %s', async (fieldName, date, expectedState) => {
  await openEditor(buildProduct({ discountType: 'percent', discountValue: '20.00' }));

  await pickValue(fieldName, date);

  expect(screen.getByText(expectedState)).toBeOnTheScreen();
});

test('a category added in the editor is selected', async () => {
  api.onPost(CATEGORIES_URL).reply(200, buildCategory('Sides'));
  await openEditor();

  await pressControl('Add category');
  await fillField('Category name', 'Sides');
  await pressControl('Add');

  expect(screen.getByRole('button', { name: 'Category: Sides' })).toBeOnTheScreen();
});

test('leaving with changes asks first, also after a change from the server', async () => {
  await openEditor(buildTrackedProduct(2));
  await fillField('Price', '60');
  await receiveProductChange(buildTrackedProduct(1));

  await pressControl('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a duplicate copies the price and images, but not the stock', async () => {
  const imageUrls = ['/media/a.jpg'];
  const app = await openEditor(buildTrackedProduct(9, { imageUrls }));

  await pressControl('Duplicate product');
  await pressControl('Save');

  expect(getRequestBodies('post', PRODUCTS_URL)).toMatchObject([
    { name: 'Hummus (copy)', price: '50.00', imageUrls, stockQty: 0 },
  ]);
  expect(app.getPathname()).toBe('/products');
});

test('a confirmed deletion removes the product from the list', async () => {
  api.onDelete(PRODUCT_URL).reply(204);
  await openEditor();

  await pressControl('Delete product');
  expect(api.history.delete).toEqual([]);
  await pressControl('Delete');

  expect(screen.getByText('No products yet')).toBeOnTheScreen();
});

test('edits to a product deleted elsewhere are saved as a new product', async () => {
  await openEditor();
  await fillField('Price', '60');

  await receiveProductDeletion('product-1');
  expect(screen.getByText(/deleted on another phone/)).toBeOnTheScreen();
  await pressControl('Save');

  expect(getRequestBodies('post', PRODUCTS_URL)).toMatchObject([
    { name: 'Hummus', price: '60.00' },
  ]);
});

test('offline, a product opens from the list and cannot be saved', async () => {
  mockCatalog([buildProduct()]);
  await renderApp('/products');
  await setNetworkState(false);

  await pressControl(/^Hummus/);

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('50.00');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
