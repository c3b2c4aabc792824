import type { HourlyPrepMetrics, PrepStats } from '@jaras/api-client';
import { minutesInHour } from 'date-fns/constants';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StatTile } from '@/components/ui/StatTile';
import { Tag } from '@/components/ui/Tag';
import { t } from '@/services/i18n';
import { serializeMinutes } from '@/utils/hours/intervals';
import { formatTimeRange } from '@/utils/hours/scheduleText';
import { formatPercent } from '@/utils/numberFormat';

import { describeOrderCount, formatAverageMinutes } from './metricsText';
import { PrepChart } from './PrepChart';

function SlowHourRow({ metrics }: { metrics: HourlyPrepMetrics }): ReactNode {
  const opens = serializeMinutes(metrics.hour * minutesInHour);
  const closes = serializeMinutes((metrics.hour + 1) * minutesInHour);
  return (
    <ListRow
      title={formatTimeRange({ opens, closes })}
      subtitle={describeOrderCount(metrics)}
      trailing={
        <Tag tone="amber" icon="clock" label={formatAverageMinutes(metrics.averageActualMinutes)} />
      }
    />
  );
}

export function PrepStatsSection({ stats }: { stats: PrepStats }): ReactNode {
  if (stats.onTimeShare === null) {
    return (
      <EmptyState
        icon="bar-chart-2"
        tone="blue"
        title={t('preparation.stats.emptyTitle')}
        hint={t('preparation.stats.emptyHint')}
      />
    );
  }
  return (
    <>
      <Card>
        <View style={styles.metrics}>
          <StatTile
            label={t('preparation.stats.onTime')}
            value={formatPercent(stats.onTimeShare)}
          />
          <StatTile
            label={t('preparation.stats.averagePromisedMinutes')}
            value={formatAverageMinutes(stats.averagePromisedMinutes)}
          />
          <StatTile
            label={t('preparation.stats.averageActualMinutes')}
            value={formatAverageMinutes(stats.averageActualMinutes)}
          />
        </View>
        <Divider />
        <PrepChart days={stats.days} />
      </Card>
      {stats.slowestHours.length > 0 && (
        <>
          <SectionHeading title={t('preparation.stats.slowestHours')} />
          <Card>
            {stats.slowestHours.map((metrics, index) => (
              <Fragment key={metrics.hour}>
                {index > 0 && <Divider />}
                <SlowHourRow metrics={metrics} />
              </Fragment>
            ))}
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ metrics: { flexDirection: 'row' } });
