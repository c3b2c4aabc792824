import { fitViewport, getZoneColor } from '@/utils/zones/mapLayers';

import { SQUARE } from '../support/zones';

test('each of 100 zones has its own colour', () => {
  const zoneColors = Array.from({ length: 100 }, (_, index) => getZoneColor(index));

  expect(new Set(zoneColors.filter((color) => /^#[0-9a-f]{6}$/.test(color))).size).toBe(100);
});

test('a fitted viewport holds every vertex', () => {
  const { center, spanDegrees } = fitViewport(SQUARE);

  expect(center).toEqual({ lat: expect.closeTo(24.7), lng: expect.closeTo(46.7) });
  expect(spanDegrees).toBeCloseTo(0.26);
});
