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

function ShapeOverlay({ shape }: { shape: MapShape }): ReactNode {
  const outline = {
    coordinates: shape.coordinates.map(toLatLng),
    strokeColor: shape.color,
    strokeWidth: 3,
  };
  return shape.coordinates.length < 3 ? (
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
  useEffect(() => {
    mapRef.current?.animateToRegion(region);
  }, [region]);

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
      {shapes.map((shape) => (
        <ShapeOverlay key={shape.id} shape={shape} />
      ))}
      {points.map((point) => (
        // Android applies `pinColor` only when a marker mounts.
        <PointMarker key={point.id + point.color} point={point} />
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
