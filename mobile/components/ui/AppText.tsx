import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, type FontWeight, type TextVariant, textVariants } from '@/constants/theme';
import { getFontFamily } from '@/services/fonts';
import { isRtl } from '@/services/i18n';
import { isolateText } from '@/utils/bidi';
import { containsArabic, isOnlyOppositeScript } from '@/utils/script';

export const MAX_FONT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: string;
  isCentered?: boolean;
  /** Equal-width digits, for timers and amounts. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  weight = textVariants[variant].weight,
  color = colors.text,
  isCentered,
  isTabular,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const text = typeof children === 'string' ? children : '';
  const isArabic = isRtl() || containsArabic(text);
  // Users' text in the other script, such as an English address in the Arabic app.
  const isOppositeScript = isOnlyOppositeScript(text, isRtl());
  // The writing direction also sets the alignment, so only centred text can take its own.
  const isTextRtl = isCentered && isOppositeScript ? !isRtl() : isRtl();
  const fontSize = textVariants[variant].size;
  // Arabic letters reach higher and lower than Latin ones.
  const lineHeight = Math.round(fontSize * (isArabic ? 1.5 : 1.3));
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        {
          color,
          fontSize,
          fontFamily: getFontFamily(weight, isArabic),
          // iOS shrinks the font to 4 points if a fixed line height exceeds the rounded frame.
          lineHeight: textProps.adjustsFontSizeToFit ? undefined : lineHeight,
          writingDirection: isTextRtl ? 'rtl' : 'ltr',
        },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    >
      {isOppositeScript ? isolateText(text) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
