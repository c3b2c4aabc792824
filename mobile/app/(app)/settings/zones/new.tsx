import type { ReactNode } from 'react';

import { ZoneEditor } from '@/components/zones/ZoneEditor';
import { ZoneSettingsScreen } from '@/components/zones/ZoneSettingsScreen';
import { t } from '@/services/i18n';

export default function NewZoneScreen(): ReactNode {
  return (
    <ZoneSettingsScreen title={t('zones.editor.newTitle')}>
      {(store, zones) => <ZoneEditor store={store} zones={zones} />}
    </ZoneSettingsScreen>
  );
}
