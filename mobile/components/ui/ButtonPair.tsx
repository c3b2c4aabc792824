import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

/** Two buttons of equal width on one line. */
export function ButtonPair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.column}>{children[0]}</View>
      <View style={styles.column}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.tight },
  column: { flex: 1 },
});
