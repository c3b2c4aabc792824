import type { ReactNode } from 'react';

import { FulfilmentForm } from '@/components/store/FulfilmentForm';
import { StoreSettingsScreen } from '@/components/store/StoreSettingsScreen';
import { t } from '@/services/i18n';

export default function FulfilmentScreen(): ReactNode {
  return (
    <StoreSettingsScreen title={t('store.fulfilment.title')}>
      {(store) => <FulfilmentForm store={store} />}
    </StoreSettingsScreen>
  );
}
