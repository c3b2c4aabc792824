import type { ReactNode } from 'react';

import { ProfileForm } from '@/components/store/ProfileForm';
import { StoreSettingsScreen } from '@/components/store/StoreSettingsScreen';
import { t } from '@/services/i18n';

export default function StoreProfileScreen(): ReactNode {
  return (
    <StoreSettingsScreen title={t('store.profile.title')}>
      {(store) => <ProfileForm store={store} />}
    </StoreSettingsScreen>
  );
}
