import type { Language } from '@jaras/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  /** Null until the user chooses; the phone's language applies meanwhile. */
  language: Language | null;
  /** The owner of the stored session token. */
  userId: string | null;
  activeStoreId: string | null;
}

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ language: null, userId: null, activeStoreId: null }), {
    name: 'jaras/preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function selectStore(storeId: string): void {
  usePreferencesStore.setState({ activeStoreId: storeId });
}
