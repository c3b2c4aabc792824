import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/shell/Screen';
import { CreateStoreForm } from '@/components/store/CreateStoreForm';
import { IconButton } from '@/components/ui/IconButton';
import { useAccount } from '@/context/AccountContext';
import { t } from '@/services/i18n';

export default function CreateStoreScreen(): ReactNode {
  const hasStore = useAccount().activeMembership !== undefined;
  const accountButton = (
    <IconButton
      icon="user"
      variant="onDark"
      label={t('account.title')}
      onPress={() => router.push('/account')}
    />
  );
  return (
    <Screen
      title={t(hasStore ? 'account.stores.add' : 'store.create.title')}
      leading={hasStore ? undefined : null}
      actions={!hasStore && accountButton}
      offlineMessage={t('store.offline')}
    >
      <CreateStoreForm />
    </Screen>
  );
}
