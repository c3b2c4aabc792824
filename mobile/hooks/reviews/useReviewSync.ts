import {
  getGetReviewQueryKey,
  getGetReviewSummaryQueryKey,
  getListReviewsQueryKey,
  type ReviewChange,
} from '@jaras/api-client';

import { useServerFrame } from '@/hooks/useServerFrame';
import { queryClient } from '@/services/queryClient';

export function invalidateReviewQueries({ id, storeId }: ReviewChange): void {
  const queryKeys = [
    getGetReviewQueryKey(id),
    getListReviewsQueryKey(storeId),
    getGetReviewSummaryQueryKey(storeId),
  ];
  queryKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
}

export function useReviewSync(): void {
  useServerFrame('review.updated', invalidateReviewQueries);
}
