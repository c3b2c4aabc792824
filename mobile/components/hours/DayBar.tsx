import { minutesInDay } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import { formatTimeOfDay } from '@/utils/dateFormat';
import type { MinuteRange } from '@/utils/hours/intervals';

const BAR_HEIGHT = 8;
// The outer labels take half a column, which centres each inner label on its time.
const AXIS_LABELS = [
  { time: '00:00', flex: 1, alignItems: 'flex-start' },
  { time: '06:00', flex: 2, alignItems: 'center' },
  { time: '12:00', flex: 2, alignItems: 'center' },
  { time: '18:00', flex: 2, alignItems: 'center' },
  { time: '00:00', flex: 1, alignItems: 'flex-end' },
] as const;

function getDayPercentage(minutes: number): `${number}%` {
  return `${(minutes / minutesInDay) * 100}%`;
}

/** 24 hours in the reading direction, filled where the store is open. */
export function DayBar({ ranges, color }: { ranges: MinuteRange[]; color: string }): ReactNode {
  return (
    <View style={styles.track}>
      {ranges.map(({ start, end }) => {
        const position = { start: getDayPercentage(start), width: getDayPercentage(end - start) };
        return <View key={start} style={[styles.range, position, { backgroundColor: color }]} />;
      })}
    </View>
  );
}

export function DayBarAxis(): ReactNode {
  return (
    <View aria-hidden style={styles.axis}>
      {AXIS_LABELS.map(({ time, ...columnStyle }, index) => (
        <View key={index} style={columnStyle}>
          <AppText variant="caption" color={colors.textMuted} allowFontScaling={false}>
            {formatTimeOfDay(time).replace(':00', '')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, backgroundColor: colors.mutedFill },
  range: { position: 'absolute', height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  axis: { flexDirection: 'row', marginTop: 2 },
});
