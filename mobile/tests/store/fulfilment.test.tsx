import { screen } from '@testing-library/react-native';

import { buildStore, STORE_URL } from '../support/account';
import { api, getRequestBodies } from '../support/api';
import { fillField } from '../support/fields';
import { pressControl, renderApp } from '../support/renderApp';
import { buildZone, mockStoreAndZones } from '../support/zones';

const CANNOT_ORDER = "Customers can't order";

function renderFulfilment(zones = [buildZone()]) {
  mockStoreAndZones(zones, { selfDeliveryMinOrder: '15.00' });
  api.onPatch(STORE_URL).reply(200, buildStore());
  return renderApp('/settings/fulfilment');
}

test('numbers typed in Arabic digits are saved', async () => {
  await renderFulfilment();

  await fillField('Default delivery fee', '١٢٫٥');
  await fillField('Estimated delivery time', ' ۳۰ ');
  await pressControl('Save');

  expect(getRequestBodies('patch', STORE_URL)).toEqual([
    { selfDeliveryFee: '12.50', selfDeliveryEtaMin: 30 },
  ]);
});

test('an empty minimum is saved as zero', async () => {
  await renderFulfilment();

  await fillField('Minimum order', '');
  await pressControl('Save');

  expect(getRequestBodies('patch', STORE_URL)).toEqual([{ selfDeliveryMinOrder: '0.00' }]);
});

test('an estimate out of range is refused inline', async () => {
  await renderFulfilment();

  await fillField('Estimated delivery time', '0');
  await pressControl('Save');

  expect(screen.getByText('Enter a whole number from 1 to 240.')).toBeOnTheScreen();
  expect(getRequestBodies('patch', STORE_URL)).toEqual([]);
});

test('turning off both methods warns before saving', async () => {
  await renderFulfilment();

  await pressControl('Pickup', 'switch');
  expect(screen.queryByText(CANNOT_ORDER)).toBeNull();
  await pressControl('Self-delivery', 'switch');

  expect(screen.getByText(CANNOT_ORDER)).toBeOnTheScreen();
});

test('delivery without a zone does not count as a way to order', async () => {
  await renderFulfilment([]);

  await pressControl('Pickup', 'switch');

  expect(screen.getByText(CANNOT_ORDER)).toBeOnTheScreen();
});

test('the warning about missing zones opens the zone editor', async () => {
  const app = await renderFulfilment([]);

  await pressControl(/Pickup only for now/);

  expect(app.getPathname()).toBe('/settings/zones/new');
});
