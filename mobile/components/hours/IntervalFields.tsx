import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldError } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { colors, sizes, spacing, tones } from '@/constants/theme';
import { t } from '@/services/i18n';
import { type Interval, isOvernight } from '@/utils/hours/intervals';
import { formatTimeRange } from '@/utils/hours/scheduleText';

const MIN_FIELD_WIDTH = 120;

interface IntervalFieldsProps {
  interval: Interval;
  error: string | undefined;
  onChange: (interval: Interval) => void;
  /** Undefined for a day's only interval. */
  onRemove: (() => void) | undefined;
}

export function IntervalFields({
  interval,
  error,
  onChange,
  onRemove,
}: IntervalFieldsProps): ReactNode {
  // With large text, the fields wrap instead of splitting a time.
  const fieldStyle = { flex: 1, minWidth: MIN_FIELD_WIDTH * useWindowDimensions().fontScale };
  const range = formatTimeRange(interval);
  return (
    <Card role="group" aria-label={range} style={[styles.card, Boolean(error) && styles.invalid]}>
      <View style={styles.row}>
        <View style={fieldStyle}>
          <DateTimeField
            mode="time"
            label={t('hours.day.opens')}
            value={interval.opens}
            onChange={(opens) => onChange({ ...interval, opens })}
          />
        </View>
        <View style={fieldStyle}>
          <DateTimeField
            mode="time"
            label={t(isOvernight(interval) ? 'hours.day.closesNextDay' : 'hours.day.closes')}
            value={interval.closes}
            onChange={(closes) => onChange({ ...interval, closes })}
          />
        </View>
        {onRemove && (
          <View style={styles.removeButton}>
            <IconButton
              icon="trash-2"
              color={colors.textMuted}
              label={t('hours.day.removeInterval', { range })}
              onPress={onRemove}
            />
          </View>
        )}
      </View>
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tight, padding: spacing.gap },
  invalid: { borderColor: tones.red.text },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.tight },
  removeButton: {
    height: sizes.button,
    justifyContent: 'center',
    marginHorizontal: -spacing.tight,
  },
});
