/** Planar geometry of an outline: its vertices in order, without the closing position. */
import type { ZonePolygon } from '@jaras/api-client';

import type { Coordinate } from '@/adapters/map';

type Edge = [start: Coordinate, end: Coordinate];

// Absorbs floating-point error in a cross product, in square degrees.
const COLLINEAR_TOLERANCE = 1e-13;

export function createPolygon(vertices: Coordinate[]): ZonePolygon {
  const ring = [...vertices, ...vertices.slice(0, 1)].map(({ lat, lng }): [number, number] => [
    lng,
    lat,
  ]);
  return { type: 'Polygon', coordinates: [ring] };
}

export function getVertices({ coordinates: [ring = []] }: ZonePolygon): Coordinate[] {
  return ring.slice(0, -1).map(([lng, lat]) => ({ lat, lng }));
}

function listEdges(vertices: Coordinate[]): Edge[] {
  return vertices.map((vertex, index) => [vertex, vertices[(index + 1) % vertices.length]!]);
}

/** 1 if `point` is left of the edge's line, -1 if it is right of it, 0 if it is on it. */
function getOrientation([start, end]: Edge, point: Coordinate): number {
  const crossProduct =
    (end.lng - start.lng) * (point.lat - start.lat) -
    (end.lat - start.lat) * (point.lng - start.lng);
  return Math.abs(crossProduct) < COLLINEAR_TOLERANCE ? 0 : Math.sign(crossProduct);
}

/** The projection of `point` on the edge's line: 0 at its start and 1 at its end. */
function projectOnEdge([start, end]: Edge, point: Coordinate): number {
  const latDelta = end.lat - start.lat;
  const lngDelta = end.lng - start.lng;
  const dotProduct = (point.lat - start.lat) * latDelta + (point.lng - start.lng) * lngDelta;
  return dotProduct / (latDelta * latDelta + lngDelta * lngDelta);
}

function isOnEdge(edge: Edge, point: Coordinate): boolean {
  const fraction = projectOnEdge(edge, point);
  return getOrientation(edge, point) === 0 && fraction >= 0 && fraction <= 1;
}

function measureDistance(edge: Edge, point: Coordinate): number {
  const [start, end] = edge;
  // The projection is NaN for an edge of zero length.
  const fraction = Math.min(1, Math.max(0, projectOnEdge(edge, point) || 0));
  return Math.hypot(
    start.lat + fraction * (end.lat - start.lat) - point.lat,
    start.lng + fraction * (end.lng - start.lng) - point.lng,
  );
}

function separatesEndpoints(edge: Edge, [start, end]: Edge): boolean {
  return getOrientation(edge, start) * getOrientation(edge, end) < 0;
}

function areIntersecting(first: Edge, second: Edge): boolean {
  return (
    (separatesEndpoints(first, second) && separatesEndpoints(second, first)) ||
    first.some((point) => isOnEdge(second, point)) ||
    second.some((point) => isOnEdge(first, point))
  );
}

export function isSameCoordinate(first: Coordinate, second: Coordinate): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}

/** Returns the edges that cross or touch an edge other than their two neighbours. */
export function findCrossingEdges(vertices: Coordinate[]): Edge[] {
  const edges = listEdges(vertices).filter((edge) => !isSameCoordinate(...edge));
  return edges.filter((edge, index) =>
    edges.some((otherEdge, otherIndex) => {
      const offset = Math.abs(index - otherIndex);
      return offset > 1 && offset < edges.length - 1 && areIntersecting(edge, otherEdge);
    }),
  );
}

export function areCollinear(vertices: Coordinate[]): boolean {
  return listEdges(vertices).every((edge) =>
    vertices.every((vertex) => getOrientation(edge, vertex) === 0),
  );
}

/** Returns the index of the vertex that starts the edge nearest to `point`. */
export function findNearestEdgeIndex(vertices: Coordinate[], point: Coordinate): number {
  const distances = listEdges(vertices).map((edge) => measureDistance(edge, point));
  return distances.indexOf(Math.min(...distances));
}
