import { zodResolver } from '@hookform/resolvers/zod';
import type { SpecialHoursRead } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { colors, spacing } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import { useSpecialHoursDeletion, useSpecialHoursSave } from '@/hooks/hours/useSpecialHours';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { t } from '@/services/i18n';
import { requestConfirmation } from '@/stores/confirmation';
import { useIsOffline } from '@/stores/connectivity';
import { showSuccessMessage } from '@/stores/snackbar';
import { getToday } from '@/utils/dateFormat';
import { getDraftIntervals } from '@/utils/hours/dayDraft';
import { findSpecialOverlaps } from '@/utils/hours/overlaps';
import { getSpecialHoursValues, specialHoursSchema } from '@/utils/hours/specialHoursForm';

import { DayHoursFields } from './DayHoursFields';

const NAME_PRESETS = ['ramadan', 'eidAlFitr', 'eidAlAdha', 'nationalDay'] as const;

/** Adds special hours, or edits and deletes `specialHours`. */
export function SpecialHoursForm({ specialHours }: { specialHours?: SpecialHoursRead }): ReactNode {
  const today = getToday(useMembership().storeTimezone);
  const isOffline = useIsOffline();
  const save = useSpecialHoursSave(specialHours);
  const deletion = useSpecialHoursDeletion();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(specialHoursSchema),
    defaultValues: getSpecialHoursValues(specialHours),
  });
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const { value: draft, onChange: setDraft } = useController({ control, name: 'draft' }).field;
  const { closeScreen } = useDiscardGuard(formState.isDirty);
  const overlaps = findSpecialOverlaps(getDraftIntervals(draft), startDate, endDate);

  function setField(name: 'name' | 'startDate' | 'endDate', value: string): void {
    setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  function applyPreset(preset: (typeof NAME_PRESETS)[number]): void {
    setField('name', t(`hours.special.presets.${preset}`));
    // The form starts as closed, which suits a holiday but would close the store for a month.
    if (preset === 'ramadan' && draft.mode === 'closed') setDraft({ ...draft, mode: 'custom' });
  }

  function setStartDate(date: string): void {
    // A single date takes one pick, and stays a single date when it is moved.
    if (endDate < date || endDate === startDate) setField('endDate', date);
    setField('startDate', date);
  }

  function closeWithMessage(message: string): void {
    showSuccessMessage(message);
    closeScreen();
  }

  async function confirmDeletion({ id, name }: SpecialHoursRead): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('hours.special.deleteTitle', { name }),
      message: t('hours.special.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(id, { onSuccess: () => closeWithMessage(t('hours.special.deleted')) });
    }
  }

  const saveButton = (
    <SubmitButton
      label={t('common.save')}
      isDisabled={deletion.isPending || overlaps.some(Boolean)}
      isLoading={save.isPending}
      onPress={handleSubmit((details) =>
        save.mutate(details, { onSuccess: () => closeWithMessage(t('hours.saved')) }),
      )}
    />
  );
  return (
    <ScrollBody footer={saveButton}>
      <FormTextField
        control={control}
        name="name"
        label={t('hours.special.name')}
        returnKeyType="done"
      />
      {!specialHours && (
        <ChipRow>
          {NAME_PRESETS.map((preset) => (
            <Chip
              key={preset}
              role="button"
              label={t(`hours.special.presets.${preset}`)}
              onPress={() => applyPreset(preset)}
            />
          ))}
        </ChipRow>
      )}
      <View style={styles.dates}>
        <View style={styles.date}>
          <DateTimeField
            mode="date"
            label={t('hours.special.startDate')}
            value={startDate || null}
            minimumDate={today}
            error={formState.errors.startDate?.message}
            onChange={setStartDate}
          />
        </View>
        <View style={styles.date}>
          <DateTimeField
            mode="date"
            label={t('hours.special.endDate')}
            value={endDate || null}
            minimumDate={startDate > today ? startDate : today}
            error={formState.errors.endDate?.message}
            onChange={(date) => setField('endDate', date)}
          />
        </View>
      </View>
      <SectionHeading title={t('hours.special.hours')} />
      <DayHoursFields draft={draft} overlaps={overlaps} onChange={setDraft} />
      <AppText variant="meta" color={colors.textMuted}>
        {t('hours.special.precedence')}
      </AppText>
      {specialHours && (
        <Button
          variant="dangerOutline"
          icon="trash-2"
          label={t('hours.special.delete')}
          isDisabled={isOffline || save.isPending}
          isLoading={deletion.isPending}
          onPress={() => confirmDeletion(specialHours)}
        />
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', gap: spacing.tight },
  date: { flex: 1 },
});
