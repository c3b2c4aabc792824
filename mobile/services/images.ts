import { type UploadCreate, uploadImage } from '@jaras/api-client';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { getAdapters } from '@/adapters';
import { getServerUrl } from '@/services/http';

const MAX_IMAGE_SIDE = 1600;
const JPEG_QUALITY = 0.85;
const UPLOAD_TIMEOUT_MS = 60_000;

export type ImageSource = 'camera' | 'gallery';

export class CameraPermissionError extends Error {}

async function resizeImage(asset: ImagePicker.ImagePickerAsset): Promise<string> {
  // The decoded size, unlike the picker's, has the EXIF orientation applied.
  let image = await ImageManipulator.manipulate(asset.uri).renderAsync();
  if (Math.max(image.width, image.height) > MAX_IMAGE_SIDE) {
    const longerSide = image.width >= image.height ? 'width' : 'height';
    image = await ImageManipulator.manipulate(image)
      .resize({ [longerSide]: MAX_IMAGE_SIDE })
      .renderAsync();
  }
  // JPEG would turn the transparent background of a logo black.
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  return (await image.saveAsync({ format, compress: JPEG_QUALITY })).uri;
}

async function launchPicker(
  source: ImageSource,
  maxCount: number,
): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'gallery') {
    return ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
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
  // One at a time: a decoded camera photo takes about 50 MB.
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
