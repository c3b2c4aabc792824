import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useOpenOrders } from '@/hooks/orders/useOpenOrders';
import { t } from '@/services/i18n';
import { joinList, joinParts } from '@/utils/bidi';
import { formatOrderNumber } from '@/utils/numberFormat';
import { type ItemTotal, sumItemQuantities } from '@/utils/orders/itemTotals';
import { selectTabOrders } from '@/utils/orders/openOrders';

import { CustomerNotes } from '../CustomerNotes';
import { QuantityTile } from '../QuantityTile';

function ItemTotalRow({ name, qty, lines }: ItemTotal): ReactNode {
  const orderNumbers = new Set(lines.map(({ orderNumber }) => formatOrderNumber(orderNumber)));
  const notes = lines
    .filter(({ note }) => note)
    .map((line) => joinParts(formatOrderNumber(line.orderNumber), `${line.qty}×`, line.note));
  return (
    <View accessible style={styles.row}>
      <ListRow
        leading={<QuantityTile qty={qty} />}
        title={name}
        subtitle={joinList([...orderNumbers])}
      />
      <CustomerNotes notes={notes} />
    </View>
  );
}

function ItemTotalsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const orders = selectTabOrders(useOpenOrders().data ?? [], 'preparing');
  return (
    <Sheet
      title={t('orders.itemTotals.title')}
      subtitle={t('orders.itemTotals.subtitle')}
      onClose={onClose}
    >
      {sumItemQuantities(orders).map((total) => (
        <ItemTotalRow key={total.productId} {...total} />
      ))}
    </Sheet>
  );
}

/** Opens the total quantity of each product across the preparing orders. */
export function ItemTotalsButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        icon="layers"
        label={t('orders.itemTotals.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ItemTotalsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ row: { gap: 6 } });
