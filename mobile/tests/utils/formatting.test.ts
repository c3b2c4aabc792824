import { activateLanguage, t } from '@/services/i18n';
import { synchronizeClock } from '@/services/serverClock';
import {
  formatClockTime,
  formatFutureInstant,
  formatPastInstant,
  getToday,
} from '@/utils/dateFormat';
import { formatMoney } from '@/utils/numberFormat';

test("a time is shown in the store's time zone", () => {
  expect(formatClockTime('2027-01-11T21:05:00Z', 'Asia/Riyadh')).toBe('12:05\u00A0AM');
});

test.each([
  ['2027-01-11T18:00:00Z', 'today at 9:00\u00A0PM'],
  ['2027-01-11T23:00:00Z', 'tomorrow at 2:00\u00A0AM'],
  ['2027-01-17T08:00:00Z', 'Sunday at 11:00\u00A0AM'],
  ['2027-02-08T14:00:00Z', '8 Feb at 5:00\u00A0PM'],
])('the future instant %s reads %p', (instant, expected) => {
  expect(formatFutureInstant(instant, 'Asia/Riyadh')).toBe(expected);
});

test('a date in another year names the year', () => {
  expect(formatPastInstant('2026-12-31T19:48:00Z', 'Asia/Riyadh')).toBe(
    '31 Dec 2026, 10:48\u00A0PM',
  );
});

test("today follows the server's clock, not the phone's", () => {
  synchronizeClock('2027-01-12T09:00:00Z');

  expect(getToday('Asia/Riyadh')).toBe('2027-01-12');
});

test('an amount keeps its digit order beside an Arabic currency symbol', async () => {
  await activateLanguage('ar');

  expect(formatMoney('1039.24', 'SAR')).toBe('\u20661,039.24\u2069\u00A0ر.س');
});

test.each([
  [1, 'دقيقة'],
  [2, 'دقيقتين'],
  [5, '5 دقائق'],
  [20, '20 دقيقة'],
])('%i minutes take their Arabic plural form', async (count, expected) => {
  await activateLanguage('ar');

  expect(t('common.time.minutes', { count })).toBe(expected);
});
