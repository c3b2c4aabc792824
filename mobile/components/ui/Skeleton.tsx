import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import { t } from '@/services/i18n';

import { Card } from './Card';

/** Placeholder cards for content that is loading. */
export function Skeleton({ cardCount = 4 }: { cardCount?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={[styles.card, { opacity: 1 - index / (cardCount + 1) }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.longLine]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.gap },
  card: { flexDirection: 'row', alignItems: 'center' },
  tile: { width: 52, height: 52, borderRadius: radii.tile, backgroundColor: colors.mutedFill },
  lines: { flex: 1, gap: 10 },
  line: { width: '40%', height: 12, borderRadius: 6, backgroundColor: colors.mutedFill },
  longLine: { width: '70%' },
});
