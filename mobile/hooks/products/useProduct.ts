import {
  createProduct,
  deleteProduct,
  getGetProductQueryOptions,
  type ProductCreate,
  type ProductRead,
  type RequestFailure,
  updateProduct,
} from '@jaras/api-client';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useMembership } from '@/context/AccountContext';
import { saveChanges } from '@/utils/changes';

import { cacheProduct, evictProduct, findCachedProduct, refetchCounts } from './catalogCache';

/** Starts from the list's copy, so that the product opens at once, and offline. */
export function useProduct(productId: string): UseQueryResult<ProductRead> {
  const { storeId } = useMembership();
  return useQuery({
    ...getGetProductQueryOptions(productId),
    initialData: () => findCachedProduct(storeId, productId),
    staleTime: 0,
    meta: { isPolled: true },
  });
}

/** Saves the fields that differ from `product`, or creates a product if that is undefined. */
export function useProductSave(
  product: ProductRead | undefined,
): UseMutationResult<ProductRead, RequestFailure, ProductCreate> {
  const { storeId } = useMembership();
  const [requestId] = useState(randomUUID);
  return useMutation({
    async mutationFn(fields) {
      const savedProduct = product ?? (await createProduct(storeId, { ...fields, requestId }));
      return saveChanges(fields, savedProduct, updateProduct);
    },
    onSuccess(savedProduct) {
      cacheProduct(savedProduct);
      void refetchCounts(storeId);
    },
  });
}

export function useProductDeletion({
  id,
  storeId,
}: ProductRead): UseMutationResult<void, RequestFailure, void> {
  return useMutation({
    mutationFn: () => deleteProduct(id),
    onSuccess() {
      evictProduct(storeId, id);
      void refetchCounts(storeId);
    },
  });
}
