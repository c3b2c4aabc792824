import { act, render, screen } from '@testing-library/react-native';
import MapView, { Marker, Polygon, Polyline } from 'react-native-maps';

import { DeviceMap } from '@/adapters/device/DeviceMap';
import type { MapCanvasProps, MapPoint } from '@/adapters/map';

import { NORTH_EAST, SOUTH_WEST, TRIANGLE } from '../support/zones';

// Only the native module is replaced, so the library's own components run.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const NATIVE_NORTH_EAST = { latitude: 24.8, longitude: 46.8 };
const COLOR = '#1B6A8F';
const VERTEX: MapPoint = {
  id: 'vertex',
  label: 'Vertex',
  coordinate: SOUTH_WEST,
  shape: 'vertex',
  color: COLOR,
};
const POLYGON_SHAPE = { id: 'outline', coordinates: TRIANGLE, color: COLOR };
const LINE_SHAPE = { ...POLYGON_SHAPE, coordinates: [SOUTH_WEST, NORTH_EAST] };

const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();

function createMap(props: Partial<MapCanvasProps>) {
  return <DeviceMap label="Map" viewport={{ center: SOUTH_WEST, spanDegrees: 0.1 }} {...props} />;
}

function emitNativeEvent(label: string, handlerName: string, nativeEvent = {}) {
  const handler = screen.getByLabelText(label).props[handlerName];
  act(() => handler({ nativeEvent, stopPropagation: jest.fn() }));
}

function renderMap(props: Partial<MapCanvasProps> = {}) {
  render(createMap(props));
  emitNativeEvent('Map', 'onMapReady');
}

test.each(['onPress', 'onPoiClick'])('%s reports the coordinate', (handlerName) => {
  const onPress = jest.fn();
  renderMap({ onPress });

  emitNativeEvent('Map', handlerName, { coordinate: NATIVE_NORTH_EAST });

  expect(onPress.mock.calls).toEqual([[NORTH_EAST]]);
});

test('a marker press reaches the point and not the map', () => {
  const onMapPress = jest.fn();
  const onPointPress = jest.fn();
  const nativeEvent = { action: 'marker-press', coordinate: NATIVE_NORTH_EAST };
  renderMap({ onPress: onMapPress, points: [{ ...VERTEX, onPress: onPointPress }] });

  emitNativeEvent('Vertex', 'onPress', nativeEvent);
  emitNativeEvent('Map', 'onPress', nativeEvent);

  expect(onPointPress).toHaveBeenCalledTimes(1);
  expect(onMapPress).not.toHaveBeenCalled();
});

test('a point with onDragEnd is draggable and reports where it was released', () => {
  const onDragEnd = jest.fn();
  renderMap({ points: [{ ...VERTEX, onDragEnd }] });

  emitNativeEvent('Vertex', 'onDragEnd', { coordinate: NATIVE_NORTH_EAST });

  expect(screen.getByLabelText('Vertex')).toHaveProp('draggable', true);
  expect(onDragEnd).toHaveBeenCalledWith(NORTH_EAST);
});

test('two coordinates make a polyline and three make a polygon', () => {
  renderMap({ shapes: [LINE_SHAPE, POLYGON_SHAPE] });

  expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toHaveLength(2);
  expect(screen.UNSAFE_getByType(Polygon).props.coordinates[2]).toEqual(NATIVE_NORTH_EAST);
});

test('an unchanged viewport does not move the map', () => {
  renderMap();

  screen.rerender(createMap({ points: [VERTEX] }));

  expect(animateToRegion).not.toHaveBeenCalled();
});

test('a changed viewport moves the map', () => {
  renderMap();

  screen.rerender(createMap({ viewport: { center: NORTH_EAST, spanDegrees: 0.2 } }));

  expect(animateToRegion.mock.calls).toEqual([
    [{ ...NATIVE_NORTH_EAST, latitudeDelta: 0.2, longitudeDelta: 0.2 }],
  ]);
});

test('markers remount when a shape is inserted before them', () => {
  renderMap({ points: [VERTEX] });
  const marker = screen.UNSAFE_getByType(Marker).instance;

  screen.rerender(createMap({ shapes: [LINE_SHAPE], points: [VERTEX] }));

  expect(screen.UNSAFE_getByType(Marker).instance).not.toBe(marker);
});

test('markers stay mounted when a point is appended', () => {
  renderMap({ points: [VERTEX] });
  const marker = screen.UNSAFE_getByType(Marker).instance;

  screen.rerender(createMap({ points: [VERTEX, { ...VERTEX, id: 'second' }] }));

  expect(screen.UNSAFE_getAllByType(Marker)[0]?.instance).toBe(marker);
});
