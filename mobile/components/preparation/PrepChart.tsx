import type { DailyPrepMetrics } from '@jaras/api-client';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BarChart, type BarGroup } from '@/components/ui/BarChart';
import { colors, radii, spacing } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { joinList, joinParts } from '@/utils/bidi';
import { formatRelativeDate } from '@/utils/dateFormat';

import { describeOrderCount, formatAverageMinutes } from './metricsText';

const SERIES = [
  { metric: 'averagePromisedMinutes', color: colors.cardBorder, selectedColor: colors.hero },
  { metric: 'averageActualMinutes', color: `${colors.primary}66`, selectedColor: colors.primary },
] as const;

function describeMetric(day: DailyPrepMetrics, metric: (typeof SERIES)[number]['metric']): string {
  return `${t(`preparation.stats.${metric}`)} ${formatAverageMinutes(day[metric])}`;
}

/** Promised against actual minutes for each day, with the figures of the selected day. */
export function PrepChart({ days }: { days: DailyPrepMetrics[] }): ReactNode {
  const { storeTimezone } = useMembership();
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedDay =
    days.find(({ date }) => date === selectedDate) ?? days.findLast((day) => day.orderCount > 0);
  const formatDay = (day: DailyPrepMetrics): string => formatRelativeDate(day.date, storeTimezone);

  const groups = days.map((day): BarGroup => ({
    key: day.date,
    label: joinList([
      formatDay(day),
      describeOrderCount(day),
      ...(day.orderCount > 0 ? SERIES.map(({ metric }) => describeMetric(day, metric)) : []),
    ]),
    bars: SERIES.map(({ metric, color, selectedColor }) => ({
      value: day[metric] ?? 0,
      color: day === selectedDay ? selectedColor : color,
    })),
  }));
  return (
    <View style={styles.chart}>
      <BarChart groups={groups} onSelect={setSelectedDate} />
      <View aria-hidden style={styles.axis}>
        {[...days.slice(0, 1), ...days.slice(-1)].map((day) => (
          <AppText key={day.date} variant="caption" color={colors.textMuted}>
            {formatDay(day)}
          </AppText>
        ))}
      </View>
      {selectedDay && (
        <View accessible aria-live="polite" style={styles.details}>
          <AppText variant="meta" weight={600}>
            {joinParts(formatDay(selectedDay), describeOrderCount(selectedDay))}
          </AppText>
          <View style={styles.legend}>
            {SERIES.map(({ metric, selectedColor }) => (
              <View key={metric} style={styles.legendItem}>
                <View style={[styles.swatch, { backgroundColor: selectedColor }]} />
                <AppText variant="meta">{describeMetric(selectedDay, metric)}</AppText>
              </View>
            ))}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  details: { gap: 4, padding: 10, borderRadius: radii.tile, backgroundColor: colors.screen },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gutter },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
