import {
  getGetProductQueryKey,
  getListProductsQueryKey,
  getProduct,
  RequestFailure,
} from '@jaras/api-client';

import { useServerFrame } from '@/hooks/useServerFrame';
import { queryClient } from '@/services/queryClient';

import { cacheProduct, evictProduct, refetchCatalog, refetchCounts } from './catalogCache';

async function refetchProduct(storeId: string, productId: string): Promise<void> {
  const queryKeys = [getListProductsQueryKey(storeId), getGetProductQueryKey(productId)];
  const cache = queryClient.getQueryCache();
  if (!queryKeys.some((queryKey) => cache.find({ queryKey, exact: false }))) {
    return;
  }
  try {
    cacheProduct(await getProduct(productId));
  } catch (error) {
    if (error instanceof RequestFailure && error.code === 'not_found') {
      evictProduct(storeId, productId);
    } else {
      queryKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
    }
  }
}

export function useCatalogSync(): void {
  useServerFrame('products.updated', ({ storeId, productIds }) => {
    productIds.forEach((productId) => void refetchProduct(storeId, productId));
    void refetchCounts(storeId);
  });
  useServerFrame('categories.updated', ({ storeId }) => void refetchCatalog(storeId));
}
