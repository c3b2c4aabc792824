import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { StatTile } from '@/components/ui/StatTile';
import { spacing } from '@/constants/theme';
import { useHasPermission, useMembership } from '@/context/AccountContext';
import { useTodaySummary } from '@/hooks/orders/useOrderStatistics';
import { t } from '@/services/i18n';
import { formatMoney, formatPercent } from '@/utils/numberFormat';
import { formatMinutes } from '@/utils/orders/timing';

const NO_VALUE = '–';

/** Hidden until the day has an order. */
export function TodaySummaryCard(): ReactNode {
  const { storeCurrency } = useMembership();
  // A summary cached before the permission was withdrawn still has `sales`.
  const canReadSales = useHasPermission('finance');
  const summary = useTodaySummary();
  if (!summary || summary.orderCount === 0) {
    return null;
  }
  const { orderCount, sales, averagePrepMinutes, onTimeShare } = summary;
  return (
    <Card style={styles.card}>
      <StatTile isCompact label={t('orders.summary.orders')} value={String(orderCount)} />
      {canReadSales && sales !== null && (
        <StatTile
          isCompact
          label={t('orders.summary.sales')}
          value={formatMoney(sales, storeCurrency)}
        />
      )}
      <StatTile
        isCompact
        label={t('orders.summary.averagePrep')}
        value={
          averagePrepMinutes === null ? NO_VALUE : formatMinutes(Math.round(averagePrepMinutes))
        }
      />
      <StatTile
        isCompact
        label={t('orders.summary.onTime')}
        value={onTimeShare === null ? NO_VALUE : formatPercent(onTimeShare)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingHorizontal: spacing.tight },
});
