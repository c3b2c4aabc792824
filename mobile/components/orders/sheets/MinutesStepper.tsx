import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Stepper } from '@/components/ui/Stepper';
import { colors, sizes } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/services/i18n';
import { formatClockTime } from '@/utils/dateFormat';
import { MINUTE_MS, PREP_MINUTES } from '@/utils/orders/timing';

interface MinutesStepperProps {
  value: number;
  min: number;
  presets: number[];
  /** The time that `value` is added to, unless it has passed. By default, now. */
  baseTime?: string;
  formatValue?: (minutes: number) => string;
  onChange: (minutes: number) => void;
  /** Adds an Other chip after the presets. */
  onSelectOther?: () => void;
}

function ResultingTime({
  value,
  baseTime,
}: Pick<MinutesStepperProps, 'value' | 'baseTime'>): ReactNode {
  const { storeTimezone } = useMembership();
  const time = useServerTime((now) => {
    const start = baseTime ? Math.max(now, Date.parse(baseTime)) : now;
    return formatClockTime(start + value * MINUTE_MS, storeTimezone);
  });
  return (
    <AppText variant="meta" color={colors.textMuted} isCentered>
      {t('orders.milestones.preparing', { time })}
    </AppText>
  );
}

/** A large number of minutes with steppers, presets and the clock time that results. */
export function MinutesStepper({
  value,
  min,
  presets,
  baseTime,
  formatValue = String,
  onChange,
  onSelectOther,
}: MinutesStepperProps): ReactNode {
  const formatUnit = (minutes: number): string =>
    t('orders.time.minuteUnit', { count: Math.abs(minutes) });
  return (
    <>
      <View style={styles.stepper}>
        <Stepper
          {...PREP_MINUTES}
          label={t('orders.accept.title')}
          value={value}
          min={min}
          buttonSize={sizes.mainButton}
          onChange={onChange}
        >
          <View accessible style={styles.figure}>
            <AppText variant="display" isTabular maxFontSizeMultiplier={1.2}>
              {formatValue(value)}
            </AppText>
            <AppText color={colors.textMuted}>{formatUnit(value)}</AppText>
          </View>
          <ResultingTime value={value} baseTime={baseTime} />
        </Stepper>
      </View>
      <View style={styles.presets}>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={formatValue(preset)}
            accessibilityLabel={`${formatValue(preset)} ${formatUnit(preset)}`}
            isSelected={preset === value}
            onPress={() => onChange(preset)}
            style={styles.preset}
          />
        ))}
        {onSelectOther && (
          <Chip
            label={t('orders.accept.other')}
            isSelected={!presets.includes(value)}
            onPress={onSelectOther}
            style={styles.preset}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: 20 },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingVertical: 4 },
  preset: { flexGrow: 1, paddingHorizontal: 6 },
});
