import * as client from '@jaras/api-client';

import { canReadQuery, isFilteredByPermissions } from '@/utils/account/queryAccess';
import { ORDERED_PERMISSIONS, togglePermission } from '@/utils/team/permissions';

import { buildMembership, STORE_ID } from '../support/account';
import { buildPage } from '../support/api';
import { cafeMembership } from '../support/team';

const record = { storeId: STORE_ID };

describe.each([
  ['orders', client.getListOrdersQueryKey(STORE_ID), []],
  ['orders', client.getGetOrderCountsQueryKey(STORE_ID), {}],
  ['orders', client.getGetOrderQueryKey('order-1'), record],
  ['orders', client.getListMessagesQueryKey('order-1'), { pages: [buildPage([record])] }],
  ['products', client.getListProductsQueryKey(STORE_ID), []],
  ['products', client.getGetProductQueryKey('product-1'), record],
  ['products', client.getListCategoriesQueryKey(STORE_ID), []],
  ['settings', client.getListZonesQueryKey(STORE_ID), []],
  ['finance', client.getGetBalanceQueryKey(STORE_ID), {}],
  ['finance', client.getListLedgerEntriesQueryKey(STORE_ID), []],
  ['finance', client.getGetStatementQueryKey(STORE_ID), {}],
  ['finance', client.getListInvoicesQueryKey(STORE_ID), []],
  ['reviews', client.getListReviewsQueryKey(STORE_ID), []],
  ['reviews', client.getGetReviewQueryKey('review-1'), record],
] as const)('the %s query %j', (permission, queryKey, data) => {
  function canReadWithPermissions(permissions: client.Permission[]) {
    const memberships = [cafeMembership, buildMembership({ role: 'staff', permissions })];
    return canReadQuery(memberships, queryKey, data);
  }

  test('is kept with its permission', () => {
    expect(canReadWithPermissions([permission])).toBe(true);
  });

  test('is erased with every other permission', () => {
    expect(canReadWithPermissions(togglePermission(ORDERED_PERMISSIONS, permission))).toBe(false);
  });
});

test('a former owner cannot read the team', () => {
  const queryKey = client.getListMembershipsQueryKey(STORE_ID);

  expect(canReadQuery([buildMembership({ role: 'staff' })], queryKey, [])).toBe(false);
});

describe("a store's details", () => {
  const queryKey = client.getGetStoreQueryKey(STORE_ID);

  test('need no permission', () => {
    expect(canReadQuery([buildMembership({ permissions: [] })], queryKey, {})).toBe(true);
  });

  test('need a membership', () => {
    expect(canReadQuery([cafeMembership], queryKey, {})).toBe(false);
  });
});

test.each([
  [client.getListNotificationsQueryKey(STORE_ID)],
  [client.getGetUnreadNotificationCountQueryKey(STORE_ID)],
  [client.getGetTodaySummaryQueryKey(STORE_ID)],
  [client.getListUnansweredOrdersQueryKey()],
])('the response of %j depends on permissions', (queryKey) => {
  expect(isFilteredByPermissions(queryKey)).toBe(true);
});
