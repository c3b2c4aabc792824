import { act, screen } from '@testing-library/react-native';

import { startQueryPersistence } from '@/services/queryPersistence';
import { restoreSession } from '@/services/session';
import {
  countUnsentMessages,
  discardUnsentMessages,
  useChatOutboxStore,
} from '@/stores/chatOutbox';
import { usePreferencesStore } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';

import { STORE_ID, USER_ID } from '../support/account';
import { testAdapters } from '../support/adapters';
import { api } from '../support/api';
import { pressControl, renderApp, setNetworkState, settleRequests } from '../support/renderApp';
import { readStoredData } from '../support/team';

const { loadToken, deleteToken } = testAdapters.tokenStorage;

function getLogoutAuthorizations() {
  return api.history.post
    .filter(({ url }) => url === '/auth/logout')
    .map(({ headers }) => headers?.Authorization);
}

async function signOutOffline() {
  const app = await renderApp('/account');
  await setNetworkState(false);
  await pressControl('Sign out');
  return app;
}

beforeEach(() => {
  api.onPost('/auth/logout').reply(204);
  loadToken.mockResolvedValue('token-1');
  usePreferencesStore.setState({ userId: USER_ID });
  discardUnsentMessages(USER_ID);
});

test('signing out works offline', async () => {
  const app = await signOutOffline();

  expect(app.getPathname()).toBe('/sign-in');
});

test('the token is revoked and deleted when the network returns', async () => {
  await signOutOffline();
  expect(deleteToken).not.toHaveBeenCalled();

  await setNetworkState(true);

  expect(getLogoutAuthorizations()).toEqual(['Bearer token-1']);
  expect(deleteToken).toHaveBeenCalled();
});

test("a late revocation keeps the next session's token", async () => {
  await signOutOffline();
  loadToken.mockResolvedValue('token-2');

  await setNetworkState(true);

  expect(getLogoutAuthorizations()).toEqual(['Bearer token-1']);
  expect(deleteToken).not.toHaveBeenCalled();
});

test('a restart resumes a failed revocation and stays signed out', async () => {
  api.onPost('/auth/logout').networkError();
  await renderApp('/account');
  await pressControl('Sign out');
  api.onPost('/auth/logout').reply(204);

  await restoreSession();
  await settleRequests();

  expect(useSessionStore.getState().session).toBeNull();
  expect(deleteToken).toHaveBeenCalledTimes(1);
});

test('signing out erases the stored cache', async () => {
  await startQueryPersistence(USER_ID);
  await renderApp('/account');
  expect(await readStoredData()).toContain('Bayt Al Shawarma');

  await pressControl('Sign out');

  expect(await readStoredData()).not.toContain('Bayt Al Shawarma');
});

describe('with an unsent message', () => {
  beforeEach(async () => {
    await renderApp('/account');
    await setNetworkState(false);
    const message = {
      userId: USER_ID,
      storeId: STORE_ID,
      orderId: 'order-1',
      clientId: 'id-1',
      text: 'On the way',
    };
    act(() => void useChatOutboxStore.setState({ messages: [message] }));
    await pressControl('Sign out');
  });

  test('declining keeps the session and the message', async () => {
    expect(screen.getByText("1 message hasn't been sent")).toBeOnTheScreen();

    await pressControl('Stay signed in');

    expect(useSessionStore.getState().session).not.toBeNull();
    expect(countUnsentMessages(USER_ID)).toBe(1);
  });

  test('confirming discards the message', async () => {
    await pressControl('Delete and sign out');

    expect(useSessionStore.getState().session).toBeNull();
    expect(countUnsentMessages(USER_ID)).toBe(0);
  });
});
