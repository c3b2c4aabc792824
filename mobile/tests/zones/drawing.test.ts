import type { Coordinate } from '@/adapters/map';
import {
  createDrawing,
  type DrawingAction,
  findOutlineError,
  reduceDrawing,
} from '@/utils/zones/drawing';

import {
  NORTH_EAST,
  NORTH_WEST,
  SELF_CROSSING_OUTLINE,
  SOUTH_EAST,
  SOUTH_WEST,
  SQUARE,
  TRIANGLE,
} from '../support/zones';

const CENTER = { lat: 24.7, lng: 46.7 };
const SOUTH_MIDPOINT = { lat: 24.6, lng: 46.7 };

function applyActions(initialVertices: Coordinate[], actions: DrawingAction[]) {
  return actions.reduce(reduceDrawing, createDrawing(initialVertices)).vertices;
}

function createAddActions(coordinates: Coordinate[]): DrawingAction[] {
  return coordinates.map((coordinate) => ({ type: 'add', coordinate }));
}

test('a new outline keeps its vertices in the order of the taps', () => {
  expect(applyActions([], createAddActions(SELF_CROSSING_OUTLINE))).toEqual(SELF_CROSSING_OUTLINE);
});

test('a vertex added to a saved outline splits the nearest edge', () => {
  const vertices = applyActions(SQUARE, createAddActions([SOUTH_MIDPOINT]));

  expect(vertices).toEqual([SOUTH_WEST, SOUTH_MIDPOINT, SOUTH_EAST, NORTH_EAST, NORTH_WEST]);
});

test('a cleared outline is redrawn in the order of the taps', () => {
  const vertices = applyActions(SQUARE, [
    { type: 'clear' },
    ...createAddActions(SELF_CROSSING_OUTLINE),
  ]);

  expect(vertices).toEqual(SELF_CROSSING_OUTLINE);
});

test('a repeated tap adds no duplicate vertex', () => {
  expect(applyActions([], createAddActions([CENTER, CENTER]))).toEqual([CENTER]);
});

test('an outline takes at most 50 vertices', () => {
  const coordinates = Array.from({ length: 51 }, (_, index) => ({ lat: index, lng: index % 2 }));

  expect(applyActions([], createAddActions(coordinates))).toEqual(coordinates.slice(0, 50));
});

test.each<DrawingAction>([
  { type: 'add', coordinate: CENTER },
  { type: 'move', index: 1, coordinate: CENTER },
  { type: 'removeSelected' },
  { type: 'clear' },
])('undo reverts $type', (action) => {
  const actions: DrawingAction[] = [{ type: 'toggleSelection', index: 0 }, action];

  expect(applyActions(SQUARE, actions)).not.toEqual(SQUARE);
  expect(applyActions(SQUARE, [...actions, { type: 'undo' }])).toEqual(SQUARE);
});

test.each([
  ['a triangle', undefined, TRIANGLE],
  ['a concave outline', undefined, [...SQUARE, CENTER]],
  ['a vertex along an edge', undefined, [SOUTH_WEST, SOUTH_MIDPOINT, SOUTH_EAST, CENTER]],
  ['a repeated consecutive vertex', undefined, [SOUTH_WEST, ...SQUARE]],
  ['two vertices', 'tooFewVertices', [SOUTH_WEST, SOUTH_EAST]],
  ['three vertices on a line', 'collinear', [SOUTH_WEST, CENTER, NORTH_EAST]],
  ['two crossing edges', 'crossing', SELF_CROSSING_OUTLINE],
  ['a vertex touching another edge', 'crossing', [...TRIANGLE, SOUTH_MIDPOINT, NORTH_WEST]],
  ['overlapping edges', 'crossing', [SOUTH_WEST, SOUTH_EAST, SOUTH_MIDPOINT, CENTER]],
])('the error for %s is %s', (_outline, expectedError, vertices) => {
  expect(findOutlineError(vertices)).toBe(expectedError);
});
