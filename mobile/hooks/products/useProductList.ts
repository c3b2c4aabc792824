import {
  getGetProductCountsQueryOptions,
  getListProductsQueryKey,
  listProducts,
  type ProductCounts,
  type ProductRead,
} from '@jaras/api-client';
import {
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useRef } from 'react';

import { useMembership } from '@/context/AccountContext';
import { useServerTime } from '@/hooks/useServerTime';
import { PERSISTED_POLLED_QUERY, PERSISTED_QUERY } from '@/services/queryPersistence';
import { useIsOffline } from '@/stores/connectivity';
import { CURSOR_PAGINATION, flattenPages } from '@/utils/pagination';
import { createProductPredicate, type ProductCriteria } from '@/utils/products/search';
import { getWallClock } from '@/utils/storeTime';

import { refetchCatalog } from './catalogCache';

const PAGE_SIZE = 100;
const PRELOADED_PAGE_COUNT = 5;

type ProductsQuery = UseInfiniteQueryResult<ProductRead[]>;

interface ProductListResult {
  query: ProductsQuery;
  /** Undefined until there is something to show. */
  products: ProductRead[] | undefined;
}

function useProductsQuery(
  criteria: ProductCriteria,
  options: { gcTime: number; meta?: QueryMeta; enabled?: boolean },
): ProductsQuery {
  const { storeId } = useMembership();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    ...options,
    queryKey: getListProductsQueryKey(storeId, criteria),
    queryFn: ({ pageParam, signal }) =>
      listProducts(storeId, { ...criteria, limit: PAGE_SIZE, cursor: pageParam }, { signal }),
    select: flattenPages,
  });
}

/** The unfiltered list. Its first pages load without scrolling, to be searchable offline. */
function useAllProducts(isPolled: boolean): ProductsQuery {
  const query = useProductsQuery({}, isPolled ? PERSISTED_POLLED_QUERY : PERSISTED_QUERY);
  const { data, hasNextPage, isSuccess, fetchStatus, fetchNextPage } = query;
  const pageCount = Math.round((data?.length ?? 0) / PAGE_SIZE);
  const canFetchPage = hasNextPage && isSuccess && fetchStatus === 'idle';
  useEffect(() => {
    if (canFetchPage && pageCount < PRELOADED_PAGE_COUNT) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [canFetchPage, pageCount, fetchNextPage]);
  return query;
}

/** Dated discounts start and end at the store's midnight, and no frame announces that. */
function useMidnightRefetch(): void {
  const { storeId, storeTimezone } = useMembership();
  const today = useServerTime((now) => getWallClock(now, storeTimezone).date);
  const fetchDateRef = useRef(today);
  useEffect(() => {
    if (fetchDateRef.current !== today) {
      fetchDateRef.current = today;
      void refetchCatalog(storeId);
    }
  }, [today, storeId]);
}

/** Searches on the server. Until it answers, and offline, the loaded products are searched. */
export function useProductList({ search = '', filter }: ProductCriteria): ProductListResult {
  useMidnightRefetch();
  const isOffline = useIsOffline();
  // Each poll refetches every loaded page, so a hidden list is not polled.
  const isPolled = useIsFocused();
  const allProductsQuery = useAllProducts(isPolled);
  const isServerSearch = Boolean(search || filter) && !isOffline;
  const searchQuery = useProductsQuery(
    { search, filter },
    { enabled: isServerSearch, gcTime: 0, meta: { isPolled } },
  );
  const cachedMatches = useMemo(
    () => allProductsQuery.data?.filter(createProductPredicate({ search, filter })),
    [allProductsQuery.data, search, filter],
  );
  if (!isServerSearch) {
    return { query: allProductsQuery, products: cachedMatches };
  }
  const showsCachedMatches = searchQuery.isPending && Boolean(cachedMatches?.length);
  return { query: searchQuery, products: showsCachedMatches ? cachedMatches : searchQuery.data };
}

export function useProductCounts(): ProductCounts | undefined {
  const { storeId } = useMembership();
  return useQuery({ ...getGetProductCountsQueryOptions(storeId), ...PERSISTED_POLLED_QUERY }).data;
}
