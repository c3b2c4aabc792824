import type { Account, AccountMembership, Permission } from '@jaras/api-client';
import { createContext, use } from 'react';

interface SignedInAccount extends Account {
  /** Undefined for a user who belongs to no store. */
  activeMembership: AccountMembership | undefined;
}

export const AccountContext = createContext<SignedInAccount | null>(null);

export function useAccount(): SignedInAccount {
  const account = use(AccountContext);
  if (!account) {
    throw new Error('useAccount was called outside the signed-in routes');
  }
  return account;
}

/** The user's membership of the store on screen, with the store's currency and time zone. */
export function useMembership(): AccountMembership {
  const { activeMembership } = useAccount();
  if (!activeMembership) {
    throw new Error('useMembership was called on a route that does not require a store');
  }
  return activeMembership;
}

export function useHasPermission(permission: Permission): boolean {
  return useAccount().activeMembership?.permissions.includes(permission) ?? false;
}
