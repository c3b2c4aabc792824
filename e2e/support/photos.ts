import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import path from 'node:path';

export function getPicturePath(name: string) {
  return path.join(__dirname, `../../dev/jaras_dev/seed/pictures/${name}.png`);
}

/** Answers the open image source sheet with `filePaths` from the gallery. */
export async function chooseGalleryPhotos(page: Page, t: TFunction, filePaths: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('common.photo.gallery') }).click();
  await (await fileChooser).setFiles(filePaths);
}
