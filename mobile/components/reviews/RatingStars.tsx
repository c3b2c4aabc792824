import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { colors } from '@/constants/theme';
import { t } from '@/services/i18n';
import { RATINGS } from '@/utils/reviews/filters';

const STAR_POINTS =
  '12,2 15,8.6 22.2,9.4 16.9,14.3 18.3,21.4 12,17.8 5.7,21.4 7.1,14.3 1.8,9.4 9,8.6';

/** A solid star. The icon font has only an outline. */
export function StarShape({ size, color }: { size: number; color: string }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Polygon
        points={STAR_POINTS}
        fill={color}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** Five stars, filled up to `rating`, which may be fractional. */
export function RatingStars({ rating, size = 15 }: { rating: number; size?: number }): ReactNode {
  const label = t('reviews.rating', { rating: Number(rating.toFixed(1)) });
  return (
    <View accessible role="img" aria-label={label} style={styles.stars}>
      {RATINGS.map((position) => {
        const filledFraction = Math.min(Math.max(rating - position + 1, 0), 1);
        return (
          <View key={position}>
            <StarShape size={size} color={colors.cardBorder} />
            <View testID="star-fill" style={[styles.fill, { width: size * filledFraction }]}>
              <StarShape size={size} color={colors.primary} />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: 2 },
  fill: { position: 'absolute', start: 0, alignItems: 'flex-start', overflow: 'hidden' },
});
