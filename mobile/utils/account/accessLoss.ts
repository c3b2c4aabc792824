import type { AccountMembership, Permission } from '@jaras/api-client';

import { t } from '@/services/i18n';
import { listPermissionNames } from '@/utils/team/permissions';

export interface AccessLoss {
  kind: 'membership' | 'permissions' | 'ownership';
  /** The membership before the loss. */
  membership: AccountMembership;
  lostPermissions: Permission[];
}

export function findAccessLosses(
  previousMemberships: AccountMembership[],
  memberships: AccountMembership[],
): AccessLoss[] {
  return previousMemberships.flatMap((membership): AccessLoss[] => {
    const current = memberships.find(({ storeId }) => storeId === membership.storeId);
    const lostPermissions = membership.permissions.filter(
      (permission) => !current?.permissions.includes(permission),
    );
    const loss = { membership, lostPermissions };
    if (!current) return [{ ...loss, kind: 'membership' }];
    if (lostPermissions.length > 0) return [{ ...loss, kind: 'permissions' }];
    const isDemoted = membership.role === 'owner' && current.role !== 'owner';
    return isDemoted ? [{ ...loss, kind: 'ownership' }] : [];
  });
}

export function describeAccessLoss({ kind, membership, lostPermissions }: AccessLoss): string {
  return t(`account.accessLoss.${kind}`, {
    store: membership.storeName,
    permissions: listPermissionNames(lostPermissions),
  });
}

/** The key of a mutation by which users give up their own access. It shows its own message. */
export function getVoluntaryLossKey(kind: AccessLoss['kind'], membershipId: string): string[] {
  return ['voluntary-access-loss', kind, membershipId];
}
