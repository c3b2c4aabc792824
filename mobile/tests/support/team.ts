import type { AccountMembership, InviteRead, MembershipRead } from '@jaras/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildAccount, buildMembership, STORE_ID, USER_ID } from './account';
import { api, buildPage } from './api';
import { advanceTime, receiveFrame } from './renderApp';

export const cafeMembership = buildMembership({
  id: 'cafe-membership',
  storeId: 'cafe',
  storeName: 'Noor Cafe',
  role: 'staff',
});

export function buildMember(overrides: Partial<MembershipRead> = {}): MembershipRead {
  return {
    id: 'membership-2',
    storeId: STORE_ID,
    userId: 'user-2',
    displayName: 'Omar',
    email: 'omar@example.com',
    role: 'staff',
    permissions: ['orders', 'reviews'],
    createdAt: '2026-11-01T00:00:00Z',
    ...overrides,
  };
}

export function buildInvite(overrides: Partial<InviteRead> = {}): InviteRead {
  return {
    id: 'invite-1',
    code: 'K7M2QX',
    storeId: STORE_ID,
    permissions: ['orders'],
    email: null,
    createdAt: '2027-01-11T09:00:00Z',
    expiresAt: '2027-01-18T09:00:00Z',
    usedBy: null,
    ...overrides,
  };
}

/** Serves a team of the signed-in owner and `staff`. */
export function mockTeam(staff: MembershipRead[], invites: InviteRead[] = []) {
  const owner = { ...buildAccount().user, ...buildMembership() };
  api.onGet(`/stores/${STORE_ID}/memberships`).reply(200, buildPage([owner, ...staff]));
  api.onGet(`/stores/${STORE_ID}/invites`).reply(200, buildPage(invites));
}

export function mockMemberships(memberships: AccountMembership[]) {
  api.onGet('/me').reply(200, buildAccount(memberships));
}

export function receiveMemberships(memberships: AccountMembership[]) {
  mockMemberships(memberships);
  return receiveFrame({ type: 'membership.updated', data: { userId: USER_ID } });
}

/** Everything in AsyncStorage, once the delayed cache write has run. */
export async function readStoredData() {
  await advanceTime(3000);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
