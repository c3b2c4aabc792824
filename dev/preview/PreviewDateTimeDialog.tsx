import { type ReactNode, useState } from 'react';

import type { DateTimeDialogProps } from '@/adapters/dateTimeDialog';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/services/i18n';

export function PreviewDateTimeDialog(props: DateTimeDialogProps): ReactNode {
  const { mode, title, value, minimumDate, onConfirm, onCancel } = props;
  const [selection, setSelection] = useState(value);
  const footer = (
    <Button label={t('common.done')} isDisabled={!selection} onPress={() => onConfirm(selection)} />
  );
  return (
    <Sheet title={title} onClose={onCancel} footer={footer}>
      <input
        type={mode}
        aria-label={title}
        min={minimumDate}
        defaultValue={value}
        onChange={(event) => setSelection(event.target.value)}
        style={{ fontSize: 24, padding: 12 }}
      />
    </Sheet>
  );
}
