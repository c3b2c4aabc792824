export interface Coordinate {
  lat: number;
  lng: number;
}

export interface MapViewport {
  center: Coordinate;
  /** The visible extent along the map's shorter side, in degrees. */
  spanDegrees: number;
}

export interface MapPoint {
  id: string;
  label: string;
  coordinate: Coordinate;
  shape: 'pin' | 'vertex';
  color: string;
  onPress?: () => void;
  /** Makes the point draggable. On a phone, a drag starts with a long press. */
  onDragEnd?: (coordinate: Coordinate) => void;
}

/** A filled polygon, or a line if it has two coordinates. */
export interface MapShape {
  id: string;
  coordinates: Coordinate[];
  /** `#RRGGBB`. */
  color: string;
}

/** A map that fills its parent. */
export interface MapCanvasProps {
  label: string;
  /** The map moves here when the values change, and is otherwise left where the user put it. */
  viewport: MapViewport;
  points?: MapPoint[];
  shapes?: MapShape[];
  /** Turns off panning and zooming. */
  isStatic?: boolean;
  onPress?: (coordinate: Coordinate) => void;
}
