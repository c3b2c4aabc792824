import type { OrderRead } from '@jaras/api-client';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { useHasPermission } from '@/context/AccountContext';
import { useOrder } from '@/hooks/orders/useOrder';
import { type FailedAcceptance, useOrderChange } from '@/hooks/orders/useOrderChange';
import { t } from '@/services/i18n';
import { showErrorMessage } from '@/stores/snackbar';
import { formatOrderTitle, formatReduction } from '@/utils/orders/labels';
import { findShortageFix, type StockShortage } from '@/utils/orders/shortages';
import { formatMinutes } from '@/utils/orders/timing';

import type { OrderSheetProps } from './types';

function ShortageCard({
  order,
  shortage,
}: {
  order: OrderRead;
  shortage: StockShortage;
}): ReactNode {
  const canEditProducts = useHasPermission('products');
  const { submitChange, buttonState } = useOrderChange(order);
  const { productId, name, requestedQty, availableQty } = shortage;
  const fix = findShortageFix(order.items, shortage);
  const isReducible = fix && (fix.qty > 0 || order.items.length > 1);
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={fix ? 'alert-triangle' : 'check'} tone={fix ? 'red' : 'green'} />}
        title={name}
        subtitle={
          fix
            ? t('orders.shortage.quantities', { requestedQty, availableQty })
            : t('orders.shortage.resolved')
        }
      />
      {fix && (isReducible || canEditProducts) && (
        <View style={styles.row}>
          {isReducible && (
            <Button
              {...buttonState}
              variant="secondary"
              label={formatReduction(fix.qty)}
              onPress={() => submitChange(fix)}
              style={styles.flexible}
            />
          )}
          {canEditProducts && (
            <Button
              variant="outline"
              label={t('orders.shortage.updateStock')}
              onPress={() => router.navigate(`/catalog/${productId}`)}
              style={styles.flexible}
            />
          )}
        </View>
      )}
    </Card>
  );
}

/** Names each product that blocked an acceptance, with the ways to resolve it. */
export function ShortageSheet({
  order,
  acceptance,
  onClose,
  onOpenSheet,
}: OrderSheetProps & { acceptance: FailedAcceptance }): ReactNode {
  const { prepMinutes, shortages } = acceptance;
  const currentOrder = useOrder(order.id).data ?? order;
  const { submitChange, buttonState } = useOrderChange(order, {
    onFinish: onClose,
    onShortage(nextAcceptance) {
      onOpenSheet({ type: 'shortage', order, acceptance: nextAcceptance });
      showErrorMessage(t('errors.insufficient_stock'));
    },
  });
  const footer = (
    <View style={styles.row}>
      <Button
        size="main"
        variant="dangerOutline"
        label={t('orders.actions.reject')}
        onPress={() => onOpenSheet({ type: 'reason', order })}
      />
      <Button
        {...buttonState}
        size="main"
        label={t('orders.actions.accept', { duration: formatMinutes(prepMinutes) })}
        onPress={() => submitChange({ toStatus: 'preparing', prepMinutes })}
        style={styles.flexible}
      />
    </View>
  );
  return (
    <Sheet
      title={t('orders.shortage.title')}
      subtitle={formatOrderTitle(order)}
      onClose={onClose}
      footer={footer}
    >
      {shortages.map((shortage) => (
        <ShortageCard key={shortage.productId} order={currentOrder} shortage={shortage} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.tight },
  flexible: { flex: 1 },
});
