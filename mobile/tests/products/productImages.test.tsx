import { screen } from '@testing-library/react-native';
import type { AxiosProgressEvent } from 'axios';

import { chooseImages } from '@/services/images';

import { api, getRequestBodies } from '../support/api';
import { fillField } from '../support/fields';
import { buildProduct, mockCatalog, PRODUCT_URL } from '../support/products';
import { pressControl, renderApp } from '../support/renderApp';

jest.mock('@/services/images', () => ({
  ...jest.requireActual('@/services/images'),
  chooseImages: jest.fn(async () => ['file:///cache/photo.jpg']),
}));

async function openEditor(imageUrls: string[]) {
  mockCatalog([buildProduct({ imageUrls })]);
  api.onPatch(PRODUCT_URL).reply(200, buildProduct());
  await renderApp('/products');
  await pressControl(/^Hummus/);
}

async function addPhoto() {
  await pressControl('Add a photo');
  await pressControl('Choose from gallery');
}

async function saveChanges() {
  await pressControl('Save');
  return getRequestBodies('patch', PRODUCT_URL);
}

test('an upload shows its progress, and Save waits for it', async () => {
  api.onPost('/media').reply(({ onUploadProgress }) => {
    onUploadProgress?.({ progress: 0.4 } as AxiosProgressEvent);
    return new Promise(() => {});
  });
  await openEditor([]);

  await addPhoto();

  expect(screen.getByText('40%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Uploading photo' })).toBeDisabled();
});

test('a failed upload can be retried', async () => {
  api.onPost('/media').networkErrorOnce();
  api.onPost('/media').replyOnce(200, { url: '/b' });
  await openEditor(['/a']);
  await addPhoto();

  await pressControl('Retry upload');

  expect(await saveChanges()).toEqual([{ imageUrls: ['/a', '/b'] }]);
});

test('the rest of the form can be saved without a failed upload', async () => {
  api.onPost('/media').networkError();
  await openEditor([]);
  await fillField('Price', '60');
  await addPhoto();

  await pressControl('Save');
  await pressControl('Save without them');

  expect(getRequestBodies('patch', PRODUCT_URL)).toEqual([{ price: '60.00' }]);
});

test('the chosen cover is saved first', async () => {
  await openEditor(['/a', '/b', '/c']);

  await pressControl('Make photo 3 the cover');

  expect(await saveChanges()).toEqual([{ imageUrls: ['/c', '/a', '/b'] }]);
});

test('a removed image is not saved', async () => {
  await openEditor(['/a', '/b']);

  await pressControl('Remove photo 1');

  expect(await saveChanges()).toEqual([{ imageUrls: ['/b'] }]);
});

test('a product takes five images at most', async () => {
  api.onPost('/media').reply(200, { url: '/e' });
  await openEditor(['/a', '/b', '/c', '/d']);

  await addPhoto();

  expect(chooseImages).toHaveBeenCalledWith('gallery', 1);
  expect(screen.queryByRole('button', { name: 'Add a photo' })).toBeNull();
});
