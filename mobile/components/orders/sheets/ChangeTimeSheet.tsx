import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useOrderChange } from '@/hooks/orders/useOrderChange';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/services/i18n';
import { formatOrderTitle, formatSignedNumber } from '@/utils/orders/labels';
import { getMinDeltaMinutes, isOverdue, PREP_MINUTES } from '@/utils/orders/timing';

import { MinutesStepper } from './MinutesStepper';
import type { OrderSheetProps } from './types';

const PRESET_DELTAS = [-10, -5, 5, 10, 15, 30];

export function ChangeTimeSheet({ order, onClose }: OrderSheetProps): ReactNode {
  const readyBy = order.readyBy!;
  const [selectedDelta, setSelectedDelta] = useState<number>(PREP_MINUTES.step);
  const minDelta = useServerTime((now) => getMinDeltaMinutes(readyBy, now));
  const isLate = useServerTime((now) => isOverdue(readyBy, now));
  const deltaMinutes = Math.max(selectedDelta, minDelta);
  const { submitChange, buttonState } = useOrderChange(order, { onFinish: onClose });
  return (
    <Sheet
      title={t('orderDetail.changeTime.title')}
      subtitle={formatOrderTitle(order)}
      onClose={onClose}
      footer={
        <Button
          {...buttonState}
          size="main"
          label={t('orderDetail.changeTime.submit')}
          isDisabled={buttonState.isDisabled || deltaMinutes === 0}
          onPress={() => submitChange({ deltaMinutes })}
        />
      }
    >
      <MinutesStepper
        value={deltaMinutes}
        min={minDelta}
        presets={PRESET_DELTAS.filter((delta) => delta >= minDelta)}
        baseTime={readyBy}
        formatValue={formatSignedNumber}
        onChange={setSelectedDelta}
      />
      <Notice
        tone={isLate ? 'amber' : 'blue'}
        icon="info"
        message={t(`orderDetail.changeTime.${isLate ? 'lateHint' : 'hint'}`)}
      />
    </Sheet>
  );
}
