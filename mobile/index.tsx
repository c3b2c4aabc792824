import { registerRootComponent } from 'expo';

import { deviceAdapters } from '@/adapters/device';
import { createApp } from '@/createApp';
import { startCrashReporting } from '@/services/crashReporting';

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

registerRootComponent(createApp({ adapters: deviceAdapters, apiUrl }));
