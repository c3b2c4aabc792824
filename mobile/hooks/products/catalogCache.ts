/** Keeps the cached catalog current one product at a time, however many pages are loaded. */
import {
  type CategoryRead,
  getGetProductCountsQueryKey,
  getGetProductQueryKey,
  getListCategoriesQueryKey,
  getListProductsQueryKey,
  type ProductPage,
  type ProductRead,
} from '@jaras/api-client';
import type { InfiniteData } from '@tanstack/react-query';

import { queryClient } from '@/services/queryClient';
import {
  findProduct,
  isOutdated,
  removeProduct,
  upsertProduct,
} from '@/utils/products/productPages';
import { createProductPredicate, type ProductCriteria } from '@/utils/products/search';

type ProductList = InfiniteData<ProductPage>;

export function getQuickActionKey(kind: 'stock' | 'availability', productId?: string): string[] {
  return productId ? ['products', kind, productId] : ['products', kind];
}

function hasRecentStockAdjustment(productId: string): boolean {
  const mutationKey = getQuickActionKey('stock', productId);
  return queryClient.getMutationCache().find({ mutationKey }) !== undefined;
}

function updateProductLists(
  storeId: string,
  updatePages: (pages: ProductPage[], criteria: ProductCriteria) => ProductPage[],
): void {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: getListProductsQueryKey(storeId) });
  for (const query of queries) {
    const criteria = query.queryKey[1] as ProductCriteria;
    const applyUpdate = (): void => {
      queryClient.setQueryData<ProductList>(
        query.queryKey,
        (list) => list && { ...list, pages: updatePages(list.pages, criteria) },
        // One current product does not make a stale list fresh.
        { updatedAt: query.state.isInvalidated ? 0 : query.state.dataUpdatedAt },
      );
    };
    applyUpdate();
    // A fetch in flight overwrites the list with pages that may predate the update.
    if (query.state.fetchStatus === 'fetching') {
      void query.promise?.then(applyUpdate, applyUpdate);
    }
  }
}

export function findCachedProduct(storeId: string, productId: string): ProductRead | undefined {
  const lists = queryClient.getQueriesData<ProductList>({
    queryKey: getListProductsQueryKey(storeId),
  });
  const pages = lists.flatMap(([, list]) => list?.pages ?? []);
  return findProduct(pages, productId);
}

export function cacheProduct(product: ProductRead): void {
  const { id, storeId } = product;
  queryClient.setQueryData<ProductRead>(getGetProductQueryKey(id), (cachedProduct) =>
    isOutdated(product, cachedProduct) ? cachedProduct : product,
  );
  const categories = queryClient.getQueryData<CategoryRead[]>(getListCategoriesQueryKey(storeId));
  updateProductLists(storeId, (pages, criteria) => {
    const listedProduct = findProduct(pages, id);
    if (isOutdated(product, listedProduct)) {
      return pages;
    }
    // If a tap on + took its row out of the Sold out filter, the next tap would hit another row.
    const isRetained = listedProduct !== undefined && hasRecentStockAdjustment(id);
    const isMatch = createProductPredicate(criteria);
    return isRetained || isMatch(product)
      ? upsertProduct(pages, product, categories ?? [])
      : removeProduct(pages, id);
  });
}

export function evictProduct(storeId: string, productId: string): void {
  updateProductLists(storeId, (pages) => removeProduct(pages, productId));
  // The refetch fails with 404, which tells an open editor that the product is deleted.
  void queryClient.invalidateQueries({ queryKey: getGetProductQueryKey(productId) });
}

/** Refetches the filter counts, and the categories, which hold their own product counts. */
export async function refetchCounts(storeId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: getGetProductCountsQueryKey(storeId) }),
    queryClient.invalidateQueries({ queryKey: getListCategoriesQueryKey(storeId) }),
  ]);
}

export async function refetchCatalog(storeId: string): Promise<void> {
  await Promise.all([
    refetchCounts(storeId),
    queryClient.invalidateQueries({ queryKey: getListProductsQueryKey(storeId) }),
  ]);
}
