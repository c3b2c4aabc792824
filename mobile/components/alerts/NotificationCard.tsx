import type { NotificationRead, NotificationType } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { Glyph } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { colors, type Tone, tones } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { openAlertTarget } from '@/stores/alerts';
import { getNotificationTarget } from '@/utils/alerts/alertTargets';
import { joinParts } from '@/utils/bidi';
import { formatPastInstant } from '@/utils/dateFormat';

const TILES_BY_TYPE: Record<NotificationType, { icon: Glyph; tone: Tone }> = {
  new_order: { icon: 'clipboard', tone: 'amber' },
  order_cancelled: { icon: 'x-circle', tone: 'red' },
  message: { icon: 'message-circle', tone: 'blue' },
  review: { icon: 'star', tone: 'purple' },
  payout: { icon: 'credit-card', tone: 'green' },
};
const REMINDER_TILE = { icon: 'clock', tone: 'red' } as const;

export function NotificationCard({ notification }: { notification: NotificationRead }): ReactNode {
  const { type, title, body, isReminder, readAt, createdAt } = notification;
  const time = formatPastInstant(createdAt, useMembership().storeTimezone);
  const isUnread = readAt === null;
  return (
    <Card
      aria-label={joinParts(isUnread && t('alerts.inbox.unread'), title, body, time)}
      onPress={() => openAlertTarget(getNotificationTarget(notification))}
      style={[styles.card, isUnread && styles.unreadCard]}
    >
      <IconTile {...(isReminder ? REMINDER_TILE : TILES_BY_TYPE[type])} />
      <View style={styles.texts}>
        <AppText variant="label" weight={isUnread ? 700 : 500}>
          {title}
        </AppText>
        <AppText variant="meta" color={isUnread ? colors.text : colors.textMuted} numberOfLines={3}>
          {body}
        </AppText>
        <AppText variant="tag" weight={400} color={colors.textMuted}>
          {time}
        </AppText>
      </View>
      {isUnread && <View style={styles.unreadMarker} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  unreadCard: { borderColor: tones.amber.border },
  texts: { flex: 1, gap: 2 },
  unreadMarker: {
    width: 10,
    height: 10,
    marginTop: 5,
    borderRadius: 5,
    backgroundColor: tones.red.text,
  },
});
