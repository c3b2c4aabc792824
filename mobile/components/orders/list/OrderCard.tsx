import type { OrderRead } from '@jaras/api-client';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing, tones } from '@/constants/theme';
import { t } from '@/services/i18n';
import { joinParts } from '@/utils/bidi';
import { formatMoney, formatOrderNumber } from '@/utils/numberFormat';
import { formatOrderTitle } from '@/utils/orders/labels';
import { getStageLabel, STAGE_TONES } from '@/utils/orders/stages';

import { StatusStripe } from '../timers';

const FULFILMENT_ICONS = { delivery: 'truck', pickup: 'shopping-bag' } as const;

function OrderHeading({ order, tag }: { order: OrderRead; tag: ReactNode }): ReactNode {
  const { stage, fulfilment, itemCount, unreadMessageCount } = order;
  const tone = STAGE_TONES[stage];
  return (
    <View style={styles.heading}>
      <View style={unreadMessageCount > 0 && styles.hidden}>
        <IconTile icon={FULFILMENT_ICONS[fulfilment]} tone={tone} size={sizes.touchTarget} />
      </View>
      <View style={styles.headingRows}>
        <View style={styles.row}>
          <AppText variant="cardTitle" numberOfLines={1} style={styles.flexible}>
            {formatOrderTitle(order)}
          </AppText>
          {tag ?? <Tag tone={tone} label={getStageLabel(stage)} />}
        </View>
        <View style={styles.row}>
          <AppText variant="meta" color={colors.textMuted} style={styles.flexible}>
            {joinParts(
              t(`orders.fulfilment.${fulfilment}`),
              t('orders.itemCount', { count: itemCount }),
            )}
          </AppText>
          <AppText weight={700} isTabular>
            {formatMoney(order.total, order.currency)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

/** Replaces the fulfilment icon. It is outside the card's button, so screen readers reach it. */
function UnreadChatButton({ order }: { order: OrderRead }): ReactNode {
  return (
    <View style={styles.chatButton}>
      <IconButton
        icon="message-circle"
        variant="outline"
        label={joinParts(t('orders.unreadMessages'), formatOrderNumber(order.number))}
        badgeCount={order.unreadMessageCount}
        onPress={() => router.navigate(`/orders/${order.id}/chat`)}
      />
    </View>
  );
}

interface OrderCardProps {
  order: OrderRead;
  /** Replaces the stage's tag. */
  tag?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

/** The layout of an order in any list. The heading and `children` open the order. */
export function OrderCard({ order, tag, actions, children }: OrderCardProps): ReactNode {
  return (
    <Card style={[styles.card, order.stage === 'new' && styles.newCard]}>
      <StatusStripe order={order} />
      <Touchable onPress={() => router.navigate(`/orders/${order.id}`)} style={styles.content}>
        <OrderHeading order={order} tag={tag} />
        {children}
      </Touchable>
      {order.unreadMessageCount > 0 && <UnreadChatButton order={order} />}
      {actions && <View style={[styles.content, styles.actions]}>{actions}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  newCard: { borderColor: tones.amber.border },
  content: {
    gap: spacing.tight,
    paddingStart: spacing.gutter,
    paddingEnd: spacing.card,
    paddingVertical: spacing.gap,
  },
  actions: { paddingTop: 0, paddingBottom: spacing.card },
  heading: { flexDirection: 'row', gap: 10 },
  headingRows: { flex: 1, gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  flexible: { flex: 1 },
  hidden: { opacity: 0 },
  chatButton: { position: 'absolute', top: spacing.gap, start: spacing.gutter },
});
