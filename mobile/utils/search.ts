import { normalizeTypedText } from './typedInput';

// Latin and Arabic diacritics, and tatweel. NFKD turns hamza and madda into diacritics too.
const IGNORED_CHARACTER = /[\u0300-\u036F\u0610-\u061A\u064B-\u065F\u0670\u0640]/g;
const BASE_LETTERS: Record<string, string> = { ٱ: 'ا', ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك' };
const LETTER_VARIANT = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Returns `text` without case, diacritics or Arabic letter variants, as the server's search does. */
export function createSearchKey(text: string): string {
  return normalizeTypedText(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER, '')
    .replace(LETTER_VARIANT, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ');
}

/** The predicate accepts a search key that contains every word of `query`. */
export function createSearchPredicate(query: string): (searchKey: string) => boolean {
  const words = createSearchKey(query).split(' ');
  return (searchKey) => words.every((word) => searchKey.includes(word));
}
