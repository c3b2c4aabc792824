import type { WeekdayHoursRead } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { ScrollBody } from '@/components/ui/ScrollBody';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useWeeklyHoursUpdate } from '@/hooks/hours/useWeeklyHours';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { t } from '@/services/i18n';
import { showSuccessMessage } from '@/stores/snackbar';
import {
  createDraft,
  type DayDraft,
  DEFAULT_DRAFT,
  getDraftIntervals,
} from '@/utils/hours/dayDraft';
import { findWeeklyOverlaps } from '@/utils/hours/overlaps';
import { getWeekdayIntervals, listWeekdays } from '@/utils/hours/weekdays';

import { DayHoursFields } from './DayHoursFields';
import { WeekdayPicker } from './WeekdayPicker';

interface DayHoursFormProps {
  week: WeekdayHoursRead[];
  /** Undefined starts from default hours with every day selected. */
  weekday: number | undefined;
}

export function DayHoursForm({ week, weekday }: DayHoursFormProps): ReactNode {
  const isWholeWeek = weekday === undefined;
  const hoursUpdate = useWeeklyHoursUpdate();
  const { control, formState } = useForm<{ draft: DayDraft; selection: number[] }>({
    defaultValues: isWholeWeek
      ? { draft: DEFAULT_DRAFT, selection: listWeekdays() }
      : { draft: createDraft(getWeekdayIntervals(week, weekday)), selection: [] },
  });
  const { value: draft, onChange: setDraft } = useController({ control, name: 'draft' }).field;
  const { value: selection, onChange: setSelection } = useController({
    control,
    name: 'selection',
  }).field;
  const { closeScreen } = useDiscardGuard(formState.isDirty);

  const weekdays = isWholeWeek ? selection : [weekday, ...selection];
  const intervals = getDraftIntervals(draft);
  const overlaps = findWeeklyOverlaps(intervals, weekdays, week);

  function handleSaved(): void {
    showSuccessMessage(t('hours.saved'));
    closeScreen();
  }

  const saveButton = (
    <SubmitButton
      label={
        weekdays.length > 1 ? t('hours.day.saveDays', { count: weekdays.length }) : t('common.save')
      }
      isDisabled={weekdays.length === 0 || overlaps.some(Boolean)}
      isLoading={hoursUpdate.isPending}
      onPress={() => hoursUpdate.mutate({ weekdays, intervals }, { onSuccess: handleSaved })}
    />
  );
  return (
    <ScrollBody footer={saveButton}>
      <DayHoursFields draft={draft} overlaps={overlaps} onChange={setDraft} />
      <WeekdayPicker
        title={t(isWholeWeek ? 'hours.day.applyTo' : 'hours.day.copyTo')}
        options={listWeekdays().filter((option) => option !== weekday)}
        selection={selection}
        onChange={setSelection}
      />
    </ScrollBody>
  );
}
