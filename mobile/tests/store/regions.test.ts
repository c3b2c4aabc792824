import { activateLanguage } from '@/services/i18n';
import { containsArabic } from '@/utils/script';
import { indexOptions, searchOptions } from '@/utils/store/optionSearch';
import {
  getTimeZoneCity,
  listCurrencyOptions,
  listTimeZoneOptions,
  suggestCurrency,
} from '@/utils/store/regions';
import { getWallClock } from '@/utils/storeTime';

function searchValues(query: string, options = listTimeZoneOptions()) {
  return searchOptions(indexOptions(options, ''), query).map(({ value }) => value);
}

test.each([
  [' SAUDI ', 'Asia/Riyadh'],
  ['القاهره', 'Africa/Cairo'],
  ['الاردن', 'Asia/Amman'],
  ['sao paulo', 'America/Sao_Paulo'],
  ['eritrea', 'Africa/Asmera'],
])('searching time zones for "%s" finds %s', (query, expectedId) => {
  expect(searchValues(query)).toEqual([expectedId]);
});

test('a currency is found by a country that uses it', () => {
  expect(searchValues('germany', listCurrencyOptions())).toEqual(['EUR']);
});

test('the selected option is listed first', () => {
  const options = indexOptions(listTimeZoneOptions(), 'Asia/Riyadh');

  expect(options.slice(0, 2).map(({ label }) => label)).toEqual(['Riyadh', 'Abidjan']);
});

test('every time zone has an Arabic city', async () => {
  await activateLanguage('ar');

  expect(listTimeZoneOptions().filter(({ label }) => !containsArabic(label))).toEqual([]);
});

test('Intl accepts every listed time zone', () => {
  expect(() => listTimeZoneOptions().forEach(({ value }) => getWallClock(0, value))).not.toThrow();
});

test.each(['Asia/Kolkata', 'Asia/Calcutta'])('the renamed zone %s is recognized', (timeZoneId) => {
  expect(getTimeZoneCity(timeZoneId)).toBe('Kolkata');
});

test.each([
  ['Asia/Dubai', 'USD', 'AED'],
  ['Asia/Hebron', 'JOD', 'JOD'],
  ['UTC', 'GBP', 'GBP'],
])('time zone %s with the preferred currency %s suggests %s', (timeZoneId, code, expectedCode) => {
  expect(suggestCurrency(timeZoneId, code)).toBe(expectedCode);
});
