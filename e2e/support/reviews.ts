import * as api from '@jaras/api-client';

import { createCustomer, type Member, submitOrder } from './actors';
import { completePickupOrder } from './orders';

/** Completes an order for a new customer, who then reviews it. */
export async function submitReview(
  owner: Member,
  content: api.ReviewCreate,
  customerName?: string,
) {
  const customer = await createCustomer(customerName);
  const order = await submitOrder(customer, owner);
  await completePickupOrder(owner, order.id);
  return api.createCustomerReview(order.id, content, customer.request);
}
