import type { Permission } from '@jaras/api-client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { t } from '@/services/i18n';

import { PERMISSION_ICONS } from './permissionIcons';

export function PermissionTags({ permissions }: { permissions: Permission[] }): ReactNode {
  return (
    <View style={styles.tags}>
      {permissions.length === 0 && <Tag tone="neutral" label={t('team.noPermissions')} />}
      {permissions.map((permission) => (
        <Tag
          key={permission}
          {...PERMISSION_ICONS[permission]}
          label={t(`team.permissions.${permission}.name`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
