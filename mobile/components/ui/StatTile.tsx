import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

import { AppText } from './AppText';

interface StatTileProps {
  label: string;
  value: string;
  /** Smaller text, so that four tiles fit one row. */
  isCompact?: boolean;
}

/** A value above its label. The tiles of a row share its free width. */
export function StatTile({ label, value, isCompact = false }: StatTileProps): ReactNode {
  return (
    <View accessible style={styles.tile}>
      <AppText variant={isCompact ? 'body' : 'headline'} weight={700} isCentered>
        {value}
      </AppText>
      <AppText
        variant={isCompact ? 'tag' : 'meta'}
        weight={400}
        color={colors.textMuted}
        isCentered
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexShrink: 1 } });
