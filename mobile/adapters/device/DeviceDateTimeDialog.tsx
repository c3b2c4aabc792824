import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimeDialogProps } from '@/adapters/dateTimeDialog';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { tones } from '@/constants/theme';
import { getLanguage, t } from '@/services/i18n';

type Mode = DateTimeDialogProps['mode'];

// No time zone changes its offset on this date, so every time of day exists on it.
const REFERENCE_DATE = '2024-01-15';

function parseValue(mode: Mode, value: string): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`);
}

function serializeValue(mode: Mode, date: Date): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

function IosDialog(props: DateTimeDialogProps): ReactNode {
  const { mode, title, value, minimumDate, onConfirm, onCancel } = props;
  const [selection, setSelection] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button size="main" label={t('common.done')} onPress={() => onConfirm(selection)} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={`${getLanguage()}@numbers=latn;calendar=gregorian`}
        themeVariant="light"
        accentColor={tones.amber.text}
        style={styles.picker}
        value={parseValue(mode, selection)}
        minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
        onValueChange={(_event, date) => setSelection(serializeValue(mode, date))}
      />
    </Sheet>
  );
}

function AndroidDialog(props: DateTimeDialogProps): ReactNode {
  const { mode, value, minimumDate, onConfirm, onCancel } = props;
  // The imperative API: the component form reopens the dialog on each render of its parent.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
      is24Hour: false,
      onValueChange: (_event, date) => onConfirm(serializeValue(mode, date)),
      onDismiss: onCancel,
      // Otherwise a failure to open leaves this mounted, and the field can never open it again.
      onError: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const DeviceDateTimeDialog = Platform.OS === 'android' ? AndroidDialog : IosDialog;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
