import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { StoreLogo } from '@/components/media/StoreLogo';
import { Button } from '@/components/ui/Button';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useAccount } from '@/context/AccountContext';
import { openStore } from '@/hooks/account/useStoreEntry';
import { t } from '@/services/i18n';

export function StoreSwitcher(): ReactNode {
  const { memberships, activeMembership } = useAccount();
  return (
    <>
      <SectionHeading title={t('account.stores.title')} />
      {memberships.length === 0 && (
        <Notice tone="blue" icon="info" message={t('account.stores.empty')} />
      )}
      {memberships.map(({ storeId, storeName, storeLogoUrl, role }) => (
        <OptionRow
          key={storeId}
          label={storeName}
          hint={t(`team.roles.${role}`)}
          leading={<StoreLogo name={storeName} logoUrl={storeLogoUrl} size={42} />}
          isSelected={storeId === activeMembership?.storeId}
          onPress={() => openStore(storeId)}
        />
      ))}
      <ButtonPair>
        <Button
          variant="outline"
          icon="key"
          label={t('account.stores.join')}
          onPress={() => router.push('/join-store')}
        />
        <Button
          variant="outline"
          icon="plus"
          label={t('account.stores.add')}
          onPress={() => router.push('/create-store')}
        />
      </ButtonPair>
    </>
  );
}
