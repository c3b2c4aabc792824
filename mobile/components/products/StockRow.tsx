import type { ProductRead, StockLevel } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { Stepper } from '@/components/ui/Stepper';
import { Tag } from '@/components/ui/Tag';
import { colors, spacing } from '@/constants/theme';
import { useStockControls } from '@/hooks/products/useQuickActions';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';
import { MAX_STOCK_QTY } from '@/utils/products/productForm';

const LEVEL_TONES = { in_stock: 'green', low: 'amber', sold_out: 'red' } as const;

interface StockRowProps {
  product: ProductRead;
  level: Exclude<StockLevel, 'untracked'>;
}

/** A tracked product's stock badge, reserved units and quick + and − buttons. */
export function StockRow({ product, level }: StockRowProps): ReactNode {
  const isOffline = useIsOffline();
  const { stockQty, changeStock } = useStockControls(product);
  return (
    <>
      <Divider />
      <View style={styles.row}>
        <View style={styles.status}>
          <Tag tone={LEVEL_TONES[level]} label={t(`products.stock.levels.${level}`)} />
          {product.reservedQty > 0 && (
            <AppText variant="meta" color={colors.textMuted}>
              {t('products.stock.reserved', { qty: product.reservedQty })}
            </AppText>
          )}
        </View>
        <Stepper
          label={t('products.stock.stepper', { name: product.name })}
          value={stockQty}
          min={0}
          max={MAX_STOCK_QTY}
          isDisabled={isOffline}
          onChange={changeStock}
        >
          <AppText variant="cardTitle" isTabular>
            {stockQty}
          </AppText>
        </Stepper>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight, marginBottom: -4 },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.tight,
  },
});
