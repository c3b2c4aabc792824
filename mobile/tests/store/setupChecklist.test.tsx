import { screen } from '@testing-library/react-native';

import { buildMembership, STORE_ID } from '../support/account';
import { testAdapters } from '../support/adapters';
import { mockOrders } from '../support/orderScreens';
import { pressControl, receiveFrame, renderApp } from '../support/renderApp';
import { mockSetupProgress } from '../support/store';
import { mockStoreAndZones } from '../support/zones';

const CHECKLIST_TITLE = 'Get your store ready';

beforeEach(() => {
  testAdapters.push.getPermission.mockResolvedValue('undetermined');
  mockOrders([]);
  mockStoreAndZones([]);
  mockSetupProgress();
});

test('an open step leads to its editor', async () => {
  const app = await renderApp('/');

  await pressControl('Draw a delivery zone');

  expect(app.getPathname()).toBe('/settings/zones/new');
});

test('a completed step leads to its list', async () => {
  mockSetupProgress({ hasZone: true });
  const app = await renderApp('/');

  await pressControl('Draw a delivery zone: done');

  expect(app.getPathname()).toBe('/settings/zones');
});

test('a step completed on another phone is marked as done', async () => {
  await renderApp('/');
  mockSetupProgress({ hasSavedHours: true });

  await receiveFrame({ type: 'store.updated', data: { storeId: STORE_ID } });

  expect(screen.getByRole('button', { name: 'Set your working hours: done' })).toBeOnTheScreen();
  expect(screen.getByText('1 of 4')).toBeOnTheScreen();
});

test('the alerts step is done when the permission is granted', async () => {
  testAdapters.push.getPermission.mockResolvedValue('granted');

  await renderApp('/');

  expect(screen.getByRole('button', { name: 'Turn on order alerts: done' })).toBeOnTheScreen();
});

test('a store without self-delivery has no zone step', async () => {
  mockStoreAndZones([], { selfDeliveryEnabled: false });

  await renderApp('/');

  expect(screen.getByText('0 of 3')).toBeOnTheScreen();
  expect(screen.queryByText('Draw a delivery zone')).toBeNull();
});

test('a member sees only the steps that their permissions allow', async () => {
  const membership = buildMembership({ role: 'staff', permissions: ['orders', 'products'] });

  await renderApp('/', { memberships: [membership] });

  expect(screen.getByText('Add your first product')).toBeOnTheScreen();
  expect(screen.queryByText('Set your working hours')).toBeNull();
});

test.each([
  ['every step is done', { hasSavedHours: true, hasProduct: true, hasZone: true }],
  ['the store has an order', { hasOrder: true }],
])('the checklist is hidden once %s', async (_condition, progress) => {
  testAdapters.push.getPermission.mockResolvedValue('granted');
  await renderApp('/');
  expect(screen.getByText(CHECKLIST_TITLE)).toBeOnTheScreen();
  mockSetupProgress(progress);

  await receiveFrame({ type: 'store.updated', data: { storeId: STORE_ID } });

  expect(screen.queryByText(CHECKLIST_TITLE)).toBeNull();
});
