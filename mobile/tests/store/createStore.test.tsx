import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { usePreferencesStore } from '@/stores/preferences';

import { buildAccount, buildMembership, buildStore } from '../support/account';
import { api, getRequestBodies } from '../support/api';
import { fillField } from '../support/fields';
import { pressControl, renderApp, setNetworkState } from '../support/renderApp';
import { expectReusedRequestId } from '../support/retries';
import { tapMap } from '../support/zones';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{ languageCode: 'en', currencyCode: 'USD' }],
}));

const newMembership = buildMembership({ storeId: 'store-2', storeName: 'Qahwa' });

function setPhoneTimeZone(timeZone: string) {
  (getCalendars as jest.Mock).mockReturnValue([{ timeZone }]);
}

function mockCreation(memberships = [newMembership]) {
  api
    .onPost('/stores')
    .reply(({ data }) => [200, buildStore({ ...JSON.parse(data), id: 'store-2' })]);
  api.onGet('/me').reply(200, buildAccount(memberships));
}

async function fillDetails() {
  await fillField('Store name', ' Qahwa ');
  await fillField('Phone', '٠٥٠١٢٣٤٥٦٧');
  await fillField('Address', 'Tahlia Street');
  await pressControl('Category: Choose');
  await pressControl('Café and juices', 'radio');
}

async function submitCompleteForm() {
  await fillDetails();
  await pressControl('Set the pin on the map');
  tapMap({ lat: 24.71, lng: 46.68 });
  await pressControl('Confirm location');
  await pressControl('Create store');
}

beforeEach(() => setPhoneTimeZone('Asia/Riyadh'));

test('creating the first store sends its details and opens Orders', async () => {
  const app = await renderApp('/', { memberships: [] });
  mockCreation();

  await submitCompleteForm();

  expect(getRequestBodies('post', '/stores')).toEqual([
    {
      name: 'Qahwa',
      phone: '0501234567',
      category: 'cafe',
      addressText: 'Tahlia Street',
      lat: 24.71,
      lng: 46.68,
      timezone: 'Asia/Riyadh',
      currency: 'SAR',
      requestId: expect.any(String),
    },
  ]);
  expect(app.getPathname()).toBe('/');
});

test('an added store becomes the active one', async () => {
  const app = await renderApp('/create-store');
  mockCreation([buildMembership(), newMembership]);

  await submitCompleteForm();

  expect(usePreferencesStore.getState().activeStoreId).toBe('store-2');
  expect(app.getPathname()).toBe('/');
});

test('a store is not created without a pin', async () => {
  await renderApp('/', { memberships: [] });
  await fillDetails();

  await pressControl('Create store');

  expect(screen.getByRole('alert')).toHaveTextContent("Set your store's pin on the map.");
  expect(getRequestBodies('post', '/stores')).toEqual([]);
});

test('a retried creation reuses its requestId and keeps the edits made since', async () => {
  await renderApp('/', { memberships: [] });
  api.onPost('/stores').timeout();
  await submitCompleteForm();
  const [firstBody] = getRequestBodies('post', '/stores');
  api.onPost('/stores').reply(200, buildStore({ ...firstBody, id: 'store-2' }));

  await fillField('Store name', 'Qahwa House');
  await pressControl('Create store');

  expectReusedRequestId('/stores');
  expect(getRequestBodies('patch', '/stores/store-2')).toEqual([{ name: 'Qahwa House' }]);
});

test('the default currency follows the chosen time zone', async () => {
  await renderApp('/', { memberships: [] });

  await pressControl('Time zone: Riyadh');
  await fillField('Search by city or country', 'egypt');
  await pressControl(/Cairo/, 'radio');

  expect(screen.getByRole('button', { name: 'Currency: Egyptian Pound' })).toBeOnTheScreen();
});

test('a chosen currency is kept when the time zone changes', async () => {
  await renderApp('/', { memberships: [] });
  await pressControl('Currency: Saudi Riyal');
  await fillField('Search by currency or country', 'usd');
  await pressControl(/US Dollar/, 'radio');

  await pressControl('Time zone: Riyadh');
  await fillField('Search by city or country', 'beirut');
  await pressControl(/Beirut/, 'radio');

  expect(screen.getByRole('button', { name: 'Currency: US Dollar' })).toBeOnTheScreen();
});

test('an unknown phone time zone leaves the field empty', async () => {
  setPhoneTimeZone('GMT+03:00');

  await renderApp('/', { memberships: [] });

  expect(screen.getByRole('button', { name: 'Time zone: Choose' })).toBeOnTheScreen();
});

test('a user without a store has no back button', async () => {
  await renderApp('/', { memberships: [] });

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test.each([
  ['/join-store', /Join a store/],
  ['/account', 'Account'],
])('a user without a store can open %s', async (pathname, buttonName) => {
  const app = await renderApp('/', { memberships: [] });

  await pressControl(buttonName);

  expect(app.getPathname()).toBe(pathname);
});

test('creation is disabled while offline', async () => {
  await renderApp('/', { memberships: [] });

  await setNetworkState(false);

  expect(screen.getByRole('button', { name: 'Create store' })).toBeDisabled();
});
