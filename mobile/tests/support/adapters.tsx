import { View } from 'react-native';

import type { Adapters } from '@/adapters';

/** Find the map and the picker by test id, and call their props with `fireEvent`. */
export const testAdapters = {
  tokenStorage: { loadToken: jest.fn(), saveToken: jest.fn(), deleteToken: jest.fn() },
  files: {
    createUploadPart: jest.fn(async (uri: string) => new Blob([uri])),
    storeFile: jest.fn(),
    getStoredFileUri: (fileName) => `file:///documents/${fileName}`,
    deleteStoredFile: jest.fn(),
    printDocument: jest.fn(),
    shareDocumentAsPdf: jest.fn(),
    shareRemoteFile: jest.fn(),
  },
  applyLayoutDirection: jest.fn(),
  MapCanvas: (props) => <View testID="map" {...props} />,
  DateTimeDialog: (props) => <View testID="date-time-dialog" {...props} />,
} satisfies Adapters;
