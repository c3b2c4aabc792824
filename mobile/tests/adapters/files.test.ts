import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from '@/adapters/device/files';

// expo-file-system is not mocked here: the preset backs it with an in-memory file system.
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = { html: '<p>Ticket</p>', pageSize: { width: 227, height: 400 } };
const PRINT_OPTIONS = { html: '<p>Ticket</p>', width: 227, height: 400 };
const REMOTE_FILE = {
  url: 'https://api.example.com/statement.csv',
  headers: { Authorization: 'Bearer token-1' },
  fileName: 'statement.csv',
  mimeType: 'text/csv',
};

function writeCacheFile(fileName: string, content: string) {
  const file = new File(Paths.cache, fileName);
  file.write(content);
  return file;
}

function getLastSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

async function sharePdf(content: string) {
  const { uri } = writeCacheFile('rendered.pdf', content);
  jest.mocked(printToFileAsync).mockResolvedValueOnce({ uri, numberOfPages: 1 });
  await deviceFiles.shareDocumentAsPdf(DOCUMENT, 'order-7.pdf');
}

/** Starts a download that ends only when its signal aborts. */
function startStalledDownload() {
  const download = jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(
    (_url, _destination, options) =>
      new Promise((_resolve, reject) => {
        options!.signal!.addEventListener('abort', () => reject(new Error('Aborted')));
      }),
  );
  const onFailure = jest.fn();
  deviceFiles.shareRemoteFile(REMOTE_FILE).catch(onFailure);
  return { onFailure, onProgress: download.mock.lastCall![2]!.onProgress! };
}

test('a stored file outlives its source in the cache', async () => {
  const source = writeCacheFile('picked.jpg', 'photo');

  await deviceFiles.storeFile(source.uri, 'stored.jpg');
  source.delete();

  expect(await new File(deviceFiles.getStoredFileUri('stored.jpg')).text()).toBe('photo');
});

test('deleting a stored file is idempotent', async () => {
  await deviceFiles.storeFile(writeCacheFile('picked.jpg', 'photo').uri, 'deleted.jpg');

  deviceFiles.deleteStoredFile('deleted.jpg');
  deviceFiles.deleteStoredFile('deleted.jpg');

  expect(new File(deviceFiles.getStoredFileUri('deleted.jpg')).exists).toBe(false);
});

test('printing passes the page size', async () => {
  await deviceFiles.printDocument(DOCUMENT);

  expect(printAsync).toHaveBeenCalledWith(PRINT_OPTIONS);
});

test('closing the print dialog is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(deviceFiles.printDocument(DOCUMENT)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  const error = { code: 'ERR_PRINTING_JOB_FAILED' };
  jest.mocked(printAsync).mockRejectedValueOnce(error);

  await expect(deviceFiles.printDocument(DOCUMENT)).rejects.toBe(error);
});

test("a PDF ignores the system's text size", async () => {
  await sharePdf('ticket');

  expect(printToFileAsync).toHaveBeenCalledWith({ ...PRINT_OPTIONS, textZoom: 100 });
});

test('a shared PDF replaces an earlier file of the same name', async () => {
  await sharePdf('outdated');

  await sharePdf('current');

  expect(getLastSharedFile().name).toBe('order-7.pdf');
  expect(await getLastSharedFile().text()).toBe('current');
});

test('a remote file is downloaded with its headers, then shared', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync');

  await deviceFiles.shareRemoteFile(REMOTE_FILE);

  expect(download).toHaveBeenCalledWith(
    REMOTE_FILE.url,
    expect.any(File),
    expect.objectContaining({ headers: REMOTE_FILE.headers, idempotent: true }),
  );
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/statement\.csv$/), {
    mimeType: 'text/csv',
  });
});

test('a download without data for 15 s fails and shares nothing', async () => {
  const { onFailure } = startStalledDownload();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(onFailure).toHaveBeenCalled();
  expect(shareAsync).not.toHaveBeenCalled();
});

test('progress restarts the timeout of a download', async () => {
  const { onFailure, onProgress } = startStalledDownload();

  await jest.advanceTimersByTimeAsync(10_000);
  onProgress({ bytesWritten: 1, totalBytes: 2 });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(onFailure).not.toHaveBeenCalled();
});

test.each([
  ['a shared PDF', () => sharePdf('ticket')],
  ['a shared download', () => deviceFiles.shareRemoteFile(REMOTE_FILE)],
])('deleting temporary files deletes %s', async (_name, shareFile) => {
  await shareFile();
  expect(getLastSharedFile().exists).toBe(true);

  deviceFiles.deleteTemporaryFiles();

  expect(getLastSharedFile().exists).toBe(false);
});

test('deleting temporary files deletes a chosen photo', () => {
  new Directory(Paths.cache, 'ImagePicker').create();
  const photo = writeCacheFile('ImagePicker/photo.jpg', 'photo');

  deviceFiles.deleteTemporaryFiles();

  expect(photo.exists).toBe(false);
});

test('deleting temporary files keeps a stored file', async () => {
  await deviceFiles.storeFile(writeCacheFile('picked.jpg', 'photo').uri, 'unsent.jpg');

  deviceFiles.deleteTemporaryFiles();

  expect(new File(deviceFiles.getStoredFileUri('unsent.jpg')).exists).toBe(true);
});
