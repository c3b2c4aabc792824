import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';

import { CountBubble } from './CountBubble';
import { type Glyph, Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  variant?: 'onDark' | 'outline' | 'muted' | 'primary' | 'plain';
  size?: number;
  color?: string;
  badgeCount?: number;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = sizes.touchTarget,
  color = variant === 'onDark' ? colors.textOnDark : colors.text,
  badgeCount = 0,
  isDisabled = false,
  isLoading = false,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label} (${badgeCount})` : label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { width: size, height: size }]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} color={color} />
      )}
      <CountBubble count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  onDark: { backgroundColor: colors.fillOnDark },
  outline: {
    backgroundColor: colors.card,
    borderWidth: sizes.border,
    borderColor: colors.controlBorder,
    borderRadius: radii.card,
  },
  muted: { backgroundColor: colors.mutedFill },
  primary: { backgroundColor: colors.primary, borderRadius: radii.card },
  plain: {},
});
