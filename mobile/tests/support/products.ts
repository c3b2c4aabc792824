import type { CategoryRead, ProductRead } from '@jaras/api-client';

import { STORE_ID } from './account';
import { api, buildErrorBody, buildPage } from './api';
import { receiveFrame } from './renderApp';

export const PRODUCTS_URL = `/stores/${STORE_ID}/products`;
export const CATEGORIES_URL = `/stores/${STORE_ID}/categories`;
export const PRODUCT_URL = '/products/product-1';

export function buildProduct(overrides: Partial<ProductRead> = {}): ProductRead {
  return {
    id: 'product-1',
    storeId: STORE_ID,
    categoryId: null,
    name: 'Hummus',
    description: '',
    imageUrls: [],
    price: '50.00',
    discountedPrice: '50.00',
    available: true,
    availableQty: null,
    soldOut: false,
    discountType: 'none',
    discountValue: '0.00',
    discountStart: null,
    discountEnd: null,
    discountState: 'none',
    trackStock: false,
    stockQty: 0,
    reservedQty: 0,
    stockLevel: 'untracked',
    unavailableUntil: null,
    updatedAt: '2027-01-11T08:00:00Z',
    ...overrides,
  };
}

export function buildTrackedProduct(stockQty: number, overrides: Partial<ProductRead> = {}) {
  return buildProduct({ trackStock: true, stockLevel: 'in_stock', stockQty, ...overrides });
}

/** The category's id is its name. */
export function buildCategory(name: string): CategoryRead {
  return { id: name, storeId: STORE_ID, name, sortOrder: 0, productCount: 2 };
}

/** Serves `products` in pages. A search matches the end of a name. */
export function mockCatalog(products: ProductRead[], categories: CategoryRead[] = []) {
  api.onGet(PRODUCTS_URL).reply(({ params: { cursor = 0, limit, search = '' } }) => {
    const matches = products.filter(({ name }) => name.endsWith(search));
    const endIndex = Number(cursor) + limit;
    const nextCursor = endIndex < matches.length ? String(endIndex) : null;
    return [200, buildPage(matches.slice(Number(cursor), endIndex), nextCursor)];
  });
  api.onGet(PRODUCT_URL).reply(
    200,
    products.find(({ id }) => id === 'product-1'),
  );
  api.onGet(CATEGORIES_URL).reply(200, buildPage(categories));
}

export function countListRequests() {
  return api.history.get.filter(({ url }) => url === PRODUCTS_URL).length;
}

function receiveProductFrame(productId: string) {
  return receiveFrame({
    type: 'products.updated',
    data: { storeId: STORE_ID, productIds: [productId] },
  });
}

export async function receiveProductChange(product: ProductRead) {
  api.onGet(`/products/${product.id}`).reply(200, product);
  await receiveProductFrame(product.id);
}

export async function receiveProductDeletion(productId: string) {
  api.onGet(`/products/${productId}`).reply(404, buildErrorBody('not_found'));
  await receiveProductFrame(productId);
}
