import type { Locator } from '@playwright/test';

/** Pixels to the right of and below the map's centre. */
type PixelOffset = [x: number, y: number];

export const TRIANGLE_OFFSETS: PixelOffset[] = [
  [0, -110],
  [120, 90],
  [-120, 90],
];

export async function tapMap(map: Locator, ...offsets: PixelOffset[]) {
  const { width, height } = (await map.boundingBox())!;
  for (const [x, y] of offsets) {
    await map.click({ position: { x: width / 2 + x, y: height / 2 + y } });
  }
}
