import { type UploadCreate, uploadImage } from '@jaras/api-client';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  type ImageResult,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { getAdapters } from '@/adapters';
import { getServerUrl } from '@/services/http';

const MAX_IMAGE_SIDE = 1600;
const MAX_IMAGE_BYTES = 5 * 1024 * 1024;
const JPEG_OPTIONS = { format: SaveFormat.JPEG, compress: 0.85 };
const PNG_SHRINK_FACTOR = 0.8;
const TRANSPARENT_MIME_TYPES = ['image/png', 'image/webp', 'image/gif'];
const UPLOAD_TIMEOUT_MS = 60_000;

export type ImageSource = 'camera' | 'gallery';

export class CameraPermissionError extends Error {}

/** The caller releases the result: a decoded camera photo holds about 50 MB of native memory. */
async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function saveResizedImage(
  original: ImageRef,
  longerSide: number,
  options: SaveOptions,
): Promise<ImageResult> {
  const { width, height } = original;
  const scale = longerSide / Math.max(width, height);
  // Given one side only, iOS draws at a fractional size, which blurs the last row of pixels.
  const size = { width: Math.round(width * scale) || 1, height: Math.round(height * scale) || 1 };
  const image = await renderImage(ImageManipulator.manipulate(original).resize(size));
  try {
    return await image.saveAsync(options);
  } finally {
    image.release();
  }
}

/** PNG is lossless, so a photograph can exceed `MAX_IMAGE_BYTES`. It shrinks until it fits. */
async function savePng(original: ImageRef, longerSide: number): Promise<ImageResult> {
  // The result has no file size, so it is derived from the length of the base64 text.
  const options = { format: SaveFormat.PNG, base64: true };
  const { base64 = '', ...result } = await saveResizedImage(original, longerSide, options);
  const byteCount = (base64.length * 3) / 4;
  return byteCount <= MAX_IMAGE_BYTES
    ? result
    : savePng(original, Math.floor(longerSide * PNG_SHRINK_FACTOR));
}

async function resizeImage(asset: ImagePicker.ImagePickerAsset): Promise<string> {
  // The decoded size, unlike the picker's, has the EXIF orientation applied.
  const original = await renderImage(ImageManipulator.manipulate(asset.uri));
  try {
    const longerSide = Math.min(MAX_IMAGE_SIDE, Math.max(original.width, original.height));
    // JPEG would turn the transparent background of a logo or a cut-out product black.
    const { uri } = TRANSPARENT_MIME_TYPES.includes(asset.mimeType ?? '')
      ? await savePng(original, longerSide)
      : await saveResizedImage(original, longerSide, JPEG_OPTIONS);
    return uri;
  } finally {
    original.release();
  }
}

async function launchPicker(
  source: ImageSource,
  maxCount: number,
): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'gallery') {
    return ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new CameraPermissionError('The camera permission is denied');
  }
  return ImagePicker.launchCameraAsync();
}

/** Returns the local URIs of the chosen images, resized; none if the user cancels. */
export async function chooseImages(source: ImageSource, maxCount: number): Promise<string[]> {
  const { assets } = await launchPicker(source, maxCount);
  const uris: string[] = [];
  // Sequential, so that only one original is decoded at a time.
  for (const asset of assets?.slice(0, maxCount) ?? []) {
    uris.push(await resizeImage(asset));
  }
  return uris;
}

/** Uploads the image at `uri` and returns its path on the server. */
export async function uploadImageFile(
  uri: string,
  fields: Omit<UploadCreate, 'file'>,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const file = await getAdapters().files.createUploadPart(uri);
  const { url } = await uploadImage(
    { ...fields, file },
    { timeout: UPLOAD_TIMEOUT_MS, onUploadProgress: ({ progress = 0 }) => onProgress(progress) },
  );
  return url;
}

export function getThumbnailUrl(imagePath: string): string {
  return getServerUrl(`${imagePath}?size=thumbnail`);
}
