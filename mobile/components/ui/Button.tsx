import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '@/constants/theme';

import { AppText } from './AppText';
import { type Glyph, Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: colors.primary, border: colors.primary, text: colors.text },
  secondary: { fill: colors.hero, border: colors.hero, text: colors.textOnDark },
  outline: { fill: colors.card, border: colors.controlBorder, text: colors.text },
  danger: { fill: tones.red.text, border: tones.red.text, text: colors.textOnDark },
  dangerOutline: { fill: colors.card, border: tones.red.text, text: tones.red.text },
  link: { fill: 'transparent', border: 'transparent', text: tones.amber.text },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, where it needs context such as an order number. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'main';
  icon?: Glyph;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const { fill, border, text } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: border },
        size === 'main' && styles.main,
        variant === 'link' && styles.link,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={text} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={text} />}
      <AppText
        variant={size === 'main' ? 'title' : 'label'}
        color={text}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
    paddingHorizontal: spacing.card,
    paddingVertical: 4,
    borderRadius: radii.card,
    borderWidth: sizes.border,
  },
  main: { minHeight: sizes.mainButton },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: 4, gap: 4 },
  label: { flexShrink: 1 },
});
