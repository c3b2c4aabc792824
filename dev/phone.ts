import Constants from 'expo-constants';
import type { ComponentType } from 'react';

import { deviceAdapters } from '@/adapters/device';
import { createApp } from '@/createApp';

/** The server runs on the computer that serves the bundle. */
export function createRootComponent(): ComponentType {
  const host = Constants.expoConfig?.hostUri?.split(':')[0];
  return createApp({ adapters: deviceAdapters, apiUrl: `http://${host}:8000` });
}
