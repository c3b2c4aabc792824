import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ZoneEditor } from '@/components/zones/ZoneEditor';
import { ZoneSettingsScreen } from '@/components/zones/ZoneSettingsScreen';
import { useZones } from '@/hooks/zones/useZones';
import { t } from '@/services/i18n';
import { navigateBack } from '@/utils/navigation';

export default function EditZoneScreen(): ReactNode {
  const { zoneId } = useLocalSearchParams<{ zoneId: string }>();
  const zone = useZones().data?.find(({ id }) => id === zoneId);
  return (
    <ZoneSettingsScreen title={t('zones.editor.editTitle')} subtitle={zone?.name}>
      {(store, zones) =>
        zone ? (
          <ZoneEditor store={store} zones={zones} zone={zone} />
        ) : (
          <EmptyState
            icon="map"
            title={t('zones.missing.title')}
            hint={t('zones.missing.hint')}
            action={{ label: t('common.back'), onPress: navigateBack }}
          />
        )
      }
    </ZoneSettingsScreen>
  );
}
