import type { ReactNode } from 'react';

import { Screen } from '@/components/shell/Screen';
import { useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { getTimeZoneCity } from '@/utils/store/regions';

interface HoursScreenFrameProps {
  title: string;
  children: ReactNode;
}

/** A screen whose header names the store's time zone, which all of its times are in. */
export function HoursScreenFrame({ title, children }: HoursScreenFrameProps): ReactNode {
  const city = getTimeZoneCity(useMembership().storeTimezone);
  return (
    <Screen
      title={title}
      subtitle={t('hours.timeZone', { city })}
      offlineMessage={t('store.offline')}
    >
      {children}
    </Screen>
  );
}
