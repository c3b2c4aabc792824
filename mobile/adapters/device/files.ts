import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileAdapter } from '@/adapters/files';

// iOS rejects with this code when the user closes the print dialog.
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const deviceFiles: FileAdapter = {
  async createUploadPart(uri) {
    // React Native's FormData streams a file from this descriptor, in place of a Blob.
    // The server judges the format by the content.
    return { uri, name: 'image', type: 'application/octet-stream' } as unknown as Blob;
  },

  storeFile: (uri, fileName) => new File(uri).copy(new File(Paths.document, fileName)),

  getStoredFileUri: (fileName) => new File(Paths.document, fileName).uri,

  deleteStoredFile(fileName) {
    const file = new File(Paths.document, fileName);
    if (file.exists) {
      file.delete();
    }
  },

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
    const { uri } = await printToFileAsync({ html, ...pageSize });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf' });
  },

  async shareRemoteFile({ url, headers, fileName, mimeType }) {
    const destination = new File(Paths.cache, fileName);
    await File.downloadFileAsync(url, destination, { headers, idempotent: true });
    await shareAsync(destination.uri, { mimeType });
  },
};
