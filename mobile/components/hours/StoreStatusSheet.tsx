import type { StoreStatusUpdate } from '@jaras/api-client';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Sheet } from '@/components/ui/Sheet';
import { useHasPermission } from '@/context/AccountContext';
import {
  useAvailability,
  useAvailabilitySummary,
  useCurrentAvailability,
  useStatusUpdate,
} from '@/hooks/hours/useAvailability';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';

import { STATUS_APPEARANCES } from './statusAppearance';
import { StatusDurations, type TimedStatus } from './StatusDurations';

interface StoreStatusSheetProps {
  /** Offers only the durations of this status, which the user has already chosen. */
  status?: TimedStatus;
  onClose: () => void;
}

/** Every option applies with one tap. */
export function StoreStatusSheet({ status, onClose }: StoreStatusSheetProps): ReactNode {
  const availabilityQuery = useAvailability();
  const availability = useCurrentAvailability();
  const summary = useAvailabilitySummary();
  const statusUpdate = useStatusUpdate();
  const canEditHours = useHasPermission('settings');
  const isOffline = useIsOffline();
  const isDisabled = isOffline || statusUpdate.isPending;
  const timedStatuses: TimedStatus[] = status ? [status] : ['busy', 'closed'];

  function changeStatus(change: StoreStatusUpdate): void {
    statusUpdate.mutate(change, { onSuccess: onClose });
  }

  function openHoursScreen(): void {
    onClose();
    router.push('/settings/hours');
  }

  if (!availability) {
    return (
      <Sheet title={t('hours.status.title')} onClose={onClose}>
        <QueryPlaceholder query={availabilityQuery} skeletonCardCount={3} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('hours.status.title')} subtitle={summary} onClose={onClose}>
      {isOffline && <Notice tone="amber" icon="wifi-off" message={t('hours.status.offline')} />}
      {!availability.isOpen && availability.status !== 'closed' && (
        <Notice
          tone="blue"
          icon="info"
          message={t('hours.status.overriddenByHours')}
          onPress={canEditHours ? openHoursScreen : undefined}
        />
      )}
      {!status && (
        <OptionRow
          label={t('hours.status.open')}
          hint={t('hours.status.hints.open')}
          leading={<IconTile {...STATUS_APPEARANCES.open} size={36} />}
          isSelected={availability.status === 'open'}
          isDisabled={isDisabled}
          onPress={() => changeStatus({ status: 'open' })}
        />
      )}
      {timedStatuses.map((timedStatus) => (
        <StatusDurations
          key={timedStatus}
          status={timedStatus}
          availability={availability}
          isDisabled={isDisabled}
          onSelect={(duration) => changeStatus({ status: timedStatus, duration })}
        />
      ))}
    </Sheet>
  );
}
