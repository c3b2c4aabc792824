import { act, screen } from '@testing-library/react-native';

import { tones } from '@/constants/theme';
import { createPolygon } from '@/utils/zones/geometry';

import { STORE_ID } from '../support/account';
import { api, getRequestBodies } from '../support/api';
import { fillField, fillFields } from '../support/fields';
import { pressControl, receiveFrame, renderApp } from '../support/renderApp';
import { expectReusedRequestId } from '../support/retries';
import {
  buildZone,
  dragMapPoint,
  getMapPoint,
  getMapProps,
  mockStoreAndZones,
  NORTH_EAST,
  NORTH_WEST,
  SELF_CROSSING_OUTLINE,
  SOUTH_EAST,
  SOUTH_WEST,
  tapMap,
  TRIANGLE,
  ZONES_URL,
} from '../support/zones';

const NEXT_BUTTON = 'Next: name and fee';
const ZONE_URL = '/zones/zone-1';

async function openEditor(buttonName: string | RegExp) {
  mockStoreAndZones([buildZone()]);
  api
    .onPost(ZONES_URL)
    .reply(({ data }) => [200, buildZone({ ...JSON.parse(data), id: 'zone-2' })]);
  api.onPatch(ZONE_URL).reply(({ data }) => [200, buildZone(JSON.parse(data))]);
  await renderApp('/settings/zones');
  await pressControl(buttonName);
}

async function saveZone(textsByLabel: Record<string, string> = {}) {
  await pressControl(NEXT_BUTTON);
  await fillFields(textsByLabel);
  await pressControl('Save zone');
}

test("a drawn zone is sent as a closed ring with the store's default fee", async () => {
  await openEditor('Draw a zone');

  tapMap(...TRIANGLE);
  await saveZone({ 'Zone name': 'Al Malaz' });

  const ring = [
    [46.6, 24.6],
    [46.8, 24.6],
    [46.8, 24.8],
    [46.6, 24.6],
  ];
  const polygon = { type: 'Polygon', coordinates: [ring] };
  expect(getRequestBodies('post', ZONES_URL)).toEqual([
    { name: 'Al Malaz', fee: '5.00', minOrder: '0.00', polygon, requestId: expect.any(String) },
  ]);
});

test('a saved zone is listed', async () => {
  await openEditor('Draw a zone');
  tapMap(...TRIANGLE);

  await saveZone({ 'Zone name': 'Al Malaz' });

  expect(screen.getByText('Al Malaz')).toBeOnTheScreen();
});

test('a retried creation reuses its requestId and keeps the edits made since', async () => {
  await openEditor('Draw a zone');
  api.onPost(ZONES_URL).timeout();
  tapMap(...TRIANGLE);
  await saveZone({ 'Zone name': 'Al Malaz' });
  const [firstBody] = getRequestBodies('post', ZONES_URL);
  api.onPost(ZONES_URL).reply(200, buildZone({ ...firstBody, id: 'zone-2' }));

  await fillField('Delivery fee', '9');
  await pressControl('Save zone');

  expectReusedRequestId(ZONES_URL);
  expect(getRequestBodies('patch', '/zones/zone-2')).toEqual([{ fee: '9.00' }]);
});

test('crossing edges are drawn in red and block saving', async () => {
  await openEditor('Draw a zone');

  tapMap(...SELF_CROSSING_OUTLINE);

  const redShapes = getMapProps().shapes.filter(({ color }) => color === tones.red.border);
  expect(redShapes.map(({ coordinates }) => coordinates)).toEqual([
    [SOUTH_EAST, NORTH_WEST],
    [NORTH_EAST, SOUTH_WEST],
  ]);
  expect(screen.getByText(/The red edges cross/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: NEXT_BUTTON })).toBeDisabled();
});

test('undoing the crossing vertex allows saving', async () => {
  await openEditor('Draw a zone');
  tapMap(...SELF_CROSSING_OUTLINE);

  await pressControl('Undo');

  expect(screen.getByRole('button', { name: NEXT_BUTTON })).toBeEnabled();
});

test('a dragged vertex is saved', async () => {
  const target = { lat: 24.9, lng: 46.5 };
  await openEditor(/^Al Olaya/);

  dragMapPoint('vertex-3', target);
  await saveZone();

  expect(getRequestBodies('patch', ZONE_URL)).toEqual([
    { polygon: createPolygon([...TRIANGLE, target]) },
  ]);
});

test('a selected vertex can be removed', async () => {
  await openEditor(/^Al Olaya/);

  act(() => getMapPoint('vertex-3').onPress!());
  await pressControl('Remove point');
  await saveZone();

  expect(getRequestBodies('patch', ZONE_URL)).toEqual([{ polygon: createPolygon(TRIANGLE) }]);
});

test('a fee change does not undo an outline saved on another phone', async () => {
  await openEditor(/^Al Olaya/);
  mockStoreAndZones([buildZone({ polygon: createPolygon(TRIANGLE) })]);
  await receiveFrame({ type: 'store.updated', data: { storeId: STORE_ID } });

  await saveZone({ 'Delivery fee': '9,5' });

  expect(getRequestBodies('patch', ZONE_URL)).toEqual([{ fee: '9.50' }]);
});

test('a zone deleted on another phone says so', async () => {
  await openEditor(/^Al Olaya/);
  mockStoreAndZones([]);

  await receiveFrame({ type: 'store.updated', data: { storeId: STORE_ID } });

  expect(screen.getByText('This zone was deleted')).toBeOnTheScreen();
});

test('leaving with an unsaved outline asks first', async () => {
  await openEditor('Draw a zone');
  tapMap(SOUTH_WEST);

  await pressControl('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
