import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

import { LanguageRow } from '@/components/account/LanguageRow';
import { ProfileHero } from '@/components/account/ProfileHero';
import { StoreSwitcher } from '@/components/account/StoreSwitcher';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { colors } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { refetchAccount } from '@/hooks/account/refetchAccount';
import { useSignOut } from '@/hooks/account/useSignOut';
import { t } from '@/services/i18n';

export default function AccountScreen(): ReactNode {
  const { user, activeMembership } = useAccount();
  const { requestSignOut } = useSignOut();
  // Losing the last store removes the tabs beneath this screen.
  const isRootScreen = useNavigationState(({ routes }) => routes[0]?.name === 'account/index');

  return (
    <Screen
      title={t('account.title')}
      leading={isRootScreen && !activeMembership ? null : undefined}
    >
      <ScrollBody onRefresh={refetchAccount}>
        <ProfileHero
          name={user.displayName}
          subtitle={user.email}
          action={
            <IconButton
              icon="edit-2"
              variant="onDark"
              label={t('account.name.title')}
              onPress={() => router.push('/account/name')}
            />
          }
        />
        <StoreSwitcher />

        <SectionHeading title={t('common.settings')} />
        <LanguageRow />
        {activeMembership && (
          <NavigationRow
            icon="bell"
            tone="amber"
            title={t('alerts.check.title')}
            subtitle={t('account.alertsHint')}
            onPress={() => router.push('/account/alerts')}
          />
        )}
        <NavigationRow
          icon="lock"
          tone="purple"
          title={t('account.password.title')}
          onPress={() => router.push('/account/password')}
        />
        <Button
          variant="outline"
          icon="log-out"
          label={t('account.signOut.label')}
          onPress={requestSignOut}
        />

        <SectionHeading title={t('account.exitHeading')} />
        {activeMembership && (
          <NavigationRow
            icon="archive"
            tone="red"
            title={t('account.storeExit.title')}
            onPress={() => router.push('/account/leave-store')}
          />
        )}
        <NavigationRow
          icon="trash-2"
          tone="red"
          title={t('account.deletion.title')}
          onPress={() => router.push('/account/delete')}
        />
        <AppText variant="meta" color={colors.textMuted} isCentered>
          {t('account.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
