import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { colors, radii, spacing } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { getToday } from '@/utils/dateFormat';
import {
  describePeriod,
  type Discount,
  type DiscountPeriod,
  getPeriodState,
  previewPrices,
} from '@/utils/products/discounts';

import { PriceLabel } from './PriceLabel';

const STATE_TONES = { scheduled: 'blue', running: 'green', over: 'neutral' } as const;

/** The price and state of the discount as typed; nothing while the input is invalid. */
export function DiscountPreview(discount: Discount & DiscountPeriod): ReactNode {
  const { storeTimezone } = useMembership();
  const prices = previewPrices(discount);
  if (!prices) {
    return null;
  }
  const state = getPeriodState(discount, getToday(storeTimezone));
  return (
    <View accessible aria-live="polite" style={styles.preview}>
      <View style={styles.header}>
        <AppText variant="meta" weight={600} style={styles.title}>
          {t('products.discount.preview')}
        </AppText>
        <Tag tone={STATE_TONES[state]} label={t(`products.discount.states.${state}`)} />
      </View>
      <PriceLabel {...prices} variant="headline" />
      <AppText variant="meta" color={colors.textMuted}>
        {describePeriod(discount, state, storeTimezone)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { padding: spacing.gap, borderRadius: radii.tile, backgroundColor: colors.screen },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  title: { flex: 1 },
});
