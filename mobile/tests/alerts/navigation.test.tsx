import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { usePreferencesStore } from '@/stores/preferences';

import { buildMembership, buildStore, STORE_ID } from '../support/account';
import { testAdapters } from '../support/adapters';
import { emitPush, mockUnansweredOrders, TWO_MEMBERSHIPS } from '../support/alerts';
import { api } from '../support/api';
import { buildOrder } from '../support/orders';
import { pressControl, renderApp, settleRequests } from '../support/renderApp';

const OTHER_STORE_TAP = {
  action: 'opened',
  data: { type: 'new_order', storeId: 'store-2', refId: 'order-1' },
} as const;

function getSelectedStoreId() {
  return usePreferencesStore.getState().activeStoreId;
}

async function openEditedProfileForm() {
  api.onGet(`/stores/${STORE_ID}`).reply(200, buildStore());
  const app = await renderApp('/store', { memberships: TWO_MEMBERSHIPS });
  act(() => router.push('/settings/profile'));
  await settleRequests();
  fireEvent.changeText(screen.getByDisplayValue('Bayt Al Shawarma'), 'New name');
  await settleRequests();
  return app;
}

test("the banner names another store's order and switches to it", async () => {
  mockUnansweredOrders([buildOrder({ storeId: 'store-2' })]);
  const app = await renderApp('/store', { memberships: TWO_MEMBERSHIPS });

  await pressControl(/Just arrived · Corner Cafe/);

  expect(app.getPathname()).toBe('/orders/order-1');
  expect(getSelectedStoreId()).toBe('store-2');
});

test('on an unanswered order, the banner leads to the next one', async () => {
  mockUnansweredOrders([buildOrder(), buildOrder({ id: 'order-2' })]);
  const app = await renderApp('/orders/order-1');

  await pressControl(/2 new orders/);

  expect(app.getPathname()).toBe('/orders/order-2');
});

test('a tap that starts the app opens the order, with the tabs beneath it', async () => {
  testAdapters.push.onNotification.mockImplementationOnce((listener) => {
    listener(OTHER_STORE_TAP);
    return () => {};
  });

  const app = await renderApp('/', { memberships: TWO_MEMBERSHIPS });

  expect(app.getPathname()).toBe('/orders/order-1');
  expect(getSelectedStoreId()).toBe('store-2');
  expect(router.canGoBack()).toBe(true);
});

test('a tap opens an order although the store on screen does not permit orders', async () => {
  const memberships = [
    buildMembership({ role: 'staff', permissions: ['products'] }),
    TWO_MEMBERSHIPS[1]!,
  ];
  const app = await renderApp('/store', { memberships });

  await emitPush(OTHER_STORE_TAP);

  expect(app.getPathname()).toBe('/orders/order-1');
});

test('an unsaved form that the user keeps prevents the store switch', async () => {
  await openEditedProfileForm();

  await emitPush(OTHER_STORE_TAP);
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue('New name')).toBeOnTheScreen();
  expect(getSelectedStoreId()).not.toBe('store-2');
});

test("discarding an unsaved form continues to the other store's order", async () => {
  const app = await openEditedProfileForm();

  await emitPush(OTHER_STORE_TAP);
  await pressControl('Discard');

  expect(app.getPathname()).toBe('/orders/order-1');
});

test('an alert of a store that the user has left is explained', async () => {
  const app = await renderApp('/store');

  await emitPush(OTHER_STORE_TAP);

  expect(screen.getByText(/no longer have access/)).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/store');
});

test.each([{ type: 'test' }, { ...OTHER_STORE_TAP.data, type: 'future_type' }, undefined])(
  'a tap with the data %j opens nothing',
  async (data) => {
    const app = await renderApp('/store', { memberships: TWO_MEMBERSHIPS });

    await emitPush({ action: 'opened', data });

    expect(app.getPathname()).toBe('/store');
  },
);
