import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { type LatLng, Marker, Polygon, Polyline } from 'react-native-maps';

import type { Coordinate, MapCanvasProps, MapPoint, MapShape } from '@/adapters/map';
import { colors, sizes } from '@/constants/theme';

const FILL_ALPHA = '33';
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

function toCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lng: longitude };
}

function isLine(shape: MapShape): boolean {
  return shape.coordinates.length < 3;
}

function ShapeOverlay({ shape }: { shape: MapShape }): ReactNode {
  const outline = {
    coordinates: shape.coordinates.map(toLatLng),
    strokeColor: shape.color,
    strokeWidth: 3,
  };
  return isLine(shape) ? (
    <Polyline {...outline} zIndex={1} />
  ) : (
    <Polygon {...outline} fillColor={shape.color + FILL_ALPHA} />
  );
}

function PointMarker({ point }: { point: MapPoint }): ReactNode {
  const isVertex = point.shape === 'vertex';
  return (
    <Marker
      accessibilityLabel={point.label}
      coordinate={toLatLng(point.coordinate)}
      pinColor={point.color}
      anchor={isVertex ? CENTER_ANCHOR : undefined}
      stopPropagation
      onPress={() => point.onPress?.()}
      draggable={point.onDragEnd !== undefined}
      onDragEnd={(event) => point.onDragEnd?.(toCoordinate(event.nativeEvent.coordinate))}
    >
      {isVertex ? (
        <View style={styles.vertexTarget} collapsable={false}>
          <View style={[styles.vertex, { borderColor: point.color }]} />
        </View>
      ) : null}
    </Marker>
  );
}

/**
 * React keys for the shapes followed by the points. On Android, react-native-maps overwrites its
 * record of the child at an insertion index (`safeAddFeature`), and later removes the wrong one.
 * Each key therefore lists the native kinds up to its child: a change of kind remounts every later
 * child, so children are only ever appended.
 */
function createChildKeys(shapes: MapShape[], points: MapPoint[]): string[] {
  const kinds = [
    ...shapes.map((shape) => (isLine(shape) ? 'line' : 'polygon')),
    ...points.map((point) => point.shape),
  ];
  return kinds.map((_, index) => kinds.slice(0, index + 1).join());
}

export function DeviceMap({
  label,
  viewport: { center, spanDegrees },
  points = [],
  shapes = [],
  isStatic = false,
  onPress,
}: MapCanvasProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const region = useMemo(
    () => ({
      latitude: center.lat,
      longitude: center.lng,
      latitudeDelta: spanDegrees,
      longitudeDelta: spanDegrees,
    }),
    [center.lat, center.lng, spanDegrees],
  );
  const shownRegionRef = useRef(region);
  useEffect(() => {
    // `initialRegion` covers the first region: unlike an animation, it waits for the map's layout.
    if (region !== shownRegionRef.current) {
      shownRegionRef.current = region;
      mapRef.current?.animateToRegion(region);
    }
  }, [region]);
  const childKeys = createChildKeys(shapes, points);

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      style={styles.map}
      initialRegion={region}
      userInterfaceStyle="light"
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress?.(toCoordinate(nativeEvent.coordinate));
        }
      }}
      // Google Maps reports a tap on a place label here and not through `onPress`.
      onPoiClick={({ nativeEvent }) => onPress?.(toCoordinate(nativeEvent.coordinate))}
    >
      {shapes.map((shape, index) => (
        <ShapeOverlay key={childKeys[index]} shape={shape} />
      ))}
      {points.map((point, index) => (
        <PointMarker key={childKeys[shapes.length + index]} point={point} />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  vertexTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  vertex: { width: 20, height: 20, borderRadius: 10, borderWidth: 4, backgroundColor: colors.card },
});
