import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SetupChecklist } from '@/components/store/SetupChecklist';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryList } from '@/components/ui/QueryList';
import { useOpenOrders } from '@/hooks/orders/useOpenOrders';
import { useReorderGuard } from '@/hooks/orders/useReorderGuard';
import { t } from '@/services/i18n';
import { type OpenTab, selectTabOrders } from '@/utils/orders/openOrders';
import { STAGE_TONES } from '@/utils/orders/stages';

import { ItemTotalsButton } from './ItemTotalsButton';
import { OpenOrderCard } from './OpenOrderCard';
import { TodaySummaryCard } from './TodaySummaryCard';
import type { OpenSheet } from '../sheets/types';

const EMPTY_ICONS = { new: 'bell', preparing: 'clock', ready: 'shopping-bag' } as const;

interface OpenOrderListProps {
  tab: OpenTab;
  onOpenSheet: OpenSheet;
}

export function OpenOrderList({ tab, onOpenSheet }: OpenOrderListProps): ReactNode {
  const query = useOpenOrders();
  const orders = useMemo(() => query.data && selectTabOrders(query.data, tab), [query.data, tab]);
  const firstMovedIndex = useReorderGuard(orders);
  return (
    <QueryList
      query={query}
      items={orders}
      keyExtractor={({ id }) => id}
      renderItem={({ item: order, index }) => (
        // Without the key, a recycled row would carry a press or a pending request to another order.
        <View key={order.id} style={index >= firstMovedIndex && styles.guarded}>
          <OpenOrderCard order={order} onOpenSheet={onOpenSheet} />
        </View>
      )}
      emptyState={
        <>
          <EmptyState
            icon={EMPTY_ICONS[tab]}
            tone={STAGE_TONES[tab]}
            title={t('orders.empty.title')}
            hint={t(`orders.empty.${tab}`)}
          />
          {tab === 'new' && <SetupChecklist />}
        </>
      }
      ListHeaderComponent={tab === 'preparing' && orders?.length ? ItemTotalsButton : undefined}
      ListFooterComponent={TodaySummaryCard}
    />
  );
}

const styles = StyleSheet.create({ guarded: { pointerEvents: 'none' } });
