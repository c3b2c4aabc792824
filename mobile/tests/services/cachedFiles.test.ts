import { endSession, revokeSession } from '@/services/session';
import { useSessionStore } from '@/stores/session';

import { USER_ID } from '../support/account';
import { testAdapters } from '../support/adapters';

test.each([
  ['signing out', revokeSession],
  ['a refused token', endSession],
])('%s deletes shared documents and chosen photos', async (_cause, closeSession) => {
  useSessionStore.setState({ session: { token: 'token-1', userId: USER_ID } });

  await closeSession();

  expect(testAdapters.files.deleteTemporaryFiles).toHaveBeenCalled();
});
