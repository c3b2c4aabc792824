import type { DeliveryQuote } from '@jaras/api-client';
import { screen } from '@testing-library/react-native';

import { STORE_URL } from '../support/account';
import { api } from '../support/api';
import { pressControl, renderApp, setNetworkState, settleRequests } from '../support/renderApp';
import { buildZone, mockStoreAndZones, NORTH_EAST, tapMap, ZONES_URL } from '../support/zones';

const DELIVERABLE_QUOTE: DeliveryQuote = {
  isDeliverable: true,
  undeliverableReason: null,
  zoneId: 'zone-2',
  zoneName: 'Al Malaz',
  fee: '3.00',
  minOrder: '0.00',
};

async function checkPoint(quote: DeliveryQuote) {
  api.onGet(`${STORE_URL}/delivery-quote`, { params: NORTH_EAST }).reply(200, quote);
  await renderApp('/settings/zones');
  await pressControl('Check a point', 'tab');
  tapMap(NORTH_EAST);
  await settleRequests();
}

beforeEach(() => mockStoreAndZones([buildZone()]));

test("a row shows the store's minimum when that is higher than the zone's", async () => {
  mockStoreAndZones([buildZone()], { selfDeliveryMinOrder: '30.00' });

  await renderApp('/settings/zones');

  expect(screen.getByText('Fee SAR 7.00 · Min SAR 30.00')).toBeOnTheScreen();
});

test('a zone is deleted after a confirmation', async () => {
  api.onDelete('/zones/zone-1').reply(204);
  await renderApp('/settings/zones');

  await pressControl('Delete Al Olaya');
  expect(api.history.delete).toEqual([]);
  await pressControl('Delete');

  expect(screen.getByText('No delivery zones yet')).toBeOnTheScreen();
});

test("a checked point shows the server's zone and fee", async () => {
  await checkPoint(DELIVERABLE_QUOTE);

  expect(screen.getByText('Inside Al Malaz')).toBeOnTheScreen();
  expect(screen.getByText('Fee SAR 3.00')).toBeOnTheScreen();
});

test('a checked point outside every zone is undeliverable', async () => {
  await checkPoint({
    isDeliverable: false,
    undeliverableReason: 'outside_zones',
    zoneId: null,
    zoneName: null,
    fee: null,
    minOrder: null,
  });

  expect(screen.getByText('No delivery here')).toBeOnTheScreen();
});

test('a checked point says when self-delivery is off', async () => {
  await checkPoint({
    ...DELIVERABLE_QUOTE,
    isDeliverable: false,
    undeliverableReason: 'self_delivery_disabled',
  });

  expect(screen.getByText('Inside Al Malaz, but delivery is off')).toBeOnTheScreen();
});

test('zones are read-only while offline', async () => {
  await renderApp('/settings/zones');

  await setNetworkState(false);

  expect(screen.getByRole('button', { name: 'Delete Al Olaya' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Draw a zone' })).toBeDisabled();
});

test('a failed load can be retried', async () => {
  api.onGet(ZONES_URL).timeout();
  await renderApp('/settings/zones');
  mockStoreAndZones([buildZone()]);

  await pressControl('Try again');

  expect(screen.getByText('Al Olaya')).toBeOnTheScreen();
});
