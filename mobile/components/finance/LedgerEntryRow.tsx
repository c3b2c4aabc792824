import type { LedgerEntryRead, LedgerEntryType } from '@jaras/api-client';
import BigNumber from 'bignumber.js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import type { Glyph } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing, type Tone, tones } from '@/constants/theme';
import { useHasPermission, useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { joinParts } from '@/utils/bidi';
import { formatPastInstant } from '@/utils/dateFormat';
import { formatAmount, formatOrderNumber } from '@/utils/numberFormat';

const APPEARANCE_BY_TYPE: Record<LedgerEntryType, { icon: Glyph; tone: Tone }> = {
  sale: { icon: 'arrow-down-left', tone: 'green' },
  commission: { icon: 'percent', tone: 'red' },
  payout: { icon: 'arrow-up-right', tone: 'blue' },
  adjustment: { icon: 'sliders', tone: 'purple' },
};

interface LedgerEntryRowProps {
  entry: LedgerEntryRead;
  isFirst: boolean;
  isLast: boolean;
}

/** Consecutive rows draw one card, whose ends belong to the first and the last. */
export function LedgerEntryRow({ entry, isFirst, isLast }: LedgerEntryRowProps): ReactNode {
  const { type, amount, orderId, orderNumber, at } = entry;
  const { storeTimezone } = useMembership();
  const canOpenOrder = useHasPermission('orders');
  const amountTone = new BigNumber(amount).lt(0) ? tones.red : tones.green;
  const content = (
    <ListRow
      title={joinParts(
        t(`finance.entryTypes.${type}`),
        orderNumber ? formatOrderNumber(orderNumber) : null,
      )}
      subtitle={formatPastInstant(at, storeTimezone)}
      leading={<IconTile {...APPEARANCE_BY_TYPE[type]} size={36} isRound />}
      trailing={
        <AppText weight={700} color={amountTone.text} isTabular>
          {formatAmount(amount, { showsPlusSign: true })}
        </AppText>
      }
    />
  );
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider />}
      {orderId && canOpenOrder ? (
        <Touchable onPress={() => router.navigate(`/orders/${orderId}`)} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.card,
    borderStartWidth: sizes.border,
    borderEndWidth: sizes.border,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: sizes.border,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: sizes.border,
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
  },
  content: { paddingVertical: 10 },
});
