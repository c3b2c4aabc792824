/** The server's search and filter rules, for the products that are already on the phone. */
import type { ProductFilter, ProductRead } from '@jaras/api-client';

import { normalizeTypedText } from '@/utils/typedInput';

export interface ProductCriteria {
  search?: string;
  filter?: ProductFilter;
}

// Latin and Arabic diacritics, and tatweel. NFKD turns hamza and madda into diacritics too.
const IGNORED_CHARACTER = /[\u0300-\u036F\u0610-\u061A\u064B-\u065F\u0670\u0640]/g;
const BASE_LETTERS: Record<string, string> = { ٱ: 'ا', ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك' };
const LETTER_VARIANT = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

const FILTER_PREDICATES: Record<ProductFilter, (product: ProductRead) => boolean> = {
  low_stock: (product) => product.stockLevel === 'low',
  sold_out: (product) => product.soldOut,
  on_offer: (product) => product.discountState === 'running',
};

export function createSearchKey(text: string): string {
  return normalizeTypedText(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER, '')
    .replace(LETTER_VARIANT, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ');
}

/** The predicate accepts a product that passes `filter` and has each `search` word in its name. */
export function createProductPredicate({
  search = '',
  filter,
}: ProductCriteria): (product: ProductRead) => boolean {
  const words = createSearchKey(search).split(' ');
  return (product) => {
    if (filter && !FILTER_PREDICATES[filter](product)) {
      return false;
    }
    const searchKey = search && createSearchKey(product.name);
    return words.every((word) => searchKey.includes(word));
  };
}
