import type { OrderItemRead, OrderRead } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { ValueRow } from '@/components/ui/ValueRow';
import { colors, radii, spacing, tones } from '@/constants/theme';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';
import { formatMoney } from '@/utils/numberFormat';
import { formatLineAmount, listTotalTerms } from '@/utils/orders/amounts';

import { CustomerNotes, ItemNote } from '../CustomerNotes';
import { QuantityTile } from '../QuantityTile';
import type { OpenSheet } from '../sheets/types';

function ItemRow({ item, onEdit }: { item: OrderItemRead; onEdit?: () => void }): ReactNode {
  const isOffline = useIsOffline();
  return (
    <View style={styles.item}>
      <QuantityTile qty={item.qty} />
      <View style={styles.flexible}>
        <AppText variant="label">{item.nameSnapshot}</AppText>
        <ItemNote note={item.note} />
      </View>
      <AppText isTabular>{formatLineAmount(item)}</AppText>
      {onEdit && (
        <View style={styles.editButton}>
          <IconButton
            icon="minus-circle"
            color={colors.textMuted}
            label={t('orderDetail.item.edit', { name: item.nameSnapshot })}
            isDisabled={isOffline}
            onPress={onEdit}
          />
        </View>
      )}
    </View>
  );
}

export function ItemsCard({
  order,
  onOpenSheet,
}: {
  order: OrderRead;
  onOpenSheet: OpenSheet;
}): ReactNode {
  const isEditable = order.stage === 'new' || order.stage === 'preparing';
  return (
    <Card style={styles.card}>
      {order.notes !== '' && <CustomerNotes notes={[order.notes]} />}
      {order.items.map((item) => (
        <ItemRow
          key={item.id}
          item={item}
          onEdit={isEditable ? () => onOpenSheet({ type: 'item', order, item }) : undefined}
        />
      ))}
      <Divider />
      {listTotalTerms(order).map((term) => (
        <ValueRow key={term.label} {...term} />
      ))}
      <View accessible style={styles.total}>
        <AppText variant="title" color={tones.amber.text} style={styles.flexible}>
          {t('orderDetail.totals.total')}
        </AppText>
        <AppText variant="title" color={tones.amber.text} isTabular>
          {formatMoney(order.total, order.currency)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tight },
  item: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  flexible: { flex: 1 },
  editButton: { marginStart: -spacing.tight, marginEnd: -spacing.gap },
  total: {
    flexDirection: 'row',
    padding: spacing.gap,
    borderRadius: radii.tile,
    backgroundColor: tones.amber.fill,
  },
});
