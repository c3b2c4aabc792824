import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales, type Locale } from 'expo-localization';

import { getLanguage } from '@/services/i18n';
import { restoreLanguage, switchLanguage } from '@/services/language';

import { testAdapters } from '../support/adapters';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function setDeviceLanguage(languageCode: string) {
  jest.mocked(getLocales).mockReturnValue([{ languageCode } as Locale]);
}

test.each([
  ['ar', 'ar'],
  ['ur', 'en'],
])('a phone in %s starts the app in %s', async (deviceLanguage, expectedLanguage) => {
  setDeviceLanguage(deviceLanguage);

  await restoreLanguage();

  expect(getLanguage()).toBe(expectedLanguage);
  expect(testAdapters.applyLayoutDirection).toHaveBeenCalledWith(expectedLanguage === 'ar');
});

test("a chosen language overrides the phone's", async () => {
  setDeviceLanguage('ar');

  await switchLanguage('en');

  expect(getLanguage()).toBe('en');
});

test('the app does not reload until the chosen language is stored', async () => {
  setDeviceLanguage('en');
  jest
    .mocked(AsyncStorage.setItem)
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 100)));

  void switchLanguage('ar');
  await jest.advanceTimersByTimeAsync(99);
  expect(testAdapters.applyLayoutDirection).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(testAdapters.applyLayoutDirection).toHaveBeenCalledWith(true);
});
