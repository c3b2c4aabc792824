import { screen } from '@testing-library/react-native';

import { STORE_ID } from '../support/account';
import { api, buildErrorBody, buildPage } from '../support/api';
import { fillField } from '../support/fields';
import {
  buildCategory,
  buildProduct,
  buildTrackedProduct,
  countListRequests,
  mockCatalog,
  PRODUCT_URL,
  PRODUCTS_URL,
  receiveProductChange,
  receiveProductDeletion,
} from '../support/products';
import {
  advanceTime,
  pressControl,
  receiveFrame,
  renderApp,
  setNetworkState,
  settleRequests,
} from '../support/renderApp';

const CATEGORIES_FRAME = { type: 'categories.updated', data: { storeId: STORE_ID } } as const;
const smallCatalog = [
  buildTrackedProduct(3, { id: 'a', name: 'Falafel', categoryId: 'Wraps', stockLevel: 'low' }),
  buildTrackedProduct(0, { id: 'b', name: 'Halloumi', stockLevel: 'sold_out', soldOut: true }),
  buildProduct({ name: 'Hummus', discountedPrice: '40.00', discountState: 'running' }),
];

async function renderSmallCatalog() {
  mockCatalog(smallCatalog, [buildCategory('Wraps')]);
  await renderApp('/products');
}

async function renderLargeCatalog() {
  mockCatalog(
    Array.from({ length: 5000 }, (_, index) =>
      buildProduct({ id: `product-${index}`, name: `Item ${1000 + index}` }),
    ),
  );
  await renderApp('/products');
  await settleRequests();
  await settleRequests();
}

async function renderSoldOutFilter() {
  mockCatalog([buildTrackedProduct(0, { stockLevel: 'sold_out', soldOut: true })]);
  await renderApp('/products');
  await pressControl('Sold out', 'radio');
}

async function searchProducts(text: string) {
  await fillField('Search products', text);
  await advanceTime(1000);
  await settleRequests();
}

function getProductNames() {
  return screen
    .queryAllByRole('switch')
    .map(({ props }) => props.accessibilityLabel.replace('Available: ', ''));
}

test('products are grouped under their categories', async () => {
  await renderSmallCatalog();

  const texts = screen.getAllByText(/^(Wraps|Falafel|Uncategorised|Hummus)$/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    'Wraps',
    'Falafel',
    'Uncategorised',
    'Hummus',
  ]);
});

test('a discounted product shows both prices', async () => {
  await renderSmallCatalog();

  expect(screen.getByText('SAR 40.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('was 50.00')).toBeOnTheScreen();
});

test('an empty catalog leads to the editor', async () => {
  mockCatalog([]);
  const app = await renderApp('/products');

  await pressControl('Add your first product');

  expect(app.getPathname()).toBe('/catalog/new');
});

test('an empty catalog has no search field', async () => {
  mockCatalog([]);
  api.onGet(`/stores/${STORE_ID}/product-counts`).reply(200, { total: 0 });

  await renderApp('/products');

  expect(screen.queryByLabelText('Search products')).toBeNull();
});

test('a failed load can be retried', async () => {
  api.onGet(PRODUCTS_URL).reply(409, buildErrorBody('conflict'));
  await renderApp('/products');
  mockCatalog(smallCatalog);

  await pressControl('Try again');

  expect(getProductNames()).toHaveLength(3);
});

test.each([
  ['Low stock', 'Falafel'],
  ['Sold out', 'Halloumi'],
  ['On offer', 'Hummus'],
])('offline, the filter %s finds %s', async (filterName, expectedName) => {
  await renderSmallCatalog();
  await setNetworkState(false);

  await pressControl(filterName, 'radio');

  expect(getProductNames()).toEqual([expectedName]);
});

test('a large catalog preloads five pages', async () => {
  await renderLargeCatalog();

  const cursors = api.history.get.flatMap(({ params }) => params?.cursor ?? []);
  expect(cursors).toEqual(['100', '200', '300', '400']);
});

test('a large catalog is searched on the server', async () => {
  await renderLargeCatalog();

  await searchProducts('5999');

  expect(getProductNames()).toEqual(['Item 5999']);
});

test('offline, a large catalog is searched in its loaded pages', async () => {
  await renderLargeCatalog();
  await setNetworkState(false);

  await searchProducts('1450');

  expect(getProductNames()).toEqual(['Item 1450']);
});

test('a product frame updates the product without refetching any page', async () => {
  await renderLargeCatalog();
  api.resetHistory();

  await receiveProductChange(buildProduct({ name: 'Item 1001', discountedPrice: '7.00' }));

  expect(screen.getByText('SAR 7.00')).toBeOnTheScreen();
  expect(countListRequests()).toBe(0);
});

test('a product added elsewhere appears', async () => {
  await renderSmallCatalog();

  await receiveProductChange(buildProduct({ id: 'c', name: 'Tea' }));

  expect(getProductNames()).toContain('Tea');
});

test('a product restocked elsewhere leaves the Sold out filter', async () => {
  await renderSoldOutFilter();

  await receiveProductChange(buildTrackedProduct(9));

  expect(getProductNames()).toEqual([]);
});

test('a product restocked with + stays in the Sold out filter for further taps', async () => {
  api.onPost(`${PRODUCT_URL}/stock-adjustments`).reply(200, buildTrackedProduct(1));
  await renderSoldOutFilter();

  await pressControl('Increase stock of Hummus');
  await receiveProductChange(buildTrackedProduct(1));

  expect(getProductNames()).toEqual(['Hummus']);
});

test('a product deleted elsewhere disappears', async () => {
  await renderSmallCatalog();

  await receiveProductDeletion('b');

  expect(getProductNames()).toEqual(['Falafel', 'Hummus']);
});

test('an older version of a product does not replace a newer one', async () => {
  await renderSmallCatalog();

  await receiveProductChange(buildProduct({ name: 'Old name', updatedAt: '2027-01-01T00:00:00Z' }));

  expect(getProductNames()).toContain('Hummus');
});

test('a slow list response does not revert a change that arrived meanwhile', async () => {
  await renderSmallCatalog();
  const response = [200, buildPage(smallCatalog)];
  api
    .onGet(PRODUCTS_URL)
    .reply(() => new Promise((resolve) => setTimeout(resolve, 1000, response)));
  await receiveFrame(CATEGORIES_FRAME);

  await receiveProductChange(buildProduct({ name: 'Mutabbal', updatedAt: '2027-01-11T09:00:00Z' }));
  await advanceTime(2000);

  expect(getProductNames()).toEqual(['Falafel', 'Halloumi', 'Mutabbal']);
});

test('a category frame refetches the categories and the products', async () => {
  await renderSmallCatalog();
  mockCatalog([buildProduct({ categoryId: 'Sides' })], [buildCategory('Sides')]);

  await receiveFrame(CATEGORIES_FRAME);

  expect(screen.getByText('Sides')).toBeOnTheScreen();
  expect(getProductNames()).toEqual(['Hummus']);
});

test("a discount that ends at the store's midnight leaves the list", async () => {
  await renderSmallCatalog();
  mockCatalog([buildProduct()]);

  await receiveFrame({ type: 'pong', data: { serverTime: '2027-01-11T21:00:05Z' } });
  await advanceTime(1000);
  await settleRequests();

  expect(screen.queryByText('SAR 40.00')).toBeNull();
});

describe('while the WebSocket is down', () => {
  beforeEach(async () => {
    mockCatalog(smallCatalog);
    await renderApp('/products', { isSocketOpen: false });
  });

  test('the list is polled', async () => {
    mockCatalog([buildProduct({ name: 'Tea' })]);

    await advanceTime(10_000);

    expect(getProductNames()).toEqual(['Tea']);
  });

  test('a hidden list is not polled', async () => {
    await pressControl('Store', 'tab');
    api.resetHistory();

    await advanceTime(10_000);

    expect(countListRequests()).toBe(0);
  });
});
