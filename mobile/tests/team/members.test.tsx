import { screen } from '@testing-library/react-native';

import { STORE_ID } from '../support/account';
import { api, buildErrorBody } from '../support/api';
import { pressControl, receiveFrame, renderApp, setNetworkState } from '../support/renderApp';
import { buildMember, mockTeam } from '../support/team';

const MEMBER_URL = '/memberships/membership-2';

async function renderMember() {
  const app = await renderApp('/team');
  await pressControl(/Omar/);
  return app;
}

beforeEach(() => mockTeam([buildMember()]));

test('the owner is listed but cannot be edited or removed', async () => {
  await renderApp('/team');

  expect(screen.getByText('Huda')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Huda/ })).toBeNull();
});

test('saved permissions show in the list', async () => {
  const member = buildMember({ permissions: ['orders', 'finance'] });
  api.onPatch(MEMBER_URL, { permissions: member.permissions }).reply(200, member);
  await renderMember();
  await pressControl('Finance', 'switch');
  await pressControl('Reviews', 'switch');

  await pressControl('Save');

  expect(screen.getByRole('button', { name: /Omar/ })).toHaveTextContent(/Orders.*Finance$/);
});

test('a failed save keeps the edited permissions', async () => {
  api.onPatch(MEMBER_URL).reply(500, buildErrorBody('internal_error'));
  await renderMember();
  await pressControl('Finance', 'switch');

  await pressControl('Save');

  expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Finance' })).toBeChecked();
});

test('going back with edited permissions asks first', async () => {
  await renderMember();
  await pressControl('Finance', 'switch');

  await pressControl('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a confirmed removal returns to the list without the member', async () => {
  api.onDelete(MEMBER_URL).reply(204);
  await renderMember();
  await pressControl('Remove from team');
  expect(api.history.delete).toEqual([]);

  await pressControl('Remove');

  expect(screen.getByText('1 member')).toBeOnTheScreen();
});

test('a member who leaves while their screen is open is reported', async () => {
  await renderMember();
  mockTeam([]);

  await receiveFrame({ type: 'team.updated', data: { storeId: STORE_ID } });

  expect(screen.getByText('No longer on the staff')).toBeOnTheScreen();
});

test('writes are disabled offline', async () => {
  await renderMember();
  await pressControl('Finance', 'switch');

  await setNetworkState(false);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Remove from team' })).toBeDisabled();
});
