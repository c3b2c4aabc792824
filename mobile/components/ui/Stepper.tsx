import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { t } from '@/services/i18n';

import { IconButton } from './IconButton';

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  buttonSize?: number;
  isDisabled?: boolean;
  onChange: (value: number) => void;
  /** The display of the value, between the two buttons. */
  children: ReactNode;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  buttonSize,
  isDisabled = false,
  onChange,
  children,
}: StepperProps): ReactNode {
  function changeValue(delta: number): void {
    void selectionAsync();
    onChange(Math.min(max, Math.max(min, value + delta)));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        variant="muted"
        size={buttonSize}
        label={t('common.decrease', { label })}
        isDisabled={isDisabled || value <= min}
        onPress={() => changeValue(-step)}
      />
      <View aria-live="polite" style={styles.value}>
        {children}
      </View>
      <IconButton
        icon="plus"
        variant="muted"
        size={buttonSize}
        label={t('common.increase', { label })}
        isDisabled={isDisabled || value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.tight,
  },
  // On a phone, `flexGrow` here would widen the stepper over its siblings in a row.
  value: { flexShrink: 1, minWidth: 36, alignItems: 'center' },
});
