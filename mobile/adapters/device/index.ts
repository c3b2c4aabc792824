import type { Adapters } from '@/adapters';
import { reportCrash } from '@/services/crashReporting';

import { DeviceDateTimeDialog } from './DeviceDateTimeDialog';
import { DeviceMap } from './DeviceMap';
import { deviceFiles } from './files';
import { applyLayoutDirection } from './layoutDirection';
import { devicePush } from './push';
import { deviceSound } from './sound';
import { secureTokenStorage } from './tokenStorage';

export const deviceAdapters: Adapters = {
  tokenStorage: secureTokenStorage,
  files: deviceFiles,
  push: devicePush,
  sound: deviceSound,
  reportCrash,
  applyLayoutDirection,
  MapCanvas: DeviceMap,
  DateTimeDialog: DeviceDateTimeDialog,
};
