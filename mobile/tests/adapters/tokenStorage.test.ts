import nativeStore from 'expo-secure-store/build/ExpoSecureStore';

import { secureTokenStorage } from '@/adapters/device/tokenStorage';

// The preset mocks only the native module, so expo-secure-store's own key validation runs.
beforeEach(() => {
  const entries = new Map<string, string>();
  nativeStore.getValueWithKeyAsync.mockImplementation((key: string) => entries.get(key) ?? null);
  nativeStore.deleteValueWithKeyAsync.mockImplementation((key: string) => entries.delete(key));
  nativeStore.setValueWithKeyAsync.mockImplementation((value: string, key: string) =>
    entries.set(key, value),
  );
});

test('a saved token is loaded', async () => {
  await secureTokenStorage.saveToken('token-1');

  expect(await secureTokenStorage.loadToken()).toBe('token-1');
});

test('a deleted token loads as null', async () => {
  await secureTokenStorage.saveToken('token-1');

  await secureTokenStorage.deleteToken();

  expect(await secureTokenStorage.loadToken()).toBeNull();
});

test('the token is readable on a locked phone and is not restored to another', async () => {
  await secureTokenStorage.saveToken('token-1');

  expect(nativeStore.setValueWithKeyAsync).toHaveBeenCalledWith('token-1', expect.any(String), {
    keychainAccessible: nativeStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('an undecryptable token loads as null', async () => {
  nativeStore.getValueWithKeyAsync.mockRejectedValue(new Error('Could not decrypt the value'));

  expect(await secureTokenStorage.loadToken()).toBeNull();
});
