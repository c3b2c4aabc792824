import { screen } from '@testing-library/react-native';

import { buildMembership, STORE_ID } from '../support/account';
import { api, buildErrorBody } from '../support/api';
import { fillFields } from '../support/fields';
import { pressControl, renderApp } from '../support/renderApp';
import { buildMember, cafeMembership, mockMemberships, mockTeam } from '../support/team';

async function submitDeletion() {
  await fillFields({ Password: 'correct-password' });
  await pressControl('Delete account');
  await pressControl('Delete for good');
}

async function submitArchival() {
  await pressControl('Archive store: Bayt Al Shawarma');
  await pressControl('Archive store');
}

test('leaving a store is not reported as a removal', async () => {
  api.onDelete('/memberships/cafe-membership').reply(204);
  await renderApp('/account/leave-store', { memberships: [cafeMembership] });
  await pressControl('Leave store: Noor Cafe');
  mockMemberships([]);

  await pressControl('Leave store');

  expect(screen.getByText('You have no stores')).toBeOnTheScreen();
  expect(screen.getByText('You left Noor Cafe')).toBeOnTheScreen();
});

test('archiving a store with open orders leads to them', async () => {
  api.onPost(`/stores/${STORE_ID}/archive`).reply(409, buildErrorBody('store_has_open_orders'));
  const app = await renderApp('/account/leave-store');
  await submitArchival();

  await pressControl('Orders');

  expect(app.getPathname()).toBe('/');
});

test('only owned stores block a deletion', async () => {
  await renderApp('/account/delete', { memberships: [buildMembership(), cafeMembership] });

  expect(screen.getByText('Bayt Al Shawarma')).toBeOnTheScreen();
  expect(screen.queryByText('Noor Cafe')).toBeNull();
  expect(screen.queryByLabelText('Password')).toBeNull();
});

test('archiving the owned store unblocks the deletion', async () => {
  api.onPost(`/stores/${STORE_ID}/archive`).reply(204);
  await renderApp('/account/delete', { memberships: [buildMembership(), cafeMembership] });
  mockMemberships([cafeMembership]);

  await submitArchival();

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

test('transferring the owned store returns to an unblocked deletion', async () => {
  mockTeam([buildMember()]);
  api.onPost('/memberships/membership-2/transfer-ownership').reply(200, buildMember());
  await renderApp('/account/delete', { memberships: [cafeMembership, buildMembership()] });
  await pressControl('Transfer ownership: Bayt Al Shawarma');
  await pressControl(/Omar/, 'radio');
  await pressControl('Transfer ownership');
  mockMemberships([cafeMembership, buildMembership({ role: 'staff' })]);

  await pressControl('Transfer');

  expect(screen.getByText('Omar is now the owner')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

test('a refusal lists an owned store that the cached account lacked', async () => {
  const stores = [{ id: STORE_ID, name: 'Bayt Al Shawarma' }];
  api.onPost('/auth/delete-account').reply(409, buildErrorBody('account_owns_stores', { stores }));
  await renderApp('/account/delete', { memberships: [] });
  mockMemberships([buildMembership()]);

  await submitDeletion();

  expect(screen.getByRole('button', { name: 'Archive store: Bayt Al Shawarma' })).toBeEnabled();
});

test('a deletion returns to Sign in', async () => {
  api.onPost('/auth/delete-account', { password: 'correct-password' }).reply(204);
  const app = await renderApp('/account/delete', { memberships: [] });

  await submitDeletion();

  expect(app.getPathname()).toBe('/sign-in');
  expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
});
