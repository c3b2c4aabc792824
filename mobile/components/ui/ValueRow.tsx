import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { AppText } from './AppText';

interface ValueRowProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

export function ValueRow({ label, value, isEmphasized = false }: ValueRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <AppText variant="meta" color={colors.textMuted} style={styles.label}>
        {label}
      </AppText>
      <AppText weight={isEmphasized ? 700 : 400} isTabular>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  label: { flex: 1 },
});
