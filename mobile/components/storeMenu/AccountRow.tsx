import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { useAlertPermission } from '@/hooks/alerts/useAlertPermission';
import { LANGUAGE_NAMES } from '@/locales';
import { getLanguage, t } from '@/services/i18n';
import { joinParts } from '@/utils/bidi';

export function AccountRow(): ReactNode {
  const permission = useAlertPermission();
  const alertsText = t(`store.menu.${permission === 'granted' ? 'alertsOn' : 'alertsOff'}`);
  return (
    <NavigationRow
      icon="user"
      tone="purple"
      title={t('account.title')}
      subtitle={joinParts(LANGUAGE_NAMES[getLanguage()], permission && alertsText)}
      onPress={() => router.push('/account')}
    />
  );
}
