import type { StoreRead, ZoneRead } from '@jaras/api-client';
import type { ReactNode } from 'react';

import { StoreSettingsScreen } from '@/components/store/StoreSettingsScreen';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useZones } from '@/hooks/zones/useZones';

interface ZoneSettingsScreenProps extends ScreenHeaderProps {
  children: (store: StoreRead, zones: ZoneRead[]) => ReactNode;
}

/** A screen whose content needs the loaded store and its zones. */
export function ZoneSettingsScreen({
  children,
  ...headerProps
}: ZoneSettingsScreenProps): ReactNode {
  const zonesQuery = useZones();
  const placeholder = (
    <ScrollBody>
      <QueryPlaceholder query={zonesQuery} />
    </ScrollBody>
  );
  return (
    <StoreSettingsScreen {...headerProps}>
      {(store) => (zonesQuery.data ? children(store, zonesQuery.data) : placeholder)}
    </StoreSettingsScreen>
  );
}
