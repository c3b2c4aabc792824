import { normalizeTypedText } from '@/utils/typedInput';

import type { SearchableOption } from './regions';

// Latin accents, tatweel, and Arabic diacritics, which after NFD include the hamza on a letter.
const IGNORED_MARK = /[\u0300-\u036F\u0640\u064B-\u065F\u0670]/g;

interface IndexedOption extends SearchableOption {
  sortKey: string;
  searchText: string;
}

function normalizeSearchText(text: string): string {
  return normalizeTypedText(text)
    .normalize('NFD')
    .replace(IGNORED_MARK, '')
    .replace(/ى/g, 'ي')
    .replace(/ة/g, 'ه')
    .toLowerCase();
}

/** Sorts `options` by label, with `selectedValue` first, and normalizes their keywords once. */
export function indexOptions(options: SearchableOption[], selectedValue: string): IndexedOption[] {
  return options
    .map((option) => ({
      ...option,
      sortKey: option.value === selectedValue ? '' : normalizeSearchText(option.label),
      searchText: normalizeSearchText(option.keywords.join(' ')),
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}

/** Returns the options that contain every word of `query`. */
export function searchOptions(options: IndexedOption[], query: string): SearchableOption[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return options.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}
