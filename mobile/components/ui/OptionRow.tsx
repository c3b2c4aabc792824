import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '@/constants/theme';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  hint?: string;
  leading?: ReactNode;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  hint,
  leading,
  role = 'radio',
  isSelected,
  isDisabled,
  onPress,
}: OptionRowProps): ReactNode {
  const mark = (
    <View style={[styles.mark, styles[role], isSelected && styles.selectedMark]}>
      {isSelected && <Icon name="check" size={14} />}
    </View>
  );
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <ListRow title={label} subtitle={hint} leading={leading} trailing={mark} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.tight,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selectedRow: { borderColor: tones.amber.border, backgroundColor: tones.amber.fill },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderColor: colors.controlBorder,
  },
  radio: { borderRadius: 11 },
  checkbox: { borderRadius: 6 },
  selectedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
});
