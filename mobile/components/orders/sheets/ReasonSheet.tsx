import { zodResolver } from '@hookform/resolvers/zod';
import type { OrderRead } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { useOrderChange } from '@/hooks/orders/useOrderChange';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { t } from '@/services/i18n';
import { createOptionalTextSchema } from '@/utils/fieldSchemas';
import { formatOrderTitle } from '@/utils/orders/labels';
import { getRefusalStage } from '@/utils/orders/stages';

import type { OrderSheetProps } from './types';

const reasonSchema = z.object({
  reason: createOptionalTextSchema(200).refine(
    // The server counts code points; `length` would count an emoji twice.
    (reason) => [...reason].length >= 3,
    { error: () => t('orders.reason.tooShort') },
  ),
});

const PRESET_KEYS = {
  new: ['outOfItem', 'tooBusy', 'closingSoon'],
  preparing: ['outOfItem', 'customerRequest', 'cannotPrepare'],
  pickup: ['noShow', 'customerRequest', 'damaged'],
  delivery: ['unreachable', 'noDriver', 'customerRequest', 'damaged'],
} as const;

function listPresetReasons({ stage, fulfilment }: OrderRead): string[] {
  const situation = stage === 'new' || stage === 'preparing' ? stage : fulfilment;
  return PRESET_KEYS[situation].map((key) => t(`orders.reason.presets.${key}`));
}

/** Rejects a new order, or cancels an accepted one. */
export function ReasonSheet({ order, onClose }: OrderSheetProps): ReactNode {
  const toStatus = getRefusalStage(order);
  const presets = listPresetReasons(order);
  const { submitChange, buttonState } = useOrderChange(order, { onFinish: onClose });
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(reasonSchema),
    defaultValues: { reason: '' },
  });
  const currentReason = useWatch({ control, name: 'reason' }).trim();

  async function requestClose(): Promise<void> {
    const hasTypedText = currentReason !== '' && !presets.includes(currentReason);
    if (!hasTypedText || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t(`orders.reason.${toStatus}.title`)}
      subtitle={formatOrderTitle(order)}
      onClose={requestClose}
      footer={
        <Button
          {...buttonState}
          size="main"
          variant="danger"
          label={t(`orders.reason.${toStatus}.submit`)}
          onPress={handleSubmit(({ reason }) => submitChange({ toStatus, reason }))}
        />
      }
    >
      {presets.map((preset) => (
        <OptionRow
          key={preset}
          label={preset}
          isSelected={preset === currentReason}
          onPress={() => setValue('reason', preset, { shouldValidate: true })}
        />
      ))}
      <FormTextField
        control={control}
        name="reason"
        label={t('orders.reason.label')}
        placeholder={t('orders.reason.placeholder')}
        hint={t('orders.reason.hint')}
        returnKeyType="done"
      />
    </Sheet>
  );
}
