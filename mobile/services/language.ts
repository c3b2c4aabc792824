import type { Language } from '@jaras/api-client';
import { getLocales } from 'expo-localization';

import { getAdapters } from '@/adapters';
import { activateLanguage, isRtl } from '@/services/i18n';
import { usePreferencesStore } from '@/stores/preferences';

export async function restoreLanguage(): Promise<void> {
  const deviceLanguage = getLocales()[0].languageCode === 'ar' ? 'ar' : 'en';
  await activateLanguage(usePreferencesStore.getState().language ?? deviceLanguage);
  await getAdapters().applyLayoutDirection(isRtl());
}

/** Saves `language` and restarts the app in it. `useAccountSync` then tells the server. */
export async function switchLanguage(language: Language): Promise<void> {
  await usePreferencesStore.setState({ language });
  await restoreLanguage();
}
