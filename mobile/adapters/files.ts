export interface HtmlDocument {
  html: string;
  /** In whole points, 72 to the inch. The page has no margins, so `html` supplies its own. */
  pageSize: { width: number; height: number };
}

export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface FileAdapter {
  /** Wraps the image at `uri` as the value of a multipart field. */
  createUploadPart(uri: string): Promise<Blob>;
  /** Copies `uri` out of the cache directory, which the system may clear. */
  storeFile(uri: string, fileName: string): Promise<void>;
  /** Persist `fileName`, never this URI: iOS moves the app's directory on each update. */
  getStoredFileUri(fileName: string): string;
  deleteStoredFile(fileName: string): void;
  /** Opens the system's print dialog. Resolves too if the user closes it. */
  printDocument(document: HtmlDocument): Promise<void>;
  shareDocumentAsPdf(document: HtmlDocument, fileName: string): Promise<void>;
  shareRemoteFile(file: RemoteFile): Promise<void>;
  /** Deletes the copies left by sharing a document or choosing a photo. Stored files remain. */
  deleteTemporaryFiles(): void;
}
