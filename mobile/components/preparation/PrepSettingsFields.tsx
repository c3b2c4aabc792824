import type { ComponentProps, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Stepper } from '@/components/ui/Stepper';
import { ToggleRow } from '@/components/ui/Toggle';
import { colors } from '@/constants/theme';
import type { PrepSettings } from '@/hooks/preparation/usePrepSettingsForm';
import { t } from '@/services/i18n';
import { PREP_MINUTES } from '@/utils/orders/timing';

const DEFAULT_AUTO_REJECT_MINUTES = 20;

type MinutesRowProps = Omit<ComponentProps<typeof Stepper>, 'children'> & { hint: string };

function MinutesRow({ hint, ...stepperProps }: MinutesRowProps): ReactNode {
  const { label, value } = stepperProps;
  const stepper = (
    <Stepper {...stepperProps} step={PREP_MINUTES.step}>
      <AppText variant="headline" isTabular aria-label={`${label}: ${value}`}>
        {value}
      </AppText>
      <AppText variant="caption" color={colors.textMuted}>
        {t('orders.time.minuteUnit', { count: value })}
      </AppText>
    </Stepper>
  );
  return <ListRow title={label} subtitle={hint} trailing={stepper} />;
}

interface PrepSettingsFieldsProps {
  settings: PrepSettings;
  isDisabled: boolean;
  onEdit: (edit: Partial<PrepSettings>) => void;
}

export function PrepSettingsFields({
  settings,
  isDisabled,
  onEdit,
}: PrepSettingsFieldsProps): ReactNode {
  return (
    <>
      <Card>
        <MinutesRow
          label={t('preparation.usual.label')}
          hint={t('preparation.usual.hint')}
          value={settings.defaultPrepMinutes}
          min={PREP_MINUTES.min}
          max={PREP_MINUTES.max}
          isDisabled={isDisabled}
          onChange={(defaultPrepMinutes) => onEdit({ defaultPrepMinutes })}
        />
        <Divider />
        <MinutesRow
          label={t('preparation.busyExtra.label')}
          hint={t('preparation.busyExtra.hint')}
          value={settings.busyExtraMinutes}
          min={0}
          max={PREP_MINUTES.max}
          isDisabled={isDisabled}
          onChange={(busyExtraMinutes) => onEdit({ busyExtraMinutes })}
        />
      </Card>
      <Card>
        <ToggleRow
          label={t('preparation.autoReject.label')}
          hint={t('preparation.autoReject.hint')}
          value={settings.autoRejectMinutes !== null}
          isDisabled={isDisabled}
          onChange={(isOn) =>
            onEdit({ autoRejectMinutes: isOn ? DEFAULT_AUTO_REJECT_MINUTES : null })
          }
        />
        {settings.autoRejectMinutes !== null && (
          <>
            <Divider />
            <MinutesRow
              label={t('preparation.autoReject.timeout')}
              hint={t('preparation.autoReject.timeoutHint')}
              value={settings.autoRejectMinutes}
              min={10}
              max={60}
              isDisabled={isDisabled}
              onChange={(autoRejectMinutes) => onEdit({ autoRejectMinutes })}
            />
            <Notice
              tone="blue"
              icon="info"
              message={t('preparation.autoReject.waitingOrdersHint')}
            />
          </>
        )}
      </Card>
    </>
  );
}
