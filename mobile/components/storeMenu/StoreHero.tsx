import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ProfileHero } from '@/components/account/ProfileHero';
import { IconButton } from '@/components/ui/IconButton';
import { useHasPermission, useMembership } from '@/context/AccountContext';
import { useStore } from '@/hooks/store/useStore';
import { t } from '@/services/i18n';
import { joinParts } from '@/utils/bidi';

export function StoreHero(): ReactNode {
  const { role, storeName, storeLogoUrl } = useMembership();
  const addressText = useStore().data?.addressText;
  const canEditProfile = useHasPermission('settings');
  return (
    <ProfileHero
      name={storeName}
      subtitle={joinParts(t(`team.roles.${role}`), addressText)}
      logoUrl={storeLogoUrl}
      action={
        canEditProfile && (
          <IconButton
            icon="edit-2"
            variant="onDark"
            label={t('store.menu.editProfile')}
            onPress={() => router.push('/settings/profile')}
          />
        )
      }
    />
  );
}
