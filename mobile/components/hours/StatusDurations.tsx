import { StatusDuration, type StoreStatus } from '@jaras/api-client';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import { useStore } from '@/hooks/store/useStore';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/services/i18n';
import { joinList } from '@/utils/bidi';
import { formatClockTime } from '@/utils/dateFormat';
import type { Availability } from '@/utils/hours/availability';
import { formatEndTime } from '@/utils/hours/availabilityText';

import { STATUS_APPEARANCES } from './statusAppearance';

export type TimedStatus = Exclude<StoreStatus, 'open'>;

/** A null duration lasts until the status is changed. */
const DURATIONS = [...Object.values(StatusDuration), null];

interface StatusDurationsProps {
  status: TimedStatus;
  availability: Availability;
  isDisabled: boolean;
  onSelect: (duration: StatusDuration | null) => void;
}

function useEndTimes({ restOfTodayEndsAt }: Availability): Record<StatusDuration, string> {
  const { storeTimezone } = useMembership();
  const minuteStart = useServerTime((now) => now - (now % millisecondsInMinute));
  return {
    thirty_minutes: formatClockTime(minuteStart + 30 * millisecondsInMinute, storeTimezone),
    one_hour: formatClockTime(minuteStart + 60 * millisecondsInMinute, storeTimezone),
    rest_of_today: formatEndTime(restOfTodayEndsAt, storeTimezone),
  };
}

/** One button for each duration of `status`, with the time at which it would end. */
export function StatusDurations({
  status,
  availability,
  isDisabled,
  onSelect,
}: StatusDurationsProps): ReactNode {
  const endTimes = useEndTimes(availability);
  const extraMinutes = useStore().data?.busyExtraMinutes;
  const { icon, tone } = STATUS_APPEARANCES[status];
  const statusLabel = t(`hours.status.${status}`);
  const hint =
    status === 'busy' && extraMinutes
      ? t('hours.status.hints.busyExtra', {
          duration: t('common.time.minutes', { count: extraMinutes }),
        })
      : t(`hours.status.hints.${status}`);
  return (
    <Card style={styles.card}>
      <ListRow
        title={statusLabel}
        subtitle={hint}
        leading={<IconTile icon={icon} tone={tone} size={36} />}
        trailing={
          availability.status === status && <Tag tone={tone} label={t('hours.status.current')} />
        }
      />
      <View style={styles.options}>
        {DURATIONS.map((duration) => {
          const label = t(`hours.status.durations.${duration ?? 'untilChanged'}`);
          const endText = duration
            ? t('hours.status.endsAt', { time: endTimes[duration] })
            : t('hours.status.noEndTime');
          return (
            <Touchable
              key={label}
              aria-label={joinList([statusLabel, label, endText])}
              disabled={isDisabled}
              onPress={() => onSelect(duration)}
              style={styles.option}
            >
              <AppText variant="label" isCentered>
                {label}
              </AppText>
              <AppText variant="tag" weight={400} color={colors.textMuted} isCentered>
                {endText}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: spacing.gap },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight },
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: sizes.button,
    justifyContent: 'center',
    padding: 6,
    borderRadius: radii.tile,
    backgroundColor: colors.screen,
  },
});
