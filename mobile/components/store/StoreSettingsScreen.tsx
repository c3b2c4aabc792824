import type { StoreRead } from '@jaras/api-client';
import { Fragment, type ReactNode } from 'react';

import { Screen } from '@/components/shell/Screen';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useStore } from '@/hooks/store/useStore';
import { t } from '@/services/i18n';

interface StoreSettingsScreenProps extends ScreenHeaderProps {
  children: (store: StoreRead) => ReactNode;
}

/** A screen whose content needs the loaded store. */
export function StoreSettingsScreen({
  children,
  ...headerProps
}: StoreSettingsScreenProps): ReactNode {
  const storeQuery = useStore();
  return (
    <Screen {...headerProps} offlineMessage={t('store.offline')}>
      {storeQuery.data ? (
        // An alert can switch the active store, and one store's input must not be saved to another.
        <Fragment key={storeQuery.data.id}>{children(storeQuery.data)}</Fragment>
      ) : (
        <ScrollBody>
          <QueryPlaceholder query={storeQuery} />
        </ScrollBody>
      )}
    </Screen>
  );
}
