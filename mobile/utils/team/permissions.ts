import { Permission } from '@jaras/api-client';

import { t } from '@/services/i18n';
import { joinList } from '@/utils/bidi';

export const ORDERED_PERMISSIONS = Object.values(Permission);
export const DEFAULT_INVITE_PERMISSIONS: Permission[] = ['orders', 'products', 'reviews'];

export function listPermissionNames(permissions: Permission[]): string {
  return joinList(permissions.map((permission) => t(`team.permissions.${permission}.name`)));
}

/** Adds or removes `toggledPermission`. The result is in the server's order. */
export function togglePermission(
  permissions: Permission[],
  toggledPermission: Permission,
): Permission[] {
  return ORDERED_PERMISSIONS.filter(
    (permission) => permissions.includes(permission) !== (permission === toggledPermission),
  );
}
