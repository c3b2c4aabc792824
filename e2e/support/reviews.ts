import * as api from '@jaras/api-client';

import { createCustomer, type Member, submitOrder } from './actors';

const PICKUP_TRANSITIONS: api.OrderTransition[] = [
  { fromStatus: 'new', toStatus: 'preparing', prepMinutes: 10 },
  { fromStatus: 'preparing', toStatus: 'ready' },
  { fromStatus: 'ready', toStatus: 'picked_up' },
];

/** Completes an order for a new customer, who then reviews it. */
export async function submitReview(
  owner: Member,
  content: api.ReviewCreate,
  customerName?: string,
) {
  const customer = await createCustomer(customerName);
  const order = await submitOrder(customer, owner);
  for (const transition of PICKUP_TRANSITIONS) {
    await api.transitionOrder(order.id, transition, owner.request);
  }
  return api.createCustomerReview(order.id, content, customer.request);
}
