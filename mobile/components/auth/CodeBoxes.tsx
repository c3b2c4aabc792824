import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, sizes, spacing, tones } from '@/constants/theme';
import { getFontFamily } from '@/services/fonts';
import { CODE_LENGTH } from '@/utils/auth/codes';

interface CodeBoxesProps {
  code: string;
  focusedIndex?: number;
  isInvalid?: boolean;
}

/** A box for each character of `code`, left to right in Arabic too. The parent labels them. */
export function CodeBoxes({ code, focusedIndex, isInvalid }: CodeBoxesProps): ReactNode {
  return (
    <View aria-hidden style={[styles.row, { direction: 'ltr' }]}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[
            styles.box,
            isInvalid && styles.invalid,
            index === focusedIndex && styles.focused,
          ]}
        >
          <AppText variant="figure" maxFontSizeMultiplier={1.2} style={styles.character}>
            {code[index]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.tight },
  box: {
    flex: 1,
    minHeight: sizes.mainButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.hero, backgroundColor: tones.amber.fill },
  invalid: { borderColor: tones.red.text },
  character: { fontFamily: getFontFamily(700, false) },
});
