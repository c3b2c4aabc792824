import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing, tones } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { useUnansweredOrders } from '@/hooks/alerts/useUnansweredOrders';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/services/i18n';
import { muteAlarm, openAlertTarget, unmuteAlarm, useAlertStore } from '@/stores/alerts';
import type { AlarmOrder } from '@/utils/alerts/unansweredOrders';
import { joinParts } from '@/utils/bidi';
import { formatOrderNumber } from '@/utils/numberFormat';
import { formatMinutes, getElapsedMinutes } from '@/utils/orders/timing';

/** How long `order` has waited, and its store unless that is the one on screen. */
function WaitingTime({ order }: { order: AlarmOrder }): ReactNode {
  const { memberships, activeMembership } = useAccount();
  const membership = memberships.find(({ storeId }) => storeId === order.storeId);
  const minutes = useServerTime((now) => getElapsedMinutes(order.createdAt, now));
  const waitingTime =
    minutes === 0
      ? t('alerts.banner.justArrived')
      : t('alerts.banner.waiting', { duration: formatMinutes(minutes) });
  return (
    <AppText variant="meta" numberOfLines={1}>
      {joinParts(waitingTime, membership !== activeMembership && membership?.storeName)}
    </AppText>
  );
}

function MuteButton({ orders }: { orders: AlarmOrder[] }): ReactNode {
  const isMuted = useAlertStore((state) => state.mutedOrderIds !== null);
  const color = isMuted ? colors.text : colors.textOnDark;
  return (
    <Touchable
      onPress={isMuted ? unmuteAlarm : () => muteAlarm(orders.map(({ id }) => id))}
      style={[styles.muteButton, isMuted && styles.unmuteButton]}
    >
      <Icon name={isMuted ? 'volume-2' : 'volume-x'} size={18} color={color} />
      <AppText variant="meta" weight={600} color={color}>
        {t(isMuted ? 'alerts.banner.unmute' : 'alerts.banner.mute')}
      </AppText>
    </Touchable>
  );
}

/** Leads to the oldest unanswered order that is not on screen, and mutes the alarm. */
export function NewOrderBanner(): ReactNode {
  const orders = useUnansweredOrders();
  const pathname = usePathname();
  const linkedOrder = orders.find(({ id }) => pathname !== `/orders/${id}`);
  const order = linkedOrder ?? orders[0];
  if (!order) {
    return null;
  }
  const summary = (
    <>
      <Icon name="bell" size={22} />
      <View style={styles.texts}>
        <AppText variant="label" weight={700} numberOfLines={1}>
          {orders.length === 1
            ? t('alerts.banner.newOrder', { number: formatOrderNumber(order.number) })
            : t('alerts.banner.newOrders', { count: orders.length })}
        </AppText>
        <WaitingTime order={order} />
      </View>
    </>
  );
  return (
    <View aria-live="polite" style={styles.banner}>
      {linkedOrder ? (
        <Touchable
          onPress={() =>
            openAlertTarget({ type: 'new_order', storeId: order.storeId, refId: order.id })
          }
          style={styles.summary}
        >
          {summary}
          <Icon name="chevron-right" />
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      <MuteButton orders={orders} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
    backgroundColor: colors.primary,
  },
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  texts: { flexShrink: 1 },
  muteButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.tile,
    backgroundColor: colors.header,
  },
  unmuteButton: { backgroundColor: tones.amber.fill },
});
