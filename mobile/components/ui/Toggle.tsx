import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, tones } from '@/constants/theme';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

function Track({ isOn }: { isOn: boolean }): ReactNode {
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

/** A switch. `label` is for screen readers; `children` replace the bare track. */
export function Toggle({
  label,
  value,
  onChange,
  isDisabled,
  children = <Track isOn={value} />,
}: ToggleProps & { children?: ReactNode }): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => {
        void selectionAsync();
        onChange(!value);
      }}
      style={styles.target}
    >
      {children}
    </Touchable>
  );
}

interface ToggleRowProps extends ToggleProps {
  hint?: string;
  leading?: ReactNode;
}

/** A labelled switch whose whole row is the touch target. */
export function ToggleRow({ hint, leading, ...toggleProps }: ToggleRowProps): ReactNode {
  const { label, value } = toggleProps;
  return (
    <Toggle {...toggleProps}>
      <ListRow title={label} subtitle={hint} leading={leading} trailing={<Track isOn={value} />} />
    </Toggle>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: 46,
    padding: 2,
    alignItems: 'flex-start',
    borderRadius: 14,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: tones.green.border },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.card },
});
