import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { CameraPermissionError, chooseImages } from '@/services/images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

interface Size {
  width: number;
  height: number;
}

const launchGallery = ImagePicker.launchImageLibraryAsync as jest.Mock;

/** The gallery returns one image. A saved file's URI is its size and format, as `800x600.jpeg`. */
function mockGalleryImage(originalSize: Size, mimeType: string, bytesPerPixel = 1) {
  const nativeObjects = new Set<object>();

  function createNativeObject<Members extends object>(members: Members) {
    nativeObjects.add(members);
    return Object.assign(members, { release: () => nativeObjects.delete(members) });
  }

  function createImage({ width, height }: Size) {
    const saveAsync = async (options: { format: string; base64?: boolean }) => ({
      uri: `${width}x${height}.${options.format}`,
      base64: options.base64 && Buffer.alloc(width * height * bytesPerPixel).toString('base64'),
    });
    return createNativeObject({ width, height, saveAsync });
  }

  (ImageManipulator.manipulate as jest.Mock).mockImplementation(() => {
    let size = originalSize;
    return createNativeObject({
      resize(targetSize: Size) {
        size = targetSize;
        return this;
      },
      renderAsync: async () => createImage(size),
    });
  });
  launchGallery.mockResolvedValue({ assets: [{ uri: 'file:///original', mimeType }] });
  return nativeObjects;
}

test.each([
  [4032, 3024, 'image/jpeg', '1600x1200.jpeg'],
  [3024, 4032, 'image/heic', '1200x1600.jpeg'],
  [800, 600, 'image/jpeg', '800x600.jpeg'],
  [2000, 2000, 'image/png', '1600x1600.png'],
  [500, 500, 'image/webp', '500x500.png'],
])('a %dx%d %s is saved as %s', async (width, height, mimeType, expectedUri) => {
  mockGalleryImage({ width, height }, mimeType);

  expect(await chooseImages('gallery', 1)).toEqual([expectedUri]);
});

test('an incompressible PNG shrinks until it fits 5 MB', async () => {
  mockGalleryImage({ width: 3000, height: 3000 }, 'image/png', 4);

  expect(await chooseImages('gallery', 1)).toEqual(['1024x1024.png']);
});

test('every native image and context is released', async () => {
  const nativeObjects = mockGalleryImage({ width: 3000, height: 3000 }, 'image/png', 4);

  await chooseImages('gallery', 1);

  expect(nativeObjects.size).toBe(0);
});

test('a cancelled picker returns no images', async () => {
  launchGallery.mockResolvedValue({ canceled: true, assets: null });

  expect(await chooseImages('gallery', 5)).toEqual([]);
});

test('the camera does not open without permission', async () => {
  (ImagePicker.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

  await expect(chooseImages('camera', 1)).rejects.toBeInstanceOf(CameraPermissionError);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});
