import * as api from '@jaras/api-client';

import type { Member } from './actors';
import { acceptOrder } from './orders';

/** Moves a new pickup order to `picked_up`. */
export async function completePickupOrder(member: Member, orderId: string) {
  const { request } = member;
  await acceptOrder(member, orderId);
  await api.transitionOrder(orderId, { fromStatus: 'preparing', toStatus: 'ready' }, request);
  await api.transitionOrder(orderId, { fromStatus: 'ready', toStatus: 'picked_up' }, request);
}
