import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/services/i18n';
import { hasActiveFilter, type ReviewFilters } from '@/utils/reviews/filters';

interface ReviewsEmptyStateProps {
  filters: ReviewFilters;
  onClearFilters: () => void;
}

export function ReviewsEmptyState({ filters, onClearFilters }: ReviewsEmptyStateProps): ReactNode {
  if (!hasActiveFilter(filters)) {
    return (
      <EmptyState icon="star" title={t('reviews.empty.title')} hint={t('reviews.empty.hint')} />
    );
  }
  const reason = filters.awaitingReply ? 'allAnswered' : 'noMatches';
  return (
    <EmptyState
      icon={filters.awaitingReply ? 'check-circle' : 'star'}
      tone={filters.awaitingReply ? 'green' : 'amber'}
      title={t(`reviews.${reason}.title`)}
      hint={t(`reviews.${reason}.hint`)}
      action={{ label: t('reviews.showAll'), variant: 'outline', onPress: onClearFilters }}
    />
  );
}
