import type { ReviewRead } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DirectionalText } from '@/components/ui/DirectionalText';
import { Icon } from '@/components/ui/Icon';
import { colors, radii, spacing } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { joinParts } from '@/utils/bidi';
import { formatPastInstant } from '@/utils/dateFormat';
import { isReplyFinal } from '@/utils/reviews/replies';

/** The store's reply to `review`; nothing if it has none. */
export function StoreReply({ review }: { review: ReviewRead }): ReactNode {
  const { storeTimezone } = useMembership();
  if (review.reply === null) {
    return null;
  }
  const caption = joinParts(
    t('reviews.reply.label'),
    review.repliedAt && formatPastInstant(review.repliedAt, storeTimezone),
    isReplyFinal(review) && t('reviews.reply.edited'),
  );
  return (
    <View style={styles.reply}>
      <View style={styles.heading}>
        <Icon name="corner-down-right" size={14} color={colors.textMuted} />
        <AppText variant="tag" color={colors.textMuted} style={styles.caption}>
          {caption}
        </AppText>
      </View>
      <DirectionalText text={review.reply} />
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { gap: 4, padding: spacing.gap, borderRadius: radii.tile, backgroundColor: colors.screen },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  caption: { flex: 1 },
});
