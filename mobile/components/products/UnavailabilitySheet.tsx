import type { ProductRead } from '@jaras/api-client';
import type { ReactNode } from 'react';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { Sheet } from '@/components/ui/Sheet';
import { useMembership } from '@/context/AccountContext';
import { useAvailability } from '@/hooks/hours/useAvailability';
import { useAvailabilityControls } from '@/hooks/products/useQuickActions';
import { t } from '@/services/i18n';
import { describeUnavailability } from '@/utils/products/availability';

interface UnavailabilitySheetProps {
  product: ProductRead;
  onClose: () => void;
}

/** Switches a product off, for the rest of today or until it is switched on. */
export function UnavailabilitySheet({ product, onClose }: UnavailabilitySheetProps): ReactNode {
  const { storeTimezone } = useMembership();
  const restOfTodayEndsAt = useAvailability().data?.restOfTodayEndsAt;
  const { changeAvailability } = useAvailabilityControls(product);

  function switchProductOff(restOfToday: boolean): void {
    changeAvailability({ available: false, restOfToday });
    onClose();
  }

  return (
    <Sheet title={t('products.availability.title')} subtitle={product.name} onClose={onClose}>
      <NavigationRow
        icon="sunrise"
        tone="amber"
        title={t('products.availability.restOfToday')}
        subtitle={restOfTodayEndsAt && describeUnavailability(restOfTodayEndsAt, storeTimezone)}
        onPress={() => switchProductOff(true)}
      />
      <NavigationRow
        icon="pause-circle"
        tone="neutral"
        title={t('products.availability.indefinitely')}
        subtitle={t('products.availability.indefinitelyHint')}
        onPress={() => switchProductOff(false)}
      />
    </Sheet>
  );
}
