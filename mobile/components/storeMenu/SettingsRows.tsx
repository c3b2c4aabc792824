import type { StoreRead } from '@jaras/api-client';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { useAvailabilitySummary } from '@/hooks/hours/useAvailability';
import { useStore } from '@/hooks/store/useStore';
import { useZones } from '@/hooks/zones/useZones';
import { t } from '@/services/i18n';
import { describeAvailability } from '@/utils/hours/availabilityText';
import { findFulfilmentWarning } from '@/utils/store/fulfilment';

function describePrepTime({ defaultPrepMinutes }: StoreRead): string {
  const duration = t('common.time.minutes', { count: defaultPrepMinutes });
  return t('store.menu.usualPrepTime', { duration });
}

function describeFulfilment(store: StoreRead, zoneCount: number | undefined): string {
  const warning = findFulfilmentWarning(store, zoneCount);
  if (warning) return t(`store.fulfilment.warnings.${warning}`);
  if (!store.pickupEnabled) return t('store.menu.fulfilment.delivery');
  return t(`store.menu.fulfilment.${store.selfDeliveryEnabled ? 'both' : 'pickup'}`);
}

function describeZoneCount(count: number): string {
  return count === 0 ? t('store.menu.noZones') : t('zones.count', { count });
}

/** The rows that need the `settings` permission. */
export function SettingsRows(): ReactNode {
  const availabilityText = useAvailabilitySummary(describeAvailability);
  const store = useStore().data;
  const zones = useZones().data;
  return (
    <>
      <NavigationRow
        icon="clock"
        tone="amber"
        title={t('hours.title')}
        subtitle={availabilityText}
        onPress={() => router.push('/settings/hours')}
      />
      <NavigationRow
        icon="watch"
        tone="amber"
        title={t('preparation.title')}
        subtitle={store && describePrepTime(store)}
        onPress={() => router.push('/settings/preparation')}
      />
      <NavigationRow
        icon="truck"
        tone="blue"
        title={t('store.fulfilment.title')}
        subtitle={store && describeFulfilment(store, zones?.length)}
        onPress={() => router.push('/settings/fulfilment')}
      />
      <NavigationRow
        icon="map"
        tone="blue"
        title={t('zones.title')}
        subtitle={zones && describeZoneCount(zones.length)}
        onPress={() => router.push('/settings/zones')}
      />
    </>
  );
}
