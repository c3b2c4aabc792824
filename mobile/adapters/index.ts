import type { ComponentType } from 'react';

import type { DateTimeDialogProps } from './dateTimeDialog';
import type { FileAdapter } from './files';
import type { MapCanvasProps } from './map';
import type { PushAdapter } from './push';
import type { SoundAdapter } from './sound';
import type { TokenStorage } from './tokenStorage';

/** The platform features that only a phone can run. The entry point supplies them. */
export interface Adapters {
  tokenStorage: TokenStorage;
  files: FileAdapter;
  push: PushAdapter;
  sound: SoundAdapter;
  reportCrash: (error: unknown) => void;
  /** Sets the layout direction, restarting the app if the direction changes. */
  applyLayoutDirection: (isRtl: boolean) => Promise<void>;
  MapCanvas: ComponentType<MapCanvasProps>;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
}

let currentAdapters: Adapters | undefined;

export function setAdapters(adapters: Adapters): void {
  currentAdapters = adapters;
}

export function getAdapters(): Adapters {
  if (!currentAdapters) {
    throw new Error('getAdapters was called before setAdapters');
  }
  return currentAdapters;
}
