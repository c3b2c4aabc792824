import type { Adapters } from '@/adapters';

import { DeviceDateTimeDialog } from './DeviceDateTimeDialog';
import { DeviceMap } from './DeviceMap';
import { deviceFiles } from './files';
import { applyLayoutDirection } from './layoutDirection';
import { secureTokenStorage } from './tokenStorage';

export const deviceAdapters: Adapters = {
  tokenStorage: secureTokenStorage,
  files: deviceFiles,
  applyLayoutDirection,
  MapCanvas: DeviceMap,
  DateTimeDialog: DeviceDateTimeDialog,
};
