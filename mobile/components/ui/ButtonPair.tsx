import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

/** Two buttons side by side, or one above the other if large text does not fit. */
export function ButtonPair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.column}>{children[0]}</View>
      <View style={styles.column}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight },
  column: { flexGrow: 1, minWidth: '48%' },
});
