import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import { deviceAdapters } from '@/adapters/device';
import { createApp } from '@/createApp';

import { fakePush } from './fakePush';

/** The server runs on the computer that serves the bundle. */
export function createRootComponent(): ComponentType {
  const host = Constants.expoConfig?.hostUri?.split(':')[0];
  // Expo Go on Android throws for push tokens, and lacks the sound file of the orders channel.
  const push = isRunningInExpoGo() && Platform.OS === 'android' ? fakePush : deviceAdapters.push;
  return createApp({ adapters: { ...deviceAdapters, push }, apiUrl: `http://${host}:8000` });
}
