// Hermes has no Intl.PluralRules, which i18next needs for the six Arabic plural forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import type { Language } from '@jaras/api-client';

import { createTranslator } from '@/locales';

const translator = createTranslator('en');

/**
 * Changing the language restarts the app, so components call `t` without subscribing to it.
 * Never call it at module level: the language is set after the modules load.
 */
export const { t } = translator;

export function getLanguage(): Language {
  return translator.language as Language;
}

export function isRtl(): boolean {
  return getLanguage() === 'ar';
}

export async function activateLanguage(language: Language): Promise<void> {
  await translator.changeLanguage(language);
}
