import * as api from '@jaras/api-client';

import { addProduct, createCustomer, createOwner, type Member, submitOrder } from './actors';

/** Creates a zone around the store, and returns the fields of an order delivered inside it. */
export async function enableDelivery(owner: Member) {
  const ring: [number, number][] = [
    [46.6, 24.6],
    [46.8, 24.6],
    [46.7, 24.8],
    [46.6, 24.6],
  ];
  await api.createZone(
    owner.storeId,
    {
      name: 'City centre',
      fee: '5.00',
      minOrder: '0.00',
      polygon: { type: 'Polygon', coordinates: [ring] },
    },
    owner.request,
  );
  return {
    fulfilment: 'delivery',
    addressText: 'Al Olaya, building 12',
    lat: 24.7,
    lng: 46.7,
  } as const;
}

export function acceptOrderByApi(member: Member, orderId: string, prepMinutes = 20) {
  return api.transitionOrder(
    orderId,
    { fromStatus: 'new', toStatus: 'preparing', prepMinutes },
    member.request,
  );
}

/** Moves a new pickup order to `picked_up`. */
export async function completePickupOrder(member: Member, orderId: string) {
  const { request } = member;
  await acceptOrderByApi(member, orderId);
  await api.transitionOrder(orderId, { fromStatus: 'preparing', toStatus: 'ready' }, request);
  await api.transitionOrder(orderId, { fromStatus: 'ready', toStatus: 'picked_up' }, request);
}

/** A large delivery order with long names and notes in both scripts. */
export async function createLongOrder() {
  const owner = await createOwner({ name: 'Al Baraka Traditional Kitchen and Bakery' });
  await api.updateStore(owner.storeId, { autoRejectMinutes: 10 }, owner.request);
  const platter = await addProduct(owner, {
    name: 'Family mixed grill platter with saffron rice',
    price: '1039.24',
    discountType: 'percent',
    discountValue: '10',
    trackStock: true,
    stockQty: 20,
  });
  const kunafa = await addProduct(owner, { name: 'كنافة نابلسية بالجبن والفستق الحلبي' });
  const order = await submitOrder(await createCustomer('Abdulrahman-Muhammad Ali'), owner, {
    ...(await enableDelivery(owner)),
    addressText: 'حي العليا، شارع الأمير محمد بن عبدالعزيز، مبنى 12، الدور الثالث',
    notes: 'Please call from the gate, the bell is broken.',
    items: [
      { productId: platter.id, qty: 12, note: 'No sesame, allergy' },
      { productId: kunafa.id, qty: 2, note: 'القطر على جنب' },
    ],
  });
  return { owner, order, platter };
}
