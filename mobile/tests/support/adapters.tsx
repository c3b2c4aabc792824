import { View } from 'react-native';

import type { Adapters } from '@/adapters';
import type { AlertPermission, PushEvent } from '@/adapters/push';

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
    deleteTemporaryFiles: jest.fn(),
  },
  push: {
    getPermission: jest.fn(async (): Promise<AlertPermission> => 'granted'),
    requestPermission: jest.fn(),
    openSettings: jest.fn(),
    registerToken: jest.fn(async () => ({ token: 'device-token-1', platform: 'ios' as const })),
    unregisterToken: jest.fn(),
    onNotification: jest.fn((_listener: (event: PushEvent) => void) => () => {}),
    showLocalAlert: jest.fn(),
    dismissAllAlerts: jest.fn(),
  },
  sound: { startAlarm: jest.fn(() => jest.fn()), playSound: jest.fn() },
  reportCrash: jest.fn(),
  applyLayoutDirection: jest.fn(),
  MapCanvas: (props) => <View testID="map" {...props} />,
  DateTimeDialog: (props) => <View testID="date-time-dialog" {...props} />,
} satisfies Adapters;
