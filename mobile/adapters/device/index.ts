import type { Adapters } from '@/adapters';

import { DeviceDateTimeDialog } from './DeviceDateTimeDialog';
import { DeviceMap } from './DeviceMap';
import { deviceFiles } from './files';
import { applyLayoutDirection } from './layoutDirection';
import { devicePush } from './push';
import { secureTokenStorage } from './tokenStorage';

export const deviceAdapters: Adapters = {
  tokenStorage: secureTokenStorage,
  files: deviceFiles,
  push: devicePush,
  applyLayoutDirection,
  MapCanvas: DeviceMap,
  DateTimeDialog: DeviceDateTimeDialog,
};
