import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useZones } from '@/hooks/zones/useZones';
import { t } from '@/services/i18n';
import { findFulfilmentWarning, type FulfilmentFlags } from '@/utils/store/fulfilment';

/** Says when the settings leave customers no delivery, or no way to order at all. */
export function FulfilmentWarning(flags: FulfilmentFlags): ReactNode {
  const warning = findFulfilmentWarning(flags, useZones().data?.length);
  if (!warning) {
    return null;
  }
  const canOrder = warning === 'noZones';
  return (
    <Notice
      tone={canOrder ? 'amber' : 'red'}
      icon="alert-triangle"
      title={t(canOrder ? 'store.fulfilment.pickupOnly' : 'store.fulfilment.cannotOrder')}
      message={t(`store.fulfilment.warnings.${warning}`)}
      onPress={warning === 'bothOff' ? undefined : () => router.push('/settings/zones/new')}
    />
  );
}
