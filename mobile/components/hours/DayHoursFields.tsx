import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldFrame';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { t } from '@/services/i18n';
import {
  DAY_MODES,
  type DayDraft,
  MAX_INTERVAL_COUNT,
  suggestInterval,
} from '@/utils/hours/dayDraft';
import type { Interval } from '@/utils/hours/intervals';
import type { Overlaps } from '@/utils/hours/overlaps';
import { describeOverlap } from '@/utils/hours/scheduleText';

import { IntervalFields } from './IntervalFields';

interface DayHoursFieldsProps {
  draft: DayDraft;
  overlaps: Overlaps;
  onChange: (draft: DayDraft) => void;
}

/** The hours of one day: its own intervals, open all day, or closed. */
export function DayHoursFields({ draft, overlaps, onChange }: DayHoursFieldsProps): ReactNode {
  const { mode, intervals } = draft;
  const errors = overlaps.map((overlap) => overlap && describeOverlap(overlap));

  function replaceInterval(index: number, replacements: Interval[]): void {
    onChange({
      mode,
      intervals: [...intervals.slice(0, index), ...replacements, ...intervals.slice(index + 1)],
    });
  }

  return (
    <>
      <SegmentedControl
        label={t('hours.title')}
        segments={DAY_MODES.map((value) => ({ value, label: t(`hours.day.modes.${value}`) }))}
        value={mode}
        onChange={(selectedMode) => onChange({ mode: selectedMode, intervals })}
      />
      {mode === 'closed' && (
        <Notice tone="neutral" icon="slash" message={t('hours.day.closedHint')} />
      )}
      {mode === 'allDay' && (
        <>
          <Notice tone="neutral" icon="sun" message={t('hours.day.allDayHint')} />
          <FieldError message={errors[0]} />
        </>
      )}
      {mode === 'custom' &&
        intervals.map((interval, index) => (
          <IntervalFields
            key={index}
            interval={interval}
            error={errors[index]}
            onChange={(editedInterval) => replaceInterval(index, [editedInterval])}
            onRemove={intervals.length > 1 ? () => replaceInterval(index, []) : undefined}
          />
        ))}
      {mode === 'custom' && intervals.length < MAX_INTERVAL_COUNT && (
        <Button
          variant="link"
          icon="plus"
          label={t('hours.day.addInterval')}
          onPress={() => onChange({ mode, intervals: [...intervals, suggestInterval(intervals)] })}
        />
      )}
    </>
  );
}
