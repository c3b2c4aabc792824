import { screen } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferences';

import { buildAccount, buildMembership } from '../support/account';
import { testAdapters } from '../support/adapters';
import { api, buildErrorBody, getRequestBodies } from '../support/api';
import { fillFields } from '../support/fields';
import { pressControl, renderApp } from '../support/renderApp';
import { cafeMembership } from '../support/team';

async function submitPasswordChange() {
  const app = await renderApp('/account');
  await pressControl('Change password');
  await fillFields({ 'Current password': 'old-password', 'New password': 'new-password' });
  await pressControl('Save');
  return app;
}

test('a user without a store can join one, add one or sign out', async () => {
  await renderApp('/account', { memberships: [] });

  for (const name of ['Join a store', 'Add a store', 'Sign out']) {
    expect(screen.getByRole('button', { name })).toBeEnabled();
  }
});

test('switching store opens the first tab permitted there', async () => {
  const app = await renderApp('/account', {
    memberships: [buildMembership(), { ...cafeMembership, permissions: ['reviews'] }],
  });

  await pressControl(/Noor Cafe/, 'radio');

  expect(usePreferencesStore.getState().activeStoreId).toBe('cafe');
  expect(app.getPathname()).toBe('/reviews');
});

test('choosing Arabic applies the right-to-left layout', async () => {
  await renderApp('/account');
  await pressControl(/Language/);

  await pressControl(/العربية/, 'radio');

  expect(testAdapters.applyLayoutDirection).toHaveBeenCalledWith(true);
});

test('a saved name shows on Account', async () => {
  const account = buildAccount();
  api
    .onPatch('/me')
    .reply(({ data }) => [200, { ...account, user: { ...account.user, ...JSON.parse(data) } }]);
  await renderApp('/account');
  await pressControl('Change name');
  await fillFields({ 'Your name': 'Huda Salem' });

  await pressControl('Save');

  expect(screen.getByText('Huda Salem')).toBeOnTheScreen();
});

test('a password change returns to Account', async () => {
  api.onPost('/auth/change-password').reply(204);

  const app = await submitPasswordChange();

  expect(getRequestBodies('post', '/auth/change-password')).toEqual([
    { currentPassword: 'old-password', newPassword: 'new-password' },
  ]);
  expect(app.getPathname()).toBe('/account');
});

test('a wrong current password keeps the new one', async () => {
  api.onPost('/auth/change-password').reply(422, buildErrorBody('wrong_password'));

  await submitPasswordChange();

  expect(screen.getByText('The password is wrong.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('new-password');
});
