/** Edits of a loaded product list, which spare a refetch of all its pages. */
import type { CategoryRead, ProductPage, ProductRead } from '@jaras/api-client';

import { createSearchKey } from '@/utils/search';

/** Uncategorised products come last, after those of a category too new to be in `categories`. */
function getCategoryIndex({ categoryId }: ProductRead, categories: CategoryRead[]): number {
  if (categoryId === null) {
    return categories.length + 1;
  }
  const index = categories.findIndex(({ id }) => id === categoryId);
  return index === -1 ? categories.length : index;
}

/** The server's order: by category, then by search key, then by id. */
function isSortedBefore(
  first: ProductRead,
  second: ProductRead,
  categories: CategoryRead[],
): boolean {
  if (first.categoryId !== second.categoryId) {
    return getCategoryIndex(first, categories) < getCategoryIndex(second, categories);
  }
  const firstKey = createSearchKey(first.name);
  const secondKey = createSearchKey(second.name);
  return firstKey === secondKey ? first.id < second.id : firstKey < secondKey;
}

export function findProduct(pages: ProductPage[], productId: string): ProductRead | undefined {
  return pages.flatMap((page) => page.items).find(({ id }) => id === productId);
}

export function removeProduct(pages: ProductPage[], productId: string): ProductPage[] {
  return pages.map((page) => ({ ...page, items: page.items.filter(({ id }) => id !== productId) }));
}

/** Puts `product` at its sorted index, or omits it if that is in a page that is not loaded. */
export function upsertProduct(
  pages: ProductPage[],
  product: ProductRead,
  categories: CategoryRead[],
): ProductPage[] {
  const previous = findProduct(pages, product.id);
  if (previous?.name === product.name && previous.categoryId === product.categoryId) {
    return pages.map((page) => ({
      ...page,
      items: page.items.map((item) => (item.id === product.id ? product : item)),
    }));
  }
  const isSuccessor = (item: ProductRead): boolean => isSortedBefore(product, item, categories);
  const result = removeProduct(pages, product.id);
  const page = result.find(
    ({ items, nextCursor }) => !nextCursor || items.slice(-1).some(isSuccessor),
  );
  if (page) {
    const index = page.items.findIndex(isSuccessor);
    page.items.splice(index === -1 ? page.items.length : index, 0, product);
  }
  return result;
}

/** Whether `product` is an older version than `cachedProduct`. Responses can arrive out of order. */
export function isOutdated(product: ProductRead, cachedProduct: ProductRead | undefined): boolean {
  return (
    cachedProduct !== undefined &&
    Date.parse(product.updatedAt) < Date.parse(cachedProduct.updatedAt)
  );
}
