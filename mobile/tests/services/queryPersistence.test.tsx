import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, type QueryKey } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { getOpenOrdersKey } from '@/hooks/orders/orderCache';
import { queryClient } from '@/services/queryClient';
import {
  eraseQueryCache,
  PERSISTED_QUERY,
  startQueryPersistence,
} from '@/services/queryPersistence';

import { STORE_ID, USER_ID } from '../support/account';
import { countActiveAlarms, mockUnansweredOrders, UNANSWERED_URL } from '../support/alerts';
import { api, buildPage } from '../support/api';
import { buildOrder } from '../support/orders';
import { advanceTime, renderApp } from '../support/renderApp';

const STORAGE_KEY = 'jaras/query-cache';

beforeEach(() => startQueryPersistence(USER_ID));
afterEach(() => focusManager.setFocused(true));

async function cacheData(queryKey: QueryKey, data: unknown) {
  await queryClient.prefetchQuery({ queryKey, queryFn: () => data, ...PERSISTED_QUERY });
  jest.advanceTimersByTime(1);
}

/** Arabic letters take two bytes each. */
function createText(byteCount: number) {
  return 'ش'.repeat(byteCount / 2);
}

function countWrites() {
  return jest.mocked(AsyncStorage.setItem).mock.calls.filter(([key]) => key === STORAGE_KEY).length;
}

async function saveAndRestore(userId = USER_ID) {
  await jest.advanceTimersByTimeAsync(1000);
  queryClient.clear();
  await startQueryPersistence(userId);
}

function listCachedKeys() {
  return queryClient.getQueriesData({}).map(([queryKey]) => queryKey);
}

test('only queries that opt in are restored', async () => {
  await cacheData(['saved'], 1);
  queryClient.setQueryData(['unsaved'], 2);

  await saveAndRestore();

  expect(queryClient.getQueriesData({})).toEqual([[['saved'], 1]]);
});

test("another user's cache is discarded", async () => {
  await cacheData(['saved'], 1);

  await saveAndRestore('user-2');

  expect(listCachedKeys()).toEqual([]);
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
});

test('a full cache keeps the account, the open orders and then the most recent', async () => {
  const queryKeys = [['/me'], getOpenOrdersKey(STORE_ID), ['oldest'], ['older'], ['newest']];
  for (const queryKey of queryKeys) {
    await cacheData(queryKey, createText(350_000));
  }

  await saveAndRestore();

  expect(listCachedKeys()).toEqual([['/me'], getOpenOrdersKey(STORE_ID), ['newest']]);
  expect(Buffer.byteLength((await AsyncStorage.getItem(STORAGE_KEY))!)).toBeLessThan(1_250_000);
});

test.each([
  [100, 5],
  [500_000, 2],
])('a list with pages of %i bytes keeps its first %i', async (byteCount, expectedPageCount) => {
  const pageParams = [0, 1, 2, 3, 4, 5, 6];
  const pages = pageParams.map((index) => ({ index, text: createText(byteCount) }));
  await cacheData(['list'], { pages, pageParams });

  await saveAndRestore();

  const expectedParams = pageParams.slice(0, expectedPageCount);
  expect(queryClient.getQueryData(['list'])).toMatchObject({
    pages: expectedParams.map((index) => ({ index })),
    pageParams: expectedParams,
  });
});

test('data whose refetch failed is restored without the error', async () => {
  await cacheData(['saved'], 1);
  const queryFn = () => Promise.reject(new Error('Refetch failure'));
  await queryClient.prefetchQuery({
    queryKey: ['saved'],
    queryFn,
    staleTime: 0,
    ...PERSISTED_QUERY,
  });

  await saveAndRestore();

  expect(queryClient.getQueryState(['saved'])).toMatchObject({ data: 1, error: null });
});

test('a burst of changes is written once', async () => {
  for (let index = 0; index < 200; index += 1) {
    await cacheData(['order', index], index);
  }

  await jest.advanceTimersByTimeAsync(5000);

  expect(countWrites()).toBe(1);
});

test('a scheduled save runs at once when the app leaves the foreground', async () => {
  await cacheData(['saved'], 1);

  focusManager.setFocused(false);

  expect(countWrites()).toBe(1);
});

test('a save scheduled before sign-out never runs', async () => {
  await cacheData(['first'], 1);
  await jest.advanceTimersByTimeAsync(1000);
  await cacheData(['second'], 2);

  await eraseQueryCache();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
});

test.each([
  ['truncated', () => AsyncStorage.setItem(STORAGE_KEY, '{"buster":')],
  [
    'unreadable',
    () => jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Row too big')),
  ],
])('a cache that is %s is replaced', async (_description, damageCache) => {
  const logSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  logSpies.forEach((spy) => spy.mockImplementation());
  await damageCache();

  await startQueryPersistence(USER_ID);
  logSpies.forEach((spy) => spy.mockRestore());
  await cacheData(['saved'], 1);
  await saveAndRestore();

  expect(listCachedKeys()).toEqual([['saved']]);
});

test('cached orders show before any response, and do not sound', async () => {
  const ordersUrl = `/stores/${STORE_ID}/orders`;
  api.onGet(ordersUrl).reply(200, buildPage([buildOrder()]));
  mockUnansweredOrders([buildOrder()]);
  const app = await renderApp('/');
  await advanceTime(1000);
  app.unmount();
  await saveAndRestore();
  [ordersUrl, UNANSWERED_URL].forEach((url) => api.onGet(url).reply(() => new Promise(() => {})));

  await renderApp('/', { isSocketOpen: false });

  expect(screen.getByText(/#1048/)).toBeOnTheScreen();
  expect(countActiveAlarms()).toBe(0);
});
