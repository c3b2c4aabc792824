import type { RatingCount, ReviewSummary } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing, tones } from '@/constants/theme';
import { t } from '@/services/i18n';
import { joinList } from '@/utils/bidi';

import { RatingStars, StarShape } from './RatingStars';

const DIGIT_WIDTH = 9;

interface RatingBarProps extends RatingCount {
  totalCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function RatingBar({ rating, count, totalCount, isSelected, onPress }: RatingBarProps): ReactNode {
  // Every row reserves the same width for its count, so that the bars are equally long.
  const countWidth = String(totalCount).length * DIGIT_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={joinList([t('reviews.stars', { count: rating }), t('reviews.count', { count })])}
      onPress={onPress}
      style={[styles.bar, isSelected && styles.selectedBar]}
    >
      <AppText variant="meta" weight={600} isTabular>
        {rating}
      </AppText>
      <StarShape size={11} color={colors.controlBorder} />
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * count) / totalCount}%` }]} />
      </View>
      <View style={[styles.count, { minWidth: countWidth }]}>
        <AppText variant="meta" color={colors.textMuted} isTabular>
          {count}
        </AppText>
      </View>
    </Touchable>
  );
}

interface RatingSummaryProps {
  summary: ReviewSummary;
  selectedRating: number | undefined;
  onSelectRating: (rating: number | undefined) => void;
}

export function RatingSummary({
  summary,
  selectedRating,
  onSelectRating,
}: RatingSummaryProps): ReactNode {
  const averageRating = summary.averageRating ?? 0;
  return (
    <Card style={styles.card}>
      <View style={styles.average}>
        <AppText variant="display">{averageRating.toFixed(1)}</AppText>
        <RatingStars rating={averageRating} size={18} />
        <AppText variant="meta" color={colors.textMuted} isCentered style={styles.total}>
          {t('reviews.count', { count: summary.reviewCount })}
        </AppText>
      </View>
      <View style={styles.bars}>
        {summary.distribution.map(({ rating, count }) => (
          <RatingBar
            key={rating}
            rating={rating}
            count={count}
            totalCount={summary.reviewCount}
            isSelected={rating === selectedRating}
            onPress={() => onSelectRating(rating === selectedRating ? undefined : rating)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 6 },
  average: { alignItems: 'center', paddingHorizontal: spacing.card },
  total: { marginTop: spacing.tight },
  bars: { flex: 1 },
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: spacing.tight,
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: 'transparent',
  },
  selectedBar: { borderColor: tones.amber.border, backgroundColor: tones.amber.fill },
  track: {
    flex: 1,
    height: 12,
    marginHorizontal: 4,
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.mutedFill,
  },
  fill: { flex: 1, borderRadius: 6, backgroundColor: colors.primary },
  count: { alignItems: 'flex-end' },
});
