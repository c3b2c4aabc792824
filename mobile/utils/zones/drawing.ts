import type { Coordinate } from '@/adapters/map';

import {
  areCollinear,
  findCrossingEdges,
  findNearestEdgeIndex,
  isSameCoordinate,
} from './geometry';

export const MIN_VERTEX_COUNT = 3;
export const MAX_VERTEX_COUNT = 50;

export interface Drawing {
  vertices: Coordinate[];
  /** A saved outline has no last vertex to continue from, so a new one splits its nearest edge. */
  insertionMode: 'append' | 'nearestEdge';
  selectedIndex?: number;
  /** The state that `undo` restores. */
  previous?: Drawing;
}

export type DrawingAction =
  | { type: 'add'; coordinate: Coordinate }
  | { type: 'move'; index: number; coordinate: Coordinate }
  | { type: 'toggleSelection'; index: number }
  | { type: 'removeSelected' | 'clear' | 'undo' };

export function createDrawing(vertices: Coordinate[]): Drawing {
  return { vertices, insertionMode: vertices.length > 0 ? 'nearestEdge' : 'append' };
}

function replaceVertices(drawing: Drawing, vertices: Coordinate[]): Drawing {
  const previous = { ...drawing, selectedIndex: undefined };
  const insertionMode = vertices.length < MIN_VERTEX_COUNT ? 'append' : drawing.insertionMode;
  return { vertices, insertionMode, previous };
}

function addVertex(drawing: Drawing, coordinate: Coordinate): Drawing {
  const { vertices, insertionMode } = drawing;
  const isDuplicate = vertices.some((vertex) => isSameCoordinate(vertex, coordinate));
  if (isDuplicate || vertices.length >= MAX_VERTEX_COUNT) {
    return drawing;
  }
  const index =
    insertionMode === 'append' ? vertices.length : findNearestEdgeIndex(vertices, coordinate) + 1;
  return replaceVertices(drawing, [
    ...vertices.slice(0, index),
    coordinate,
    ...vertices.slice(index),
  ]);
}

export function reduceDrawing(drawing: Drawing, action: DrawingAction): Drawing {
  const { vertices, selectedIndex } = drawing;
  switch (action.type) {
    case 'add':
      return addVertex(drawing, action.coordinate);
    case 'move':
      return replaceVertices(
        drawing,
        vertices.map((vertex, index) => (index === action.index ? action.coordinate : vertex)),
      );
    case 'toggleSelection':
      return {
        ...drawing,
        selectedIndex: action.index === selectedIndex ? undefined : action.index,
      };
    case 'removeSelected':
      return replaceVertices(
        drawing,
        vertices.filter((_, index) => index !== selectedIndex),
      );
    case 'clear':
      return replaceVertices(drawing, []);
    case 'undo':
      return drawing.previous ?? drawing;
  }
}

/** Returns why the server would refuse the outline, if it would. */
export function findOutlineError(
  vertices: Coordinate[],
): 'tooFewVertices' | 'collinear' | 'crossing' | undefined {
  if (vertices.length < MIN_VERTEX_COUNT) return 'tooFewVertices';
  if (areCollinear(vertices)) return 'collinear';
  return findCrossingEdges(vertices).length > 0 ? 'crossing' : undefined;
}
