import type { ProductRead } from '@jaras/api-client';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Toggle } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import { useAvailabilityControls } from '@/hooks/products/useQuickActions';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';
import { describeUnavailability } from '@/utils/products/availability';

import { PriceLabel } from './PriceLabel';
import { ProductThumbnail } from './ProductThumbnail';
import { StockRow } from './StockRow';

interface ProductCardProps {
  product: ProductRead;
  /** Asks for how long the product is unavailable. */
  onSwitchOff: (product: ProductRead) => void;
}

export const ProductCard = memo(function ProductCard({
  product,
  onSwitchOff,
}: ProductCardProps): ReactNode {
  const { storeTimezone } = useMembership();
  const isOffline = useIsOffline();
  const { isAvailable, changeAvailability } = useAvailabilityControls(product);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable
          style={[styles.row, styles.flexible]}
          onPress={() => router.navigate(`/catalog/${product.id}`)}
        >
          <ProductThumbnail url={product.imageUrls[0]} isDimmed={!isAvailable} />
          <View style={styles.flexible}>
            <AppText variant="label" weight={700} numberOfLines={2}>
              {product.name}
            </AppText>
            <PriceLabel price={product.price} discountedPrice={product.discountedPrice} />
            {!isAvailable && (
              <AppText variant="meta" color={colors.textMuted}>
                {describeUnavailability(product.unavailableUntil, storeTimezone)}
              </AppText>
            )}
          </View>
        </Touchable>
        <Toggle
          label={t('products.availability.toggle', { name: product.name })}
          value={isAvailable}
          isDisabled={isOffline}
          onChange={(available) =>
            available ? changeAvailability({ available }) : onSwitchOff(product)
          }
        />
      </View>
      {product.stockLevel !== 'untracked' && (
        <StockRow product={product} level={product.stockLevel} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.tight, padding: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  flexible: { flex: 1 },
});
