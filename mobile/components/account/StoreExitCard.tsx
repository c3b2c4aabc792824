import type { AccountMembership } from '@jaras/api-client';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { StoreLogo } from '@/components/media/StoreLogo';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useStoreExit } from '@/hooks/account/useStoreExit';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';
import { selectStore } from '@/stores/preferences';

/** A store, with each way in which the user can give it up. */
export function StoreExitCard({ membership }: { membership: AccountMembership }): ReactNode {
  const { storeId, storeName, storeLogoUrl, role } = membership;
  const { action, isPending, confirmExit } = useStoreExit(membership);
  const isOffline = useIsOffline();
  return (
    <Card>
      <ListRow
        title={storeName}
        subtitle={t(`team.roles.${role}`)}
        leading={<StoreLogo name={storeName} logoUrl={storeLogoUrl} size={42} />}
      />
      {role === 'owner' && (
        <Button
          variant="outline"
          icon="repeat"
          label={t('team.transfer.label')}
          accessibilityLabel={`${t('team.transfer.label')}: ${storeName}`}
          onPress={() => {
            selectStore(storeId);
            router.push('/team/transfer');
          }}
        />
      )}
      <Button
        variant="dangerOutline"
        icon={action === 'archive' ? 'archive' : 'user-minus'}
        label={t(`account.${action}.label`)}
        accessibilityLabel={`${t(`account.${action}.label`)}: ${storeName}`}
        isDisabled={isOffline}
        isLoading={isPending}
        onPress={confirmExit}
      />
    </Card>
  );
}
