import { screen } from '@testing-library/react-native';

import { buildAccount, USER_ID } from '../support/account';
import { testAdapters } from '../support/adapters';
import { api, buildErrorBody, getRequestBodies } from '../support/api';
import { fillFields } from '../support/fields';
import { pressControl, receiveFrame, renderApp } from '../support/renderApp';

async function submitSignInForm(email: string) {
  await fillFields({ 'E-mail': email, Password: 'correct-password' });
  await pressControl('Sign in');
}

function refetchAccount() {
  return receiveFrame({ type: 'membership.updated', data: { userId: USER_ID } });
}

test('signing in stores the token and opens Orders', async () => {
  api.onPost('/auth/login').reply(200, { token: 'new-token' });
  const app = await renderApp('/sign-in', { isSignedIn: false });

  await submitSignInForm('huda@example.com');

  expect(testAdapters.tokenStorage.saveToken).toHaveBeenCalledWith('new-token');
  expect(app.getPathname()).toBe('/');
});

test('an incomplete e-mail is explained before any request', async () => {
  await renderApp('/sign-in', { isSignedIn: false });

  await submitSignInForm('huda@');

  expect(screen.getByText('Enter a full e-mail address.')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/auth/login')).toEqual([]);
});

test('a refused sign-in keeps the typed e-mail', async () => {
  api.onPost('/auth/login').reply(401, buildErrorBody('invalid_credentials'));
  await renderApp('/sign-in', { isSignedIn: false });

  await submitSignInForm('huda@example.com');

  expect(screen.getByText('The e-mail or password is wrong.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('huda@example.com');
});

test('a 401 returns to Sign in and says why', async () => {
  const app = await renderApp('/store');
  api.onGet('/me').reply(401, buildErrorBody('unauthenticated'));

  await refetchAccount();

  expect(app.getPathname()).toBe('/sign-in');
  expect(screen.getByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  expect(testAdapters.tokenStorage.deleteToken).toHaveBeenCalled();
});

test('a network failure keeps the session', async () => {
  const app = await renderApp('/store');
  api.onGet('/me').networkError();

  await refetchAccount();

  expect(app.getPathname()).toBe('/store');
});

function mockArabicAccount() {
  const account = buildAccount();
  api.onGet('/me').reply(200, { ...account, user: { ...account.user, language: 'ar' } });
  api.onPatch('/me').reply(200, account);
}

test("signing in saves the app's language on the server", async () => {
  api.onPost('/auth/login').reply(200, { token: 'new-token' });
  await renderApp('/sign-in', { isSignedIn: false });
  mockArabicAccount();

  await submitSignInForm('huda@example.com');

  expect(getRequestBodies('patch', '/me')).toEqual([{ language: 'en' }]);
});

test('a language chosen later on another phone is not overwritten', async () => {
  await renderApp('/store');
  mockArabicAccount();

  await refetchAccount();

  expect(getRequestBodies('patch', '/me')).toEqual([]);
});
