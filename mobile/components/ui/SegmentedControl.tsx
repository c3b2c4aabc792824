import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  /** A figure above the label. Null keeps its space while it is unknown. */
  count?: number | null;
  /** The colours while selected; amber by default. */
  selectedColors?: { fill: string; text: string };
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

const SELECTED_COLORS = { fill: colors.primary, text: colors.text };
const UNSELECTED_COLORS = { fill: colors.card, text: colors.textMuted };

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="tablist" aria-label={label} style={styles.control}>
      {segments.map(({ count, selectedColors = SELECTED_COLORS, ...segment }) => {
        const isSelected = segment.value === value;
        const { fill, text } = isSelected ? selectedColors : UNSELECTED_COLORS;
        const hasCount = count !== undefined;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-label={typeof count === 'number' ? `${segment.label} (${count})` : segment.label}
            aria-selected={isSelected}
            disabled={isDisabled}
            onPress={() => {
              void selectionAsync();
              onChange(segment.value);
            }}
            style={[styles.segment, { backgroundColor: fill }]}
          >
            {hasCount && (
              <AppText variant="title" isTabular>
                {count ?? '–'}
              </AppText>
            )}
            <AppText
              variant={hasCount ? 'tag' : 'label'}
              color={text}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    padding: 4,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    borderRadius: radii.tile,
  },
});
