/** Callers of the real API. Pass an actor's `request` as the last argument of a client function. */
import * as api from '@jaras/api-client';
import { randomUUID } from 'node:crypto';

import { API_URL, MARKETPLACE_API_KEY } from './environment';

api.httpClient.defaults.baseURL = API_URL;
api.httpClient.defaults.proxy = false;

export const PASSWORD = 'correct-password';

export type Member = Awaited<ReturnType<typeof loadMember>>;
type Customer = Awaited<ReturnType<typeof createCustomer>>;

function authorizeRequest(token: string) {
  return { headers: { Authorization: `Bearer ${token}` } };
}

export const marketplaceRequest = authorizeRequest(MARKETPLACE_API_KEY);

export function createEmailAddress() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

async function loadUser(token: string) {
  const request = authorizeRequest(token);
  const { user } = await api.getAccount(request);
  return { ...user, token, request };
}

async function loadMember(token: string) {
  const user = await loadUser(token);
  const { memberships } = await api.getAccount(user.request);
  return { ...user, storeId: memberships[0].storeId };
}

export async function signInMember(email: string, password = PASSWORD) {
  return loadMember((await api.signIn({ email, password })).token);
}

/** A registered user without a store. */
export async function createUser() {
  const registration = { email: createEmailAddress(), password: PASSWORD, displayName: 'Huda' };
  return loadUser((await api.registerUser(registration)).token);
}

/** The owner of a new, empty store in Riyadh. */
export async function createOwner(storeOverrides: Partial<api.StoreCreate> = {}) {
  const user = await createUser();
  const store = await api.createStore(
    {
      name: 'Bayt Al Shawarma',
      phone: '+966 11 555 0100',
      category: 'restaurant',
      addressText: 'Al Olaya, Riyadh',
      lat: 24.7,
      lng: 46.7,
      currency: 'SAR',
      timezone: 'Asia/Riyadh',
      ...storeOverrides,
    },
    user.request,
  );
  return { ...user, storeId: store.id };
}

export async function createStaff(owner: Member, permissions: api.Permission[]) {
  const { code } = await api.createInvite(owner.storeId, { permissions }, owner.request);
  const registration = { email: createEmailAddress(), password: PASSWORD, displayName: 'Omar' };
  return loadMember((await api.redeemInvite({ code, ...registration })).token);
}

/** The owner of the seeded store. Tests share that store, so they must not change it. */
export function signInDemoOwner() {
  return signInMember('owner@example.com', 'jaras-demo');
}

export async function createCustomer(name = 'Layla Hassan') {
  const identity = { customerId: randomUUID(), name, phone: '+966501234821' };
  const { token } = await api.createCustomerSession(identity, marketplaceRequest);
  return { request: authorizeRequest(token) };
}

export function addProduct(owner: Member, overrides: Partial<api.ProductCreate> = {}) {
  const product = { name: 'Chicken shawarma', price: '25.00', ...overrides };
  return api.createProduct(owner.storeId, product, owner.request);
}

/** Places a pickup order for one unit of a new product, unless `overrides` say otherwise. */
export async function submitOrder(
  customer: Customer,
  owner: Member,
  overrides: Partial<api.OrderCreate> = {},
) {
  const items = overrides.items ?? [{ productId: (await addProduct(owner)).id, qty: 1 }];
  return api.placeOrder(
    owner.storeId,
    { requestId: randomUUID(), fulfilment: 'pickup', items, ...overrides },
    customer.request,
  );
}
