import { clampOffset, scaleAroundPoint } from '@/utils/chat/zoom';

const VIEWPORT = { width: 400, height: 800 };
const IDENTITY = { scale: 1, x: 0, y: 0 };

test('zooming keeps the focal point fixed', () => {
  const transform = scaleAroundPoint(IDENTITY, 2, { x: 300, y: 350 }, VIEWPORT);

  expect(transform).toEqual({ scale: 2, x: -100, y: 50 });
});

test.each([
  [0.1, 1],
  [100, 5],
])('a factor of %d is limited to scale %d', (factor, expectedScale) => {
  expect(scaleAroundPoint(IDENTITY, factor, { x: 0, y: 0 }, VIEWPORT).scale).toBe(expectedScale);
});

test('panning stops at the edges of the image', () => {
  expect(clampOffset({ scale: 2, x: 900, y: 900 }, 1, VIEWPORT)).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
});
