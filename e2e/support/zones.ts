import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { clickButton } from './controls';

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

/** Draws and names a zone in the open editor, without saving it. */
export async function drawTriangleZone(page: Page, t: TFunction, name: string) {
  await tapMap(page.getByLabel(t('zones.editor.map')), ...TRIANGLE_OFFSETS);
  await clickButton(page, t('zones.editor.next'));
  await page.getByLabel(t('zones.form.name')).fill(name);
}
