import { type ReactNode, useState } from 'react';

import { getAdapters } from '@/adapters';
import { useMembership } from '@/context/AccountContext';
import { formatShortDate, formatTimeOfDay, getToday } from '@/utils/dateFormat';

import { PickerField, type PickerFieldOptions } from './PickerField';

interface DateTimeFieldProps extends PickerFieldOptions {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or null in date mode, `HH:MM` in time mode. */
  value: string | null;
  minimumDate?: string;
  onChange: (value: string) => void;
}

/** A date or a time of day in the store's time zone, chosen with the platform's picker. */
export function DateTimeField({
  mode,
  value,
  minimumDate,
  onChange,
  ...fieldOptions
}: DateTimeFieldProps): ReactNode {
  const { DateTimeDialog } = getAdapters();
  const { storeTimezone } = useMembership();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = mode === 'date' ? formatShortDate : formatTimeOfDay;
  const initialValue = value ?? getToday(storeTimezone);
  return (
    <>
      <PickerField
        {...fieldOptions}
        icon={mode === 'date' ? 'calendar' : 'clock'}
        valueText={value ? formatValue(value, storeTimezone) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog
          mode={mode}
          title={fieldOptions.label}
          value={minimumDate && minimumDate > initialValue ? minimumDate : initialValue}
          minimumDate={minimumDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={(selection) => {
            setIsOpen(false);
            onChange(selection);
          }}
        />
      )}
    </>
  );
}
