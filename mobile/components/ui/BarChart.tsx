import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

const CHART_HEIGHT = 88;
const MIN_BAR_HEIGHT = 3;

export interface BarGroup {
  key: string;
  /** The group's name and values, for screen readers. */
  label: string;
  bars: { value: number; color: string }[];
}

interface BarChartProps {
  groups: BarGroup[];
  onSelect: (key: string) => void;
}

/** Groups of vertical bars on one scale, in the reading direction. */
export function BarChart({ groups, onSelect }: BarChartProps): ReactNode {
  const maxValue = Math.max(1, ...groups.flatMap(({ bars }) => bars.map(({ value }) => value)));
  return (
    <View style={styles.chart}>
      {groups.map(({ key, label, bars }) => (
        <Pressable
          key={key}
          role="button"
          aria-label={label}
          onPress={() => onSelect(key)}
          style={styles.group}
        >
          {bars.map(({ value, color }, index) => {
            const height = Math.max(MIN_BAR_HEIGHT, (value / maxValue) * CHART_HEIGHT);
            const backgroundColor = value > 0 ? color : colors.mutedFill;
            return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
          })}
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, flexDirection: 'row' },
  group: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: 1, paddingHorizontal: 1.5 },
  bar: { flex: 1, borderRadius: 3 },
});
