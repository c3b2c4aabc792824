import { act, fireEvent, screen } from '@testing-library/react-native';
import type { AxiosProgressEvent } from 'axios';

import { endSession } from '@/services/session';

import { testAdapters } from '../support/adapters';
import { api, getRequestBodies } from '../support/api';
import {
  acknowledgeLastMessage,
  buildMessage,
  buildQueuedMessage,
  CHAT_PATH,
  getSocketMessages,
  MESSAGES_URL,
  mockConversation,
  refuseLastMessage,
  setOutbox,
  submitMessage,
} from '../support/chat';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

jest.mock('@/services/images', () => ({
  ...jest.requireActual('@/services/images'),
  chooseImages: async () => ['file:///cache/photo.jpg'],
}));

const IMAGE_URL = '/media/chat/photo.jpg';
const UPLOAD_DURATION_MS = 1000;
const { storeFile, deleteStoredFile } = testAdapters.files;

async function attachPhoto() {
  fireEvent.press(screen.getByRole('button', { name: 'Add a photo' }));
  await pressControl('Take a photo');
}

function mockSlowUpload() {
  api.onPost('/media').reply(async ({ onUploadProgress }) => {
    onUploadProgress?.({ progress: 0.4 } as AxiosProgressEvent);
    await new Promise((resolve) => setTimeout(resolve, UPLOAD_DURATION_MS));
    return [200, { url: IMAGE_URL }];
  });
}

beforeEach(() => {
  setOutbox();
  mockConversation();
  api.onPost('/media').reply(200, { url: IMAGE_URL });
});

test('a photo is sent with its caption', async () => {
  await renderApp(CHAT_PATH);

  await attachPhoto();
  await submitMessage('Plain bread');

  expect(getSocketMessages()).toMatchObject([{ text: 'Plain bread', imageUrl: IMAGE_URL }]);
});

test('a photo is kept outside the cache directory until it is delivered', async () => {
  await renderApp(CHAT_PATH);
  await attachPhoto();
  await submitMessage('');
  expect(storeFile).toHaveBeenCalledWith('file:///cache/photo.jpg', expect.any(String));
  expect(deleteStoredFile).not.toHaveBeenCalled();

  await acknowledgeLastMessage();

  expect(deleteStoredFile).toHaveBeenCalledWith(storeFile.mock.calls[0][1]);
});

test('removing an attached photo deletes its file', async () => {
  await renderApp(CHAT_PATH);
  await attachPhoto();

  fireEvent.press(screen.getByRole('button', { name: 'Remove photo' }));

  expect(deleteStoredFile).toHaveBeenCalledWith(storeFile.mock.calls[0][1]);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a photo that cannot be stored is reported', async () => {
  storeFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await renderApp(CHAT_PATH);

  await attachPhoto();

  expect(screen.getByText(/Couldn't save the photo/)).toBeOnTheScreen();
});

describe('a queued photo', () => {
  beforeEach(() => setOutbox([buildQueuedMessage({ photoFileName: 'photo.jpg' })]));

  test('shows its upload progress', async () => {
    mockSlowUpload();

    await renderApp(CHAT_PATH);

    expect(screen.getByRole('progressbar', { name: 'Uploading photo' })).toHaveTextContent('40%');
  });

  test('is not sent if the session ends during its upload', async () => {
    mockSlowUpload();
    await renderApp(CHAT_PATH);

    act(() => void endSession());
    await advanceTime(UPLOAD_DURATION_MS);

    expect([...getSocketMessages(), ...getRequestBodies('post', MESSAGES_URL)]).toEqual([]);
  });

  test('gets a working retry icon after three failed uploads', async () => {
    api.onPost('/media').timeout();
    await renderApp(CHAT_PATH);
    await advanceTime(4000);
    api.onPost('/media').reply(200, { url: IMAGE_URL });

    await pressControl('Retry upload');

    expect(getSocketMessages()).toMatchObject([{ imageUrl: IMAGE_URL }]);
  });

  test.each([
    [503, 'service_unavailable', IMAGE_URL],
    [422, 'unknown_upload', '/media/chat/second.jpg'],
  ] as const)('is resent after %d %s with %s', async (status, code, expectedUrl) => {
    await renderApp(CHAT_PATH);
    api.onPost('/media').reply(200, { url: '/media/chat/second.jpg' });

    await refuseLastMessage(status, code);
    await advanceTime(1000);

    expect(getSocketMessages().map(({ imageUrl }) => imageUrl)).toEqual([IMAGE_URL, expectedUrl]);
  });
});

describe('a received photo', () => {
  beforeEach(() => mockConversation([buildMessage(1, { imageUrl: IMAGE_URL })]));

  test('is requested with the session token and cached in memory only', async () => {
    await renderApp(CHAT_PATH);

    expect(screen.getByTestId('message-photo').props).toMatchObject({
      cachePolicy: 'memory',
      source: [
        {
          uri: `https://api.example.com${IMAGE_URL}`,
          headers: { Authorization: 'Bearer token-1' },
        },
      ],
    });
  });

  test('opens in a viewer that covers the chat until it is closed', async () => {
    await renderApp(CHAT_PATH);

    fireEvent.press(screen.getByRole('button', { name: 'View photo' }));
    expect(screen.queryByLabelText('Message')).toBeNull();
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });

  test('can be reloaded after a failed download', async () => {
    await renderApp(CHAT_PATH);
    fireEvent(screen.getByTestId('message-photo'), 'error', { nativeEvent: { error: 'timeout' } });

    fireEvent.press(screen.getByRole('button', { name: /Couldn't load the photo/ }));

    expect(screen.getByTestId('message-photo')).toBeOnTheScreen();
  });
});
