import type { ReviewSummary } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { spacing } from '@/constants/theme';
import { t } from '@/services/i18n';
import { joinParts } from '@/utils/bidi';
import { hasActiveFilter, NO_FILTERS, type ReviewFilters } from '@/utils/reviews/filters';

import { RatingSummary } from './RatingSummary';

interface ReviewListHeaderProps {
  summary: ReviewSummary;
  filters: ReviewFilters;
  onChangeFilters: (filters: ReviewFilters) => void;
}

export function ReviewListHeader({
  summary,
  filters,
  onChangeFilters,
}: ReviewListHeaderProps): ReactNode {
  const selectRating = (rating: number | undefined): void =>
    onChangeFilters({ ...filters, rating });
  return (
    <View style={styles.header}>
      <RatingSummary
        summary={summary}
        selectedRating={filters.rating}
        onSelectRating={selectRating}
      />
      <ChipRow>
        <Chip
          role="checkbox"
          label={t('reviews.filters.all')}
          isSelected={!hasActiveFilter(filters)}
          onPress={() => onChangeFilters(NO_FILTERS)}
        />
        <Chip
          role="checkbox"
          label={joinParts(t('reviews.filters.awaitingReply'), String(summary.awaitingReplyCount))}
          isSelected={filters.awaitingReply}
          onPress={() => onChangeFilters({ ...filters, awaitingReply: !filters.awaitingReply })}
        />
        {filters.rating !== undefined && (
          <Chip
            role="checkbox"
            icon="x"
            label={t('reviews.stars', { count: filters.rating })}
            isSelected
            onPress={() => selectRating(undefined)}
          />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.gap } });
