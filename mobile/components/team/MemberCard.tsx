import type { MembershipRead } from '@jaras/api-client';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoreLogo } from '@/components/media/StoreLogo';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { colors } from '@/constants/theme';
import { t } from '@/services/i18n';

import { PermissionTags } from './PermissionTags';

/** Opens a staff member. The owner's card is not a button: that membership cannot be edited. */
export function MemberCard({ member }: { member: MembershipRead }): ReactNode {
  const isOwner = member.role === 'owner';
  return (
    <Card onPress={isOwner ? undefined : () => router.push(`/team/members/${member.id}`)}>
      <ListRow
        title={member.displayName}
        subtitle={member.email}
        leading={<StoreLogo name={member.displayName} logoUrl={null} size={42} />}
        trailing={!isOwner && <Icon name="chevron-right" size={18} color={colors.textMuted} />}
      />
      {isOwner ? (
        <View style={styles.ownerTag}>
          <Tag tone="amber" icon="award" label={t('team.roles.owner')} />
        </View>
      ) : (
        <PermissionTags permissions={member.permissions} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ ownerTag: { alignSelf: 'flex-start' } });
