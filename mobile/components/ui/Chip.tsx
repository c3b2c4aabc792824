import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '@/constants/theme';

import { AppText } from './AppText';
import { type Glyph, Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: Glyph;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  role = 'radio',
  isSelected = false,
  icon,
  accessibilityLabel = label,
  style,
}: ChipProps): ReactNode {
  const color = isSelected ? tones.amber.text : colors.text;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText variant="meta" weight={600} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** One line of chips that scrolls from edge to edge of a parent with the standard gutter. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.card,
    borderRadius: radii.chip,
    borderWidth: sizes.border,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
  selected: { borderColor: tones.amber.border, backgroundColor: tones.amber.fill },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  rowContent: { gap: spacing.tight, paddingHorizontal: spacing.gutter },
});
