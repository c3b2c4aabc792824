import type { StatementDay } from '@jaras/api-client';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BarChart } from '@/components/ui/BarChart';
import { colors, radii, tones } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { joinParts } from '@/utils/bidi';
import { formatRelativeDate } from '@/utils/dateFormat';
import { formatMoney } from '@/utils/numberFormat';

/** One bar a day, with the figures of the selected day. Renders nothing without sales. */
export function DailySalesChart({ days }: { days: StatementDay[] }): ReactNode {
  const { storeCurrency, storeTimezone } = useMembership();
  const [selectedDate, setSelectedDate] = useState<string>();
  const lastSalesDay = days.findLast(({ orderCount }) => orderCount > 0);
  if (!lastSalesDay) return null;

  const selectedDay = days.find(({ date }) => date === selectedDate) ?? lastSalesDay;
  const describeDay = ({ date, orderCount, sales }: StatementDay): string =>
    joinParts(
      formatRelativeDate(date, storeTimezone),
      t('finance.orderCount', { count: orderCount }),
      formatMoney(sales, storeCurrency),
    );
  const groups = days.map((day) => ({
    key: day.date,
    label: describeDay(day),
    bars: [
      { value: Number(day.sales), color: day === selectedDay ? colors.hero : tones.blue.border },
    ],
  }));
  return (
    <>
      <BarChart groups={groups} onSelect={setSelectedDate} />
      <View style={styles.caption}>
        <AppText aria-live="polite" variant="meta" weight={600} color={colors.hero} isCentered>
          {describeDay(selectedDay)}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { padding: 6, borderRadius: radii.tag, backgroundColor: colors.screen },
});
