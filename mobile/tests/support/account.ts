import {
  type Account,
  type AccountMembership,
  Permission,
  type StoreRead,
} from '@jaras/api-client';

export const STORE_ID = 'store-1';
export const STORE_URL = `/stores/${STORE_ID}`;
export const USER_ID = 'user-1';

export function buildMembership(overrides: Partial<AccountMembership> = {}): AccountMembership {
  return {
    id: 'membership-1',
    storeId: STORE_ID,
    userId: USER_ID,
    role: 'owner',
    permissions: Object.values(Permission),
    createdAt: '2026-10-01T00:00:00Z',
    storeName: 'Bayt Al Shawarma',
    storeLogoUrl: null,
    storeCurrency: 'SAR',
    storeTimezone: 'Asia/Riyadh',
    ...overrides,
  };
}

export function buildAccount(memberships = [buildMembership()]): Account {
  return {
    user: {
      id: USER_ID,
      email: 'huda@example.com',
      displayName: 'Huda',
      language: 'en',
      createdAt: '2026-10-01T00:00:00Z',
    },
    memberships,
  };
}

export function buildStore(overrides: Partial<StoreRead> = {}): StoreRead {
  return {
    id: STORE_ID,
    ownerId: USER_ID,
    name: 'Bayt Al Shawarma',
    phone: '+966 11 555 0100',
    category: 'restaurant',
    logoUrl: null,
    addressText: 'Al Olaya, Riyadh',
    lat: 24.7,
    lng: 46.7,
    currency: 'SAR',
    timezone: 'Asia/Riyadh',
    status: 'open',
    statusUntil: null,
    pickupEnabled: true,
    pickupInstructions: '',
    selfDeliveryEnabled: true,
    selfDeliveryFee: '5.00',
    selfDeliveryMinOrder: '0.00',
    selfDeliveryEtaMin: 20,
    defaultPrepMinutes: 15,
    busyExtraMinutes: 15,
    autoRejectMinutes: null,
    ...overrides,
  };
}
