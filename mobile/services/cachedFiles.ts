import { Image } from 'expo-image';

import { getAdapters } from '@/adapters';

/** Erases shared documents and chat photos. expo-image has no eviction by URL, so all images go. */
export async function eraseCachedFiles(): Promise<void> {
  getAdapters().files.deleteTemporaryFiles();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
