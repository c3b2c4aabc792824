import { type ReactNode, useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import {
  useAvailability,
  useAvailabilitySummary,
  useCurrentAvailability,
  useStatusUpdate,
} from '@/hooks/hours/useAvailability';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';
import { getEffectiveStatus } from '@/utils/hours/availability';

import { STATUS_APPEARANCES } from './statusAppearance';
import type { TimedStatus } from './StatusDurations';
import { StoreStatusSheet } from './StoreStatusSheet';

const STATUSES = ['open', 'busy', 'closed'] as const;

/** The Open, Busy and Closed switch. Busy and Closed first ask for a duration. */
export function StoreStatusControl(): ReactNode {
  const [selectedStatus, setSelectedStatus] = useState<TimedStatus>();
  const availabilityQuery = useAvailability();
  const availability = useCurrentAvailability();
  const summary = useAvailabilitySummary();
  const statusUpdate = useStatusUpdate();
  const isOffline = useIsOffline();
  if (!availability || !summary) {
    return <QueryPlaceholder query={availabilityQuery} skeletonCardCount={1} />;
  }
  const effectiveStatus = getEffectiveStatus(availability);
  const { icon, tone } = STATUS_APPEARANCES[effectiveStatus];
  return (
    <>
      <SegmentedControl
        label={t('hours.status.title')}
        segments={STATUSES.map((status) => ({
          value: status,
          label: t(`hours.status.${status}`),
          selectedColors: STATUS_APPEARANCES[status],
        }))}
        value={availability.status}
        isDisabled={isOffline || statusUpdate.isPending}
        onChange={(status) =>
          status === 'open' ? statusUpdate.mutate({ status }) : setSelectedStatus(status)
        }
      />
      {effectiveStatus !== 'open' && <Notice icon={icon} tone={tone} message={summary} />}
      {selectedStatus && (
        <StoreStatusSheet status={selectedStatus} onClose={() => setSelectedStatus(undefined)} />
      )}
    </>
  );
}
