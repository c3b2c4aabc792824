import { useState } from 'react';

import { useMembership } from '@/context/AccountContext';
import { getThumbnailUrl, uploadImageFile } from '@/services/images';

export const MAX_IMAGE_COUNT = 5;

export interface ProductImage {
  /** A local file or the server's thumbnail. It identifies the image. */
  uri: string;
  /** The path on the server; undefined until the upload succeeds. */
  url?: string;
  progress?: number;
  error?: unknown;
}

export interface ProductImages {
  /** The first is the cover. */
  images: ProductImage[];
  uploadedUrls: string[];
  isUploading: boolean;
  uploadError: unknown;
  isEdited: boolean;
  addImage: (uri: string) => void;
  retryUpload: (uri: string) => void;
  removeImage: (uri: string) => void;
  setCover: (uri: string) => void;
}

/** The editor's images. They follow `savedUrls` until the user first changes them. */
export function useProductImages(savedUrls: string[]): ProductImages {
  const { storeId } = useMembership();
  const [editedImages, setEditedImages] = useState<ProductImage[]>();
  const savedImages: ProductImage[] = savedUrls.map((url) => ({ url, uri: getThumbnailUrl(url) }));
  const images = editedImages ?? savedImages;

  function editImages(edit: (current: ProductImage[]) => ProductImage[]): void {
    setEditedImages((current) => edit(current ?? savedImages));
  }

  async function startUpload(uri: string): Promise<void> {
    const setUploadState = (state: Omit<ProductImage, 'uri'>): void =>
      editImages((current) =>
        current.map((image) => (image.uri === uri ? { ...image, ...state } : image)),
      );
    setUploadState({ progress: 0, error: undefined });
    try {
      const url = await uploadImageFile(uri, { purpose: 'product', storeId }, (progress) =>
        setUploadState({ progress }),
      );
      setUploadState({ url });
    } catch (error) {
      setUploadState({ error });
    }
  }

  return {
    images,
    uploadedUrls: images.flatMap(({ url }) => url ?? []),
    isUploading: images.some(({ url, error }) => !url && !error),
    uploadError: images.find(({ error }) => error)?.error,
    isEdited: editedImages !== undefined,
    addImage(uri) {
      editImages((current) => [...current, { uri }].slice(0, MAX_IMAGE_COUNT));
      void startUpload(uri);
    },
    retryUpload: startUpload,
    removeImage: (uri) => editImages((current) => current.filter((image) => image.uri !== uri)),
    setCover: (uri) =>
      editImages((current) => [
        ...current.filter((image) => image.uri === uri),
        ...current.filter((image) => image.uri !== uri),
      ]),
  };
}
