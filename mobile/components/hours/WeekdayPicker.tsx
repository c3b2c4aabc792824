import { daysInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { colors, spacing } from '@/constants/theme';
import { t } from '@/services/i18n';
import { formatWeekday } from '@/utils/hours/weekdays';

interface WeekdayPickerProps {
  title: string;
  options: number[];
  selection: number[];
  onChange: (selection: number[]) => void;
}

export function WeekdayPicker({
  title,
  options,
  selection,
  onChange,
}: WeekdayPickerProps): ReactNode {
  const isAllSelected = selection.length === options.length;

  function toggleWeekday(weekday: number): void {
    onChange(options.filter((option) => selection.includes(option) !== (option === weekday)));
  }

  return (
    <>
      <SectionHeading title={title} />
      <View style={styles.chips}>
        <Chip
          role="checkbox"
          icon="copy"
          label={t('hours.day.everyDay')}
          isSelected={isAllSelected}
          style={options.length === daysInWeek ? styles.twoColumns : styles.threeColumns}
          onPress={() => onChange(isAllSelected ? [] : options)}
        />
        {options.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            icon={selection.includes(weekday) ? 'check' : 'plus'}
            label={formatWeekday(weekday)}
            isSelected={selection.includes(weekday)}
            style={styles.oneColumn}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </View>
      <AppText variant="meta" color={colors.textMuted}>
        {t('hours.day.selectionHint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight },
  oneColumn: { flexGrow: 1, minWidth: '31.5%', gap: 4, paddingHorizontal: 2 },
  twoColumns: { width: '65.5%' },
  threeColumns: { width: '100%' },
});
