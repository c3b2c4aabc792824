import type { StoreRead, ZoneRead } from '@jaras/api-client';
import { act, screen } from '@testing-library/react-native';

import type { Coordinate, MapCanvasProps } from '@/adapters/map';
import { createPolygon } from '@/utils/zones/geometry';

import { buildStore, STORE_ID, STORE_URL } from './account';
import { api, buildPage } from './api';

export const ZONES_URL = `${STORE_URL}/zones`;

export const SOUTH_WEST = { lat: 24.6, lng: 46.6 };
export const SOUTH_EAST = { lat: 24.6, lng: 46.8 };
export const NORTH_EAST = { lat: 24.8, lng: 46.8 };
export const NORTH_WEST = { lat: 24.8, lng: 46.6 };
export const TRIANGLE = [SOUTH_WEST, SOUTH_EAST, NORTH_EAST];
export const SQUARE = [...TRIANGLE, NORTH_WEST];
export const SELF_CROSSING_OUTLINE = [SOUTH_WEST, SOUTH_EAST, NORTH_WEST, NORTH_EAST];

export function buildZone(overrides: Partial<ZoneRead> = {}): ZoneRead {
  return {
    id: 'zone-1',
    storeId: STORE_ID,
    name: 'Al Olaya',
    polygon: createPolygon(SQUARE),
    fee: '7.00',
    minOrder: '20.00',
    ...overrides,
  };
}

export function mockStoreAndZones(zones: ZoneRead[], storeOverrides: Partial<StoreRead> = {}) {
  api.onGet(STORE_URL).reply(200, buildStore(storeOverrides));
  api.onGet(ZONES_URL).reply(200, buildPage(zones));
}

/** The props of the visible, interactive map. */
export function getMapProps() {
  return screen.getByTestId('map').props as Required<MapCanvasProps>;
}

export function getMapPoint(id: string) {
  return getMapProps().points.find((point) => point.id === id)!;
}

export function tapMap(...coordinates: Coordinate[]) {
  coordinates.forEach((coordinate) => act(() => getMapProps().onPress(coordinate)));
}

export function dragMapPoint(id: string, coordinate: Coordinate) {
  act(() => getMapPoint(id).onDragEnd!(coordinate));
}
