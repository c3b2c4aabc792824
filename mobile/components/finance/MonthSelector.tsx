import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { t } from '@/services/i18n';
import { formatMonth } from '@/utils/finance/months';

export interface MonthSelectorProps {
  /** Newest first. */
  months: string[];
  month: string;
  onChangeMonth: (month: string) => void;
}

export function MonthSelector({ months, month, onChangeMonth }: MonthSelectorProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function renderStepButton(direction: 'previous' | 'next'): ReactNode {
    const isPrevious = direction === 'previous';
    const targetMonth = months[months.indexOf(month) + (isPrevious ? 1 : -1)];
    return (
      <IconButton
        icon={isPrevious ? 'chevron-left' : 'chevron-right'}
        label={t(`finance.month.${direction}`)}
        color={targetMonth ? colors.text : colors.controlBorder}
        isDisabled={!targetMonth}
        onPress={() => targetMonth && onChangeMonth(targetMonth)}
      />
    );
  }

  return (
    <View style={styles.selector}>
      {renderStepButton('previous')}
      <Touchable
        accessibilityHint={t('finance.month.choose')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.month}
      >
        <AppText variant="cardTitle">{formatMonth(month)}</AppText>
        <Icon name="chevron-down" size={16} color={colors.textMuted} />
      </Touchable>
      {renderStepButton('next')}
      {isSheetOpen && (
        <Sheet title={t('finance.month.choose')} onClose={() => setIsSheetOpen(false)}>
          {months.map((value) => (
            <OptionRow
              key={value}
              label={formatMonth(value)}
              isSelected={value === month}
              onPress={() => {
                setIsSheetOpen(false);
                onChangeMonth(value);
              }}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: {
    flexDirection: 'row',
    marginHorizontal: -spacing.gap,
    marginVertical: -spacing.tight,
  },
  month: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
});
