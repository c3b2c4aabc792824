import type { FileAdapter } from '@/adapters/files';

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`Download failed with status=${response.status}`);
  }
  return response.blob();
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.readAsDataURL(blob);
  });
}

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Printing and sharing become downloads. A document downloads as its HTML. */
export const previewFiles: FileAdapter = {
  createUploadPart: (uri) => fetchBlob(uri),
  storeFile: async (uri, fileName) =>
    localStorage.setItem(fileName, await readDataUrl(await fetchBlob(uri))),
  getStoredFileUri: (fileName) => localStorage.getItem(fileName) ?? '',
  deleteStoredFile: (fileName) => localStorage.removeItem(fileName),
  printDocument: async ({ html }) => downloadBlob(new Blob([html]), 'print.html'),
  shareDocumentAsPdf: async ({ html }, fileName) =>
    downloadBlob(new Blob([html]), `${fileName}.html`),
  shareRemoteFile: async ({ url, headers, fileName }) =>
    downloadBlob(await fetchBlob(url, headers), fileName),
  deleteTemporaryFiles() {},
};
