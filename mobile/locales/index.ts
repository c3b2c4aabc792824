import type { Language } from '@jaras/api-client';
import { createInstance, type i18n } from 'i18next';

import { isolateOppositeScript } from '@/utils/script';

import { ar } from './ar';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language's name in its own script. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ar: 'العربية' };

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { en: { translation: en }, ar: { translation: ar } },
    interpolation: {
      escape: (value) => isolateOppositeScript(value, translator.language === 'ar'),
    },
  });
  return translator;
}
