import { getGetStoreQueryKey, type StoreRead } from '@jaras/api-client';
import { act, screen } from '@testing-library/react-native';

import { queryClient } from '@/services/queryClient';
import { selectStore } from '@/stores/preferences';

import { buildMembership, buildStore, STORE_ID, STORE_URL } from '../support/account';
import { api, getRequestBodies } from '../support/api';
import { fillField } from '../support/fields';
import { pressControl, receiveFrame, renderApp, settleRequests } from '../support/renderApp';
import { mockSetupProgress } from '../support/store';
import { dragMapPoint, NORTH_EAST } from '../support/zones';

jest.mock('@/services/images', () => ({
  ...jest.requireActual('@/services/images'),
  chooseImages: async () => ['file:///logo.png'],
}));

async function renderProfile(overrides: Partial<StoreRead> = {}) {
  api.onGet(STORE_URL).reply(200, buildStore(overrides));
  api.onPatch(STORE_URL).reply(({ data }) => [200, buildStore(JSON.parse(data))]);
  return renderApp('/settings/profile');
}

async function receiveStoreUpdate(overrides: Partial<StoreRead>) {
  api.onGet(STORE_URL).reply(200, buildStore(overrides));
  await receiveFrame({ type: 'store.updated', data: { storeId: STORE_ID } });
}

test('saving sends only the edited field and closes the screen', async () => {
  const app = await renderProfile();

  await fillField('Store name', 'Dar Al Shawarma');
  await pressControl('Save');

  expect(getRequestBodies('patch', STORE_URL)).toEqual([{ name: 'Dar Al Shawarma' }]);
  expect(app.getPathname()).toBe('/');
});

test('an update from another phone keeps typed text and is not overwritten', async () => {
  await renderProfile();
  await fillField('Store name', 'Dar Al Shawarma');

  await receiveStoreUpdate({ addressText: 'Al Malqa' });
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Al Malqa');
  await pressControl('Save');

  expect(getRequestBodies('patch', STORE_URL)).toEqual([{ name: 'Dar Al Shawarma' }]);
});

test('unsaved changes stay guarded after an update from another phone', async () => {
  await renderProfile();
  await fillField('Store name', 'Dar Al Shawarma');
  await receiveStoreUpdate({ addressText: 'Al Malqa' });

  await pressControl('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test("typed text does not carry over to another store's profile", async () => {
  const secondStore = buildStore({ id: 'store-2', name: 'Qahwa' });
  queryClient.setQueryData(getGetStoreQueryKey(secondStore.id), secondStore);
  api.onGet(STORE_URL).reply(200, buildStore());
  const memberships = [buildMembership(), buildMembership({ storeId: secondStore.id })];
  await renderApp('/settings/profile', { memberships });
  await fillField('Store name', 'Dar Al Shawarma');

  act(() => selectStore(secondStore.id));
  await settleRequests();

  expect(screen.getByLabelText('Store name')).toHaveDisplayValue('Qahwa');
});

test('a dragged pin is saved', async () => {
  await renderProfile();

  await pressControl('Move the pin');
  dragMapPoint('store', NORTH_EAST);
  await pressControl('Confirm location');
  await pressControl('Save');

  expect(getRequestBodies('patch', STORE_URL)).toEqual([NORTH_EAST]);
});

test('a failed save shows the error and keeps the input', async () => {
  await renderProfile();
  api.onPatch(STORE_URL).timeout();

  await fillField('Store name', 'Dar Al Shawarma');
  await pressControl('Save');

  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Store name')).toHaveDisplayValue('Dar Al Shawarma');
});

test('the currency is locked after the first order', async () => {
  mockSetupProgress({ hasOrder: true });

  await renderProfile();

  expect(screen.getByRole('button', { name: 'Currency: Saudi Riyal' })).toBeDisabled();
});

test('a category that the app does not list is shown as saved', async () => {
  await renderProfile({ category: 'Fish market' });

  expect(screen.getByRole('button', { name: 'Category: Fish market' })).toBeOnTheScreen();
});

test('a failed logo upload is saved on retry', async () => {
  await renderProfile();
  api.onPost('/media').reply(503);
  await pressControl('Add a logo');
  await pressControl('Choose from gallery');
  api.onPost('/media').reply(200, { url: '/media/logo-1' });

  await pressControl('Retry upload');

  expect(getRequestBodies('patch', STORE_URL)).toEqual([{ logoUrl: '/media/logo-1' }]);
  expect(screen.getByRole('button', { name: 'Change logo' })).toBeEnabled();
});

test('the logo is deleted after a confirmation', async () => {
  await renderProfile({ logoUrl: '/media/logo-1' });

  await pressControl('Delete logo');
  await pressControl('Delete');

  expect(getRequestBodies('patch', STORE_URL)).toEqual([{ logoUrl: null }]);
});
