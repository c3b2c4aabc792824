import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { Glyph } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: Glyph;
  tone?: Tone;
  title: string;
  hint: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  tone = 'amber',
  title,
  hint,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={76} isRound />
      <AppText role="heading" variant="title" isCentered style={styles.spaced}>
        {title}
      </AppText>
      <AppText color={colors.textMuted} isCentered>
        {hint}
      </AppText>
      {action && <Button {...action} style={[styles.spaced, styles.action]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: 6, paddingHorizontal: 24, paddingVertical: 40 },
  spaced: { marginTop: spacing.gap },
  action: { minWidth: 180 },
});
