import { screen } from '@testing-library/react-native';

import { api, buildErrorBody, getRequestBodies } from '../support/api';
import { fillFields } from '../support/fields';
import { pressControl, renderApp } from '../support/renderApp';

const email = 'huda+shop@example.com';

async function renderNewPasswordForm() {
  api.onPost('/auth/forgot-password').reply(204);
  const app = await renderApp('/sign-in', { isSignedIn: false });
  await fillFields({ 'E-mail': email });
  await pressControl('Forgot password?');
  await pressControl('Send code');
  await fillFields({ 'Code from the e-mail': '٠٤٢٩١٧', 'New password': 'new-password' });
  return app;
}

test('a reset uses the e-mail typed at Sign in, and signs in', async () => {
  api.onPost('/auth/reset-password').reply(200, { token: 'new-token' });
  const app = await renderNewPasswordForm();

  await pressControl('Save and sign in');

  expect(getRequestBodies('post', '/auth/reset-password')).toEqual([
    { email, code: '042917', newPassword: 'new-password' },
  ]);
  expect(app.getPathname()).toBe('/');
});

test('a wrong code keeps the new password', async () => {
  api.onPost('/auth/reset-password').reply(422, buildErrorBody('invalid_reset_code'));
  await renderNewPasswordForm();

  await pressControl('Save and sign in');

  expect(screen.getByText('This code is wrong or expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('new-password');
});

test('requesting a new code clears the outdated one', async () => {
  await renderNewPasswordForm();

  await pressControl('Send a new code');

  expect(getRequestBodies('post', '/auth/forgot-password')).toEqual([{ email }, { email }]);
  expect(screen.getByLabelText('Code from the e-mail')).toHaveDisplayValue('');
});

test('a server without e-mail is reported instead of asking for a code', async () => {
  api.onPost('/auth/forgot-password').reply(409, buildErrorBody('mail_not_configured'));
  await renderApp('/reset-password?email=huda@example.com', { isSignedIn: false });

  await pressControl('Send code');

  expect(screen.getByText(/E-mail isn't set up/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Code from the e-mail')).toBeNull();
});
