import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';
import { t } from '@/services/i18n';

import { AppText } from './AppText';
import { FieldFrame, type FieldTexts } from './FieldFrame';
import { type Glyph, Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface PickerFieldOptions extends FieldTexts {
  placeholder?: string;
  isDisabled?: boolean;
  /** Makes the value optional. */
  onClear?: () => void;
}

interface PickerFieldProps extends PickerFieldOptions {
  valueText: string | undefined;
  icon: Glyph;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerField({
  valueText,
  placeholder = t('common.choose'),
  icon,
  isDisabled,
  onPress,
  onClear,
  ...texts
}: PickerFieldProps): ReactNode {
  const isClearable = onClear !== undefined && valueText !== undefined;
  return (
    <FieldFrame {...texts}>
      <Touchable
        aria-label={`${texts.label}: ${valueText ?? placeholder}`}
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.button, isClearable && styles.clearableButton]}
      >
        <AppText color={valueText ? colors.text : colors.textMuted} style={styles.value}>
          {valueText ?? placeholder}
        </AppText>
        {!isClearable && <Icon name={icon} size={18} color={colors.textMuted} />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon="x"
          color={colors.textMuted}
          label={t('common.clearField', { label: texts.label })}
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingStart: spacing.card,
    paddingEnd: spacing.gap,
  },
  clearableButton: { paddingEnd: 0 },
  value: { flex: 1 },
});
