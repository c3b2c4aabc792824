import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '@/adapters/tokenStorage';

const STORAGE_KEY = 'jaras.sessionToken';
// iOS can launch the app while the phone is locked, and the token must be readable then.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  // Android rejects every read of an entry that it cannot decrypt. Signing in replaces the entry.
  loadToken: () => SecureStore.getItemAsync(STORAGE_KEY, OPTIONS).catch(() => null),
  saveToken: (token) => SecureStore.setItemAsync(STORAGE_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
