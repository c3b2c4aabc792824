import type { Balance } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { t } from '@/services/i18n';

import { BalanceSummary } from './BalanceSummary';

const SECTIONS = ['statement', 'invoices'] as const;

type FinanceSection = (typeof SECTIONS)[number];

interface FinanceListHeaderProps {
  balance: Balance;
  section: FinanceSection;
  onChangeSection: (section: FinanceSection) => void;
}

export function FinanceListHeader({
  balance,
  section,
  onChangeSection,
}: FinanceListHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <BalanceSummary {...balance} />
      <SegmentedControl
        label={t('common.tabs.finance')}
        segments={SECTIONS.map((value) => ({ value, label: t(`finance.sections.${value}`) }))}
        value={section}
        onChange={onChangeSection}
      />
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.gap } });
