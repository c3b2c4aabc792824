import type { Language } from '@jaras/api-client';
import { test as base, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createTranslator } from '@/locales';

import { API_URL } from './environment';
import { PREVIEW_STORAGE_KEYS } from '../../dev/preview/storageKeys';

export interface AppOptions {
  language: Language;
  apiUrl: string;
}

/** Opens `path` in the app, signed in as `user` unless that is null. */
type OpenApp = (user: { token: string; id: string } | null, path?: string) => Promise<Page>;

interface AppFixtures {
  t: TFunction;
  /** Uses the test's own `page`. */
  openApp: OpenApp;
  /** Uses a new browser context, which stands for another phone. */
  openSecondDevice: OpenApp;
}

function createAppOpener({ language, apiUrl }: AppOptions, getPage: () => Promise<Page>): OpenApp {
  return async (user, path = '/') => {
    const page = await getPage();
    page.on('pageerror', (error) => expect.soft(error, 'uncaught error in the app').toBeNull());
    const preferences = { state: { language, userId: user?.id ?? null }, version: 1 };
    await page.addInitScript(
      (entries) => {
        // Only on the first load, so that a reload keeps what the app has stored.
        if (localStorage.length === 0) Object.assign(localStorage, entries);
      },
      {
        'jaras/preferences': JSON.stringify(preferences),
        [PREVIEW_STORAGE_KEYS.apiUrl]: apiUrl,
        [PREVIEW_STORAGE_KEYS.direction]: language === 'ar' ? 'rtl' : 'ltr',
        [PREVIEW_STORAGE_KEYS.token]: user?.token ?? '',
      },
    );
    // Without `navigator.connection`, NetInfo uses the events that `setOffline` fires.
    await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'connection'));
    await page.goto(path);
    return page;
  };
}

export const test = base.extend<AppOptions & AppFixtures>({
  language: ['en', { option: true }],
  apiUrl: [API_URL, { option: true }],
  t: ({ language }, provide) => provide(createTranslator(language).t),
  openApp: ({ language, apiUrl, page }, provide) =>
    provide(createAppOpener({ language, apiUrl }, async () => page)),
  async openSecondDevice({ language, apiUrl, browser }, provide) {
    const context = await browser.newContext();
    await provide(createAppOpener({ language, apiUrl }, () => context.newPage()));
    await context.close();
  },
});

export { expect };
