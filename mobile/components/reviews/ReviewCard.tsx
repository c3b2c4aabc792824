import type { ReviewRead } from '@jaras/api-client';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DirectionalText } from '@/components/ui/DirectionalText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useHasPermission, useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';
import { joinParts } from '@/utils/bidi';
import { formatPastInstant } from '@/utils/dateFormat';
import { formatOrderNumber } from '@/utils/numberFormat';
import { isReplyFinal } from '@/utils/reviews/replies';

import { RatingStars } from './RatingStars';
import { StoreReply } from './StoreReply';

interface ReplyControlProps {
  review: ReviewRead;
  onReply: (review: ReviewRead) => void;
}

function ReplyControl({ review, onReply }: ReplyControlProps): ReactNode {
  const isOffline = useIsOffline();
  if (review.reply !== null) {
    return (
      <Button
        variant="link"
        icon="edit-2"
        label={t('reviews.reply.edit')}
        isDisabled={isOffline}
        onPress={() => onReply(review)}
      />
    );
  }
  return (
    <Touchable
      aria-label={t('reviews.reply.title', { name: review.customerName })}
      disabled={isOffline}
      onPress={() => onReply(review)}
      style={styles.replyField}
    >
      <Icon name="corner-down-right" size={16} color={colors.textMuted} />
      <AppText color={colors.textMuted}>{t('reviews.reply.write')}</AppText>
    </Touchable>
  );
}

interface ReviewCardProps extends ReplyControlProps {
  /** Whether a link, such as an alert's, opened the screen on this review. */
  isLinked: boolean;
}

export function ReviewCard({ review, isLinked, onReply }: ReviewCardProps): ReactNode {
  const { storeTimezone } = useMembership();
  const canOpenOrder = useHasPermission('orders');
  const canReply = !isReplyFinal(review);
  const orderLabel = t('reviews.order', { number: formatOrderNumber(review.orderNumber) });
  const createdAt = formatPastInstant(review.createdAt, storeTimezone);
  return (
    <Card testID="review-card" style={[styles.card, isLinked && styles.linkedCard]}>
      {isLinked && (
        <View style={styles.tag}>
          <Tag tone="amber" icon="bell" label={t('reviews.linkedReview')} />
        </View>
      )}
      <ListRow
        title={review.customerName}
        subtitle={joinParts(createdAt, !canOpenOrder && orderLabel)}
        trailing={<RatingStars rating={review.rating} />}
      />
      {review.comment ? <DirectionalText text={review.comment} /> : null}
      <StoreReply review={review} />
      {(canReply || canOpenOrder) && (
        <View style={[styles.actions, review.reply !== null && styles.linkActions]}>
          {canReply && <ReplyControl review={review} onReply={onReply} />}
          {canOpenOrder && (
            <Button
              variant="link"
              label={orderLabel}
              onPress={() => router.push(`/orders/${review.orderId}`)}
              style={styles.orderLink}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  linkedCard: { borderColor: colors.primary },
  tag: { alignSelf: 'flex-start' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.tight },
  // Links have no border, so their touch area can overlap the card's spacing.
  linkActions: { marginVertical: -spacing.tight },
  replyField: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.controlBorder,
  },
  orderLink: { marginStart: 'auto' },
});
