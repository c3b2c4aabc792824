import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';
import { getFontFamily } from '@/services/fonts';
import { isRtl } from '@/services/i18n';
import { containsArabic } from '@/utils/script';

import { AppText, MAX_FONT_SCALE } from './AppText';
import { FieldFrame, type FieldTexts } from './FieldFrame';
import { type Glyph, Icon } from './Icon';

export interface TextFieldProps extends FieldTexts, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: Glyph;
  /** A currency or unit after the value. */
  unit?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  unit,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const fontFamily = getFontFamily(400, isRtl() || containsArabic(inputProps.value ?? ''));
  return (
    <FieldFrame {...{ label, isLabelHidden, hint, error, isFocused }}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} color={colors.textMuted} />
        </View>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // By default, Next closes the keyboard before the following field reopens it.
        submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          // TextInput, unlike Text, does not follow the layout direction.
          { fontFamily, textAlign: isRtl() ? 'right' : 'left' },
          inputProps.multiline && styles.multiline,
          style,
        ]}
      />
      {unit ? (
        <AppText color={colors.textMuted} style={styles.unit}>
          {unit}
        </AppText>
      ) : null}
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
    fontSize: 15,
    color: colors.text,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  icon: { marginStart: spacing.card, marginEnd: -6 },
  unit: { marginEnd: spacing.card },
});
