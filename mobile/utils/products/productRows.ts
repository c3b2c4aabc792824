import type { CategoryRead, ProductRead } from '@jaras/api-client';

import { t } from '@/services/i18n';

export type ProductListRow =
  | { type: 'heading'; key: string; title: string }
  | { type: 'product'; key: string; product: ProductRead };

/** Puts a heading before each category's `products`, which are already ordered by category. */
export function createProductRows(
  products: ProductRead[],
  categories: CategoryRead[],
): ProductListRow[] {
  const namesById = new Map(categories.map(({ id, name }) => [id, name]));
  // Keyed, because a product that moves between two page requests is in both responses.
  const rowsByKey = new Map<string, ProductListRow>();
  for (const product of products) {
    const title = product.categoryId
      ? namesById.get(product.categoryId)
      : t('products.uncategorised');
    if (title) {
      const key = `heading-${product.categoryId}`;
      rowsByKey.set(key, { type: 'heading', key, title });
    }
    rowsByKey.set(product.id, { type: 'product', key: product.id, product });
  }
  return [...rowsByKey.values()];
}
