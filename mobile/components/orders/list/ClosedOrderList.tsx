import { OrderOutcome } from '@jaras/api-client';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryList } from '@/components/ui/QueryList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { spacing } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import { useOrderPages } from '@/hooks/orders/useOrderPages';
import { t } from '@/services/i18n';
import { formatRelativeDate } from '@/utils/dateFormat';
import { insertDayHeadings } from '@/utils/orders/dayGroups';

import { CompactOrderCard } from './CompactOrderCard';
import { TodaySummaryCard } from './TodaySummaryCard';

const OUTCOME_FILTERS = [undefined, ...Object.values(OrderOutcome)];

export function ClosedOrderList(): ReactNode {
  const { storeTimezone } = useMembership();
  const [outcome, setOutcome] = useState<OrderOutcome>();
  const query = useOrderPages({ tab: 'closed', outcome });
  const rows = useMemo(
    () => query.data && insertDayHeadings(query.data, storeTimezone),
    [query.data, storeTimezone],
  );
  return (
    <QueryList
      query={query}
      items={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <SectionHeading title={formatRelativeDate(row, storeTimezone)} />
        ) : (
          <CompactOrderCard order={row} />
        )
      }
      emptyState={
        <EmptyState
          icon="check-circle"
          tone="green"
          title={t('orders.empty.title')}
          hint={t(outcome ? 'orders.empty.filtered' : 'orders.empty.closed')}
        />
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <TodaySummaryCard />
          <ChipRow>
            {OUTCOME_FILTERS.map((filter) => (
              <Chip
                key={filter ?? 'all'}
                label={t(`orders.outcomes.${filter ?? 'all'}`)}
                isSelected={filter === outcome}
                onPress={() => setOutcome(filter)}
              />
            ))}
          </ChipRow>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.gap } });
