import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';

import { usePreferencesStore } from '@/stores/preferences';

import { buildMembership } from '../support/account';
import { api, buildErrorBody, getRequestBodies } from '../support/api';
import { fillFields } from '../support/fields';
import { pressControl, renderApp } from '../support/renderApp';
import { cafeMembership, mockMemberships } from '../support/team';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const REDEMPTION_URL = '/auth/redeem-invite';
const typedFields = {
  'Invite code': 'k7m2qx',
  'E-mail': 'omar@example.com',
  Password: 'password-1',
};
const expectedBody = {
  code: 'K7M2QX',
  email: 'omar@example.com',
  password: 'password-1',
  language: 'en',
};

async function renderSignedOutForm() {
  const memberships = [buildMembership(), cafeMembership];
  const app = await renderApp('/sign-in', { isSignedIn: false, memberships });
  await pressControl('I have an invite code');
  await fillFields({ ...typedFields, 'Your name': 'Omar' });
  return app;
}

beforeEach(() => api.onPost(REDEMPTION_URL).reply(200, { token: 'new-token', storeId: 'cafe' }));

test('a new account sends its name', async () => {
  await renderSignedOutForm();

  await pressControl('Join the store');

  expect(getRequestBodies('post', REDEMPTION_URL)).toEqual([
    { ...expectedBody, displayName: 'Omar' },
  ]);
});

test('an existing account sends no name, so a mistyped e-mail registers nobody', async () => {
  await renderSignedOutForm();
  await pressControl('I already have an account', 'switch');

  await pressControl('Join the store');

  expect(getRequestBodies('post', REDEMPTION_URL)).toEqual([expectedBody]);
});

test('the joined store opens, and not the first one', async () => {
  const app = await renderSignedOutForm();

  await pressControl('Join the store');

  expect(app.getPathname()).toBe('/');
  expect(usePreferencesStore.getState().activeStoreId).toBe('cafe');
});

test('a registered e-mail switches the form to the existing account', async () => {
  api.onPost(REDEMPTION_URL).reply(401, buildErrorBody('invalid_credentials'));
  await renderSignedOutForm();

  await pressControl('Join the store');

  expect(screen.getByRole('switch')).toBeChecked();
  expect(screen.getByText(/already has an account. Enter its password/)).toBeOnTheScreen();
});

test('a retry after the account failed to load does not redeem the code again', async () => {
  const app = await renderSignedOutForm();
  api.onGet('/me').networkError();
  await pressControl('Join the store');
  mockMemberships([cafeMembership]);

  await pressControl('Join the store');

  expect(getRequestBodies('post', REDEMPTION_URL)).toHaveLength(1);
  expect(app.getPathname()).toBe('/');
});

test('a signed-in user without a store joins and has no screen to go back to', async () => {
  const app = await renderApp('/account', { memberships: [] });
  await pressControl('Join a store');
  await fillFields({ 'Invite code': 'K7M2QX' });
  mockMemberships([{ ...cafeMembership, permissions: ['products'] }]);

  await pressControl('Join the store');

  expect(app.getPathname()).toBe('/products');
  expect(router.canGoBack()).toBe(false);
});

test('an incomplete code is explained before any request', async () => {
  await renderApp('/join-store');
  await fillFields({ 'Invite code': 'K7M' });

  await pressControl('Join the store');

  expect(screen.getByText('Fill in all 6 boxes.')).toBeOnTheScreen();
  expect(getRequestBodies('post', REDEMPTION_URL)).toEqual([]);
});

test('Paste takes the code from a copied message', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('Open the app and enter:\nK7M2QX');
  await renderApp('/join-store');

  await pressControl('Paste');

  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M2QX');
});
