import type { ExpoConfig } from 'expo/config';

import { ios as purposeStrings } from './locales/native/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.jaras.merchant';
const NAVY = '#0D1B2A';

const config: ExpoConfig = {
  name: 'Jaras',
  slug: 'jaras',
  scheme: 'jaras',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  locales: { en: './locales/native/en.json', ar: './locales/native/ar.json' },
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: NAVY },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/logo.png', imageWidth: 160, backgroundColor: NAVY },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      { locationWhenInUsePermission: purposeStrings.NSLocationWhenInUseUsageDescription },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: purposeStrings.NSCameraUsageDescription,
        photosPermission: purposeStrings.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_GOOGLE_MAPS_API_KEY }],
  ],
  experiments: { typedRoutes: true },
};

export default config;
