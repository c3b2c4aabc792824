import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAvailabilitySummary, useCurrentAvailability } from '@/hooks/hours/useAvailability';
import { getEffectiveStatus } from '@/utils/hours/availability';
import { describeAvailability, explainAvailability } from '@/utils/hours/availabilityText';

import { STATUS_APPEARANCES } from './statusAppearance';

/** What customers see now, and why. */
export function AvailabilityNotice(): ReactNode {
  const availability = useCurrentAvailability();
  const title = useAvailabilitySummary(describeAvailability);
  if (!availability) {
    return null;
  }
  const { icon, tone } = STATUS_APPEARANCES[getEffectiveStatus(availability)];
  return (
    <Notice icon={icon} tone={tone} title={title} message={explainAvailability(availability)} />
  );
}
