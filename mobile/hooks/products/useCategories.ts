import {
  type CategoryRead,
  type CategoryWrite,
  createCategory,
  deleteCategory,
  getListCategoriesQueryKey,
  listCategories,
  reorderCategories,
  type RequestFailure,
  updateCategory,
} from '@jaras/api-client';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { queryClient } from '@/services/queryClient';
import { PERSISTED_POLLED_QUERY } from '@/services/queryPersistence';
import { showSuccessMessage } from '@/stores/snackbar';
import { upsertItem } from '@/utils/changes';
import { fetchAllPages } from '@/utils/pagination';

import { refetchCatalog } from './catalogCache';

interface CategoryOrder {
  /** Includes a reordering that the server has not confirmed yet. */
  categories: CategoryRead[];
  saveOrder: (categoryIds: string[]) => void;
}

function updateCachedCategories(
  storeId: string,
  update: (categories: CategoryRead[]) => CategoryRead[],
): void {
  queryClient.setQueryData<CategoryRead[]>(
    getListCategoriesQueryKey(storeId),
    (categories) => categories && update(categories),
  );
}

function sortCategories(categories: CategoryRead[], categoryIds: string[]): CategoryRead[] {
  return [...categories].sort(
    (first, second) => categoryIds.indexOf(first.id) - categoryIds.indexOf(second.id),
  );
}

export function useCategories(): UseQueryResult<CategoryRead[]> {
  const { storeId } = useMembership();
  return useQuery({
    ...PERSISTED_POLLED_QUERY,
    queryKey: getListCategoriesQueryKey(storeId),
    queryFn: ({ signal }) => fetchAllPages((query) => listCategories(storeId, query, { signal })),
  });
}

/** Renames `category`, or adds a category if that is undefined. */
export function useCategorySave(
  category: CategoryRead | undefined,
): UseMutationResult<CategoryRead, RequestFailure, CategoryWrite> {
  const { storeId } = useMembership();
  return useMutation({
    mutationFn: (body) =>
      category ? updateCategory(category.id, body) : createCategory(storeId, body),
    meta: { handlesError: true },
    onSuccess(savedCategory) {
      updateCachedCategories(storeId, (categories) => upsertItem(categories, savedCategory));
    },
  });
}

export function useCategoryDeletion(): UseMutationResult<void, RequestFailure, string> {
  const { storeId } = useMembership();
  return useMutation({
    mutationFn: (categoryId) => deleteCategory(categoryId),
    onSuccess(_response, categoryId) {
      updateCachedCategories(storeId, (categories) =>
        categories.filter(({ id }) => id !== categoryId),
      );
      showSuccessMessage(t('products.categories.deleted'));
      void refetchCatalog(storeId);
    },
  });
}

export function useCategoryOrder(savedCategories: CategoryRead[]): CategoryOrder {
  const { storeId } = useMembership();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (categoryIds: string[]) => reorderCategories(storeId, { categoryIds }),
    // Serial, so that the last of several quick moves is the one that stays.
    scope: { id: 'category-order' },
    onSuccess(_response, categoryIds) {
      updateCachedCategories(storeId, (categories) => sortCategories(categories, categoryIds));
    },
    onSettled: () => void refetchCatalog(storeId),
  });
  const categories = useMemo(
    () => (isPending ? sortCategories(savedCategories, variables) : savedCategories),
    [savedCategories, isPending, variables],
  );
  return { categories, saveOrder: mutate };
}
