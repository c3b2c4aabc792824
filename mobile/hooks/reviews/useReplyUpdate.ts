import {
  getGetReviewQueryKey,
  getListReviewsQueryKey,
  getReview,
  type RequestFailure,
  type ReviewPage,
  type ReviewRead,
  setReviewReply,
} from '@jaras/api-client';
import { type InfiniteData, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { queryClient } from '@/services/queryClient';

import { invalidateReviewQueries } from './useReviewSync';

function cacheReview(review: ReviewRead): void {
  const replaceInPage = (page: ReviewPage): ReviewPage => ({
    ...page,
    items: page.items.map((item) => (item.id === review.id ? review : item)),
  });
  queryClient.setQueryData(getGetReviewQueryKey(review.id), review);
  queryClient.setQueriesData<InfiniteData<ReviewPage>>(
    { queryKey: getListReviewsQueryKey(review.storeId) },
    (data) => data && { ...data, pages: data.pages.map(replaceInPage) },
  );
  invalidateReviewQueries(review);
}

interface ReplyUpdate {
  /** The version that the user has seen. It changes only after a conflict is reported. */
  review: ReviewRead;
  mutation: UseMutationResult<ReviewRead, RequestFailure, string>;
}

export function useReplyUpdate(initialReview: ReviewRead): ReplyUpdate {
  const [review, setReview] = useState(initialReview);
  const reload = useMutation({
    mutationFn: () => getReview(review.id),
    onSuccess(currentReview) {
      setReview(currentReview);
      cacheReview(currentReview);
    },
  });
  const mutation = useMutation({
    mutationFn: (reply: string) =>
      setReviewReply(review.id, { reply, expectedReply: review.reply }),
    meta: { handlesError: true },
    onSuccess: cacheReview,
    onError(error) {
      if (error.status === 409) reload.mutate();
    },
  });
  return { review, mutation };
}
