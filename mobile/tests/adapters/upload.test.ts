/** Runs the phone's own stack: axios's browser build, React Native's XMLHttpRequest and FormData. */
const mockNetworking = {
  sendRequest: jest.fn(),
  addListener: () => ({ remove() {} }),
};

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: mockNetworking,
}));

/** Returns the headers and body that reach the native networking module. */
async function startUpload(uri: string) {
  jest.resetModules();
  Object.assign(globalThis, {
    FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
    XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
  });
  jest.doMock('axios', () => jest.requireActual('axios/dist/browser/axios.cjs'));
  const { deviceFiles } = jest.requireActual('@/adapters/device/files');
  jest.requireActual('@/adapters').setAdapters({ files: deviceFiles });
  const { uploadImageFile } = jest.requireActual('@/services/images');

  void uploadImageFile(uri, { purpose: 'logo' }, jest.fn());
  await jest.advanceTimersByTimeAsync(0);

  const [, , , headers, body] = mockNetworking.sendRequest.mock.lastCall;
  return { headers, body };
}

test('the file part is streamed from its URI', async () => {
  const { body } = await startUpload('file:///cache/logo.png');

  expect(body.getParts()).toMatchObject([
    { fieldName: 'file', uri: 'file:///cache/logo.png' },
    { fieldName: 'purpose', string: 'logo' },
  ]);
});

test('the content type is left to the native module, which adds the boundary', async () => {
  const { headers } = await startUpload('file:///cache/logo.png');

  expect(Object.keys(headers)).toEqual(['accept']);
});
