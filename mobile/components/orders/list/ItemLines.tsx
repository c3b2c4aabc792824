import type { OrderItemRead, OrderRead } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import { t } from '@/services/i18n';

import { ItemNote } from '../CustomerNotes';

const MAX_LINE_COUNT = 6;
const QUANTITY_COLUMN_WIDTH = 36;

function ItemLine({ item: { qty, nameSnapshot, note } }: { item: OrderItemRead }): ReactNode {
  return (
    <View style={styles.line}>
      <AppText weight={700} isTabular style={styles.quantity}>
        {`${qty}×`}
      </AppText>
      <View style={styles.texts}>
        <AppText numberOfLines={2}>{nameSnapshot}</AppText>
        <ItemNote note={note} />
      </View>
    </View>
  );
}

/** The first `MAX_LINE_COUNT` items and every later one with a note, then a count of the rest. */
export function ItemLines({ order: { items, itemCount } }: { order: OrderRead }): ReactNode {
  const visibleItems = items.filter(({ note }, index) => index < MAX_LINE_COUNT || note !== '');
  const hiddenCount = visibleItems.reduce((count, { qty }) => count - qty, itemCount);
  return (
    <View style={styles.lines}>
      {visibleItems.map((item) => (
        <ItemLine key={item.id} item={item} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="meta" weight={600} color={colors.textMuted} style={styles.remainder}>
          {t('orders.moreItems', { count: hiddenCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 4 },
  line: { flexDirection: 'row', alignItems: 'baseline' },
  quantity: { minWidth: QUANTITY_COLUMN_WIDTH, paddingEnd: 4 },
  texts: { flex: 1 },
  remainder: { marginStart: QUANTITY_COLUMN_WIDTH },
});
