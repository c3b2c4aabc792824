import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useOpenOrders } from '@/hooks/orders/useOpenOrders';
import { useClosedTodayCount } from '@/hooks/orders/useOrderStatistics';
import { t } from '@/services/i18n';
import type { OpenTab } from '@/utils/orders/openOrders';
import { getStageLabel } from '@/utils/orders/stages';

export type BoardTab = OpenTab | 'closed';

const OPEN_TABS: OpenTab[] = ['new', 'preparing', 'ready'];

interface OrderTabsProps {
  value: BoardTab;
  onChange: (tab: BoardTab) => void;
}

export function OrderTabs(props: OrderTabsProps): ReactNode {
  const { data: openOrders } = useOpenOrders();
  const closedCount = useClosedTodayCount();
  const openSegments = OPEN_TABS.map((tab) => ({
    value: tab,
    label: getStageLabel(tab),
    count: openOrders?.filter(({ status }) => status === tab).length ?? null,
  }));
  return (
    <SegmentedControl<BoardTab>
      {...props}
      label={t('orders.tabsLabel')}
      segments={[
        ...openSegments,
        { value: 'closed', label: t('orders.closedTab'), count: closedCount ?? null },
      ]}
    />
  );
}
