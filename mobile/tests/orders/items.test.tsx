import { screen } from '@testing-library/react-native';

import { buildMembership } from '../support/account';
import { api, buildErrorBody, getRequestBodies } from '../support/api';
import { buildOrder, buildOrderItem } from '../support/orders';
import { buildOrderAt, mockOrders, TRANSITION_URL } from '../support/orderScreens';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const SHAWARMA_URL = '/orders/order-1/items/item-1';
const FRIES_URL = '/orders/order-1/items/item-2';
const fries = buildOrderItem({
  id: 'item-2',
  productId: 'product-2',
  nameSnapshot: 'Fries',
  qty: 1,
});

beforeEach(() => mockOrders([buildOrder({ items: [buildOrderItem(), fries], itemCount: 3 })]));

test('reducing an item shows the new total', async () => {
  api.onPatch(SHAWARMA_URL).reply(200, buildOrder({ version: 2, total: '33.00' }));
  await renderApp('/orders/order-1');

  await pressControl('Reduce or remove Chicken shawarma');
  await pressControl('Reduce to 1');

  expect(getRequestBodies('patch', SHAWARMA_URL)).toEqual([
    { qty: 1, requestId: expect.any(String) },
  ]);
  expect(screen.getByText('SAR 33.00')).toBeOnTheScreen();
});

test('removing an item can mark its product unavailable in the same request', async () => {
  await renderApp('/orders/order-1');

  await pressControl('Reduce or remove Fries');
  await pressControl('Unavailable for the rest of today', 'radio');
  await pressControl('Remove item');

  expect(getRequestBodies('patch', FRIES_URL)).toMatchObject([
    { qty: 0, markUnavailable: 'rest_of_today' },
  ]);
});

test('a member without the products permission cannot mark a product unavailable', async () => {
  await renderApp('/orders/order-1', {
    memberships: [buildMembership({ role: 'staff', permissions: ['orders'] })],
  });

  await pressControl('Reduce or remove Fries');

  expect(screen.queryByRole('radio')).toBeNull();
});

test.each([
  ['new', 'Reject order', 'rejected'],
  ['preparing', 'Cancel order', 'cancelled'],
] as const)('removing the last item of a %s order is "%s"', async (stage, label, toStatus) => {
  mockOrders([buildOrderAt(stage, { items: [fries], itemCount: 1 })]);
  await renderApp('/orders/order-1');

  await pressControl('Reduce or remove Fries');
  await pressControl(label);

  expect(getRequestBodies('post', TRANSITION_URL)).toMatchObject([
    { toStatus, reason: 'Out of item' },
  ]);
});

test('removing the last item can mark its product unavailable', async () => {
  mockOrders([buildOrder({ items: [fries], itemCount: 1 })]);
  await renderApp('/orders/order-1');

  await pressControl('Reduce or remove Fries');
  await pressControl('Unavailable for the rest of today', 'radio');
  await pressControl('Reject order');

  expect(getRequestBodies('put', '/products/product-2/availability')).toEqual([
    { available: false, restOfToday: true },
  ]);
});

describe('an acceptance that fails for stock', () => {
  async function failAcceptance() {
    const products = [
      { productId: 'product-1', name: 'Chicken shawarma', requestedQty: 2, availableQty: 1 },
      { productId: 'product-2', name: 'Fries', requestedQty: 1, availableQty: 0 },
    ];
    api.onPost(TRANSITION_URL).reply(409, buildErrorBody('insufficient_stock', { products }));
    const app = await renderApp('/');
    await pressControl(/^Accept/);
    return app;
  }

  test('names each short item', async () => {
    await failAcceptance();

    for (const text of [
      'Chicken shawarma',
      '2 ordered · 1 in stock',
      'Fries',
      '1 ordered · 0 in stock',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('can be repeated after the items are reduced to the stock', async () => {
    const oneShawarma = buildOrderItem({ qty: 1 });
    await failAcceptance();
    api.onPatch(SHAWARMA_URL).reply(200, buildOrder({ version: 2, items: [oneShawarma, fries] }));
    api.onPatch(FRIES_URL).reply(200, buildOrder({ version: 3, items: [oneShawarma] }));
    api.onPost(TRANSITION_URL).reply(200, buildOrderAt('preparing', { version: 4 }));

    await pressControl('Reduce to 1');
    await advanceTime(600);
    await pressControl('Remove item');
    expect(screen.getAllByText('The order now fits your stock')).toHaveLength(2);
    await pressControl('Accept · 20 min');

    expect(screen.getByRole('tab', { name: 'Preparing (1)' })).toBeOnTheScreen();
  });

  test("links to the short product's stock", async () => {
    const app = await failAcceptance();
    api.onPatch(FRIES_URL).reply(200, buildOrder({ version: 2 }));
    await pressControl('Remove item');

    await pressControl('Update stock');

    expect(app.getPathname()).toBe('/catalog/product-1');
  });
});
