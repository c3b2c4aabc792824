import type { SelectOption } from '@/components/ui/SelectField';
import currencies from '@/constants/generated/currencies.json';
import timeZones from '@/constants/generated/timeZones.json';
import { getLanguage } from '@/services/i18n';

type TimeZone = (typeof timeZones)[number];

export interface SearchableOption extends SelectOption<string> {
  /** Names and codes in both languages. */
  keywords: string[];
}

export function findTimeZone(timeZoneId: string | null): TimeZone | undefined {
  return timeZones.find(({ id, ianaId }) => id === timeZoneId || ianaId === timeZoneId);
}

/** The translated city of `timeZoneId`, or the identifier itself if it has no city, as `UTC`. */
export function getTimeZoneCity(timeZoneId: string): string {
  return findTimeZone(timeZoneId)?.city[getLanguage()] ?? timeZoneId;
}

export function getCurrencyName(currencyCode: string): string {
  return currencies.find(({ code }) => code === currencyCode)?.name[getLanguage()] ?? currencyCode;
}

/** Returns `preferredCode` unless the country of `timeZoneId` uses only other currencies. */
export function suggestCurrency(timeZoneId: string, preferredCode: string): string {
  const codes: string[] = findTimeZone(timeZoneId)?.currencies ?? [];
  return codes.includes(preferredCode) ? preferredCode : (codes[0] ?? preferredCode);
}

export function listTimeZoneOptions(): SearchableOption[] {
  return timeZones.map(({ id, ianaId, city, country }) => ({
    value: id,
    label: city[getLanguage()],
    hint: country[getLanguage()],
    keywords: [ianaId, city.en, city.ar, country.en, country.ar],
  }));
}

export function listCurrencyOptions(): SearchableOption[] {
  return currencies.map(({ code, name }) => {
    const countryNames = timeZones
      .filter((timeZone) => timeZone.currencies.some((currency) => currency === code))
      .flatMap(({ country }) => [country.en, country.ar]);
    return {
      value: code,
      label: name[getLanguage()],
      hint: code,
      keywords: [code, name.en, name.ar, ...new Set(countryNames)],
    };
  });
}
