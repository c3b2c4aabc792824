import { getGetOrderQueryKey, getListNotificationsQueryKey } from '@jaras/api-client';
import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';

import { queryClient } from '@/services/queryClient';
import { PERSISTED_QUERY, startQueryPersistence } from '@/services/queryPersistence';

import { buildMembership, buildStore, STORE_ID, USER_ID } from '../support/account';
import { testAdapters } from '../support/adapters';
import { api } from '../support/api';
import { fillFields } from '../support/fields';
import { buildOrder } from '../support/orders';
import { pressControl, renderApp, setNetworkState, settleRequests } from '../support/renderApp';
import {
  cafeMembership,
  mockMemberships,
  readStoredData,
  receiveMemberships,
} from '../support/team';

const memberships = [buildMembership({ role: 'staff' }), cafeMembership];
const productsMembership = buildMembership({ role: 'staff', permissions: ['products'] });

function cacheOrder(id: string, storeId: string) {
  return queryClient.prefetchQuery({
    queryKey: getGetOrderQueryKey(id),
    queryFn: () => buildOrder({ id, storeId }),
    ...PERSISTED_QUERY,
  });
}

test.each([
  ['the membership', [cafeMembership]],
  ['the orders permission', [productsMembership, cafeMembership]],
])(
  "losing %s erases only that store's orders, in memory and on disk",
  async (_, remainingMemberships) => {
    await startQueryPersistence(USER_ID);
    await renderApp('/account', { memberships });
    await cacheOrder('lost-order', STORE_ID);
    await cacheOrder('kept-order', 'cafe');
    expect(await readStoredData()).toContain('lost-order');

    await receiveMemberships(remainingMemberships);

    expect(queryClient.getQueryData(getGetOrderQueryKey('lost-order'))).toBeUndefined();
    expect(await readStoredData()).not.toContain('lost-order');
    expect(await readStoredData()).toContain('kept-order');
  },
);

test('losing a permission erases the cached alerts', async () => {
  await renderApp('/account', { memberships });
  const queryKey = getListNotificationsQueryKey(STORE_ID);
  queryClient.setQueryData(queryKey, { pages: [], pageParams: [] });

  await receiveMemberships([productsMembership, cafeMembership]);

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

test('losing the orders permission erases the cached chat photos', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  await renderApp('/account', { memberships });

  await receiveMemberships([productsMembership, cafeMembership]);

  expect(clearDiskCache).toHaveBeenCalled();
});

test('losing the finance permission deletes the shared statements and invoices', async () => {
  await renderApp('/account', { memberships });

  await receiveMemberships([{ ...productsMembership, permissions: ['orders'] }, cafeMembership]);

  expect(testAdapters.files.deleteTemporaryFiles).toHaveBeenCalled();
});

test('a lost permission is named', async () => {
  await renderApp('/store', { memberships: [productsMembership] });

  await receiveMemberships([{ ...productsMembership, permissions: ['orders'] }]);

  expect(
    screen.getByText('You no longer have access to Products at Bayt Al Shawarma.'),
  ).toBeOnTheScreen();
});

test('a removal while offline is applied after reconnecting', async () => {
  const app = await renderApp('/');
  await setNetworkState(false);
  mockMemberships([]);

  await setNetworkState(true);

  expect(screen.getByText('You no longer have access to Bayt Al Shawarma.')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/create-store');
});

test('a loss cancels the open confirmation', async () => {
  await renderApp('/account/leave-store', { memberships });
  await pressControl('Leave store: Bayt Al Shawarma');
  expect(screen.getByText('Leave Bayt Al Shawarma?')).toBeOnTheScreen();

  await receiveMemberships([cafeMembership]);

  expect(screen.queryByText('Leave Bayt Al Shawarma?')).toBeNull();
});

describe('with an unsaved store form', () => {
  async function renderEditedProfile() {
    api.onGet(`/stores/${STORE_ID}`).reply(200, buildStore());
    const app = await renderApp('/store', { memberships });
    queryClient.setQueryData(['/stores/cafe'], buildStore({ id: 'cafe' }));
    act(() => router.push('/settings/profile'));
    await settleRequests();
    await fillFields({ 'Store name': 'Edited name' });
    return app;
  }

  test('a removal closes the form, which must not be saved to the next store', async () => {
    const app = await renderEditedProfile();

    await receiveMemberships([cafeMembership]);

    expect(app.getPathname()).toBe('/');
    expect(router.canDismiss()).toBe(false);
  });

  test('a removal from another store keeps the form', async () => {
    await renderEditedProfile();

    await receiveMemberships(memberships.slice(0, 1));

    expect(screen.getByLabelText('Store name')).toHaveDisplayValue('Edited name');
  });
});
