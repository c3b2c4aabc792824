import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, tones } from '@/constants/theme';

import { AppText } from './AppText';

export interface FieldTexts {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldTexts {
  isFocused?: boolean;
  children: ReactNode;
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  return message ? (
    <AppText role="alert" aria-live="polite" variant="meta" color={tones.red.text}>
      {message}
    </AppText>
  ) : null;
}

/** The label, border and message around any input. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  isFocused,
  children,
}: FieldFrameProps): ReactNode {
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="meta" weight={600}>
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {children}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="meta" color={colors.textMuted}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.hero },
  invalid: { borderColor: tones.red.text },
});
