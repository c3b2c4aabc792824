import * as api from '@jaras/api-client';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Member } from './actors';
import { chooseGalleryPhotos } from './photos';

export async function addProductPhotos(page: Page, t: TFunction, filePaths: string[]) {
  await page.getByRole('button', { name: t('common.photo.add') }).click();
  await chooseGalleryPhotos(page, t, filePaths);
}

export async function addCategories(owner: Member, names: string[]) {
  const categoryIds: string[] = [];
  for (const name of names) {
    categoryIds.push((await api.createCategory(owner.storeId, { name }, owner.request)).id);
  }
  return categoryIds;
}

/** Drags a category's handle by `distance` pixels and keeps holding it. */
export async function dragCategory(page: Page, categoryId: string, distance: number) {
  const handle = page.getByTestId(`drag-handle-${categoryId}`);
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 30 });
}
