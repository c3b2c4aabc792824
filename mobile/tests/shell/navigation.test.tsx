import { screen } from '@testing-library/react-native';

import { buildAccount, buildMembership, USER_ID } from '../support/account';
import { api } from '../support/api';
import { receiveFrame, renderApp } from '../support/renderApp';

const staffMembership = buildMembership({ role: 'staff', permissions: ['products', 'reviews'] });

test('a signed-out user starts at Sign in', async () => {
  await renderApp('/', { isSignedIn: false });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a user without a store starts at Create store', async () => {
  const app = await renderApp('/', { memberships: [] });

  expect(app.getPathname()).toBe('/create-store');
});

test('a member without the orders permission starts at their first tab', async () => {
  const app = await renderApp('/', { memberships: [staffMembership] });

  expect(app.getPathname()).toBe('/products');
});

test('a link to a forbidden screen opens a permitted one', async () => {
  const app = await renderApp('/team', { memberships: [staffMembership] });

  expect(app.getPathname()).toBe('/products');
});

test('a withdrawn permission removes its tab at once', async () => {
  await renderApp('/store');
  expect(screen.getByRole('tab', { name: 'Finance' })).toBeOnTheScreen();
  api.onGet('/me').reply(200, buildAccount([staffMembership]));

  await receiveFrame({ type: 'membership.updated', data: { userId: USER_ID } });

  expect(screen.queryByRole('tab', { name: 'Finance' })).toBeNull();
});

test('tabs are translated', async () => {
  await renderApp('/store', { language: 'ar' });

  expect(screen.getByRole('tab', { name: 'المتجر' })).toBeSelected();
});
