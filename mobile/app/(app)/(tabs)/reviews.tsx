import type { ReviewRead } from '@jaras/api-client';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NotificationBell } from '@/components/alerts/NotificationBell';
import { ReplySheet } from '@/components/reviews/ReplySheet';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { ReviewListHeader } from '@/components/reviews/ReviewListHeader';
import { ReviewsEmptyState } from '@/components/reviews/ReviewsEmptyState';
import { Screen } from '@/components/shell/Screen';
import { QueryList } from '@/components/ui/QueryList';
import { useMembership } from '@/context/AccountContext';
import { useReviews, useReviewSummary } from '@/hooks/reviews/useReviews';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { t } from '@/services/i18n';
import {
  NO_FILTERS,
  parseFilterParams,
  type ReviewFilterParams,
  type ReviewFilters,
  serializeFilters,
} from '@/utils/reviews/filters';

/** The filters are route parameters, so that a link to a review replaces them, and the reverse. */
function applyFilters(filters: ReviewFilters): void {
  router.setParams({ ...serializeFilters(filters), reviewId: undefined });
}

export default function ReviewsScreen(): ReactNode {
  const { storeName } = useMembership();
  const params = useLocalSearchParams<ReviewFilterParams & { reviewId?: string }>();
  const filters = parseFilterParams(params);
  const summaryQuery = useReviewSummary();
  const { query, reviews } = useReviews(filters, params.reviewId);
  const refreshProps = usePullToRefresh(() =>
    Promise.all([query.refetch(), summaryQuery.refetch()]),
  );
  const [replyTarget, setReplyTarget] = useState<ReviewRead | null>(null);

  const summary = summaryQuery.data;
  const header = summary?.reviewCount ? (
    <ReviewListHeader summary={summary} filters={filters} onChangeFilters={applyFilters} />
  ) : undefined;
  return (
    <Screen
      title={t('common.tabs.reviews')}
      subtitle={storeName}
      leading={null}
      actions={<NotificationBell />}
    >
      <QueryList
        // A new link scrolls back to the top.
        key={params.reviewId}
        query={query}
        items={reviews}
        keyExtractor={(review) => review.id}
        renderItem={({ item }) => (
          <ReviewCard
            review={item}
            isLinked={item.id === params.reviewId}
            onReply={setReplyTarget}
          />
        )}
        ListHeaderComponent={header}
        emptyState={
          <ReviewsEmptyState filters={filters} onClearFilters={() => applyFilters(NO_FILTERS)} />
        }
        {...refreshProps}
      />
      {replyTarget && (
        <ReplySheet initialReview={replyTarget} onClose={() => setReplyTarget(null)} />
      )}
    </Screen>
  );
}
