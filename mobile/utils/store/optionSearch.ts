import { createSearchKey, createSearchPredicate } from '@/utils/search';

import type { SearchableOption } from './regions';

interface IndexedOption extends SearchableOption {
  sortKey: string;
  searchKey: string;
}

/** Sorts `options` by label, with `selectedValue` first, and normalizes their keywords once. */
export function indexOptions(options: SearchableOption[], selectedValue: string): IndexedOption[] {
  return options
    .map((option) => ({
      ...option,
      sortKey: option.value === selectedValue ? '' : createSearchKey(option.label),
      searchKey: createSearchKey(option.keywords.join(' ')),
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}

/** Returns the options that contain every word of `query`. */
export function searchOptions(options: IndexedOption[], query: string): SearchableOption[] {
  const matchesQuery = createSearchPredicate(query);
  return options.filter(({ searchKey }) => matchesQuery(searchKey));
}
