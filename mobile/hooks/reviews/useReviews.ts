import {
  getGetReviewQueryOptions,
  getGetReviewSummaryQueryOptions,
  getListReviewsQueryKey,
  listReviews,
  type ReviewRead,
  type ReviewSummary,
} from '@jaras/api-client';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useMembership } from '@/context/AccountContext';
import { PERSISTED_QUERY } from '@/services/queryPersistence';
import { CURSOR_PAGINATION, flattenPages } from '@/utils/pagination';
import { hasActiveFilter, type ReviewFilters } from '@/utils/reviews/filters';

export function useReviewSummary(): UseQueryResult<ReviewSummary> {
  const { storeId } = useMembership();
  return useQuery({ ...getGetReviewSummaryQueryOptions(storeId), ...PERSISTED_QUERY });
}

interface ReviewList {
  query: UseInfiniteQueryResult<ReviewRead[]>;
  reviews: ReviewRead[] | undefined;
}

/** The reviews that match `filters`, newest first, after the one with `linkedReviewId` if any. */
export function useReviews(filters: ReviewFilters, linkedReviewId = ''): ReviewList {
  const { storeId } = useMembership();
  const query = useInfiniteQuery({
    queryKey: getListReviewsQueryKey(storeId, filters),
    queryFn: ({ pageParam, signal }) =>
      listReviews(storeId, { ...filters, cursor: pageParam }, { signal }),
    select: flattenPages<ReviewRead>,
    ...CURSOR_PAGINATION,
    ...(hasActiveFilter(filters) ? {} : PERSISTED_QUERY),
  });
  // The generated options disable the query for an empty id.
  const linkedReview = useQuery(getGetReviewQueryOptions(linkedReviewId)).data;

  if (!query.data || linkedReview?.storeId !== storeId) {
    return { query, reviews: query.data };
  }
  const otherReviews = query.data.filter(({ id }) => id !== linkedReview.id);
  return { query, reviews: [linkedReview, ...otherReviews] };
}
