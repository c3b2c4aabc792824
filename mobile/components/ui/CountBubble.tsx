import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, tones } from '@/constants/theme';

import { AppText } from './AppText';

/** A red count on the top end corner of its parent. It is hidden at zero. */
export function CountBubble({ count }: { count: number }): ReactNode {
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.bubble}>
      <AppText variant="caption" weight={700} color={colors.textOnDark} maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    top: -5,
    end: -5,
    minWidth: 19,
    minHeight: 19,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: tones.red.text,
  },
});
