import type { Balance } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, spacing } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import { isRtl, t } from '@/services/i18n';
import { formatShortDate } from '@/utils/dateFormat';
import { formatAmount, formatMoney, getCurrencySymbol } from '@/utils/numberFormat';
import { getWallClock } from '@/utils/storeTime';

/** The longest decimal string that fits a 360-point screen in the `display` variant. */
const MAX_DISPLAY_LENGTH = '99999.99'.length;

export function BalanceSummary({ balance, currency, lastPayout }: Balance): ReactNode {
  const { storeTimezone } = useMembership();
  const symbol = (
    <AppText variant="cardTitle" weight={500}>
      {getCurrencySymbol(currency)}
    </AppText>
  );
  const payoutText = lastPayout
    ? t('finance.lastPayout', {
        amount: formatMoney(lastPayout.amount, currency),
        date: formatShortDate(getWallClock(lastPayout.at, storeTimezone).date, storeTimezone),
      })
    : t('finance.noPayouts');
  return (
    <View accessible testID="balance" style={styles.summary}>
      <AppText weight={500}>{t('finance.balance')}</AppText>
      <View style={styles.money}>
        {!isRtl() && symbol}
        <AppText
          variant={balance.length > MAX_DISPLAY_LENGTH ? 'figure' : 'display'}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.digits}
        >
          {formatAmount(balance)}
        </AppText>
        {isRtl() && symbol}
      </View>
      <AppText variant="meta" isCentered>
        {payoutText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  money: { maxWidth: '100%', flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  digits: { flexShrink: 1 },
});
