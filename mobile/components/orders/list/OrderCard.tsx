import type { OrderRead } from '@jaras/api-client';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CountBubble } from '@/components/ui/CountBubble';
import { IconTile } from '@/components/ui/IconTile';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing, tones } from '@/constants/theme';
import { t } from '@/services/i18n';
import { joinParts } from '@/utils/bidi';
import { formatMoney } from '@/utils/numberFormat';
import { formatItemList, formatOrderTitle } from '@/utils/orders/labels';
import { getStageLabel, STAGE_TONES } from '@/utils/orders/stages';

const FULFILMENT_ICONS = { delivery: 'truck', pickup: 'shopping-bag' } as const;

interface OrderCardProps {
  order: OrderRead;
  /** The number of lines after which the item list is truncated. */
  itemLineCount: number;
  /** Replaces the stage's tag. */
  tag?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

/** The layout of an order in any list. Everything except `actions` opens the order. */
export function OrderCard({
  order,
  itemLineCount,
  tag,
  actions,
  children,
}: OrderCardProps): ReactNode {
  const { id, stage, fulfilment, itemCount, unreadMessageCount } = order;
  const tone = STAGE_TONES[stage];
  return (
    <Card style={[styles.card, stage === 'new' && styles.newCard]}>
      <View style={[styles.stripe, { backgroundColor: tones[tone].border }]} />
      <Touchable onPress={() => router.navigate(`/orders/${id}`)} style={styles.content}>
        <View style={styles.heading}>
          {unreadMessageCount > 0 ? (
            <View role="img" aria-label={t('orders.unreadMessages', { count: unreadMessageCount })}>
              <IconTile icon="message-circle" tone={tone} />
              <CountBubble count={unreadMessageCount} />
            </View>
          ) : (
            <IconTile icon={FULFILMENT_ICONS[fulfilment]} tone={tone} />
          )}
          <View style={styles.flexible}>
            <AppText variant="cardTitle" numberOfLines={1}>
              {formatOrderTitle(order)}
            </AppText>
            <AppText variant="meta" color={colors.textMuted}>
              {joinParts(
                t(`orders.fulfilment.${fulfilment}`),
                t('orders.itemCount', { count: itemCount }),
              )}
            </AppText>
          </View>
          {tag ?? <Tag tone={tone} label={getStageLabel(stage)} />}
        </View>
        <View style={styles.totalRow}>
          <AppText numberOfLines={itemLineCount} style={styles.flexible}>
            {formatItemList(order)}
          </AppText>
          <AppText weight={700} isTabular>
            {formatMoney(order.total, order.currency)}
          </AppText>
        </View>
        {children}
      </Touchable>
      {actions && <View style={styles.actions}>{actions}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingStart: 2, overflow: 'hidden' },
  newCard: { borderColor: tones.amber.border },
  stripe: { position: 'absolute', top: 0, bottom: 0, start: 0, width: 4 },
  content: { gap: spacing.tight, paddingHorizontal: spacing.card, paddingVertical: spacing.gap },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  totalRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.gap },
  flexible: { flex: 1 },
  actions: { padding: spacing.card, paddingTop: 0 },
});
