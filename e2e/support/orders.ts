import * as api from '@jaras/api-client';

import type { Member } from './actors';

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

export function acceptOrder(member: Member, orderId: string, prepMinutes = 20) {
  return api.transitionOrder(
    orderId,
    { fromStatus: 'new', toStatus: 'preparing', prepMinutes },
    member.request,
  );
}

/** Moves a new pickup order to `picked_up`. */
export async function completePickupOrder(member: Member, orderId: string) {
  const { request } = member;
  await acceptOrder(member, orderId);
  await api.transitionOrder(orderId, { fromStatus: 'preparing', toStatus: 'ready' }, request);
  await api.transitionOrder(orderId, { fromStatus: 'ready', toStatus: 'picked_up' }, request);
}
