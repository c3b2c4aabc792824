import type { Permission } from '@jaras/api-client';
import { screen } from '@testing-library/react-native';

import { buildMembership, buildStore, STORE_ID, STORE_URL } from '../support/account';
import { api, buildPage } from '../support/api';
import { buildClosedAvailability, mockSchedule } from '../support/hours';
import { pressControl, receiveFrame, renderApp } from '../support/renderApp';

const PATHS_BY_ROW = {
  'Edit store profile': '/settings/profile',
  'Working hours': '/settings/hours',
  'Preparation time': '/settings/preparation',
  'Pickup and delivery': '/settings/fulfilment',
  'Delivery zones': '/settings/zones',
  Team: '/team',
  Account: '/account',
};
const ROW_NAMES = Object.keys(PATHS_BY_ROW);

beforeEach(() => mockSchedule());

test.each(Object.entries(PATHS_BY_ROW))('%s opens %s', async (rowName, expectedPath) => {
  const app = await renderApp('/store');

  await pressControl(rowName);

  expect(app.getPathname()).toBe(expectedPath);
});

describe.each<[Permission, boolean, string[]]>([
  ['products', false, ['Account']],
  ['orders', true, ['Account']],
  ['settings', true, ROW_NAMES.filter((name) => name !== 'Team')],
])('staff with %s', (permission, hasSwitch, expectedRows) => {
  beforeEach(async () => {
    const membership = buildMembership({ role: 'staff', permissions: [permission] });
    await renderApp('/store', { memberships: [membership] });
  });

  test('see only the permitted rows', () => {
    expect(ROW_NAMES.filter((name) => screen.queryByRole('button', { name }))).toEqual(
      expectedRows,
    );
  });

  test('see the status switch only if they may use it', () => {
    expect(screen.queryByRole('tab', { name: 'Busy' }) !== null).toBe(hasSwitch);
  });
});

test('each row summarizes its current settings', async () => {
  api.onGet(`${STORE_URL}/zones`).reply(200, buildPage([]));
  api.onGet(`${STORE_URL}/memberships`).reply(200, buildPage([buildMembership()]));

  await renderApp('/store');

  for (const subtitle of [
    'Owner · Al Olaya, Riyadh',
    'Open until 10:00 PM',
    'Usually 15 min',
    'Draw a zone to start delivering.',
    'No zones yet',
    '1 member',
    'English · Alerts on',
  ]) {
    expect(screen.getByText(subtitle)).toBeOnTheScreen();
  }
});

test('the summaries update on a store.updated frame', async () => {
  await renderApp('/store');
  mockSchedule({ availability: buildClosedAvailability({ opensAt: '2027-01-17T08:00:00Z' }) });
  api.onGet(STORE_URL).reply(200, buildStore({ selfDeliveryEnabled: false }));

  await receiveFrame({ type: 'store.updated', data: { storeId: STORE_ID } });

  expect(screen.getByText('Closed, opens Sunday at 11:00 AM')).toBeOnTheScreen();
  expect(screen.getByText('Pickup only')).toBeOnTheScreen();
});
