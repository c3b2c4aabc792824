import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { useMembers } from '@/hooks/team/useMembers';
import { t } from '@/services/i18n';

export function TeamRow(): ReactNode {
  const members = useMembers().data;
  return (
    <NavigationRow
      icon="users"
      tone="purple"
      title={t('team.title')}
      subtitle={members && t('team.memberCount', { count: members.length })}
      onPress={() => router.push('/team')}
    />
  );
}
