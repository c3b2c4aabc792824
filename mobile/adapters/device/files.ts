import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileAdapter, RemoteFile } from '@/adapters/files';

// iOS rejects with this code when the user closes the print dialog.
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';
// Android's WebView otherwise follows the system's text size, which would overflow the page.
const PDF_TEXT_ZOOM_PERCENT = 100;
const DOWNLOAD_IDLE_TIMEOUT_MS = 15_000;
const SHARING_DIRECTORY_NAME = 'SharedDocuments';
// expo-image-picker and expo-image-manipulator write to the other two, and never clear them.
const TEMPORARY_DIRECTORY_NAMES = [SHARING_DIRECTORY_NAME, 'ImagePicker', 'ImageManipulator'];

/** The file outlives the share sheet, because on Android the receiving app reads it later. */
function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARING_DIRECTORY_NAME);
  directory.create({ idempotent: true, intermediates: true });
  return new File(directory, fileName);
}

/** Rejects on a status other than 2xx, or when no data arrives for `DOWNLOAD_IDLE_TIMEOUT_MS`. */
async function downloadToCache({ url, headers, fileName }: RemoteFile): Promise<File> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), DOWNLOAD_IDLE_TIMEOUT_MS);
  }

  restartTimer();
  try {
    return await File.downloadFileAsync(url, prepareSharedFile(fileName), {
      headers,
      idempotent: true,
      signal: controller.signal,
      onProgress: restartTimer,
    });
  } finally {
    clearTimeout(timer);
  }
}

function deleteExistingEntry(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const deviceFiles: FileAdapter = {
  async createUploadPart(uri) {
    // React Native's FormData streams a file from this descriptor, in place of a Blob.
    // The server judges the format by the content.
    return { uri, name: 'image', type: 'application/octet-stream' } as unknown as Blob;
  },

  storeFile: (uri, fileName) => new File(uri).copy(new File(Paths.document, fileName)),

  getStoredFileUri: (fileName) => new File(Paths.document, fileName).uri,

  deleteStoredFile: (fileName) => deleteExistingEntry(new File(Paths.document, fileName)),

  async printDocument({ html, pageSize }) {
    try {
      await printAsync({ html, ...pageSize });
    } catch (error) {
      if ((error as { code?: string }).code !== PRINT_CANCELLED_CODE) {
        throw error;
      }
    }
  },

  async shareDocumentAsPdf({ html, pageSize }, fileName) {
    const { uri } = await printToFileAsync({ html, ...pageSize, textZoom: PDF_TEXT_ZOOM_PERCENT });
    const namedFile = prepareSharedFile(fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf' });
  },

  async shareRemoteFile(remoteFile) {
    const { uri } = await downloadToCache(remoteFile);
    await shareAsync(uri, { mimeType: remoteFile.mimeType });
  },

  deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      deleteExistingEntry(new Directory(Paths.cache, name));
    }
  },
};
