import type { ReactNode } from 'react';

import { ZoneOverview } from '@/components/zones/ZoneOverview';
import { ZoneSettingsScreen } from '@/components/zones/ZoneSettingsScreen';
import { useZones } from '@/hooks/zones/useZones';
import { t } from '@/services/i18n';

export default function DeliveryZonesScreen(): ReactNode {
  const count = useZones().data?.length;
  return (
    <ZoneSettingsScreen
      title={t('zones.title')}
      subtitle={count ? t('zones.count', { count }) : undefined}
    >
      {(store, zones) => <ZoneOverview store={store} zones={zones} />}
    </ZoneSettingsScreen>
  );
}
