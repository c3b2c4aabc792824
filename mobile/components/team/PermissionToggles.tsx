import type { Permission } from '@jaras/api-client';
import { Fragment, type ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ToggleRow } from '@/components/ui/Toggle';
import { t } from '@/services/i18n';
import { ORDERED_PERMISSIONS, togglePermission } from '@/utils/team/permissions';

import { PERMISSION_ICONS } from './permissionIcons';

interface PermissionTogglesProps {
  permissions: Permission[];
  onChange: (permissions: Permission[]) => void;
}

export function PermissionToggles({ permissions, onChange }: PermissionTogglesProps): ReactNode {
  return (
    <>
      <SectionHeading title={t('team.permissionsHeading')} />
      <Card>
        {ORDERED_PERMISSIONS.map((permission, index) => (
          <Fragment key={permission}>
            {index > 0 && <Divider />}
            <ToggleRow
              label={t(`team.permissions.${permission}.name`)}
              hint={t(`team.permissions.${permission}.description`)}
              leading={<IconTile {...PERMISSION_ICONS[permission]} />}
              value={permissions.includes(permission)}
              onChange={() => onChange(togglePermission(permissions, permission))}
            />
          </Fragment>
        ))}
      </Card>
      {permissions.length === 0 && (
        <Notice tone="amber" icon="alert-triangle" message={t('team.noPermissionsWarning')} />
      )}
    </>
  );
}
