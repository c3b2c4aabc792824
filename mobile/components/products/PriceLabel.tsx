import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, type TextVariant } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { formatAmount, formatMoney } from '@/utils/numberFormat';

interface PriceLabelProps {
  price: string;
  discountedPrice: string;
  variant?: TextVariant;
}

/** What customers pay, followed by the struck-out list price if that differs. */
export function PriceLabel({
  price,
  discountedPrice,
  variant = 'label',
}: PriceLabelProps): ReactNode {
  const { storeCurrency } = useMembership();
  return (
    <View style={styles.prices}>
      <AppText variant={variant} isTabular>
        {formatMoney(discountedPrice, storeCurrency)}
      </AppText>
      {discountedPrice !== price && (
        <AppText
          aria-label={t('products.listPrice', { price: formatAmount(price) })}
          variant="meta"
          color={colors.textMuted}
          isTabular
          style={styles.listPrice}
        >
          {formatAmount(price)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    paddingVertical: 2,
  },
  listPrice: { textDecorationLine: 'line-through' },
});
