import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { colors, tones } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import type { CachedOrder } from '@/hooks/orders/useOrder';
import { t } from '@/services/i18n';
import { formatClockTime, formatRelativeDate } from '@/utils/dateFormat';
import { buildTimeline, type TimelineEntry } from '@/utils/orders/timeline';
import { getWallClock } from '@/utils/storeTime';

const MARKERS = {
  done: { icon: 'check', fill: colors.primary, color: colors.text },
  edited: { icon: 'edit-2', fill: tones.blue.fill, color: tones.blue.text },
  failed: { icon: 'x', fill: tones.red.text, color: colors.textOnDark },
  upcoming: { icon: undefined, fill: colors.mutedFill, color: undefined },
} as const;

function TimelineRow({ kind, title, detail, at }: TimelineEntry): ReactNode {
  const { storeTimezone } = useMembership();
  const { icon, fill, color } = MARKERS[kind];
  return (
    <View accessible style={styles.row}>
      <View style={[styles.marker, { backgroundColor: fill }]}>
        {icon && <Icon name={icon} size={13} color={color} />}
      </View>
      <View style={styles.texts}>
        <AppText color={kind === 'upcoming' ? colors.textMuted : colors.text}>{title}</AppText>
        {detail ? (
          <AppText variant="meta" color={colors.textMuted}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {at && (
        <AppText variant="meta" color={colors.textMuted} style={styles.time}>
          {formatClockTime(at, storeTimezone)}
        </AppText>
      )}
    </View>
  );
}

export function TimelineCard({ order }: { order: CachedOrder }): ReactNode {
  const { storeTimezone } = useMembership();
  const placementDate = (
    <AppText variant="meta" color={colors.textMuted}>
      {formatRelativeDate(getWallClock(order.createdAt, storeTimezone).date, storeTimezone)}
    </AppText>
  );
  return (
    <Card>
      <SectionHeading title={t('orderDetail.timeline.title')} action={placementDate} />
      {buildTimeline(order, order.events, storeTimezone).map((entry, index) => (
        <TimelineRow key={index} {...entry} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  texts: { flex: 1, paddingTop: 1 },
  time: { paddingTop: 3 },
});
