/** Which cached responses a user may keep. A generated query key starts with its request path. */
import type { AccountMembership, Permission } from '@jaras/api-client';
import type { QueryKey } from '@tanstack/react-query';

/** Any one of a resource's grants allows reading it. Every member can read the other resources. */
const GRANTS_BY_RESOURCE: Partial<Record<string, (Permission | 'owner')[]>> = {
  orders: ['orders'],
  'order-counts': ['orders'],
  'prep-suggestions': ['orders', 'settings'],
  'prep-stats': ['orders', 'settings'],
  products: ['products'],
  'product-counts': ['products'],
  categories: ['products'],
  zones: ['settings'],
  'delivery-quote': ['settings'],
  ledger: ['finance'],
  balance: ['finance'],
  statement: ['finance'],
  invoices: ['finance'],
  reviews: ['reviews'],
  'review-summary': ['reviews'],
  memberships: ['owner'],
  invites: ['owner'],
};

const PERMISSION_FILTERED_PATH = /\/(notifications|today-summary|unanswered-orders)\b/;

function findStoreId(data: unknown): unknown {
  if (typeof data !== 'object' || data === null) {
    return undefined;
  }
  return 'storeId' in data ? data.storeId : Object.values(data).map(findStoreId).find(Boolean);
}

export function canReadQuery(
  memberships: AccountMembership[],
  queryKey: QueryKey,
  data: unknown,
): boolean {
  const [, collection = '', id, subresource = ''] = String(queryKey[0]).split('/');
  // The path of an order, a conversation, a product or a review has no store id, but its data has.
  const storeId = collection === 'stores' ? id : findStoreId(data);
  if (collection === 'me' || storeId === undefined) {
    return true;
  }
  const membership = memberships.find((candidate) => candidate.storeId === storeId);
  if (!membership) {
    return false;
  }
  const heldGrants = [membership.role, ...membership.permissions];
  const grants = GRANTS_BY_RESOURCE[collection === 'stores' ? subresource : collection];
  return grants?.some((grant) => heldGrants.includes(grant)) ?? true;
}

/** Whether the server leaves rows or fields out of the response according to permissions. */
export function isFilteredByPermissions(queryKey: QueryKey): boolean {
  return PERMISSION_FILTERED_PATH.test(String(queryKey[0]));
}
