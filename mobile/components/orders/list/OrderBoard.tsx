import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertPermissionNotice } from '@/components/alerts/AlertPermissionNotice';
import { spacing } from '@/constants/theme';
import { usePrepSuggestionPrefetch } from '@/hooks/orders/useOrderStatistics';

import { ClosedOrderList } from './ClosedOrderList';
import { OpenOrderList } from './OpenOrderList';
import { type BoardTab, OrderTabs } from './OrderTabs';
import { useOrderSheet } from '../sheets/useOrderSheet';

export function OrderBoard(): ReactNode {
  const [tab, setTab] = useState<BoardTab>('new');
  const { sheet, openSheet } = useOrderSheet();
  usePrepSuggestionPrefetch();
  return (
    <>
      <View style={styles.controls}>
        <AlertPermissionNotice />
        <OrderTabs value={tab} onChange={setTab} />
      </View>
      {tab === 'closed' ? (
        <ClosedOrderList />
      ) : (
        <OpenOrderList key={tab} tab={tab} onOpenSheet={openSheet} />
      )}
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
});
