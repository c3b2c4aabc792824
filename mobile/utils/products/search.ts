/** The server's search and filter rules, for the products that are already on the phone. */
import type { ProductFilter, ProductRead } from '@jaras/api-client';

import { createSearchKey, createSearchPredicate } from '@/utils/search';

export interface ProductCriteria {
  search?: string;
  filter?: ProductFilter;
}

const FILTER_PREDICATES: Record<ProductFilter, (product: ProductRead) => boolean> = {
  low_stock: (product) => product.stockLevel === 'low',
  sold_out: (product) => product.soldOut,
  on_offer: (product) => product.discountState === 'running',
};

/** The predicate accepts a product that passes `filter` and has each `search` word in its name. */
export function createProductPredicate({
  search = '',
  filter,
}: ProductCriteria): (product: ProductRead) => boolean {
  const matchesSearch = createSearchPredicate(search);
  return (product) => {
    if (filter && !FILTER_PREDICATES[filter](product)) {
      return false;
    }
    return search === '' || matchesSearch(createSearchKey(product.name));
  };
}
