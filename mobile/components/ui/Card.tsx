import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, which must then contain no other control. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactNode {
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={[styles.card, style]} />
  ) : (
    <View {...viewProps} style={[styles.card, style]} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.gap,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
});
